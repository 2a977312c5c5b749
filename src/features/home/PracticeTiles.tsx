import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FIRST_SETTINGS, OPERATIONS, trickyReview } from '@/core';
import { startReview } from '@/features/practice';
import {
  Column,
  hues,
  OPERATION_HUES,
  OperationSign,
  Picture,
  radius,
  showToast,
  space,
  surfaces,
  Tappable,
  Tiles,
  Txt,
  useViewport,
  words,
  type Hue,
} from '@/ui';
import { CountDot } from './CountDot';
import type { PlayActions } from './PlayTab';
import { t } from './strings';

/** With `fill`, the tiles share out their parent's height. */
export function PracticeTiles({
  player,
  onSetup,
  onStarted,
  fill,
}: PlayActions & { fill?: boolean }): ReactNode {
  const { tablet, tight, largeText } = useViewport();
  const review = trickyReview(
    player.ledger.summary.tricky,
    (player.profile.lastSettings ?? FIRST_SETTINGS).level,
  );
  const signSize = tablet ? 104 : tight ? 48 : 60;

  function practiseTricky(): void {
    if (!review) return showToast(t('noTricky'), 'news');
    startReview(player.id, review);
    onStarted();
  }

  const tile = (
    label: string,
    hue: Hue,
    picture: ReactNode,
    onPress: () => void,
    count = 0,
  ): ReactNode => (
    <Tappable key={label} aria-label={label} onPress={onPress} style={[surfaces.card, styles.tile]}>
      <Column
        center
        style={[
          styles.well,
          { minHeight: signSize * (fill ? 1.2 : 1.56), backgroundColor: hues[hue].tint },
        ]}
      >
        {picture}
      </Column>
      <Txt look={tablet ? 'title' : 'heading'} center style={styles.label}>
        {label}
      </Txt>
      <CountDot count={count} style={styles.count} />
    </Tappable>
  );

  return (
    <Tiles columns={largeText && !fill && !tablet ? 2 : 3} gap={tablet ? 'md' : 'sm'} grow={fill}>
      {OPERATIONS.map((operation) =>
        tile(
          words(`operation.${operation}`),
          OPERATION_HUES[operation],
          <OperationSign operation={operation} size={signSize} />,
          () => onSetup(operation),
        ),
      )}
      {tile(
        t('tricky'),
        'green',
        <Picture name="puzzle" size={signSize * 0.9} />,
        practiseTricky,
        review?.questions.length,
      )}
    </Tiles>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: 6, padding: space.sm },
  well: { flexGrow: 1, borderRadius: radius.md },
  label: { marginHorizontal: -space.sm },
  count: { top: 14, right: 14 },
});
