import { createClock } from './createClock';

export type { Clock, CorrectedClock } from './createClock';

export const deviceClock = createClock({
  wall: () => Date.now(),
  monotonic: () => Math.round(performance.now()),
  sleep: (ms) => new Promise((resolve) => setTimeout(resolve, ms)),
});
