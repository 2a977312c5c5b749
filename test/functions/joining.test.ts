import { randomUUID } from 'node:crypto';
import { DAY_MS, EMPTY_SUMMARY } from '@/core';
import { sampleNicknames } from '../support/samples';
import {
  addPupils,
  auth,
  call,
  found,
  join,
  newAdult,
  newClass,
  outcome,
  outcomes,
  play,
  stored,
  time,
} from './server';

let oak;
let request;
beforeEach(async () => {
  oak = await newClass();
  request = { requestId: randomUUID(), code: oak.code, nickname: 'Lia', avatarId: 'fox' };
});

const roster = ({ classId } = oak) => found('pupils', 'classId', classId);
const names = async (schoolClass) =>
  (await roster(schoolClass)).map((pupil) => pupil.nickname).sort();

describe('a new pupil', () => {
  test('gets all that their device needs', async () => {
    expect(await call(null, 'joinClass', { ...request, nickname: ' Zoe\u0308 ' })).toEqual({
      pupilId: expect.any(String),
      token: expect.any(String),
      placedBy: 'child',
      version: 0,
      nickname: 'Zoë',
      outfitId: null,
      startSkill: null,
      avatarId: 'fox',
      classId: oak.classId,
      guardianId: null,
      joinedAt: time.now,
      summary: EMPTY_SUMMARY,
    });
  });

  test('needs a code or an adult, a good nickname and an avatar', async () => {
    const parent = await newAdult('parent');
    const atHome = { ...request, code: null };
    expect(await join(parent, atHome)).toMatchObject({ guardianId: parent.uid, classId: null });
    expect(await outcome(join(null, atHome))).toBe('signInNeeded');
    expect(await outcome(join(null, { ...request, nickname: 'L1a' }))).toBe('badNickname');
    expect(await outcome(join(null, { ...request, avatarId: null }))).toBe('badInput');
  });

  test('can’t share a nickname, even by joining at the same moment', async () => {
    const joins = ['Łucja', 'ŁUCJA', 'łucja'].map((nickname) => oak.enrol(nickname));
    expect(await outcomes(joins)).toEqual(['nicknameTaken', 'nicknameTaken', 'ok']);
  });

  test('is one of 60 at most, however many join together', async () => {
    const nicknames = sampleNicknames(62);
    await addPupils(oak, nicknames.splice(0, 30));
    const results = await outcomes(nicknames.map((nickname) => oak.enrol(nickname)));
    expect(results).toEqual(['classFull', 'classFull', ...Array(30).fill('ok')]);
    expect(await roster()).toHaveLength(60);
  });
});

describe('a retried join', () => {
  test('returns the same pupil, at once or after the code has expired', async () => {
    const passes = await Promise.all([join(null, request), join(null, request)]);
    await auth.createUser({ uid: passes[0].uid });
    time.now += 15 * DAY_MS;
    passes.push(await join(null, { ...request, code: oak.code.toLowerCase() }));
    expect(new Set(passes.map(({ uid }) => uid)).size).toBe(1);
    expect(await names()).toEqual(['Lia']);
  });

  test('with an edited nickname or code corrects the pupil, and leaves no stray', async () => {
    const elm = await newClass();
    const { uid } = await join(null, request);
    await join(null, { ...request, nickname: 'Leah' });
    expect(await names()).toEqual(['Leah']);
    expect(await join(null, { ...request, code: elm.code })).toMatchObject({ uid });
    expect([await names(), await names(elm)]).toEqual([[], ['Lia']]);
    expect(await outcome(oak.enrol('Leah'))).toBe('ok');
  });

  test('with an edit does not open a pupil who has signed in', async () => {
    await auth.createUser({ uid: (await join(null, request)).uid });
    expect(await outcome(join(null, { ...request, nickname: 'Ben' }))).toBe('requestUsed');
    expect(await names()).toEqual(['Lia']);
  });

  test('with an edit does not inherit a link request for the first name', async () => {
    await join(null, request);
    const asking = { code: oak.code, nickname: 'Lia' };
    const { linkId } = await call(await newAdult('parent'), 'requestLink', asking);
    await join(null, { ...request, nickname: 'Ben' });
    expect((await stored(`linkRequests/${linkId}`)).state).toBe('declined');
  });

  test('by someone else does not open the pupil', async () => {
    await join(await newAdult('parent'), request);
    expect(await outcome(join(null, request))).toBe('nicknameTaken');
    expect(await outcome(join(await newAdult('parent'), request))).toBe('nicknameTaken');
  });

  test('brings back neither a removed pupil nor a deleted one', async () => {
    const lia = await join(null, request);
    await call(oak.teacher, 'removeFromClass', { classId: oak.classId, pupilId: lia.uid });
    expect((await join(null, request)).classId).toBeNull();
    await call(lia, 'deletePupil', { pupilId: lia.uid });
    expect(await outcome(join(null, request))).toBe('requestUsed');
    expect(await stored(`pupils/${lia.uid}`)).toBeUndefined();
  });
});

