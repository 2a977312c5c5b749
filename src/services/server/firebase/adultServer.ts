import { limit, orderBy, where } from 'firebase/firestore';
import {
  collection,
  deleteDoc,
  doc,
  getCount,
  query,
  setDoc,
  updateDoc,
  where as whereOnce,
} from 'firebase/firestore/lite';
import { MOST_OWED_TASKS } from '@/core';
import { reasonOf } from '../../errors';
import type { AdultServer } from '../adultServer';
import type { Connection } from './connection';
import { pupilRecords } from './records';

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
    countPupils: (classId) => countTaught('pupils', whereOnce('classId', '==', classId)),
    watchTaught: watchList('pupils', matching({ teacherId: uid })),
    watchRoster: (classId) => watchList('pupils', matching({ teacherId: uid, classId })),
    watchPendingRequests: (classId) =>
      watchList('linkRequests', matching({ teacherId: uid, classId, state: 'pending' })),

    watchTasks: (classId, most) =>
      watchList('tasks', [
        ...matching({ ownerId: uid, classId }),
        orderBy('createdAt', 'desc'),
        ...(most ? [limit(most)] : []),
      ]),
    watchTask: (taskId) => watchDocument(`tasks/${taskId}`),
    watchTaskProgress: (taskId) => watchList('taskProgress', matching({ teacherId: uid, taskId })),
    countFinished: (taskId) =>
      countTaught(
        'taskProgress',
        whereOnce('taskId', '==', taskId),
        whereOnce('state', 'in', ['done', 'late']),
      ),
    saveTask: ({ id, ...task }) =>
      request((db) => setDoc(doc(db, 'tasks', id), { ...task, ownerId: uid })),
    deleteTask: (taskId) =>
      request((db) => deleteDoc(doc(db, 'tasks', taskId))).catch((error: unknown) => {
        // A task that has gone has no owner, so the rules deny a retry after a lost reply.
        if (reasonOf(error) !== 'denied') throw error;
      }),
  };
}
