import type { Transaction } from 'firebase-admin/firestore';
import * as v from 'valibot';
import {
  INVITE_MS,
  isChallengeActive,
  isInLobby,
  topicFields,
  topicOf,
  topicProblem,
  type ChallengeDoc,
  type ChallengeReply,
} from '@/core';
import { refuse, type Handler } from '../platform/call';
import { id } from '../platform/fields';
import {
  challenges,
  db,
  lastChallenges,
  lobby,
  pupils,
  read,
  readAll,
  type Pupil,
} from '../platform/store';
import { settleOverdue } from './settling';

export const sendInvite: Handler<'sendInvite'> = {
  callers: ['pupil'],
  input: v.strictObject({ toPupil: id, profileId: v.optional(id), ...topicFields }),
  async run({ toPupil, profileId, ...topic }, { uid: fromPupil, clock }) {
    const problem = topicProblem(topic);
    if (problem) refuse(problem);
    if (toPupil === fromPupil) refuse('notClassmates');
    // A challenge that everyone walked away from must not keep its players busy.
    await Promise.all([settleOverdue(clock, fromPupil), settleOverdue(clock, toPupil)]);

    const seen = await read(lobby.doc(toPupil));

    return db.runTransaction(async (tx) => {
      const [from, to] = await readAll(tx, pupils.doc(fromPupil), pupils.doc(toPupil));
      if (!from?.classId || to?.classId !== from.classId) refuse('notClassmates');
      const [mine, theirs] = await Promise.all([activeOf(tx, fromPupil), activeOf(tx, toPupil)]);

      const now = clock();
      if (mine?.challenge.players.includes(toPupil)) return { ...mine, now };
      if (mine) refuse('alreadyInChallenge');
      if (theirs) refuse('opponentBusy');
      if (!seen || !isInLobby(seen.seenAt.toMillis(), now)) refuse('opponentAway');

      const challenge: ChallengeDoc = {
        classId: from.classId,
        fromPupil,
        toPupil,
        players: [fromPupil, toPupil],
        faces: { [fromPupil]: faceOf(from), [toPupil]: faceOf(to) },
        profiles: profileId ? { [fromPupil]: profileId } : {},
        ...topicOf(topic),
        state: 'invited',
        createdAt: now,
        expiresAt: now + INVITE_MS,
        seed: null,
        startsAt: null,
        endsAt: null,
        progress: {},
        winnerId: null,
        reason: null,
      };
      const challengeId = challenges.doc().id;
      tx.create(challenges.doc(challengeId), challenge);
      for (const pupilId of challenge.players) tx.set(lastChallenges.doc(pupilId), { challengeId });
      return { challengeId, challenge, now };
    });
  },
};

const faceOf = ({ nickname, avatarId, outfitId = null }: Pupil) => ({
  nickname,
  avatarId,
  outfitId,
});

async function activeOf(
  tx: Transaction,
  pupilId: string,
): Promise<Omit<ChallengeReply, 'now'> | null> {
  const [last] = await readAll(tx, lastChallenges.doc(pupilId));
  if (!last) return null;
  const [challenge] = await readAll(tx, challenges.doc(last.challengeId));
  return challenge && isChallengeActive(challenge) ? { ...last, challenge } : null;
}
