import { call, db, newAdult, newClass, outcome, stored } from './server';

let oak;
let lia;
let parent;
let linkId;
const ask = (adult, changes) =>
  call(adult, 'requestLink', {
    code: oak.code,
    nickname: ' lia ',
    ...changes,
  });
const answer = (approve, id = linkId) => call(oak.teacher, 'answerLink', { linkId: id, approve });
const link = () => stored(`linkRequests/${linkId}`);
const guardianId = async () => (await stored(`pupils/${lia.uid}`)).guardianId;

beforeEach(async () => {
  [oak, parent] = await Promise.all([newClass(), newAdult('parent')]);
  lia = await oak.enrol('Lia');
  ({ linkId } = await ask(parent));
});

test('only approval makes the parent a guardian', async () => {
  const fetchPass = () => outcome(call(parent, 'issuePasses', { pupilIds: [lia.uid] }));
  expect(await link()).toMatchObject({
    state: 'pending',
    parentName: 'Test Adult',
    nickname: 'Lia',
  });
  expect(await fetchPass()).toBe('notAllowed');

  await answer(true);
  await answer(true);
  expect((await ask(parent)).linkId).toBe(linkId);
  expect(await link()).toMatchObject({ state: 'approved', pupilId: lia.uid });
  expect(await fetchPass()).toBe('ok');
});

test('a declined request stays declined until the parent asks again', async () => {
  await answer(false);
  await answer(true);
  expect([(await link()).state, await guardianId()]).toEqual(['declined', null]);
  expect((await ask(parent)).link.state).toBe('pending');
});

test('a withdrawn request can’t be approved', async () => {
  await call(parent, 'dismissLink', { linkId });
  await call(parent, 'dismissLink', { linkId });
  expect([await outcome(answer(true)), await guardianId()]).toEqual(['notAllowed', null]);
});

test('a second parent does not displace the first', async () => {
  const other = await newAdult('parent');
  const second = await ask(other);
  await answer(true);
  expect(await outcome(answer(true, second.linkId))).toBe('hasGuardian');
  expect(await outcome(ask(other))).toBe('hasGuardian');
  expect(await guardianId()).toBe(parent.uid);
});

test('a wrong code or nickname is named as such', async () => {
  expect(await outcome(ask(parent, { code: '222222' }))).toBe('codeNotFound');
  expect(await outcome(ask(parent, { nickname: 'Ben' }))).toBe('nicknameNotFound');
});

test('removing the pupil declines the request and takes it from the teacher', async () => {
  await call(oak.teacher, 'removeFromClass', { classId: oak.classId, pupilId: lia.uid });
  expect(await link()).toMatchObject({ state: 'declined', teacherId: null });
  expect(await outcome(answer(true))).toBe('notAllowed');
});

test('a format 1 approval waits for its profile’s device, though dismissed on another', async () => {
  await db.doc(`linkRequests/${linkId}`).update({ profileId: 'at-home' });
  await answer(true);
  await call(parent, 'dismissLink', { linkId });
  expect(await link()).toMatchObject({ state: 'approved', profileId: 'at-home', dismissed: true });
  await call(parent, 'dismissLink', { linkId, profileId: 'at-home' });
  expect(await link()).toBeUndefined();
});
