import type { Query } from 'firebase-admin/firestore';
import * as v from 'valibot';
import { ADULTS, refuse, type Context, type Handler } from '../platform/call';
import { deleteStranded, id } from '../platform/fields';
import { activeChallenges } from '../challenges/settling';
import { classes, db, linkRequests, pupils, readAll, tasks } from '../platform/store';
import { eraseIfStranded } from '../pupils/deletion';
import { permitted } from '../pupils/permission';
import { followTask } from '../tasks/following';
import { releaseCode } from './codes';
import { NO_CLASS, rosterOf, writePupil } from './places';
import { cutClassTies, endDealings } from './ties';

export const removeFromClass: Handler<'removeFromClass'> = {
  callers: ADULTS,
  input: v.strictObject({ classId: id, pupilId: id, deleteStranded }),
  async run({ classId, pupilId, ...input }, { uid, clock }) {
    if (input.deleteStranded) await eraseIfStranded(pupilId, classId, uid);
    return db.runTransaction(async (tx) => {
      const [found, schoolClass] = await readAll(tx, pupils.doc(pupilId), classes.doc(classId));
      // A teacher's retry is about a pupil who is no longer theirs.
      if (found?.classId !== classId && schoolClass?.ownerId === uid) return null;
      const pupil = permitted(uid, 'leave', pupilId, found);
      if (pupil.classId !== classId) return null;
      await cutClassTies(tx, pupilId);
      // A teacher can undo their own removal, but not a parent's.
      const removal =
        pupil.teacherId === uid ? { classId, nickname: pupil.nickname, at: clock() } : null;
      writePupil(tx, pupilId, pupil, { ...pupil, ...NO_CLASS, removal });
      return null;
    });
  },
};

export async function closeClass(
  classId: string,
  withStranded: boolean,
  { uid, clock }: Context,
): Promise<void> {
  // First, because a retry could not find them once the class has gone.
  if (withStranded) {
    const roster = await rosterOf(classId);
    await Promise.all(roster.map((pupil) => eraseIfStranded(pupil.id, classId, uid)));
  }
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
  await Promise.all(taskIds.map((taskId) => followTask(taskId, clock())));
}
