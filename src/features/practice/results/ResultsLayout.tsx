import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Rewards } from '@/core';
import { buzz } from '@/services/haptics';
import { playSound } from '@/services/sound';
import {
  Column,
  Confetti,
  Frog,
  Motion,
  moves,
  Row,
  Screen,
  Txt,
  useViewport,
  type FrogMood,
} from '@/ui';
import { RewardTiles } from './RewardTiles';

interface Props {
  mood: FrogMood;
  headline: string;
  rewards: Rewards | undefined;
  /** Confetti even with no record, rank or badge. */
  triumph?: boolean;
  actions: ReactNode;
  children: ReactNode;
}

// The buttons appear under the finger that gave the last answer, so they wait out a double tap.
const SETTLE_MS = 400;

/** The end of any game: the frog's verdict, the score, what was won, and where to go next. */
export function ResultsLayout({
  mood,
  headline,
  rewards,
  triumph,
  actions,
  children,
}: Props): ReactNode {
  const { wide, sideways, tablet, height } = useViewport();
  const [settled, setSettled] = useState(false);
  const celebrating = Boolean(
    triumph || rewards?.record || rewards?.rank || rewards?.badges.length,
  );

  useEffect(() => {
    playSound(celebrating ? 'reward' : 'finish');
    if (celebrating) buzz('reward');
    const timer = setTimeout(() => setSettled(true), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [celebrating]);

  const verdict = (
    <Column center gap="xs">
      <Motion move={moves.pop}>
        <Frog mood={mood} size={tablet ? 220 : height < 700 ? 76 : 136} />
      </Motion>
      <Txt role="heading" look="hero" center>
        {headline}
      </Txt>
    </Column>
  );
  const score = (
    <>
      {children}
      {rewards && <RewardTiles rewards={rewards} />}
    </>
  );
  const buttons = (
    <Column gap="sm" style={!settled && styles.unsettled}>
      {actions}
    </Column>
  );
  const confetti = celebrating && <Confetti drop={height * 0.7} />;

  return wide && sideways ? (
    <Screen backdrop={confetti}>
      <Row gap="xl" style={styles.middle}>
        <Column grow gap="lg">
          {verdict}
          {buttons}
        </Column>
        <Column grow>{score}</Column>
      </Row>
    </Screen>
  ) : (
    <Screen column backdrop={confetti} footer={buttons}>
      <Column style={styles.middle}>
        {verdict}
        {score}
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  middle: { flexGrow: 1, justifyContent: 'center' },
  unsettled: { pointerEvents: 'none' },
});
