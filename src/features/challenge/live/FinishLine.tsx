import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CHALLENGE_QUESTIONS, opponentOf } from '@/core';
import { useOnline } from '@/services/server';
import {
  Card,
  Column,
  measure,
  Motion,
  moves,
  Picture,
  PondBackdrop,
  Row,
  Screen,
  space,
  Txt,
  useViewport,
} from '@/ui';
import { t } from '../strings';
import { RaceLanes } from './RaceLanes';

interface Props extends Omit<ComponentProps<typeof RaceLanes>, 'room'> {
  /** The top bar's controls. */
  children: ReactNode;
}

/** Where a pupil who has finished, or run out of time, watches their rival come in. */
export function FinishLine({ children, ...lanes }: Props): ReactNode {
  const { racing, challenge, answered } = lanes;
  const { low, width, height } = useViewport();
  const { left, right } = useSafeAreaInsets();
  const online = useOnline();
  const finished = answered === CHALLENGE_QUESTIONS;
  const { nickname: name } = challenge.faces[opponentOf(challenge, racing.pupilId)]!;
  const broad = Math.min(width - left - right, measure.spread) - 2 * space.md;

  return (
    <Screen fixed backdrop={<PondBackdrop level={challenge.level} horizon="58%" zoom={1} />}>
      <Row style={styles.bar}>{children}</Row>
      <Column grow gap="none" style={styles.spread}>
        <Card center gap="xs" style={styles.card}>
          {!low && (
            <Motion move={moves.pop}>
              <Picture name={finished ? 'medal' : 'stopwatch'} size={height * 0.12} />
            </Motion>
          )}
          <Txt role="heading" look="title" center>
            {t(finished ? 'live.finished' : 'live.timeUp')}
          </Txt>
          <Txt soft center>
            {online ? t('live.waiting', { name }) : t('live.waitingOffline')}
          </Txt>
        </Card>
        <RaceLanes
          {...lanes}
          room={{ width: broad, height: Math.min(height * 0.38, broad * 0.6) }}
        />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  bar: { justifyContent: 'space-between' },
  spread: { justifyContent: 'space-around' },
  card: { width: '100%', maxWidth: measure.dialog, alignSelf: 'center' },
});
