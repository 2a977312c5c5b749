import { resultFor } from '@/core';
import { format1Writes, sampleGame } from '../support/samples';
import {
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
  signInWith,
  startChallenge,
  stored,
  storeGame,
  time,
} from './server';

/** Mia is a parent's child in last year's class, and has joined this year's by herself as Mimi. */
async function twoOfMia() {
  const [elm, oak, parent] = await Promise.all([newClass(), newClass(), newAdult('parent')]);
  const [home, school] = await Promise.all([elm.enrol('Mia', parent), oak.enrol('Mimi')]);
  const input = { code: oak.code, nickname: 'Mimi', childId: home.uid };
  const { linkId } = await call(parent, 'requestLink', input);
  const approve = () => call(oak.teacher, 'answerLink', { linkId, approve: true });
  return { elm, oak, parent, home, school, input, approve };
}

async function win(pupil, schoolClass) {
  const rival = await schoolClass.enrol('Ben');
  const { challengeId } = await startChallenge(pupil, rival);
  await call(rival, 'leaveChallenge', { challengeId });
  return challengeId;
}

const follow = async (pupil) => signInWith(await call(pupil, 'checkSignIn'));

test('one pupil is left, with every game, answer, win, badge, task result and choice', async () => {
  const { elm, oak, parent, home, school, approve } = await twoOfMia();
  const task = await newTask(elm);
  await play(home, '1111111111', task.game);
  const old = sampleGame('10', { finishedAt: time.now - 5 });
  await storeGame(home, old, format1Writes).then((trigger) => trigger());
  const lateTrigger = await storeGame(home, sampleGame('1', { finishedAt: time.now - 9 }));
  await play(school, '110');
  await Promise.all([win(home, elm), win(school, oak)]);
  await db.doc(`pupils/${home.uid}`).update({ outfitId: 'party', startSkill: 'doubles' });
  await db.doc(`pupils/${school.uid}`).update({ startSkill: 'times-8' });
  const badges = Object.keys((await stored(`summaries/${home.uid}`)).badges);

  await approve();
  await Promise.all([approve(), lateTrigger()]);

  expect(await found('pupils', 'guardianId', parent.uid)).toMatchObject([
    { nickname: 'Mimi', classId: oak.classId, outfitId: 'party', startSkill: 'times-8' },
  ]);
  expect(await stored(`summaries/${school.uid}`)).toMatchObject({
    games: 4,
    totalCorrect: 14,
    totalAnswered: 16,
    challengesWon: 2,
    tasksCompleted: 1,
  });
  const awarded = await found('pupilBadges', 'pupilId', school.uid);
  expect(awarded.map(({ badgeId }) => badgeId)).toEqual(expect.arrayContaining(badges));
  expect(await task.progressOf(school)).toMatchObject({ score: 10, teacherId: null });
  expect((await stored(`games/${old.id}/answers/1`)).pupilId).toBe(school.uid);
  for (const collection of ['games', 'pupilBadges', 'taskProgress'])
    expect(await found(collection, 'pupilId', home.uid)).toEqual([]);
});

test('a merge that is cut short at any transaction is finished, by whoever comes next', async () => {
  const run = db.runTransaction.bind(db);
  for (let cutAt = 1, wasCut = true; wasCut; cutAt += 1) {
    const { home, school, parent, approve } = await twoOfMia();
    await Promise.all([play(home, '11'), play(school, '1')]);
    let count = 0;
    const spy = jest
      .spyOn(db, 'runTransaction')
      .mockImplementation((work) => (count++ === cutAt ? Promise.reject(new Error()) : run(work)));
    wasCut = await approve().then(
      () => false,
      () => true,
    );
    spy.mockRestore();

    // The child's old id must be no way to delete what has yet to be moved.
    expect(await outcome(call(parent, 'deletePupil', { pupilId: home.uid }))).toBe('notAllowed');
    await [approve, () => doUpkeep(time.now), () => follow(home)][cutAt % 3]();
    expect(await stored(`summaries/${school.uid}`)).toMatchObject({ games: 2, totalCorrect: 3 });
    expect((await stored(`tombstones/${home.uid}`)).merged.done).toBe(true);
  }
});

