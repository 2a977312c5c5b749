import type { WriteBatch } from 'firebase-admin/firestore';
import {
  ACTIVE_CHALLENGE_STATES,
  foldSummary,
  INVITE_MS,
  isChallengeActive,
  judgeChallenge,
  progressInMillis,
  readSummary,
  type ChallengeDoc,
  type ChallengeReply,
  type ChallengeVerdict,
  type ProgressByPupil,
} from '@/core';
import type { Clock } from '../platform/call';
import { newBadges } from '../games/rewards';
import { challenges, db, lobby, playersOf, retryOnClash, summaries } from '../platform/store';

type Change = Partial<ChallengeDoc>;

/** What a player does to an active challenge on which nothing is due. Null leaves it alone. */
export type Move = (turn: {
  challengeId: string;
  challenge: ChallengeDoc;
  progress: ProgressByPupil;
  pupilId: string;
  now: number;
  batch: WriteBatch;
}) => Change | null;

export const activeChallenges = challenges.where('state', 'in', ACTIVE_CHALLENGE_STATES);

export async function readProgress(challengeId: string): Promise<ProgressByPupil> {
  const { docs } = await playersOf(challengeId).get();
  return Object.fromEntries(docs.map((doc) => [doc.id, progressInMillis(doc.data())]));
}

/** For each player's progress when a live challenge ends, so that the rules take no more. */
export const CLOSED = { closesAt: 0 };

export function endingOf(verdict: ChallengeVerdict, progress: ProgressByPupil): Change {
  const scores = Object.entries(progress).map(([id, { beats, ...score }]) => [id, score]);
  return { ...verdict, progress: Object.fromEntries(scores) };
}

/**
 * Ends a challenge if the judge says so, and otherwise makes the player's move. It gives null for
 * a challenge that is gone or is not theirs.
 *
 * Both devices ask at the same moment, and two transactions would block each other. So this takes
 * no locks: its one batch holds only if what it read is unchanged, and the loser reads again.
 */
export function advanceChallenge(
  challengeId: string,
  pupilId: string,
  clock: Clock,
  move?: Move,
): Promise<ChallengeReply | null> {
  return retryOnClash(async () => {
    // Taken before reading, so that a slow read is never mistaken for a silent player.
    const now = clock();
    const stored = await challenges.doc(challengeId).get();
    const challenge = stored.data();
    if (!challenge?.players.includes(pupilId)) return null;
    if (!isChallengeActive(challenge)) return { challengeId, challenge, now: clock() };

    const progress = challenge.state === 'live' ? await readProgress(challengeId) : {};
    const verdict = judgeChallenge(challenge, progress, now);
    const batch = db.batch();
    const change = verdict
      ? endingOf(verdict, progress)
      : move?.({ challengeId, challenge, progress, pupilId, now, batch });

    if (change) {
      batch.update(stored.ref, change, { lastUpdateTime: stored.updateTime });
      for (const id of Object.keys(progress)) batch.update(playersOf(challengeId).doc(id), CLOSED);
      // Most likely their app is closed. If it is open, it lists them again at once.
      if (change.state === 'expired' && now - challenge.expiresAt < INVITE_MS)
        batch.delete(lobby.doc(challenge.toPupil));
      if (change.winnerId) await awardWin(batch, change.winnerId, now);
      await batch.commit();
    }
    return { challengeId, challenge: { ...challenge, ...change }, now: clock() };
  });
}

async function awardWin(batch: WriteBatch, pupilId: string, now: number): Promise<void> {
  const stored = await summaries.doc(pupilId).get();
  if (!stored.exists) return;
  const before = readSummary(stored.data());
  const after = foldSummary(before, { kind: 'challengeWon', at: now });
  // Only these two, so that a summary which awaits its rebuild is not made to look whole.
  const { challengesWon, badges } = after;
  batch.update(stored.ref, { challengesWon, badges }, { lastUpdateTime: stored.updateTime });
  for (const { ref, badge } of newBadges(pupilId, before, after)) batch.set(ref, badge);
}

/** Settles what is due among the active challenges, or among one pupil's. */
export async function settleOverdue(clock: Clock, pupilId?: string): Promise<void> {
  const query = pupilId
    ? activeChallenges.where('players', 'array-contains', pupilId)
    : activeChallenges;
  const { docs } = await query.get();
  await Promise.all(docs.map((doc) => advanceChallenge(doc.id, doc.data().fromPupil, clock)));
}
