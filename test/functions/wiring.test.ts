// The whole server as a device meets it: the built bundle on the Functions emulator, real sign-ins,
// the rules and the triggers.
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { adminAuth, adminDb } from '../support/admin';
import { PROJECT_ID } from '../support/emulators';
import { callAs, signInAdult, signInPupil } from '../support/http';
import { gameWrites, sampleGame, sampleTask, writeTogether } from '../support/samples';
import { goOnline, handlers, invite, newClass, newTask, stored, time } from './server';
import { CALL_GROUPS } from '@/core/contract';
import * as deployed from '../../functions/src';

async function eventually(path, isReady) {
  for (let tries = 0; tries < 300; tries += 1) {
    const data = (await adminDb.doc(path).get()).data();
    if (data && isReady(data)) return data;
    await sleep(100);
  }
  throw new Error(`${path} never became ready.`);
}

let devices;
beforeAll(async () => {
  devices = await initializeTestEnvironment({ projectId: PROJECT_ID });
});
afterAll(() => Promise.all([devices.cleanup(), adminDb.terminate()]));

test('a class, a task and a game, from sign-in to deletion', async () => {
  const teacher = await signInAdult({ name: 'Test Teacher' });
  expect((await callAs(teacher, 'setRole', { role: 'teacher' })).displayName).toBe('Test Teacher');
  const { classId, schoolClass } = await callAs(teacher, 'createClass', {
    requestId: randomUUID(),
    name: 'Oak',
  });
  const joinAs = (nickname) =>
    callAs(null, 'joinClass', {
      requestId: randomUUID(),
      code: schoolClass.joinCode,
      nickname,
      avatarId: 'owl',
    });
  const lia = await signInPupil(await joinAs('Lia'));
  await expect(joinAs('LIA')).rejects.toMatchObject({
    details: { reason: 'nicknameTaken' },
  });
  await expect(callAs(lia, 'setRole', { role: 'teacher' })).rejects.toMatchObject({
    details: { reason: 'notAllowed' },
  });

  const [client, tablet] = [teacher, lia].map(({ uid }) =>
    devices.authenticatedContext(uid).firestore(),
  );
  const task = await client.collection('tasks').add(sampleTask(teacher.uid, classId));
  const progressPath = `taskProgress/${task.id}_${lia.uid}`;
  await eventually(progressPath, ({ state }) => state === 'assigned');

  const game = sampleGame('1111111100', { type: 'task', taskId: task.id, taskTitle: 'Bonds' });
  await writeTogether(tablet, gameWrites(game, lia.uid));
  expect((await eventually(progressPath, ({ state }) => state === 'done')).score).toBe(8);
  expect((await client.doc(`summaries/${lia.uid}`).get()).data().totalCorrect).toBe(8);

  await task.delete();
  await eventually(`games/${game.id}`, ({ taskDeleted }) => taskDeleted);
  await callAs(teacher, 'deletePupil', { pupilId: lia.uid });
  await expect(adminAuth.getUser(lia.uid)).rejects.toMatchObject({ code: 'auth/user-not-found' });
});

test('every handler is served by a deployed function', () => {
  const needed = Object.keys(handlers).map((name) => CALL_GROUPS[name]);
  expect(Object.keys(deployed)).toEqual(expect.arrayContaining(needed));
});

test('the schedules run on the real clock', async () => {
  time.now = Date.now() - 2 * 3_600_000;
  const oak = await newClass();
  const [ana, ben] = [await oak.enrol('Ana'), await oak.enrol('Ben')];
  const [task] = await Promise.all([newTask(oak), goOnline(ben)]);
  const { challengeId } = await invite(ana, ben);

  await Promise.all([deployed.settleUnwatched.run(), deployed.hourlyUpkeep.run()]);
  expect((await stored(`challenges/${challengeId}`)).state).toBe('expired');
  expect((await task.progressOf(ana)).state).toBe('missed');
});
