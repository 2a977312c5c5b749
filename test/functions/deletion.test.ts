import { sampleGame, sampleNicknames } from '../support/samples';
import {
  addPupils,
  auth,
  call,
  db,
  doUpkeep,
  found,
  join,
  newAdult,
  newClass,
  newTask,
  outcome,
  play,
  startChallenge,
  stored,
  storeGame,
  time,
} from './server';

let oak, parent, lia, ben, done, open, gameId, challengeId;

// Lia has something of every kind: a sign-in, a game, badges, tasks, a link request and a challenge.
beforeEach(async () => {
  [oak, parent] = await Promise.all([newClass(), newAdult('parent')]);
  [lia, ben] = await Promise.all([oak.enrol('Lia', parent), oak.enrol('Ben')]);
  [done, open] = await Promise.all([newTask(oak), newTask(oak), auth.createUser({ uid: lia.uid })]);
  gameId = await play(lia, '11110', done.game);
  await call(parent, 'requestLink', { code: oak.code, nickname: 'Lia' });
  ({ challengeId } = await startChallenge(lia, ben));
});

/** The path of every document in the database that mentions this id. */
async function mentionsOf(id) {
  const names = [...(await db.listCollections()).map((ref) => ref.id), 'answers', 'progress'];
  const groups = await Promise.all(names.map((name) => db.collectionGroup(name).get()));
  return groups
    .flatMap(({ docs }) => docs)
    .filter((doc) => JSON.stringify([doc.ref.path, doc.data()]).includes(id))
    .map((doc) => doc.ref.path);
}

async function expectLiaGone() {
  expect(await mentionsOf(lia.uid)).toEqual([`tombstones/${lia.uid}`]);
  expect(await stored(`challenges/${challengeId}/progress/${ben.uid}`)).toBeUndefined();
  await expect(auth.getUser(lia.uid)).rejects.toMatchObject({ code: 'auth/user-not-found' });
}

const deleteLia = () => call(parent, 'deletePupil', { pupilId: lia.uid });
const deleteParent = () => call(parent, 'deleteAccount');
const removeLia = () =>
  call(oak.teacher, 'removeFromClass', { classId: oak.classId, pupilId: lia.uid });
const deleteOak = () => call(oak.teacher, 'deleteClass', { classId: oak.classId });

test('deleting a pupil leaves only a tombstone, and frees their name and opponent', async () => {
  await deleteLia();
  await expectLiaGone();
  expect((await startChallenge(ben, await oak.enrol('Lia'))).challenge.state).toBe('live');
});

test.each([
  ['asking again', deleteLia],
  ['deleting the account', deleteParent],
  ['the schedule', () => doUpkeep(time.now)],
])('a deletion that failed half way is finished by %s', async (_, finish) => {
  jest.spyOn(auth, 'deleteUser').mockRejectedValueOnce(new Error('unavailable'));
  await expect(deleteLia()).rejects.toThrow('unavailable');
  await finish();
  await expectLiaGone();
});

test('a trigger that runs during or after a deletion brings nothing back', async () => {
  const during = await storeGame(lia, sampleGame('1'.repeat(10), open.game));
  const after = await storeGame(lia, sampleGame());
  await Promise.all([during(), deleteLia()]);
  await after();
  await expectLiaGone();
});

test.each([
  ['removal', removeLia],
  ['deleting the class', deleteOak],
])(
  'after %s a pupil keeps their history and moves on, out of the teacher’s sight',
  async (_, leave) => {
    await leave();
    await leave();

    const teachers = await mentionsOf(oak.teacher.uid);
    expect((await mentionsOf(lia.uid)).filter((path) => teachers.includes(path))).toEqual([]);
    expect(await outcome(call(oak.teacher, 'issuePasses', { pupilIds: [lia.uid] }))).toBe(
      'notAllowed',
    );
    expect(await stored(`challenges/${challengeId}`)).toMatchObject({
      state: 'cancelled',
      reason: 'leftClass',
    });

    await play(lia, '11111', open.game);
    expect(await open.progressOf(lia)).toBeUndefined();
    expect((await join(lia, { code: (await newClass()).code })).summary.totalCorrect).toBe(9);
    expect(await found('games', 'pupilId', lia.uid)).toHaveLength(2);
  },
);

test('a pupil who comes back finds their tasks as they left them', async () => {
  await removeLia();
  await done.edit({ title: 'Edited meanwhile' });
  expect((await done.progressOf(lia)).teacherId).toBeNull();
  await join(lia, { code: oak.code });
  expect(await done.progressOf(lia)).toMatchObject({ state: 'done', teacherId: oak.teacher.uid });
  expect((await open.progressOf(lia)).state).toBe('assigned');
});

test('deleting a full class leaves only its pupils’ own records, even as one joins', async () => {
  await addPupils(oak, sampleNicknames(57));
  await Promise.all([outcome(oak.enrol('Cy')), deleteOak()]);
  expect(await mentionsOf(oak.classId)).toEqual([
    `challenges/${challengeId}`,
    expect.stringMatching(/^linkRequests/),
  ]);
  expect((await stored(`games/${gameId}`)).taskDeleted).toBe(true);
});

test('a parent’s account takes their children with it, and its token can’t bring it back', async () => {
  await deleteParent();
  await deleteParent();
  await expectLiaGone();
  expect(await outcome(call(parent, 'setRole', { role: 'parent' }))).toBe('signInNeeded');
  expect(await mentionsOf(parent.uid)).toEqual([]);
});

test('a teacher’s account takes their classes with it, but not the pupils', async () => {
  await call(oak.teacher, 'deleteAccount');
  expect(await mentionsOf(oak.teacher.uid)).toEqual([]);
  expect(await stored(`pupils/${ben.uid}`)).toMatchObject({ nickname: 'Ben', classId: null });
});
