import type { Query, Transaction } from 'firebase-admin/firestore';
import * as v from 'valibot';
import type { ChallengeDoc, LinkRequestDoc } from '@/core';
import { activeChallenges, endingOf, readProgress } from '../challenges/settling';
import { refuse, type Handler } from '../platform/call';
import { id } from '../platform/fields';
import { classes, db, linkRequests, pupils, readAll, taskProgress, tasks } from '../platform/store';
import { followTask } from '../tasks/following';
import { releaseCode } from './codes';
import { NO_CLASS, ownClass, writePupil } from './places';

export const removeFromClass: Handler<'removeFromClass'> = {
  callers: ['teacher'],
  input: v.strictObject({ classId: id, pupilId: id }),
  run: ({ classId, pupilId }, { uid }) =>
    db.runTransaction(async (tx) => {
      await ownClass(tx, classId, uid);
      const [pupil] = await readAll(tx, pupils.doc(pupilId));
      if (pupil?.classId !== classId) return null;
      await cutClassTies(tx, pupilId);
      writePupil(tx, pupilId, pupil, { ...pupil, ...NO_CLASS });
      return null;
    }),
};

/**
 * Ends all that gives the teacher and classmates sight of a pupil, besides the pupil's own
 * document. It reads and then writes, so call it after the transaction's other reads.
 */
export async function cutClassTies(tx: Transaction, pupilId: string): Promise<void> {
  const progress = await tx.get(taskProgress.where('pupilId', '==', pupilId));
  await endDealings(
    tx,
    linkRequests.where('pupilId', '==', pupilId),
    activeChallenges.where('players', 'array-contains', pupilId),
  );
  for (const doc of progress.docs) {
    // Finished work is kept, so that a pupil who comes back can't complete a task twice.
    if (doc.data().finishedAt === null) tx.delete(doc.ref);
    else if (doc.data().teacherId) tx.update(doc.ref, { teacherId: null });
  }
}

export async function closeClass(classId: string, uid: string, now: number): Promise<void> {
  const ofClass = <Doc>(query: Query<Doc>) => query.where('classId', '==', classId);

  const taskIds = await db.runTransaction(async (tx) => {
    const [schoolClass] = await readAll(tx, classes.doc(classId));
    if (!schoolClass) return [];
    if (schoolClass.ownerId !== uid) refuse('notAllowed');
    const [roster, set] = await Promise.all([tx.get(ofClass(pupils)), tx.get(ofClass(tasks))]);

    await endDealings(tx, ofClass(linkRequests), ofClass(activeChallenges));
    for (const doc of roster.docs) {
      writePupil(tx, doc.id, doc.data(), { ...doc.data(), ...NO_CLASS });
    }
    for (const { ref } of set.docs) tx.delete(ref);
    releaseCode(tx, schoolClass);
    tx.delete(classes.doc(classId));
    return set.docs.map((task) => task.id);
  });
  // The task trigger would do this too, and covers a failure here, but access has to end at once.
  await Promise.all(taskIds.map((taskId) => followTask(taskId, now)));
}

const LEFT_CLASS = { state: 'cancelled', winnerId: null, reason: 'leftClass' } as const;

async function endDealings(
  tx: Transaction,
  linkQuery: Query<LinkRequestDoc>,
  challengeQuery: Query<ChallengeDoc>,
): Promise<void> {
  const [links, active] = await Promise.all([tx.get(linkQuery), tx.get(challengeQuery)]);
  for (const link of links.docs) {
    const { state } = link.data();
    tx.update(link.ref, { teacherId: null, state: state === 'pending' ? 'declined' : state });
  }
  for (const doc of active.docs) {
    tx.update(doc.ref, endingOf(LEFT_CLASS, await readProgress(doc.id)));
  }
}
