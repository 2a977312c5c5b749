import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { justBeatRecord, type ShownLoop } from '@/core';
import { Column, Confetti, Motion, moves, Readout, useAnnouncement } from '@/ui';
import { t } from '../strings';

const SHOWN_MS = 2500;

/** Shows once, over the top bar, where it can't cover the question. */
export function RecordBanner({ loop }: { loop: ShownLoop }): ReactNode {
  const [moment, setMoment] = useState<'toCome' | 'showing' | 'over'>('toCome');
  // A game that is carried on may have beaten the record before it was left.
  const [earlier] = useState(loop.round.answers.length);
  if (moment === 'toCome' && loop.round.answers.length > earlier && justBeatRecord(loop.round))
    setMoment('showing');
  const showing = moment === 'showing';
  useAnnouncement(showing ? t('game.record') : null);

  useEffect(() => {
    if (!showing) return;
    const timer = setTimeout(() => setMoment('over'), SHOWN_MS);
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
}

const styles = StyleSheet.create({
  banner: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
