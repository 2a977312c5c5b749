import { trickyFacts } from '../../recall';
import { gameOf, hit, miss, summaryOf } from './played';

const times = { a: 7, op: 'mul', b: 8 };
const turned = { a: 8, op: 'mul', b: 7 };
const trickyAfter = (...games) => trickyFacts(summaryOf(games).recall);

test.each([
  ['is never missed', [hit], 0],
  ['is missed', [miss], 1],
  ['is then right once', [miss, hit], 1],
  ['is then right twice', [miss, hit, hit], 0],
  ['is missed between two right answers', [miss, hit, miss, hit], 1],
  ['is fixed, then missed again', [miss, hit, hit, miss], 1],
])('a fact that %s, in one game or over several', (_, answers, left) => {
  const given = answers.map((answer) => answer(times));
  expect(trickyAfter(gameOf(given))).toHaveLength(left);
  expect(trickyAfter(...given.map((answer) => gameOf([answer])))).toHaveLength(left);
});

test('7 × 8 and 8 × 7 are one fact', () => {
  expect(trickyAfter(gameOf([miss(times), miss(turned)]))).toHaveLength(1);
  expect(trickyAfter(gameOf([miss(times), hit(turned), hit(turned)]))).toEqual([]);
});
