import { limit, orderBy, where } from 'firebase/firestore';
import {
  collection,
  deleteDoc,
  deleteField,
  doc,
  getCount,
  query,
  setDoc,
  updateDoc,
  where as whereOnce,
} from 'firebase/firestore/lite';
import { MOST_OWED_TASKS, type TaskFields } from '@/core';
import { reasonOf } from '../../errors';
import type { AdultServer } from '../adultServer';
import type { ClassTask } from '../types';
import type { Connection } from './connection';
import { pupilRecords } from './records';
import { watchByDue } from './watchByDue';

/** A topic with no focus has to take away the one that is stored. */
function withFocus(fields: Partial<TaskFields>): object {
  return fields.operation ? { skills: deleteField(), ...fields } : fields;
}

// Rules are not filters: each query has to name the field that its rule tests.
export function adultServer(connection: Connection, uid: string): AdultServer {
  const { call, request, watchDocument, watchList } = connection;
  const matching = (fields: Record<string, string | null>) =>
    Object.entries(fields).map(([name, value]) => where(name, '==', value));
  const countTaught = (path: string, ...filters: ReturnType<typeof whereOnce>[]) =>
    request(async (db) => {
      const taught = query(collection(db, path), whereOnce('teacherId', '==', uid), ...filters);
      return (await getCount(taught)).data().count;
    });

  return {
    call,
    watchSelf: watchDocument(`adults/${uid}`),
    recordsOf: (pupilId) => pupilRecords(connection, pupilId),

    watchChildren: watchList('pupils', matching({ guardianId: uid })),
    watchOwnRequests: watchList('linkRequests', matching({ parentId: uid })),
    watchUnfinished: (pupilId) =>
      watchList('taskProgress', [
        ...matching({ pupilId, finishedAt: null }),
        orderBy('dueAt', 'desc'),
        limit(MOST_OWED_TASKS),
      ]),

    watchClasses: watchList('classes', matching({ ownerId: uid })),
    watchClass: (classId) => watchDocument(`classes/${classId}`),
    renameClass: (classId, name) =>
      request((db) => updateDoc(doc(db, 'classes', classId), { name })),
    watchTaught: watchList('pupils', matching({ teacherId: uid })),
    watchRoster: (classId) => watchList('pupils', matching({ teacherId: uid, classId })),
    watchPendingRequests: (classId) =>
      watchList('linkRequests', matching({ teacherId: uid, classId, state: 'pending' })),

    watchTasks(classId, pastCount) {
      const ofClass = matching({ ownerId: uid, classId });
      const watch = pastCount
        ? watchByDue<ClassTask>(connection, 'tasks', ofClass, pastCount)
        : watchList<ClassTask>('tasks', ofClass);
      return (onValue, onFailure) =>
        watch(
          (tasks) => onValue([...tasks].sort((one, other) => other.createdAt - one.createdAt)),
          onFailure,
        );
    },
    watchTask: (taskId) => watchDocument(`tasks/${taskId}`),
    watchTaskProgress: (taskId) => watchList('taskProgress', matching({ teacherId: uid, taskId })),
    countFinished: (taskId) =>
      countTaught(
        'taskProgress',
        whereOnce('taskId', '==', taskId),
        whereOnce('state', 'in', ['done', 'late']),
      ),
    saveTask: ({ id, ...task }) =>
      // Merged, because a retry after a lost reply may find the task already locked.
      request((db) =>
        setDoc(doc(db, 'tasks', id), { ...withFocus(task), ownerId: uid }, { merge: true }),
      ),
    editTask: (taskId, changes) =>
      request((db) => updateDoc(doc(db, 'tasks', taskId), withFocus(changes))),
    deleteTask: (taskId) =>
      request((db) => deleteDoc(doc(db, 'tasks', taskId))).catch((error: unknown) => {
        // A task that has gone has no owner, so the rules deny a retry after a lost reply.
        if (reasonOf(error) !== 'denied') throw error;
      }),
  };
}
