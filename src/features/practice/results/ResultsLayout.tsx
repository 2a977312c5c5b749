import { useEffect, type ReactNode } from 'react';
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
  Shore,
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
  const celebrating = Boolean(
    triumph || rewards?.record || rewards?.rank || rewards?.badges.length,
  );

  useEffect(() => {
    playSound(celebrating ? 'reward' : 'finish');
    if (celebrating) buzz('reward');
  }, [celebrating]);

  // On a small phone the frog steps aside, so that what was won shows without scrolling.
  const cramped = height < 700 && !wide;
  const verdict = (
    <Column center gap="sm" style={cramped && styles.inLine}>
      <Motion move={moves.pop}>
        <Frog mood={mood} size={tablet ? 220 : cramped ? 56 : sideways ? 104 : 136} />
      </Motion>
      <Txt role="heading" look={cramped ? 'title' : 'hero'} center>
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
  const buttons = <Column gap="sm">{actions}</Column>;
  const backdrop = (
    <>
      {tablet && <Shore />}
      {celebrating && <Confetti drop={height * 0.7} />}
    </>
  );

  return wide && sideways ? (
    <Screen backdrop={backdrop}>
      <Row gap="lg" style={[styles.middle, !tablet && styles.fromTop]}>
        <Column grow gap="lg">
          {verdict}
          {buttons}
        </Column>
        <Column grow>{score}</Column>
      </Row>
    </Screen>
  ) : (
    <Screen column backdrop={backdrop} footer={buttons}>
      <Column style={styles.middle}>
        {verdict}
        {score}
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  middle: { flexGrow: 1, justifyContent: 'center' },
  fromTop: { alignItems: 'flex-start' },
  inLine: { flexDirection: 'row' },
});
