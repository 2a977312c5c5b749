import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { hues } from '../tokens';
import { Motion, useCalmMotion, type Move } from './Motion';

const INKS = [hues.gold, hues.pink, hues.blue, hues.purple, hues.orange, hues.green];

// Multiples of an irrational number scatter evenly, and the same way on every render.
const scatter = (index: number, step: number): number => ((index + 1) * step) % 1;

const fall = (drop: number, turn: number): Move['frames'] => ({
  from: { opacity: 1, transform: [{ translateY: 0 }, { rotate: '0deg' }] },
  '75%': { opacity: 1 },
  to: { opacity: 0, transform: [{ translateY: drop }, { rotate: `${turn}deg` }] },
});

interface Props {
  pieces?: number;
  /** How far it falls from the top of its parent. */
  drop?: number;
}

/** Falls once, on mounting. */
export const Confetti = memo(function Confetti({ pieces = 26, drop = 420 }: Props): ReactNode {
  if (useCalmMotion()) return null;
  const falls = [fall(drop, 420), fall(drop * 0.75, -300), fall(drop * 0.5, 220)];
  return (
    <View aria-hidden style={styles.sky}>
      {Array.from({ length: pieces }, (_, index) => (
        <Motion
          key={index}
          move={{
            frames: falls[index % falls.length]!,
            ms: 1500 + scatter(index, Math.E) * 1400,
            delayMs: scatter(index, Math.SQRT2) * 400,
          }}
          style={[
            styles.piece,
            {
              left: `${scatter(index, 0.618) * 98}%`,
              backgroundColor: INKS[(index * 5 + (index >> 2)) % INKS.length]!.face,
            },
          ]}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  sky: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  piece: { position: 'absolute', top: -16, width: 8, height: 14, borderRadius: 3, opacity: 0 },
});
