import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';

export const LAST_SEED = 0xffff_ffff;

/** Gives a whole number from `least` to `most`, both included. */
export type Random = (least: number, most: number) => number;

/**
 * Works in 32-bit integers alone, so every JavaScript engine gives the same numbers. The Mersenne
 * Twister stirs its seed; pure-rand's xorshift generators start alike for neighbouring seeds.
 */
export function randomFrom(seed: number): Random {
  if (!Number.isInteger(seed) || seed < 0 || seed > LAST_SEED) {
    throw new RangeError(`The seed must be a whole number from 0 to ${LAST_SEED}, not ${seed}.`);
  }
  const generator = mersenne(seed);
  return (least, most) => uniformInt(generator, least, most);
}
