import { foldSummary, type FoldedGame } from './fold';
import { joinSummaries, keepEarned } from './rebuild';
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
  if (server.partial) return joinSummaries(device, server);
  const whole = refused.reduce(
    (summary, game) => foldSummary(summary, { kind: 'game', game }),
    server,
  );
  return {
    ...keepEarned(whole, device),
    totalCorrect: Math.max(device.totalCorrect, whole.totalCorrect),
    totalAnswered: Math.max(device.totalAnswered, whole.totalAnswered),
    bestStreak: Math.max(device.bestStreak, whole.bestStreak),
    // Only the server judges a challenge.
    challengesWon: whole.challengesWon,
  };
}