describe('an existing profile', () => {
  test('joins with its history, under a new nickname if need be', async () => {
    const lia = await join(await newAdult('parent'), { ...request, code: null });
    await Promise.all([play(lia, '110'), oak.enrol('LIA')]);
    expect(await outcome(join(lia, { code: oak.code }))).toBe('nicknameTaken');
    expect(await join(lia, { code: oak.code, nickname: 'Lia B' })).toMatchObject({
      uid: lia.uid,
      guardianId: lia.guardianId,
      classId: oak.classId,
      nickname: 'Lia B',
      summary: { totalCorrect: 2 },
    });
  });

  test('is moved or renamed by a guardian, and not by the pupil', async () => {
    const [elm, parent] = await Promise.all([newClass(), newAdult('parent')]);
    const lia = await oak.enrol('Lia', parent);
    expect((await join(lia, { code: oak.code, nickname: 'Boss' })).nickname).toBe('Lia');
    expect(await outcome(join(lia, { code: elm.code }))).toBe('alreadyInClass');
    await join(parent, { code: elm.code, pupilId: lia.uid });
    expect(await roster(elm)).toMatchObject([{ nickname: 'Lia', teacherId: elm.teacher.uid }]);
  });
});

describe('a pasted list', () => {
  test('is added once, with avatars spread evenly, and can go on one device', async () => {
    const nicknames = sampleNicknames(28);
    await addPupils(oak, nicknames.slice(0, 27), request.requestId);
    const { pupilIds } = await addPupils(oak, nicknames, request.requestId);
    expect(await names()).toEqual(nicknames);

    const { passes } = await call(oak.teacher, 'issuePasses', { classId: oak.classId });
    expect(passes.map((pass) => pass.pupilId).sort()).toEqual(pupilIds.sort());
    expect(new Set(passes.map((pass) => pass.avatarId)).size).toBe(24);
  });

  test.each([
    [['Ana', 'B3n', '?'], { reason: 'badNickname' }],
    [['Ana', 'lia', 'ANA'], { reason: 'nicknameTaken' }],
    [sampleNicknames(60), { reason: 'classFull' }],
  ])('is added whole or not at all (%#)', async (nicknames, details) => {
    await oak.enrol('Lia');
    await expect(addPupils(oak, nicknames)).rejects.toMatchObject({ details });
    expect(await names()).toEqual(['Lia']);
  });

  test('sent again does not revive a deleted pupil', async () => {
    const { pupilIds } = await addPupils(oak, ['Ana'], request.requestId);
    await call(oak.teacher, 'deletePupil', { pupilId: pupilIds[0] });
    expect(await outcome(addPupils(oak, ['Ana'], request.requestId))).toBe('requestUsed');
  });
});

test('renaming takes a free nickname and frees the old one', async () => {
  const [lia] = await Promise.all([oak.enrol('Lia'), oak.enrol('Ben')]);
  const rename = (nickname) =>
    outcome(call(oak.teacher, 'renamePupil', { pupilId: lia.uid, nickname }));
  expect([await rename('ben'), await rename('LIA'), await rename('Leah')]).toEqual([
    'nicknameTaken',
    'ok',
    'ok',
  ]);
  await oak.enrol('Lia');
  expect(await names()).toEqual(['Ben', 'Leah', 'Lia']);
});
