import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { OPERATIONS, trickyFacts } from '@/core';
import { progressOf } from '@/services/players';
import {
  Column,
  hues,
  OPERATION_HUES,
  OperationSign,
  Picture,
  radius,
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
import type { PlayActions } from './playActions';
import { t } from './strings';

/** The tiles grow into whatever height is left. */
export function PracticeTiles({ player, onSetup, onPond }: PlayActions): ReactNode {
  const { tablet, wide, tight, largeText } = useViewport();
  const tricky = trickyFacts(progressOf(player).recall).length;
  const signSize = tablet ? 96 : tight ? 46 : 54;

  const tile = (
    label: string,
    hue: Hue,
    picture: ReactNode,
    onPress: () => void,
    count = 0,
  ): ReactNode => (
    <Tappable
      key={label}
      aria-label={label}
      accessibilityHint={count > 0 ? t('tricky', { count }) : undefined}
      onPress={onPress}
      style={[surfaces.card, styles.tile]}
    >
      <Column
        center
        style={[styles.well, { minHeight: signSize * 1.2, backgroundColor: hues[hue].tint }]}
      >
        {picture}
      </Column>
      <Txt
        look={tablet ? 'title' : 'heading'}
        center
        maxFontSizeMultiplier={tablet ? 1.4 : 1.7}
        style={styles.label}
      >
        {label}
      </Txt>
      <CountDot picture="puzzle" count={count} style={styles.count} />
    </Tappable>
  );

  return (
    <Tiles columns={largeText && !wide ? 2 : 3} gap={tablet ? 'md' : 'sm'} style={styles.tiles}>
      {OPERATIONS.map((operation) =>
        tile(
          words(`operation.${operation}`),
          OPERATION_HUES[operation],
          <OperationSign operation={operation} size={signSize} />,
          () => onSetup(operation),
        ),
      )}
      {tile(
        t('pond'),
        'green',
        <Picture name="lily" size={signSize * 0.9} />,
        onPond,
        tricky || undefined,
      )}
    </Tiles>
  );
}

const styles = StyleSheet.create({
  tiles: { flexGrow: 1 },
  tile: { flexGrow: 1, gap: 6, padding: space.sm },
  well: { flexGrow: 1, borderRadius: radius.md },
  label: { marginHorizontal: -space.sm },
  count: { top: 14, right: 14 },
});
