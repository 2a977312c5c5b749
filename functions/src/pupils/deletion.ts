import type { DocumentReference, Query } from 'firebase-admin/firestore';
import * as v from 'valibot';
import { may, strandedBy } from '@/core';
import { cutClassTies } from '../classes/ties';
import { ADULTS, refuse, type Handler } from '../platform/call';
import { id } from '../platform/fields';
import { deleteSignIn } from '../platform/signIns';
import {
  answersOf,
  challenges,
  db,
  deleteAll,
  drain,
  games,
  linkRequests,
  playersOf,
  pupilBadges,
  pupils,
  read,
  readAll,
  taskProgress,
  tombstones,
  type Tombstone,
} from '../platform/store';
import { buryPupil } from './records';

const BATCHES_AT_ONCE = 25;

export const deletePupil: Handler<'deletePupil'> = {
  callers: ['pupil', ...ADULTS],
  input: v.strictObject({ pupilId: id }),
  async run({ pupilId }, { uid }) {
    await erasePupil(pupilId, uid);
    return null;
  },
};

/** One transaction buries the pupil. The rest is then swept up, again and again if need be. */
export async function erasePupil(pupilId: string, uid: string): Promise<void> {
  const unswept = await db.runTransaction(async (tx) => {
    const [pupil, tombstone] = await readAll(tx, pupils.doc(pupilId), tombstones.doc(pupilId));
    if (tombstone && !tombstone.merged) return tombstone.pendingFor !== null;
    if (!pupil) refuse('notAllowed');
    if (!may(uid, 'delete', { ...pupil, id: pupilId })) {
      refuse(uid === pupil.teacherId ? 'hasGuardian' : 'notAllowed');
    }

    if (pupil.classId) await cutClassTies(tx, pupilId);
    buryPupil(tx, pupilId, pupil, { pendingFor: uid });
    return true;
  });
  if (unswept) await sweep(pupilId);
}

/** Erases a pupil of this teacher's class, unless they have a parent by now. */
export async function eraseIfStranded(
  pupilId: string,
  classId: string,
  uid: string,
): Promise<void> {
  const unswept = await db.runTransaction(async (tx) => {
    const [pupil, tombstone] = await readAll(tx, pupils.doc(pupilId), tombstones.doc(pupilId));
    if (pupil?.classId !== classId) return tombstone?.pendingFor === uid;
    if (strandedBy(uid, [{ ...pupil, id: pupilId }]).length === 0) return false;
    await cutClassTies(tx, pupilId);
    buryPupil(tx, pupilId, pupil, { pendingFor: uid });
    return true;
  });
  if (unswept) await sweep(pupilId);
}

export async function finishDeletions(pending: Query<unknown>): Promise<void> {
  for (const tombstone of (await pending.get()).docs) await sweep(tombstone.id);
}

export async function sweep(pupilId: string): Promise<void> {
  const { expired } = (await read(tombstones.doc(pupilId))) ?? {};
  await sweepUnder(pupilId, { pendingFor: null, ...(expired && { expired }) });
}

async function sweepUnder(pupilId: string, left: Tombstone): Promise<void> {
  // A child who was merged into this pupil still has a sign-in, for devices that have yet to follow.
  for (const former of (await tombstones.where('merged.into', '==', pupilId).get()).docs)
    await sweepUnder(former.id, left);
  const theirs = <Doc>(query: Query<Doc>) => query.where('pupilId', '==', pupilId);

  await deleteSignIn(pupilId);
  await deleteWithChildren(challenges.where('players', 'array-contains', pupilId), (key, doc) =>
    doc.players.map((playerId) => playersOf(key).doc(playerId)),
  );
  await deleteWithChildren(theirs(games), answersOf);
  await deleteAll(theirs(pupilBadges));
  await deleteAll(theirs(taskProgress));
  await deleteAll(theirs(linkRequests));
  await deleteAll(linkRequests.where('childId', '==', pupilId));
  await tombstones.doc(pupilId).set(left);
}

/** Each goes in one batch with its children, so that a failure strands none of them. */
function deleteWithChildren<Doc>(
  query: Query<Doc>,
  childrenOf: (id: string, doc: Doc) => DocumentReference<unknown>[],
): Promise<void> {
  return drain(query.limit(BATCHES_AT_ONCE), (docs) =>
    Promise.all(
      docs.map((doc) => {
        const batch = db.batch();
        for (const child of childrenOf(doc.id, doc.data())) batch.delete(child);
        return batch.delete(doc.ref).commit();
      }),
    ),
  );
}
