import { FieldValue } from 'firebase-admin/firestore';
import { DAY_MS, grantOf } from '@/core';
import {
  call,
  db,
  doUpkeep,
  found,
  goOnline,
  idTokenOf,
  invite,
  join,
  newAdult,
  newClass,
  outcome,
  play,
  signInWith,
  stored,
  time,
} from './server';

let oak, parent, lia;

beforeEach(async () => {
  [oak, parent] = await Promise.all([newClass(), newAdult('parent')]);
  lia = await oak.enrol('Lia');
});

const issuedBy = async (adult) =>
  signInWith((await call(adult, 'issuePasses', { pupilIds: [lia.uid] })).passes[0]);
const signedInAt = (at) => ({ ...lia, grant: grantOf({ auth_time: at / 1000 }) });
const stateOf = async (signIn) => (await call(signIn, 'checkSignIn')).kind;
const exists = async ({ uid }) => (await stored(`pupils/${uid}`)) !== undefined;
const remove = (pupil, more) =>
  call(oak.teacher, 'removeFromClass', { classId: oak.classId, pupilId: pupil.uid, ...more });
const changesTo = async ({ pupilId, version }) =>
  (await call(null, 'checkPupils', { pupils: [{ pupilId, version }] })).changes;
const adopt = async (adult, signIn) =>
  call(adult, 'addToFamily', { pupilToken: await idTokenOf(signIn) });

async function link() {
  const { linkId } = await call(parent, 'requestLink', { code: oak.code, nickname: 'Lia' });
  await call(oak.teacher, 'answerLink', { linkId, approve: true });
}

test('leaving ends the teacher’s sign-ins for good, and any that they were exchanged for', async () => {
  await link();
  const [tablet, phone] = await Promise.all([issuedBy(oak.teacher), issuedBy(parent)]);
  const exchanged = await join(tablet, { code: oak.code });
  await goOnline(lia);
  await remove(lia);
  expect(await stored(`lobby/${lia.uid}`)).toBeUndefined();
  expect(await outcome(join(tablet, { code: oak.code }))).toBe('notAllowed');

  await join(lia, { code: oak.code });
  const states = await Promise.all([tablet, exchanged, phone, lia].map(stateOf));
  expect(states).toEqual(['ended', 'ended', 'holds', 'holds']);
  expect(await outcome(invite(tablet, await oak.enrol('Ben')))).toBe('notAllowed');
  expect(await stateOf(await issuedBy(oak.teacher))).toBe('holds');
});

test('undoing a link ends that parent’s sign-ins, even if they are linked again', async () => {
  await link();
  const [tablet, phone] = await Promise.all([issuedBy(oak.teacher), issuedBy(parent)]);
  await call(oak.teacher, 'undoLink', { pupilId: lia.uid });
  expect(await outcome(issuedBy(parent))).toBe('notAllowed');
  expect(await found('linkRequests', 'parentId', parent.uid)).toEqual([]);
  await link();
  expect(await Promise.all([phone, tablet].map(stateOf))).toEqual(['ended', 'holds']);
});

describe('undoing the link of a pupil from 1.0', () => {
  const storeAsFormat1 = (guardianId) =>
    db.doc(`pupils/${lia.uid}`).update({ madeBy: FieldValue.delete(), guardianId });
  const undo = () => call(oak.teacher, 'undoLink', { pupilId: lia.uid });

  test('ends each sign-in that could be the parent’s, and any that it was exchanged for', async () => {
    await storeAsFormat1(parent.uid);
    const [older, newer] = [signedInAt(time.now - DAY_MS), signedInAt(time.now)];
    const exchanged = await join(newer, { code: oak.code });
    await undo();
    await remove(lia);
    expect(await outcome(adopt(parent, newer))).toBe('notAllowed');

    const rejoined = await join(older, { code: oak.code });
    const states = await Promise.all([newer, exchanged, older, rejoined].map(stateOf));
    expect(states).toEqual(['ended', 'ended', 'holds', 'holds']);
  });

  test('ends none of 1.0’s sign-ins if the link was made since', async () => {
    await storeAsFormat1(null);
    await link();
    await undo();
    expect(await stateOf(signedInAt(time.now))).toBe('holds');
  });
});

