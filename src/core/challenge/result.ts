import type { Tally } from '../practice';
import {
  isChallengeActive,
  opponentOf,
  type Challenge,
  type ChallengeFace,
  type ChallengeReason,
} from './challenge';

export const CHALLENGE_ENDS = ['won', 'lost', 'drawn', 'stopped'] as const;

/** An ended challenge as one player sees it. The result screen and History both show this. */
export interface ChallengeResult {
  end: (typeof CHALLENGE_ENDS)[number];
  reason: ChallengeReason | null;
  /** The answers that had reached the server when it judged. */
  own: Tally;
  rival: Tally & ChallengeFace;
}

/** Null while the challenge goes on. */
export function resultFor(challenge: Challenge, pupilId: string): ChallengeResult | null {
  if (isChallengeActive(challenge)) return null;
  const { state, winnerId, reason, progress, faces } = challenge;
  const rivalId = opponentOf(challenge, pupilId);
  const tallyOf = (id: string): Tally => ({
    answered: progress[id]?.answered ?? 0,
    correct: progress[id]?.correct ?? 0,
  });
  const undecided = state === 'finished' ? 'drawn' : 'stopped';
  const decided = winnerId === pupilId ? 'won' : 'lost';
  return {
    end: winnerId ? decided : undecided,
    reason,
    own: tallyOf(pupilId),
    rival: { ...faces[rivalId]!, ...tallyOf(rivalId) },
  };
}
