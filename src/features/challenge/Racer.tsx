import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ChallengeFace } from '@/core';
import { Frog, HAT_ROOM, LilyPad, Motion, moves, Picture, type FrogMood } from '@/ui';

interface Props {
  face: ChallengeFace;
  rival?: boolean;
  mood: FrogMood;
  /** The frog's width. */
  size: number;
  trophy?: boolean;
}

/** A pupil's frog on a pad of its own, before or after a race. */
export function Racer({ face, rival, mood, size, trophy }: Props): ReactNode {
  return (
    <View aria-hidden style={[styles.pad, { height: size * (1.2 + HAT_ROOM) }]}>
      <LilyPad width={size * 1.36} />
      <Motion move={moves.pop} style={[styles.standing, { bottom: size * 0.25 }]}>
        <Frog mood={mood} outfit={face.outfitId} rival={rival} size={size} />
      </Motion>
      {trophy && (
        <View style={[styles.standing, { bottom: size * 0.16, [rival ? 'right' : 'left']: 0 }]}>
          <Picture name="trophy" size={size * 0.44} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { alignItems: 'center', justifyContent: 'flex-end' },
  standing: { position: 'absolute' },
});
