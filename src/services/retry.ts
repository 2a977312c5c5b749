import type { Clock } from './clock';
import { logError } from './errors';

/** The wait after a first failure, which doubles up to the longest. */
const PACES = {
  disk: { firstMs: 250, longestMs: 5000 },
  background: { firstMs: 400, longestMs: 5 * 60_000 },
  lobby: { firstMs: 2000, longestMs: 10_000 },
  /** Several tries have to fit into the silence that loses a challenge. */
  live: { firstMs: 700, longestMs: 1500 },
};

interface Trying {
  /** What the error log calls this work. */
  during: string;
  pace: keyof typeof PACES;
  sleep: Clock['sleep'];
  /** Asked before each try. */
  wanted?: () => boolean;
  /** A try that takes longer is left running, and the next does not wait for it. */
  patienceMs?: number;
}

/** Repeats `attempt` for as long as it throws or resolves to false, and is still wanted. */
export async function keepTrying(
  attempt: () => Promise<unknown>,
  { during, pace, sleep, wanted = () => true, patienceMs }: Trying,
): Promise<void> {
  const { firstMs, longestMs } = PACES[pace];
  for (let waitMs = firstMs; wanted(); waitMs = Math.min(waitMs * 2, longestMs)) {
    try {
      const impatience = patienceMs ? [sleep(patienceMs).then(() => false)] : [];
      if ((await Promise.race([attempt(), ...impatience])) !== false) return;
    } catch (error) {
      logError(during, error);
    }
    await sleep(waitMs);
  }
}