test('a pupil with no adult can be deleted from their own device, and the call repeated', async () => {
  const erase = () => outcome(call(signedInAt(time.now), 'deletePupil', { pupilId: lia.uid }));
  await remove(lia);
  expect([await erase(), await erase(), await exists(lia)]).toEqual(['ok', 'ok', false]);
});

test('an adult whose sign-in has ended can learn whether their account went with it', async () => {
  const fate = () => call(null, 'checkAccount', { adultId: parent.uid });
  expect(await fate()).toBe('exists');
  await call(parent, 'deleteAccount');
  expect(await fate()).toBe('gone');
});

test('a teacher can’t take a child from the parent who made the profile', async () => {
  const { pupilId } = await oak.enrol('Sam', parent);
  expect(await outcome(call(oak.teacher, 'undoLink', { pupilId }))).toBe('notAllowed');
});

test('anyone may learn that a pupil has changed, and only the pupil learns how', async () => {
  await play(lia, '1');
  expect(await changesTo(lia)).toEqual([]);
  await call(oak.teacher, 'renamePupil', { pupilId: lia.uid, nickname: 'Leah' });
  expect(await changesTo(lia)).toEqual([{ pupilId: lia.uid, kind: 'changed' }]);
  const { facts } = await call(lia, 'checkSignIn');
  expect([facts.nickname, await changesTo(facts)]).toEqual(['Leah', []]);
});

const ticked = { deleteStranded: true };

test.each([
  ['removing pupils', (sam) => Promise.all([remove(lia, ticked), remove(sam, ticked)])],
  [
    'deleting the class',
    () => call(oak.teacher, 'deleteClass', { classId: oak.classId, ...ticked }),
  ],
  ['deleting the account', () => call(oak.teacher, 'deleteAccount', ticked)],
])('%s can delete those with no parent, and nobody else', async (_, act) => {
  const [sam, elm] = await Promise.all([oak.enrol('Sam', parent), newClass()]);
  await outcome(call(elm.teacher, 'deleteClass', { classId: oak.classId, ...ticked }));
  expect(await exists(lia)).toBe(true);
  await act(sam);
  await act(sam);
  expect([await exists(lia), await exists(sam)]).toEqual([false, true]);
});

describe('adding to a family from a device', () => {
  test('asks the teacher while the pupil is in a class, with no need of a code', async () => {
    await call(oak.teacher, 'endCode', { classId: oak.classId });
    expect(await adopt(parent, lia)).toBe('asked');
    expect(await found('linkRequests', 'parentId', parent.uid)).toMatchObject([
      { state: 'pending' },
    ]);
    expect((await stored(`pupils/${lia.uid}`)).guardianId).toBeNull();
  });

  test('works at once outside a class, for one parent, and never from a class tablet', async () => {
    const tablet = await issuedBy(oak.teacher);
    expect(await outcome(adopt(parent, tablet))).toBe('notAllowed');
    await remove(lia);
    expect(await outcome(adopt(parent, tablet))).toBe('notAllowed');
    expect(await outcome(call(parent, 'addToFamily', { pupilToken: lia.uid }))).toBe('notAllowed');
    expect([await adopt(parent, lia), await adopt(parent, lia)]).toEqual(['added', 'added']);
    expect(await outcome(adopt(await newAdult('parent'), lia))).toBe('hasGuardian');
  });
});

test('a pupil is erased only after 12 months with no adult and no game', async () => {
  const others = await Promise.all([oak.enrol('Ben'), oak.enrol('Cy'), oak.enrol('Sam', parent)]);
  const [, cy, sam] = others;
  // The database notes a change by its own clock.
  time.now = Date.now();
  const longAgo = { finishedAt: time.now - 400 * DAY_MS };
  for (const pupil of [lia, ...others]) await play(pupil, '1', longAgo);
  for (const pupil of [lia, cy, sam]) await remove(pupil);

  time.now += 365 * DAY_MS;
  await play(cy, '1');
  await doUpkeep(time.now);
  expect(await exists(lia)).toBe(true);

  await doUpkeep(time.now + 2 * DAY_MS);
  expect(await Promise.all([lia, ...others].map(exists))).toEqual([false, true, true, true]);
  expect(await found('games', 'pupilId', lia.uid)).toEqual([]);
  expect(await changesTo(lia)).toEqual([{ pupilId: lia.uid, kind: 'expired' }]);
});
