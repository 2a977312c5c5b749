import type { Move } from './Motion';

const scaled = (scale: number) => ({ transform: [{ scale }] });
const across = (translateX: number) => ({ transform: [{ translateX }] });
const lifted = (translateY: number) => ({ transform: [{ translateY }] });
const turned = (degrees: number) => ({ transform: [{ rotate: `${degrees}deg` }] });

export const moves = {
  swell: { ms: 240, frames: { from: scaled(1), '50%': scaled(1.04), to: scaled(1) } },
  shake: {
    ms: 260,
    frames: {
      from: across(0),
      '20%': across(-8),
      '45%': across(8),
      '70%': across(-8),
      to: across(0),
    },
  },
  pulse: { ms: 280, frames: { from: scaled(1), '40%': scaled(1.22), to: scaled(1) } },
  hop: { ms: 280, frames: { from: lifted(0), '45%': lifted(-24), to: lifted(0) } },
  pop: { ms: 320, frames: { from: scaled(0.6), '60%': scaled(1.08), to: scaled(1) } },
  wheel: { ms: 2000, frames: { from: turned(-24), to: turned(0) } },
  rise: { ms: 180, frames: { from: lifted(16), to: lifted(0) } },
} satisfies Record<string, Move>;
