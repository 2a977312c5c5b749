import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Answer, Level, FrogOutfitId } from '@/core';
import { Friend, Frog, LilyPad, Motion, moves, Picture, useViewport } from '@/ui';
import { useGameLayout } from './useGameLayout';

interface Props {
  answers: readonly Answer[];
  total: number;
  /** The question whose pad the frog is on. The pad after the last has the flag. */
  frogAt: number;
  hopping: boolean;
  outfit: FrogOutfitId | null;
  /** The stretch whose friend has come to watch. */
  friend: Level | undefined;
}

const GLIDE = { property: 'transform', ms: moves.hop.ms } as const;
// In frogs' widths.
const STEP = 0.9;
const ZIGZAG = 0.2;
const PAD = 1.3;

const rise = (place: number, unit: number): number => -(place % 2) * ZIGZAG * unit;

/** A pad for each question, sliding by under the frog. The top bar says the same in words. */
export const LilyTrack = memo(function LilyTrack({
  answers,
  total,
  frogAt,
  hopping,
  outfit,
  friend,
}: Props): ReactNode {
  const { sideways } = useViewport();
  const { width, height } = useGameLayout().pond;
  const unit = height * 0.6;
  // Beside a keypad the pads stop short of it. Otherwise they run off the screen.
  const reach = Math.floor(width / 2 / (STEP * unit) + (sideways ? -0.1 : 1));
  const first = Math.max(0, frogAt - reach - 1);
  const last = Math.min(total, frogAt + reach);
  const missed = answers[frogAt]?.correct === false;

  return (
    <View aria-hidden testID="lily-track" style={[styles.track, { height }]}>
      {friend && (
        <View style={[styles.friend, { top: height * 0.2 }]}>
          <Friend level={friend} size={unit * 0.44} />
        </View>
      )}
      <Motion glide={GLIDE} style={{ transform: [{ translateX: -frogAt * STEP * unit }] }}>
        {Array.from({ length: last - first + 1 }, (_, index) => first + index).map((place) => (
          <Pad
            key={place}
            place={place}
            unit={unit}
            underFrog={place === frogAt}
            mark={place === total ? 'flag' : markOf(answers[place])}
          />
        ))}
      </Motion>
      <Motion
        glide={GLIDE}
        style={[styles.frog, { transform: [{ translateY: rise(frogAt, unit) - unit * 0.22 }] }]}
      >
        <Motion move={hopping && moves.hop}>
          <Frog size={unit} outfit={outfit} mood={missed ? 'thinking' : 'happy'} />
        </Motion>
      </Motion>
    </View>
  );
});

type Mark = 'lily' | 'droplet' | 'flag' | undefined;

const markOf = (answer: Answer | undefined): Mark =>
  answer && (answer.correct ? 'lily' : 'droplet');

interface PadProps {
  place: number;
  unit: number;
  underFrog: boolean;
  mark: Mark;
}

const Pad = memo(function Pad({ place, unit, underFrog, mark }: PadProps): ReactNode {
  const width = PAD * unit;
  const transform = [{ translateY: rise(place, unit) }, { scale: underFrog ? 1 : 0.66 }];
  return (
    <Motion
      glide={GLIDE}
      style={[styles.pad, { width, left: place * STEP * unit - width / 2, transform }]}
    >
      <LilyPad width={width} pale={!underFrog && !mark} />
      {mark && !underFrog && (
        <Motion
          testID={mark}
          move={moves.pop}
          style={[styles.mark, { bottom: unit * (mark === 'lily' ? 0.08 : 0.28) }]}
        >
          <Picture name={mark} size={unit * (mark === 'lily' ? 0.76 : 0.5)} />
        </Motion>
      )}
    </Motion>
  );
});

const styles = StyleSheet.create({
  track: { alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'none' },
  friend: { position: 'absolute', left: '66%' },
  pad: { position: 'absolute', bottom: 0, alignItems: 'center' },
  mark: { position: 'absolute' },
  frog: { position: 'absolute', bottom: 0 },
});
