import { memo, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { scoreAnswers, type Round } from '@/core';
import { Column, Confetti, Motion, moves, Readout, useAnnouncement } from '@/ui';
import { t } from '../strings';

const SHOWN_MS = 2500;

/** Shows once, over the progress track, where it can't cover the question. */
export const RecordBanner = memo(function RecordBanner({ round }: { round: Round }): ReactNode {
  const beaten = scoreAnswers(round.answers).longestStreak > round.recordToBeat;
  // A resumed game that had already beaten the record has had its moment.
  const [over, setOver] = useState(beaten);
  const showing = beaten && !over;
  useAnnouncement(showing ? t('game.record') : null);

  useEffect(() => {
    if (!showing) return;
    const timer = setTimeout(() => setOver(true), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [showing]);

  if (!showing) return null;
  return (
    <Column center style={styles.banner}>
      <Confetti pieces={14} drop={90} />
      <Motion move={moves.pop}>
        <Readout hue="gold" picture="star" text={t('game.record')} />
      </Motion>
    </Column>
  );
});

const styles = StyleSheet.create({
  banner: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
