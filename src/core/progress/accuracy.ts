export type Band = 'high' | 'medium' | 'low';

export const BAND_FLOORS = { high: 80, medium: 50 } as const;
const FEWEST_FOR_A_BAND = 10;

/** Rounded down, so that the figure on screen never claims a band that was not reached. */
export function accuracyPercent(correct: number, answered: number): number {
  return answered === 0 ? 0 : Math.floor((correct * 100) / answered);
}

/** Null means that there is not enough data. */
export function accuracyBand(correct: number, answered: number): Band | null {
  if (answered < FEWEST_FOR_A_BAND) return null;
  const percent = accuracyPercent(correct, answered);
  if (percent >= BAND_FLOORS.high) return 'high';
  return percent >= BAND_FLOORS.medium ? 'medium' : 'low';
}
