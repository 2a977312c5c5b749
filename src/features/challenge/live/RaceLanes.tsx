import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { opponentOf } from '@/core';
import { useGameLayout } from '@/features/practice';
import type { Racing } from '@/services/challenge';
import { useOnline, type ClassChallenge } from '@/services/server';
import { Lane } from './Lane';

interface Props {
  racing: Racing;
  challenge: ClassChallenge;
  answered: number;
  /** The water to fill, if it is not the Game's. */
  room?: { width: number; height: number };
}

/** Both frogs. It reads the rival's count itself, so that their hop redraws nothing else. */
export const RaceLanes = memo(function RaceLanes(props: Props): ReactNode {
  const { racing, challenge, answered, room } = props;
  const { pond } = useGameLayout();
  const { width, height } = room ?? pond;
  const online = useOnline();
  const rivalId = opponentOf(challenge, racing.pupilId);
  const theirs = useStore(racing, ({ progress }) => progress[rivalId]?.answered ?? 0);
  // The far lane has to stay below the bank.
  const lane = { width, height: Math.min(height / 2, Math.max(40, height * 0.42)) };

  return (
    <View style={{ height, justifyContent: 'flex-end', alignItems: 'center' }}>
      <Lane {...lane} rival face={challenge.faces[rivalId]!} answered={theirs} stale={!online} />
      <Lane {...lane} face={challenge.faces[racing.pupilId]!} answered={answered} />
    </View>
  );
});
