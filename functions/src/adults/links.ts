import * as v from 'valibot';
import { nicknameKey, type LinkRequestDoc } from '@/core';
import { classIdForCode } from '../classes/codes';
import { cleanNickname, rosterOf } from '../classes/places';
import { ADULTS, refuse, type Handler } from '../platform/call';
import { digest } from '../platform/digest';
import { id, typed } from '../platform/fields';
import { adults, db, linkRequests, pupils, read, readAll } from '../platform/store';

export const requestLink: Handler<'requestLink'> = {
  callers: ADULTS,
  input: v.strictObject({ code: typed, nickname: typed, profileId: v.nullish(id) }),
  async run({ code, nickname, profileId = null }, context) {
    const key = nicknameKey(cleanNickname(nickname));
    const classId = await classIdForCode(code, context);
    const match = (await rosterOf(classId)).find((pupil) => nicknameKey(pupil.nickname) === key);
    if (!match) refuse('nicknameNotFound');

    const parentId = context.uid;
    const linkId = digest('link', parentId, match.id);
    return db.runTransaction(async (tx) => {
      const [pupil, parent] = await readAll(tx, pupils.doc(match.id), adults.doc(parentId));
      if (!parent) refuse('roleNeeded');
      if (pupil?.classId !== classId) refuse('nicknameNotFound');
      if (pupil.guardianId && pupil.guardianId !== parentId) refuse('hasGuardian');

      const link: LinkRequestDoc = {
        parentId,
        parentName: parent.displayName,
        teacherId: pupil.teacherId,
        classId,
        pupilId: match.id,
        nickname: pupil.nickname,
        profileId,
        state: pupil.guardianId ? 'approved' : 'pending',
        createdAt: context.clock(),
      };
      tx.set(linkRequests.doc(linkId), link);
      return { linkId, link };
    });
  },
};

export const answerLink: Handler<'answerLink'> = {
  callers: ['teacher'],
  input: v.strictObject({ linkId: id, approve: v.boolean() }),
  run: ({ linkId, approve }, { uid }) =>
    db.runTransaction(async (tx) => {
      const [link] = await readAll(tx, linkRequests.doc(linkId));
      if (link?.teacherId !== uid) refuse('notAllowed');
      if (link.state !== 'pending') return null;

      if (approve) {
        const [pupil] = await readAll(tx, pupils.doc(link.pupilId));
        if (pupil?.guardianId) refuse('hasGuardian');
        tx.update(pupils.doc(link.pupilId), { guardianId: link.parentId });
      }
      tx.update(linkRequests.doc(linkId), { state: approve ? 'approved' : 'declined' });
      return null;
    }),
};

export const dismissLink: Handler<'dismissLink'> = {
  callers: ADULTS,
  input: v.strictObject({ linkId: id }),
  async run({ linkId }, { uid }) {
    const link = await read(linkRequests.doc(linkId));
    if (!link) return null;
    if (link.parentId !== uid) refuse('notAllowed');
    await linkRequests.doc(linkId).delete();
    return null;
  },
};
