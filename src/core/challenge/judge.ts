import type { Challenge, ChallengeProgress, ChallengeReason } from './challenge';
import { CHALLENGE_SILENCE_MS } from './timing';

export type ChallengeVerdict = Pick<Challenge, 'state' | 'winnerId' | 'reason'>;

type Judged = Pick<Challenge, 'state' | 'players' | 'expiresAt' | 'endsAt'>;
type ProgressByPupil = Record<string, ChallengeProgress>;

/** How the challenge ends at `now`, or null if it goes on or is already over. */
export function judgeChallenge(
  challenge: Judged,
  progress: ProgressByPupil,
  now: number,
): ChallengeVerdict | null {
  const dueAt = nextSettleAt(challenge, progress);
  if (dueAt === null || now < dueAt) return null;
  if (challenge.state === 'invited') return { state: 'expired', winnerId: null, reason: null };

  // Silence after the end is no disconnect, however late the challenge is judged.
  const judgedAt = Math.min(now, challenge.endsAt ?? now);
  const [one, other] = challenge.players
    .map((id) => ({ id, ...progress[id]! }))
    .filter((player) => judgedAt < disconnectsAt(player));
  if (!one) return { state: 'cancelled', winnerId: null, reason: 'bothSilent' };
  if (!other) return finished(one.id, 'disconnect');

  if (one.correct !== other.correct) {
    return finished(one.correct > other.correct ? one.id : other.id, 'higherScore');
  }
  if (one.doneAt === other.doneAt) return finished(null, 'draw');
  const oneFirst = (one.doneAt ?? Infinity) < (other.doneAt ?? Infinity);
  return finished(oneFirst ? one.id : other.id, 'quicker');
}

/**
 * When a device should ask the server to settle, unless newer progress arrives first; null once the
 * challenge is over. It is in the past when both have finished. A player who is missing from
 * `progress` is taken to be playing.
 */
export function nextSettleAt(challenge: Judged, progress: ProgressByPupil): number | null {
  if (challenge.state === 'invited') return challenge.expiresAt;
  if (challenge.state !== 'live' || challenge.endsAt === null) return null;

  const bothDoneAt = Math.max(...challenge.players.map((id) => progress[id]?.doneAt ?? Infinity));
  // Not `bothDoneAt` itself: the database's clock stamped it, and may be ahead of the judge's.
  if (bothDoneAt < Infinity) return 0;
  return Math.min(challenge.endsAt, ...Object.values(progress).map(disconnectsAt));
}

function disconnectsAt({ doneAt, heartbeatAt }: ChallengeProgress): number {
  return doneAt === null ? heartbeatAt + CHALLENGE_SILENCE_MS + 1 : Infinity;
}

function finished(winnerId: string | null, reason: ChallengeReason): ChallengeVerdict {
  return { state: 'finished', winnerId, reason };
}
