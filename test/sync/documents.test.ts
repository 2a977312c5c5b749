// In a project of its own, where no function answers these writes.
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { DAY_MS } from '@/core';
import { readReply } from '@/services/server/firebase/documents';
import { openPupil, seen } from '../support/devices';
import { sampleTask } from '../support/samples';
import { newPass } from './school';

const projectId = `demo-documents-${process.pid}`;
const db = getFirestore(initializeApp({ projectId }, projectId));
afterAll(() => db.terminate());

async function pupilIn(classId, fields = {}) {
  const pupil = await openPupil(newPass(), { projectId });
  await db.doc(`pupils/${pupil.pupilId}`).set({ nickname: 'Lia', classId, ...fields });
  return pupil;
}

test('a class with 190 old tasks costs only its open and latest ones, until more are asked for', async () => {
  const { own, pupilId } = await pupilIn('oak');
  const batch = db.batch();
  const ids = Array.from({ length: 202 }, (_, place) => {
    const [taskId, days] = [`task${place}`, place < 12 ? 14 - place : 10 - place];
    const task = sampleTask('teacher', 'oak', { dueAt: Date.now() + days * DAY_MS });
    const progress = { taskId, pupilId, classId: 'oak', dueAt: task.dueAt, finishedAt: null };
    batch.set(db.doc(`tasks/${taskId}`), task);
    batch.set(db.doc(`taskProgress/${taskId}_${pupilId}`), progress);
    return taskId;
  });
  await batch.commit();

  for (const pastCount of [10, 270]) {
    const tasks = await seen(own.watchTasks('oak', pastCount));
    const progress = await seen(own.watchTaskProgress('oak', pastCount));
    expect(tasks.map(({ id }) => id)).toEqual(ids.slice(0, 12 + pastCount));
    expect(progress.map(({ taskId }) => taskId)).toEqual(ids.slice(0, 12 + pastCount));
  }
});

test('what a later release stored is shown in known terms, or left out', async () => {
  const { own, pupilId } = await pupilIn('elm', { avatarId: 'yeti', rank: 'Wizard', pet: {} });
  const task = sampleTask('teacher', 'elm');
  await Promise.all([
    db.doc('tasks/known').set({ ...task, colour: 'red' }),
    db.doc('tasks/fractions').set({ ...task, operation: 'fractions' }),
    db.doc('tasks/seventh').set({ ...task, level: 7 }),
    db.doc('games/quiz').set({ pupilId, finishedAt: 1, type: 'quiz', operation: 'fractions' }),
  ]);
  expect(await seen(own.watchPupil)).toMatchObject({ avatarId: 'fox', rank: 'Genius' });
  expect(await seen(own.watchTasks('elm', 10))).toMatchObject([{ id: 'known' }]);
  expect(await own.readGames(5)).toMatchObject([{ type: 'practice', operation: 'mixed' }]);

  const passes = [{ ...newPass(), avatarId: 'yeti' }];
  expect(readReply('issuePasses', { passes })).toMatchObject({ passes: [{ avatarId: 'fox' }] });
});
