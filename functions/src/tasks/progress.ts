import { isDeepStrictEqual } from 'node:util';
import type { DocumentReference } from 'firebase-admin/firestore';
import { pupilTaskState, taskState, type TaskDoc, type TaskProgressDoc } from '@/core';
import { db, pupils, readAll, taskProgress, tasks, type Pupil } from '../platform/store';

export type ProgressKey = Pick<TaskProgressDoc, 'taskId' | 'pupilId'>;
type Result = Pick<TaskProgressDoc, 'gameId' | 'score' | 'outOf' | 'finishedAt' | 'missed'>;

const NO_RESULT: Result = { gameId: null, score: null, outOf: null, finishedAt: null };

export function progressRef({ taskId, pupilId }: ProgressKey): DocumentReference<TaskProgressDoc> {
  return taskProgress.doc(`${taskId}_${pupilId}`);
}

export function progressOn(
  { taskId, pupilId }: ProgressKey,
  task: TaskDoc,
  result: Result,
  now: number,
): TaskProgressDoc {
  const { classId, ownerId: teacherId, dueAt } = task;
  const state = taskState(task, result.finishedAt, now);
  return { ...result, taskId, pupilId, classId, teacherId, dueAt, state };
}

/** Makes these progress records agree with their task and pupil as they now stand. */
export async function refreshProgress(wanted: ProgressKey[], now: number): Promise<void> {
  const keys = [...new Map(wanted.map((key) => [progressRef(key).id, key])).values()];
  if (keys.length === 0) return;

  await db.runTransaction(async (tx) => {
    const [theirTasks, theirPupils, records] = await Promise.all([
      readAll(tx, ...keys.map(({ taskId }) => tasks.doc(taskId))),
      readAll(tx, ...keys.map(({ pupilId }) => pupils.doc(pupilId))),
      readAll(tx, ...keys.map(progressRef)),
    ]);
    keys.forEach((key, place) => {
      const before = records[place];
      const after = dueRecord(key, theirTasks[place], theirPupils[place], before ?? NO_RESULT, now);
      if (isDeepStrictEqual(before, after)) return;
      if (after) tx.set(progressRef(key), after);
      else tx.delete(progressRef(key));
    });
  });
}

function dueRecord(
  key: ProgressKey,
  task: TaskDoc | undefined,
  pupil: Pupil | undefined,
  result: Result,
  now: number,
): TaskProgressDoc | undefined {
  if (!task || !pupil) return undefined;
  // Finished work outlasts being taken off the task, and leaving the class.
  if (!pupilTaskState(task, { id: key.pupilId, ...pupil }, result.finishedAt, now))
    return undefined;
  const record = progressOn(key, task, result, now);
  return pupil.classId === task.classId ? record : { ...record, teacherId: null };
}
