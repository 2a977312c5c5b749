import { mistakesReview, trickyReview } from '..';
import { toQuestion } from '../../arithmetic';
import { facts, gameOf, hit, miss, summaryOf } from './played';

const times = { a: 7, op: 'mul', b: 8 };
const turned = { a: 8, op: 'mul', b: 7 };
const minus = { a: 9, op: 'sub', b: 4 };
const trickyAfter = (...games) => summaryOf(games).tricky;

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

test('the latest 50 are kept, and a fresh miss makes a fact the latest', () => {
  const all = facts(51);
  const missed = [...all.slice(0, 50), all[0], all[50]];
  expect(trickyAfter(...missed.map((fact) => gameOf([miss(fact)])))).toMatchObject(missed.slice(2));
});

describe('Tricky facts', () => {
  test('deals the latest ten', () => {
    const tricky = trickyAfter(gameOf(facts(14).map(miss)));
    expect(trickyReview(tricky, 1).questions).toEqual(facts(14).slice(4).map(toQuestion));
  });

  test('deals none above the level, and is a game at its hardest fact’s level', () => {
    const tricky = trickyAfter(
      gameOf([miss(times)], { level: 4 }),
      gameOf([miss(minus)], { level: 2 }),
    );
    expect(trickyReview(tricky, 1)).toBeNull();
    expect(trickyReview(tricky, 3)).toMatchObject({
      operation: 'sub',
      level: 2,
      questions: [minus],
    });
    expect(trickyReview(tricky, 6)).toMatchObject({ operation: 'mixed', level: 4 });
  });
});

describe('Fix my mistakes', () => {
  test('replays each miss of that game once, and nothing after a perfect one', () => {
    const game = gameOf([miss(times), hit(minus), miss(times)], { level: 4 });
    expect(mistakesReview(game, trickyAfter(game))).toEqual({
      operation: 'mul',
      level: 4,
      questions: [toQuestion(times)],
    });
    expect(mistakesReview(gameOf([hit(minus)]), trickyAfter(game))).toBeNull();
  });

  test('an easy fact missed again in a harder review stays an easy fact', () => {
    const review = gameOf([hit(times), miss(minus)], { level: 4, format: 'review' });
    expect(mistakesReview(review, trickyAfter(gameOf([miss(minus)]), review)).level).toBe(1);
  });
});
