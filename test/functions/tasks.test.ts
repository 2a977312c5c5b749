import { DAY_MS } from '@/core';
import { addPupils, doUpkeep, newClass, newTask, play, stored, time } from './server';

let oak;
let lia;
let task;
beforeEach(async () => {
  oak = await newClass();
  lia = await oak.enrol('Lia');
  task = await newTask(oak);
});

const stateOf = async (pupil) => (await task.progressOf(pupil))?.state;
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

test('a task counts for nobody that it does not reach', async () => {
  const [ben, outsider] = [await oak.enrol('Ben'), await (await newClass()).enrol('Di')];
  await task.edit({ assignees: [ben.uid, outsider.uid] });
  for (const pupil of [lia, ben, outsider]) await play(pupil, '11111', task.game);
  expect(await Promise.all([lia, ben, outsider].map(stateOf))).toEqual([
    undefined,
    'done',
    undefined,
  ]);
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

  await task.edit({ dueAt: task.dueAt + DAY_MS, assignees: [ben.uid], questionCount: 50 });
  expect(await task.progressOf(lia)).toMatchObject({ state: 'done', score: 5, outOf: 5 });
  expect(await stateOf(ben)).toBe('assigned');
});

test('a game that waited offline while its task was edited still completes it', async () => {
  await task.edit({ operation: 'div', level: 6, questionCount: 50 });
  await play(lia, '11111', task.game);
  expect(await stateOf(lia)).toBe('done');
});

test('deleting a task removes its progress and marks its games, late arrivals too', async () => {
  const before = await play(lia, '11111', task.game);
  await task.remove();
  const after = await play(lia, '11111', task.game);

  expect(await task.progressOf(lia)).toBeUndefined();
  for (const id of [before, after]) expect((await stored(`games/${id}`)).taskDeleted).toBe(true);
  expect((await summary()).totalCorrect).toBe(10);
});
