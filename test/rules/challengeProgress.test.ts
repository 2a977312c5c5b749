import { deleteField, serverTimestamp } from 'firebase/firestore';
import { accepted, allowed, openSchool } from './school';

const { as, change, remove } = openSchool();

// The pupil starts at 3 right out of 4.
const report = (edit) =>
  as('pupil')
    .doc('challenges/race/progress/pupil')
    .update({ heartbeatAt: serverTimestamp(), ...edit });
const finish = { answered: 10, correct: 9, doneAt: serverTimestamp() };

test('heartbeats and answers can be repeated, and can catch up after a cut', async () => {
  const answer = { answered: 5, correct: 4 };
  const steps = [
    {},
    {},
    answer,
    answer,
    { answered: 9, correct: 8 },
    finish,
    { answered: 10, correct: 9 },
    {},
  ];
  expect(await accepted(steps, report)).toEqual(steps);
});

test('counts only rise, together, to 10, and times are the server’s', async () => {
  const cheats = [
    { answered: 3 },
    { correct: 2 },
    { correct: 4 },
    { answered: 5, correct: 5 },
    { answered: 11 },
    { answered: 4.5 },
    { answered: '5' },
    { answered: 10 },
    { doneAt: serverTimestamp() },
    { doneAt: deleteField() },
    { ...finish, doneAt: new Date(0) },
    { heartbeatAt: new Date(Date.now() + 60_000) },
    { message: 'hello' },
  ];
  expect(await accepted(cheats, report)).toEqual([]);
});

test('the finish is set once', async () => {
  await change('challenges/race/progress/pupil', { ...finish, doneAt: new Date(5) });
  expect(await accepted([finish, { doneAt: null }, { correct: 10 }], report)).toEqual([]);
});

test.each([
  ['the challenge has ended', () => change('challenges/race', { state: 'finished' })],
  ['the time is up', () => change('challenges/race', { endsAt: Date.now() - 1000 })],
  ['the pupil is deleted', () => remove('pupils/pupil')],
])('nothing is taken once %s', async (_, happen) => {
  await happen();
  expect(await allowed(report({ answered: 5 }))).toBe(false);
});
