import { deleteField, serverTimestamp } from 'firebase/firestore';
import { CHALLENGE_MS } from '@/core';
import { accepted, allowed, newBeat, openSchool } from './school';

const { as, change, remove } = openSchool();

// The pupil starts at 3 right out of 4.
const report = (edit) =>
  as('pupil')
    .doc('challenges/race/progress/pupil')
    .update({ ...newBeat(), ...edit });
const finish = { answered: 10, correct: 9, tookMs: 40_000 };

test('heartbeats and answers can be repeated, and can catch up after a cut', async () => {
  const answer = { answered: 5, correct: 4 };
  const steps = [{}, {}, answer, answer, { answered: 9, correct: 8 }, finish];
  expect(await accepted(steps, report)).toEqual(steps);
});

test('counts only rise, together, to 10, and a finish has a possible time', async () => {
  const cheats = [
    { answered: 3 },
    { correct: 2 },
    { correct: 4 },
    { answered: 5, correct: 5 },
    { answered: 11 },
    { answered: 4.5 },
    { answered: '5' },
    { answered: 10 },
    { tookMs: 40_000 },
    { tookMs: deleteField() },
    { ...finish, tookMs: -1 },
    { ...finish, tookMs: CHALLENGE_MS + 1 },
    { message: 'hello' },
  ];
  expect(await accepted(cheats, report)).toEqual([]);
});

test('no write can hide an absence', async () => {
  const between = new Date(9000);
  const cheats = [
    { answered: 5 },
    { 'beats.next': between },
    { 'beats.first': serverTimestamp() },
    { ...newBeat(), 'beats.next': between },
    { ...newBeat(), 'beats.first': between },
    { ...newBeat(), 'beats.first': deleteField() },
    { beats: { next: serverTimestamp() } },
  ];
  const write = (edit) => as('pupil').doc('challenges/race/progress/pupil').update(edit);
  expect(await accepted(cheats, write)).toEqual([]);
});

test('a final score is set once', async () => {
  await change('challenges/race/progress/pupil', { tookMs: CHALLENGE_MS });
  expect(await accepted([finish, { tookMs: null }, { answered: 5 }, {}], report)).toEqual([]);
});

test('a score can be final because the time is up', async () => {
  expect(await allowed(report({ answered: 7, tookMs: CHALLENGE_MS }))).toBe(true);
});

test.each([
  [
    'it has closed',
    () => change('challenges/race/progress/pupil', { closesAt: Date.now() - 1000 }),
  ],
  ['the pupil is deleted', () => remove('pupils/pupil')],
])('nothing is taken once %s', async (_, happen) => {
  await happen();
  expect(await allowed(report({ answered: 5 }))).toBe(false);
});
