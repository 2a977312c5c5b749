import fc from 'fast-check';
import { upNext } from '..';
import { planPractice } from '../../practice';
import { facts, gameOf, hit, miss, summaryOf } from './played';

const lastSettings = { operation: 'mul', level: 4, table: 7, length: 10, timer: false };
const topic = { operation: 'mul', level: 4 };

// One fact throughout, so that these misses never add up to a round of tricky facts.
function scoring(right, wrong, changes = {}) {
  const fact = { a: 7, op: 'mul', b: 8 };
  const answers = [...Array(wrong).fill(miss(fact)), ...Array(right).fill(hit(fact))];
  return gameOf(answers, { ...topic, ...changes });
}
const missing = (count, level = 1) => gameOf(facts(count).map(miss), { level });
const offer = (games, more = {}) =>
  upNext({ round: null, task: null, lastSettings, summary: summaryOf(games), ...more });

test('it offers the first that applies', () => {
  const [round, task] = [{ type: 'practice' }, { id: 'task' }];
  const struggling = [missing(5), scoring(9, 11)];
  expect(offer(struggling, { round, task })).toEqual({ kind: 'resume', round });
  expect(offer(struggling, { task })).toEqual({ kind: 'task', task });
  expect(offer(struggling)).toEqual({
    kind: 'easier',
    settings: { ...lastSettings, level: 3, table: null },
  });
  expect(offer([missing(5), scoring(18, 2)]).kind).toBe('tricky');
  expect(offer([missing(4), scoring(18, 2)])).toEqual({
    kind: 'harder',
    settings: { ...lastSettings, level: 5, table: null },
  });
  expect(offer([])).toEqual({ kind: 'again', settings: lastSettings });
  expect(offer([], { lastSettings: null })).toMatchObject({
    kind: 'first',
    settings: { operation: 'add', level: 1 },
  });
});

test.each([
  ['10 of 20', [scoring(10, 10)]],
  ['17 of 20', [scoring(17, 3)]],
  ['19 wrong answers', [scoring(0, 19)]],
  ['19 right answers', [scoring(19, 0)]],
  ['misses older than the last 20 answers', [scoring(0, 30), scoring(12, 0)]],
  ['misses at another level', [scoring(0, 20, { level: 3 })]],
  ['misses in another operation', [scoring(0, 20, { operation: 'mixed' })]],
  ['misses in a review', [scoring(0, 20, { format: 'review' })]],
  ['tricky facts above the level', [missing(9, 5)]],
])('the last settings stand after %s', (_, games) => {
  expect(offer(games).kind).toBe('again');
});

test.each([
  [1, 0],
  [6, 20],
])('there is no level beyond %s', (level, right) => {
  const more = { lastSettings: { ...lastSettings, level, table: null } };
  expect(offer([scoring(right, 20 - right, { level })], more).kind).toBe('again');
});

test('an unfinished challenge is not offered as practice', () => {
  expect(offer([], { round: { type: 'challenge' } }).kind).toBe('again');
});

test('a child who gets 35% right is offered an easier level after 20 answers', () => {
  const rightPlaces = fc.subarray([...Array(20).keys()], { minLength: 7, maxLength: 7 });
  fc.assert(
    fc.property(fc.nat(), rightPlaces, (seed, right) => {
      const games = [0, 1].map((turn) => {
        const { questions } = planPractice({ ...lastSettings, table: null }, seed + turn);
        const answer = (question, place) =>
          (right.includes(turn * 10 + place) ? hit : miss)(question);
        return gameOf(questions.map(answer), topic);
      });
      expect(offer(games.slice(0, 1)).kind).not.toBe('easier');
      expect(offer(games)).toMatchObject({ kind: 'easier', settings: { level: 3 } });
    }),
    { seed: 35 },
  );
});
