import type { DocumentReference, Query } from 'firebase-admin/firestore';
import * as v from 'valibot';
import { whoMayDelete } from '@/core';
import { cutClassTies } from '../classes/leaving';
import { writePupil } from '../classes/places';
import { checkpointsOf } from '../games/standing';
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
  lastChallenges,
  linkRequests,
  playersOf,
  pupilBadges,
  pupils,
  readAll,
  rebuilds,
  summaries,
  taskProgress,
  tombstones,
} from '../platform/store';

const BATCHES_AT_ONCE = 25;

export const deletePupil: Handler<'deletePupil'> = {
  callers: ['pupil', ...ADULTS],
  input: v.strictObject({ pupilId: id }),
  async run({ pupilId }, { uid }) {
    await erasePupil(pupilId, uid);
    return null;
  },
};

/**
 * One transaction swaps the pupil for a tombstone, after which neither the rules nor a trigger
 * will add to their data. The rest is then swept up, again and again if need be.
 */
export async function erasePupil(pupilId: string, uid: string): Promise<void> {
  const unswept = await db.runTransaction(async (tx) => {
    const [pupil, tombstone] = await readAll(tx, pupils.doc(pupilId), tombstones.doc(pupilId));
    if (tombstone) return tombstone.pendingFor !== null;
    if (!pupil) refuse('notAllowed');
    if (uid !== whoMayDelete({ ...pupil, id: pupilId })) {
      refuse(uid === pupil.teacherId ? 'hasGuardian' : 'notAllowed');
    }

    if (pupil.classId) await cutClassTies(tx, pupilId);
    writePupil(tx, pupilId, pupil, undefined);
    tx.delete(summaries.doc(pupilId));
    tx.delete(rebuilds.doc(pupilId));
    for (const checkpoint of checkpointsOf(pupilId)) tx.delete(checkpoint);
    tx.delete(lastChallenges.doc(pupilId));
    tx.create(tombstones.doc(pupilId), { pendingFor: uid });
    return true;
  });
  if (unswept) await sweep(pupilId);
}

export async function finishDeletions(pending: Query<unknown>): Promise<void> {
  for (const tombstone of (await pending.get()).docs) await sweep(tombstone.id);
}

async function sweep(pupilId: string): Promise<void> {
  const theirs = <Doc>(query: Query<Doc>) => query.where('pupilId', '==', pupilId);

  await deleteSignIn(pupilId);
  await deleteWithChildren(challenges.where('players', 'array-contains', pupilId), (key, doc) =>
    doc.players.map((playerId) => playersOf(key).doc(playerId)),
  );
  await deleteWithChildren(theirs(games), answersOf);
  await deleteAll(theirs(pupilBadges));
  await deleteAll(theirs(taskProgress));
  await deleteAll(theirs(linkRequests));
  await tombstones.doc(pupilId).set({ pendingFor: null });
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
