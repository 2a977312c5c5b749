import type { Transaction } from 'firebase-admin/firestore';
import * as v from 'valibot';
import {
  FIRST_TERMS,
  grantHolds,
  grantOf,
  may,
  nicknameKey,
  type Calls,
  type LinkRequestDoc,
} from '@/core';
import { classIdForCode } from '../classes/codes';
import { cleanNickname, rosterOf, writePupil } from '../classes/places';
import { wholeSummary } from '../games/repair';
import { readStanding } from '../games/standing';
import { ADULTS, refuse, type Context, type Handler } from '../platform/call';
import { digest } from '../platform/digest';
import { id, typed } from '../platform/fields';
import {
  adults,
  auth,
  db,
  linkRequests,
  pupils,
  read,
  readAll,
  type Pupil,
} from '../platform/store';
import { finishMerge, followMerges, startMerge } from '../pupils/merging';
import { permitted } from '../pupils/permission';

const linkIdFor = (parentId: string, pupilId: string) => digest('link', parentId, pupilId);

export const requestLink: Handler<'requestLink'> = {
  callers: ADULTS,
  input: v.strictObject({
    code: typed,
    nickname: typed,
    childId: v.nullish(id),
  }),
  async run({ code, nickname, childId }, context) {
    const key = nicknameKey(cleanNickname(nickname));
    const classId = await classIdForCode(code, context);
    const match = (await rosterOf(classId)).find((pupil) => nicknameKey(pupil.nickname) === key);
    if (!match) refuse('nicknameNotFound');

    return db.runTransaction(async (tx) => {
      const [pupil] = await readAll(tx, pupils.doc(match.id));
      if (pupil?.classId !== classId) refuse('nicknameNotFound');
      const child = childId ? await followMerges(tx, childId) : null;
      if (childId && child?.pupil.guardianId !== context.uid) refuse('notAllowed');
      const other = child?.pupilId === match.id ? null : child;
      return askTeacher(tx, { pupilId: match.id, pupil }, other, context);
    });
  },
};

type Named = { pupilId: string; pupil: Pupil };

async function askTeacher(
  tx: Transaction,
  { pupilId, pupil }: Named,
  child: Named | null,
  { uid: parentId, clock }: Context,
): Promise<Calls['requestLink']['output']> {
  const [parent] = await readAll(tx, adults.doc(parentId));
  if (!parent) refuse('roleNeeded');
  if (pupil.guardianId && pupil.guardianId !== parentId) refuse('hasGuardian');

  const linkId = linkIdFor(parentId, pupilId);
  const link: LinkRequestDoc = {
    parentId,
    parentName: parent.displayName,
    teacherId: pupil.teacherId,
    classId: pupil.classId!,
    pupilId,
    nickname: pupil.nickname,
    childId: child?.pupilId ?? null,
    childName: child?.pupil.nickname ?? null,
    // A merge can't be undone and the two may be siblings, so it always waits for the teacher.
    state: pupil.guardianId && !child ? 'approved' : 'pending',
    createdAt: clock(),
  };
  tx.set(linkRequests.doc(linkId), link);
  return { linkId, link };
}

export const addToFamily: Handler<'addToFamily'> = {
  callers: ADULTS,
  input: v.strictObject({ pupilToken: v.pipe(v.string(), v.maxLength(4096)) }),
  async run({ pupilToken }, context) {
    const signIn = await auth.verifyIdToken(pupilToken).catch(() => refuse('notAllowed'));
    const { uid: pupilId } = signIn;
    const grant = grantOf(signIn);

    return db.runTransaction(async (tx) => {
      const [pupil] = await readAll(tx, pupils.doc(pupilId));
      // A copy that the teacher put on a device does not make it the child's own.
      if (!pupil || grant.by === 'teacher' || !grantHolds(grant, pupil.terms)) refuse('notAllowed');
      if (pupil.guardianId === context.uid) return 'added';
      if (!may(pupilId, 'addToFamily', { ...pupil, id: pupilId })) refuse('hasGuardian');

      if (pupil.classId) {
        await askTeacher(tx, { pupilId, pupil }, null, context);
        return 'asked';
      }
      writePupil(tx, pupilId, pupil, { ...pupil, guardianId: context.uid });
      return 'added';
    });
  },
};

export const answerLink: Handler<'answerLink'> = {
  callers: ['teacher'],
  input: v.strictObject({ linkId: id, approve: v.boolean() }),
  async run({ linkId, approve }, { uid }) {
    const ref = linkRequests.doc(linkId);
    const asked = await read(ref);
    if (asked?.teacherId !== uid) refuse('notAllowed');
    // What a damaged summary has earned is gathered first, while both pupils still exist.
    if (approve && asked.childId)
      await Promise.all([asked.childId, asked.pupilId].map(wholeSummary));

    const childId = await db.runTransaction(async (tx) => {
      const [link] = await readAll(tx, ref);
      if (link?.teacherId !== uid) refuse('notAllowed');
      if (link.state === 'pending') {
        if (approve) await linkParent(tx, link, uid);
        tx.update(ref, { state: approve ? 'approved' : 'declined' });
      }
      return link.childId;
    });
    if (childId) await finishMerge(childId);
    return null;
  },
};

async function linkParent(tx: Transaction, link: LinkRequestDoc, uid: string): Promise<void> {
  const { pupilId, parentId, childId } = link;
  const heir = (await readStanding(tx, pupilId)) ?? refuse('notAllowed');
  const pupil = permitted(uid, 'approveLink', pupilId, heir.pupil);
  if (pupil.guardianId && pupil.guardianId !== parentId) refuse('hasGuardian');

  // The child may have been deleted, merged or unlinked since the parent asked.
  const child = childId ? await readStanding(tx, childId) : undefined;
  if (child?.pupil.guardianId === parentId) await startMerge(tx, child, heir);
  else writePupil(tx, pupilId, pupil, { ...pupil, guardianId: parentId });
}

export const undoLink: Handler<'undoLink'> = {
  callers: ['teacher'],
  input: v.strictObject({ pupilId: id }),
  run: ({ pupilId }, { uid }) =>
    db.runTransaction(async (tx) => {
      const [found] = await readAll(tx, pupils.doc(pupilId));
      if (found?.teacherId === uid && !found.guardianId) return null;
      const pupil = permitted(uid, 'undoLink', pupilId, found);
      const [parent] = await readAll(tx, adults.doc(pupil.guardianId!));
      const terms = { ...FIRST_TERMS, ...pupil.terms };
      // Format 1's sign-ins name nobody. Only those older than the parent's account can't be theirs.
      if (!pupil.madeBy && parent) terms.ownBefore = Math.floor(parent.createdAt / 1000);
      tx.delete(linkRequests.doc(linkIdFor(pupil.guardianId!, pupilId)));
      writePupil(tx, pupilId, pupil, { ...pupil, terms, guardianId: null });
      return null;
    }),
};

export const dismissLink: Handler<'dismissLink'> = {
  callers: ADULTS,
  input: v.strictObject({ linkId: id, profileId: v.nullish(id) }),
  async run({ linkId, profileId }, { uid }) {
    const ref = linkRequests.doc(linkId);
    const link = await read(ref);
    if (!link) return null;
    if (link.parentId !== uid) refuse('notAllowed');
    // The device that holds a format 1 request's profile has yet to act on its approval.
    const awaited = link.state === 'approved' && link.profileId && link.profileId !== profileId;
    await (awaited ? ref.update({ dismissed: true }) : ref.delete());
    return null;
  },
};
