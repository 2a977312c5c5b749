import { DAY_MS } from '@/core';
import {
  call,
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

test('only a pupil with no adult and no game for 12 months is erased', async () => {
  const others = await Promise.all([oak.enrol('Ben'), oak.enrol('Cy'), oak.enrol('Sam', parent)]);
  const [, cy, sam] = others;
  for (const pupil of [lia, ...others]) await play(pupil, '1');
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