test('the family’s sign-ins follow until the link is undone, and the old teacher’s never', async () => {
  const { elm, oak, home, school, approve } = await twoOfMia();
  const { passes } = await call(elm.teacher, 'issuePasses', { classId: elm.classId });
  await approve();

  expect(await call(await follow(home), 'checkSignIn')).toMatchObject({
    facts: { pupilId: school.uid, nickname: 'Mimi' },
  });
  expect(await call(await follow(signInWith(passes[0])), 'checkSignIn')).toEqual({ kind: 'ended' });

  await call(oak.teacher, 'undoLink', { pupilId: school.uid });
  expect(await call(await follow(home), 'checkSignIn')).toEqual({ kind: 'ended' });
  expect((await call(school, 'checkSignIn')).kind).toBe('holds');
});

test('a task that named the child names the pupil, with the earlier of their two results', async () => {
  const { oak, parent, home, school, approve } = await twoOfMia();
  await join(parent, { pupilId: home.uid, code: oak.code });
  const [both, own] = await Promise.all([newTask(oak), newTask(oak, { assignees: [home.uid] })]);
  await play(home, '10', { ...both.game, finishedAt: time.now - 1 });
  await play(school, '11', both.game);
  await approve();
  expect(await both.progressOf(school)).toMatchObject({ score: 1, teacherId: oak.teacher.uid });
  expect((await stored(`tasks/${own.game.taskId}`)).assignees).toEqual([school.uid]);
});

test('a task that both finished counts once, however many lie between, and though it is deleted', async () => {
  const { oak, parent, home, school, approve } = await twoOfMia();
  await join(parent, { pupilId: home.uid, code: oak.code });
  const [homeFirst, schoolFirst, deleted] = await Promise.all([1, 2, 3].map(() => newTask(oak)));
  let finishedAt = time.now - 1000;
  const finish = (pupil, task) => play(pupil, '1', { ...task.game, finishedAt: ++finishedAt });

  const results = [await finish(home, homeFirst), await finish(school, schoolFirst)];
  await finish(home, deleted);
  for (let count = 0; count < 50; count += 1) await finish(school, await newTask(oak));
  await finish(school, homeFirst);
  await finish(home, schoolFirst);
  await finish(school, deleted);
  await deleted.remove();
  await approve();

  expect(await stored(`summaries/${school.uid}`)).toMatchObject({ games: 56, tasksCompleted: 53 });
  const records = await Promise.all(
    [homeFirst, schoolFirst].map((task) => task.progressOf(school)),
  );
  expect(records.map(({ gameId }) => gameId)).toEqual(results);
});

test('the child’s challenges keep their opponent and result in the pupil’s History', async () => {
  const { elm, home, school, approve } = await twoOfMia();
  const path = `challenges/${await win(home, elm)}`;
  const before = await stored(path);
  await approve();
  const after = await stored(path);

  expect(after).toMatchObject({ players: [school.uid, before.toPupil], winnerId: school.uid });
  expect(resultFor(after, school.uid)).toEqual(resultFor(before, home.uid));
  expect(JSON.stringify(after)).not.toContain(home.uid);
  expect(await stored(`${path}/progress/${home.uid}`)).toBeUndefined();
});

test('deleting the pupil deletes the child who was merged into them', async () => {
  const { parent, home, school, approve } = await twoOfMia();
  await auth.createUser({ uid: home.uid });
  await approve();
  await call(parent, 'deletePupil', { pupilId: school.uid });
  const { changes } = await call(null, 'checkPupils', { pupils: [{ pupilId: home.uid }] });
  expect(changes).toEqual([{ pupilId: home.uid, kind: 'deleted' }]);
  await expect(auth.getUser(home.uid)).rejects.toMatchObject({ code: 'auth/user-not-found' });
});

test('a merge needs the child’s own parent, and the teacher even if both are that parent’s', async () => {
  const { oak, parent, home, input } = await twoOfMia();
  expect(await outcome(call(await newAdult('parent'), 'requestLink', input))).toBe('notAllowed');
  await oak.enrol('Sam', parent);
  const { link } = await call(parent, 'requestLink', { ...input, nickname: 'Sam' });
  expect(link).toMatchObject({ state: 'pending', childId: home.uid, childName: 'Mia' });
});
