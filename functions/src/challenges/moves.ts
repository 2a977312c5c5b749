import { randomInt } from 'node:crypto';
import * as v from 'valibot';
import {
  CHALLENGE_COUNTDOWN_MS,
  CHALLENGE_MS,
  closingTime,
  judgeLeaving,
  topicFields,
} from '@/core';
import { ANYONE, refuse, type Handler } from '../platform/call';
import { id } from '../platform/fields';
import { playersOf } from '../platform/store';
import { advanceChallenge, endingOf, type Move } from './settling';

const DECLINED = { state: 'declined' } as const;
const WITHDRAWN = { state: 'cancelled', reason: 'withdrawn' } as const;

function playing(move?: Move): Handler<'settleChallenge'> {
  return {
    callers: ['pupil'],
    input: v.strictObject({ challengeId: id }),
    run: async ({ challengeId }, { uid, clock }) =>
      (await advanceChallenge(challengeId, uid, clock, move)) ?? refuse('notAllowed'),
  };
}

function answeringInvite(side: 'fromPupil' | 'toPupil', move: Move): Handler<'settleChallenge'> {
  return playing((turn) => {
    if (turn.challenge[side] !== turn.pupilId) refuse('notAllowed');
    return turn.challenge.state === 'invited' ? move(turn) : null;
  });
}

const begin: Move = ({ challengeId, challenge, now, batch }) => {
  const startsAt = now + CHALLENGE_COUNTDOWN_MS;
  const endsAt = startsAt + CHALLENGE_MS;
  const unstarted = {
    answered: 0,
    correct: 0,
    tookMs: null,
    beats: {},
    closesAt: closingTime(endsAt),
  };
  for (const pupilId of challenge.players)
    batch.set(playersOf(challengeId).doc(pupilId), unstarted);
  return { state: 'live', seed: randomInt(2 ** 32), startsAt, endsAt };
};

export const acceptInvite: Handler<'acceptInvite'> = {
  callers: ['pupil'],
  input: v.strictObject({ challengeId: id, profileId: v.optional(id), skills: topicFields.skills }),
  run({ challengeId, profileId, skills = [] }, context) {
    const accepting = answeringInvite('toPupil', (turn) => {
      const { challenge, pupilId } = turn;
      if (String(skills) !== String(challenge.skills ?? [])) refuse('badInput');
      const profiles = { ...challenge.profiles, ...(profileId && { [pupilId]: profileId }) };
      return { ...begin(turn), profiles };
    });
    return accepting.run({ challengeId }, context);
  },
};

export const declineInvite = answeringInvite('toPupil', () => DECLINED);
export const cancelInvite = answeringInvite('fromPupil', () => WITHDRAWN);

export const leaveChallenge = playing(({ challenge, progress, pupilId }) => {
  if (challenge.state === 'invited') return pupilId === challenge.toPupil ? DECLINED : WITHDRAWN;
  const verdict = judgeLeaving(challenge, progress, pupilId);
  return verdict && endingOf(verdict, progress);
});

export const settleChallenge = playing();

export const serverTime: Handler<'serverTime'> = {
  callers: ANYONE,
  input: v.null(),
  run: async (_, { clock }) => ({ now: clock() }),
};
