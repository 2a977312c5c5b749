import { DAY_MS } from '@/core';
import {
  addPupils,
  call,
  db,
  doUpkeep,
  join,
  newClass,
  newTask,
  play,
  rebuildPupil,
  stored,
  time,
} from './server';

let oak;
let lia;
let task;
beforeEach(async () => {
  oak = await newClass();
  lia = await oak.enrol('Lia');
  task = await newTask(oak);
});

const stateOf = async (pupil) => (await task.progressOf(pupil))?.state;
const isLocked = async () => 'locked' in (await stored(`tasks/${task.game.taskId}`));
const summary = () => stored(`summaries/${lia.uid}`);

test('a finished game completes a task once, and the earliest gives the score', async () => {
  expect(await stateOf(lia)).toBe('assigned');
  const first = await play(lia, '11110', task.game);
  expect((await stored(`games/${first}`)).stamp.revision).toBe((await summary()).revision);
  const earliest = await play(lia, '00000', { ...task.game, finishedAt: time.now - 5000 });
  await play(lia, '11111', task.game);

  expect(await task.progressOf(lia)).toMatchObject({
    state: 'done',
    gameId: earliest,
    score: 0,
    outOf: 5,
    missed: [0, 1, 2, 3, 4].map((a) => ({ a, op: 'add', b: 2 })),
    teacherId: oak.teacher.uid,
  });
  expect((await summary()).tasksCompleted).toBe(1);
});

test.each([
  ['afterwards is late', 1, 'late'],
  ['offline in time is done', 0, 'done'],
])('a missed task finished %s', async (_, overdueMs, state) => {
  await doUpkeep(task.dueAt);
  expect(await stateOf(lia)).toBe('assigned');
  time.now = task.dueAt + DAY_MS;
  await doUpkeep(time.now);
  expect(await stateOf(lia)).toBe('missed');
  await play(lia, '11111', { ...task.game, finishedAt: task.dueAt + overdueMs });
  expect(await stateOf(lia)).toBe(state);
});

test('a clock that runs ahead does not make a pupil late', async () => {
  await play(lia, '11111', { ...task.game, finishedAt: task.dueAt + DAY_MS });
  expect(await task.progressOf(lia)).toMatchObject({ state: 'done', finishedAt: time.now });
});

test('an abandoned, empty or challenge game completes no task', async () => {
  await play(lia, '11', { ...task.game, status: 'abandoned' });
  await play(lia, '', task.game);
  await play(lia, '11', { ...task.game, type: 'challenge' });
  expect(await stateOf(lia)).toBe('assigned');
  expect(await summary()).toMatchObject({ tasksCompleted: 0, totalCorrect: 4 });
});

test('a task counts for nobody outside its class, and they do not lock it', async () => {
  const outsider = await (await newClass()).enrol('Di');
  await task.edit({ assignees: [outsider.uid] });
  await play(outsider, '11111', task.game);
  expect(await stateOf(outsider)).toBeUndefined();
  expect((await stored(`summaries/${outsider.uid}`)).tasksCompleted).toBe(0);
  expect(await isLocked()).toBe(false);
});

test('a pupil who is unticked mid-game has done the task once they finish', async () => {
  await task.edit({ assignees: [(await oak.enrol('Ben')).uid] });
  expect(await stateOf(lia)).toBeUndefined();
  await play(lia, '11111', task.game);
  expect(await stateOf(lia)).toBe('done');
  await task.edit({ assignees: 'all' });
  expect([await stateOf(lia), (await summary()).tasksCompleted]).toEqual(['done', 1]);
});

test('a pupil who is removed mid-game has done it when they rejoin, even after it was due', async () => {
  await call(oak.teacher, 'removeFromClass', { classId: oak.classId, pupilId: lia.uid });
  await play(lia, '11110', task.game);
  time.now += 1;
  await play(lia, '11111', task.game);
  expect([await stateOf(lia), (await summary()).tasksCompleted]).toEqual([undefined, 0]);

  time.now = task.dueAt + DAY_MS;
  await join(lia, { code: oak.code });
  expect(await task.progressOf(lia)).toMatchObject({
    state: 'done',
    score: 4,
    teacherId: oak.teacher.uid,
  });
  expect(await summary()).toMatchObject({ tasksCompleted: 1, totalCorrect: 9 });
  expect(await isLocked()).toBe(true);
});

test('a task counts once, even when the summary no longer remembers it', async () => {
  await play(lia, '11111', task.game);
  await db.doc(`summaries/${lia.uid}`).update({ lastTasks: [] });
  time.now += 1;
  await play(lia, '11111', task.game);
  expect((await summary()).tasksCompleted).toBe(1);
  await rebuildPupil(lia.uid);
  expect((await summary()).tasksCompleted).toBe(1);
});

test('a pupil gets the tasks that are not yet due when they join', async () => {
  const ben = await oak.enrol('Ben');
  const listed = { uid: (await addPupils(oak, ['Cy'])).pupilIds[0] };
  time.now = task.dueAt + 1;
  const tooLate = await oak.enrol('Di');
  expect(await Promise.all([ben, listed, tooLate].map(stateOf))).toEqual([
    'assigned',
    'assigned',
    undefined,
  ]);
});

test('moving the date judges the states again, and no edit undoes finished work', async () => {
  const ben = await oak.enrol('Ben');
  time.now = task.dueAt + 1;
  await play(lia, '11111', task.game);
  await doUpkeep(time.now);
  expect([await stateOf(lia), await stateOf(ben)]).toEqual(['late', 'missed']);

  await task.edit({ dueAt: task.dueAt + DAY_MS, assignees: [ben.uid] });
  expect(await task.progressOf(lia)).toMatchObject({ state: 'done', score: 5, outOf: 5 });
  expect(await stateOf(ben)).toBe('assigned');
});

test('a game of a task’s old work completes it only if the task is changed back', async () => {
  await task.edit({ operation: 'div', questionCount: 20 });
  await play(lia, '11111', task.game);
  const outcome = async () => [
    await stateOf(lia),
    (await summary()).tasksCompleted,
    await isLocked(),
  ];
  expect(await outcome()).toEqual(['assigned', 0, false]);
  await task.edit({ operation: 'add', questionCount: 10 });
  expect(await outcome()).toEqual(['done', 1, true]);
});

test('deleting a task removes its progress and marks its games, late arrivals too', async () => {
  const before = await play(lia, '11111', task.game);
  await task.remove();
  const after = await play(lia, '11111', task.game);

  expect(await task.progressOf(lia)).toBeUndefined();
  for (const id of [before, after]) expect((await stored(`games/${id}`)).taskDeleted).toBe(true);
  expect((await summary()).totalCorrect).toBe(10);
});
