import * as v from 'valibot';
import { AVATAR_IDS, CHALLENGE_ENDS, CHALLENGE_REASONS, OUTFIT_IDS, topicFields } from '@/core';
import { count } from '../storage/fields';

const tally = { answered: count, correct: count };

/** A device's own note of a challenge, which outlasts the game, a restart and the network. */
export const challengeEntrySchema = v.object({
  id: v.string(),
  ...topicFields,
  rivalId: v.string(),
  /** The server's summary can bring a win before the verdict does, or after it. */
  winsBefore: count,
  /** The final score, kept so that it can still be sent once the game is put away. */
  finish: v.nullable(v.object({ ...tally, tookMs: count })),
  /** Null until the server has judged. */
  result: v.nullable(
    v.object({
      end: v.picklist(CHALLENGE_ENDS),
      reason: v.nullable(v.picklist(CHALLENGE_REASONS)),
      own: v.object(tally),
      rival: v.object({
        ...tally,
        nickname: v.string(),
        avatarId: v.picklist(AVATAR_IDS),
        outfitId: v.nullish(v.picklist(OUTFIT_IDS)),
      }),
    }),
  ),
  /** The pupil has been shown the result. */
  told: v.boolean(),
});

export type ChallengeEntry = v.InferOutput<typeof challengeEntrySchema>;

export function entryOf(
  player: { ledger: { challenges: ChallengeEntry[] } } | undefined,
  challengeId: string | null | undefined,
): ChallengeEntry | undefined {
  return player?.ledger.challenges.find(({ id }) => id === challengeId);
}
