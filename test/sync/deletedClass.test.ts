// The profiles that stay on a device after their class is deleted.
import { catchUp, options } from './servedDevices';
import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@/core';
import { db } from '../../functions/src/platform/store';
import { expirePupils } from '../../functions/src/pupils/expiry';
import { openAdult, openClass, openDevice } from '../support/devices';

test('a family’s profile that merges into a class copy on its device outlasts the class', async () => {
  const [teacher, parent] = await Promise.all([
    openAdult('teacher', options),
    openAdult('parent', options),
  ]);
  const { device } = parent;
  const { classId, code, passes } = await openClass(teacher, ['Mimi']);
  const home = await parent.call('joinClass', {
    requestId: randomUUID(),
    nickname: 'Mia',
    avatarId: 'owl',
  });
  for (const pass of [...passes, home]) await device.sync.redeem(pass);

  const { linkId } = await parent.call('requestLink', {
    code,
    nickname: 'Mimi',
    childId: home.pupilId,
  });
  await teacher.call('answerLink', { linkId, approve: true });
  await catchUp(device);
  await teacher.call('deleteClass', { classId });
  await catchUp(device);
  expect(device.players.getState().map(({ profile }) => profile.enrolment)).toMatchObject([
    { pupilId: passes[0].pupilId, classId: null, placedBy: 'parent' },
  ]);
});

test('an expired pupil stays on their device, and can join a class again with their games', async () => {
  const [teacher, device] = await Promise.all([openAdult('teacher', options), openDevice(options)]);
  const made = await teacher.call('createClass', { requestId: randomUUID(), name: 'Oak' });
  const input = { code: made.schoolClass.joinCode, nickname: 'Lia', avatarId: 'owl' };
  const join = () =>
    device.server.callSignedOut('joinClass', { ...input, requestId: randomUUID() });
  const pass = await join();
  const id = await device.sync.redeem(pass);
  const game = device.play(id);
  await device.sync.run();

  await teacher.call('deleteClass', { classId: made.classId });
  await expirePupils(Date.now() + 367 * DAY_MS);
  await catchUp(device);
  expect(device.players.find(id)).toMatchObject({
    profile: { enrolment: null },
    ledger: { games: 1 },
  });

  const next = await teacher.call('createClass', { requestId: randomUUID(), name: 'Elm' });
  input.code = next.schoolClass.joinCode;
  const again = await join();
  await device.sync.redeem(again, id);
  await device.sync.run();
  expect((await db.doc(`games/${game.id}`).get()).get('pupilId')).toBe(again.pupilId);
});
