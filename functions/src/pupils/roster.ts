import type { Transaction } from 'firebase-admin/firestore';
import * as v from 'valibot';
import { leastUsedAvatar, MOST_CLASS_PUPILS, nicknameKey } from '@/core';
import {
  cleanNickname,
  ownClass,
  pickSeats,
  requireFreeNicknames,
  rosterOf,
  writePupil,
} from '../classes/places';
import { ADULTS, refuse, type Context, type Handler } from '../platform/call';
import { digest } from '../platform/digest';
import { id, pupilIds, requestId, typed } from '../platform/fields';
import { db, pupils, readAll, retryOnClash, tombstones } from '../platform/store';
import { followArrivals } from '../tasks/following';
import { permitted } from './permission';
import { createPupil } from './records';
import { readReturning } from './returning';

export const addPupils: Handler<'addPupils'> = {
  callers: ['teacher'],
  input: v.strictObject({
    requestId,
    classId: id,
    nicknames: v.pipe(v.array(typed), v.maxLength(MOST_CLASS_PUPILS)),
    returningIds: v.nullish(pupilIds),
  }),
  async run({ classId, ...input }, context) {
    // Each id follows from its name, so a retry with an edited list adds only the new names.
    const listed = input.nicknames.map(cleanNickname).map((nickname) => ({
      pupilId: digest('listed', classId, input.requestId, nicknameKey(nickname)),
      nickname,
    }));
    const returningIds = input.returningIds ?? [];
    const arrivals = [...listed.map(({ pupilId }) => pupilId), ...returningIds];
    if (arrivals.length === 0) refuse('badInput');
    await retryOnClash(() =>
      db.runTransaction((tx) => addListed(tx, classId, listed, returningIds, context)),
    );
    await followArrivals(classId, arrivals, context.clock());
    return { pupilIds: arrivals };
  },
};

async function addListed(
  tx: Transaction,
  classId: string,
  listed: { pupilId: string; nickname: string }[],
  returningIds: string[],
  { uid, clock }: Context,
): Promise<void> {
  await ownClass(tx, classId, uid);
  const [known, deleted] = await Promise.all([
    readAll(tx, ...listed.map(({ pupilId }) => pupils.doc(pupilId))),
    readAll(tx, ...listed.map(({ pupilId }) => tombstones.doc(pupilId))),
  ]);
  const anyLeft = known.some((pupil) => pupil && pupil.classId !== classId);
  if (anyLeft || deleted.some(Boolean)) refuse('requestUsed');

  const added = listed.filter((_, place) => !known[place]);
  const returning = await readReturning(tx, classId, returningIds, clock());
  const nicknames = [...added, ...returning].map(({ nickname }) => nickname);
  const roster = await rosterOf(classId);
  requireFreeNicknames(roster, nicknames);
  const seats = pickSeats(roster, nicknames.length);
  const avatars = [...roster, ...returning.map(({ pupil }) => pupil)].map(
    ({ avatarId }) => avatarId,
  );
  const inClass = { classId, teacherId: uid, joinedAt: clock() };

  for (const { pupilId, pupil, nickname } of returning) {
    writePupil(tx, pupilId, pupil, { ...pupil, ...inClass, nickname, seat: seats.pop()! });
  }
  added.forEach(({ pupilId, nickname }, place) => {
    const avatarId = leastUsedAvatar(avatars);
    avatars.push(avatarId);
    createPupil(tx, pupilId, {
      ...inClass,
      nickname,
      avatarId,
      seat: seats[place],
      madeBy: 'teacher',
    });
  });
}

export const renamePupil: Handler<'renamePupil'> = {
  callers: ADULTS,
  input: v.strictObject({ pupilId: id, nickname: typed }),
  async run({ pupilId, ...input }, { uid }) {
    const nickname = cleanNickname(input.nickname);
    return retryOnClash(() =>
      db.runTransaction(async (tx) => {
        const [found] = await readAll(tx, pupils.doc(pupilId));
        const pupil = permitted(uid, 'rename', pupilId, found);
        if (pupil.classId) requireFreeNicknames(await rosterOf(pupil.classId, pupilId), [nickname]);
        writePupil(tx, pupilId, pupil, { ...pupil, nickname });
        return { nickname };
      }),
    );
  },
};
