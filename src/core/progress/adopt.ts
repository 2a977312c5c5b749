import { foldSummary, type FoldedGame } from './fold';
import { higherRank } from './ranks';
import type { Summary } from './summary';

/**
 * A device's summary after it takes the server's. Games that the server refused go on top, and
 * nothing that the pupil has already been shown is taken away.
 */
export function adoptSummary(
  device: Summary,
  server: Summary,
  refused: readonly FoldedGame[],
): Summary {
  const whole = refused.reduce(
    (summary, game) => foldSummary(summary, { kind: 'game', game }),
    server,
  );
  return {
    ...whole,
    rank: higherRank(device.rank, whole.rank),
    badges: { ...device.badges, ...whole.badges },
    totalCorrect: Math.max(device.totalCorrect, whole.totalCorrect),
    totalAnswered: Math.max(device.totalAnswered, whole.totalAnswered),
    bestStreak: Math.max(device.bestStreak, whole.bestStreak),
  };
}
