import { factsOf, hasCounters, OPS, strategyFor, toQuestion } from '@/core';
import { everyQuestion } from '@/core/dealing/__tests__/curriculum';
import { layCounters } from '../game/counterLayout';

const drawn = (op) =>
  [1, 2]
    .flatMap((level) => everyQuestion(level, op))
    .map(toQuestion)
    .map((question) => ({ ...question, ...layCounters(question) }));
const count = (counters, kind) => counters.filter((counter) => counter.kind === kind).length;
const inside = (counters, { x = 0, y = 0, width, height }) =>
  counters.filter((at) => at.x > x && at.x < x + width && at.y > y && at.y < y + height);

test('a sum is its larger number, then its smaller, in ten-frames', () => {
  for (const { a, b, counters, frames } of drawn('add')) {
    expect([count(counters, 'first'), count(counters, 'second')]).toEqual([
      Math.max(a, b),
      Math.min(a, b),
    ]);
    expect(frames.map((frame) => inside(counters, frame).length)).toEqual(frames.map(() => 10));
  }
});

test('a subtraction crosses out what is taken, and leaves the answer', () => {
  for (const { b, expected, counters } of drawn('sub')) {
    expect([count(counters, 'first'), count(counters, 'takenAway')]).toEqual([expected, b]);
  }
});

const groupsOf = ({ counters, frames }) =>
  frames.map((frame) => count(inside(counters, frame), 'first')).filter(Boolean);

test('a product is equal groups of one of its numbers', () => {
  for (const { a, b, ...layout } of drawn('mul').filter(({ expected }) => expected > 0)) {
    expect([Array(a).fill(b), Array(b).fill(a)]).toContainEqual(groupsOf(layout));
  }
});

test.each(['mul', 'div'])('the groups that %s adds up in words are those drawn', (op) => {
  const worked = drawn(op).filter(({ a, b, expected }) => Math.min(a, b, expected) > 1);
  expect(worked.length).toBeGreaterThan(20);
  for (const question of worked) {
    const sides = strategyFor(question).steps[0].split(' = ');
    const said = sides[op === 'mul' ? 1 : 0].split(' + ').flatMap((term) => {
      const [each, groups = 1] = term.split(' × ').map(Number).reverse();
      return Array(groups).fill(each);
    });
    expect([sides, groupsOf(question)]).toEqual([sides, said]);
  }
});

const MARKS = { first: 'o', second: '+', takenAway: 'x', empty: '.' };
const picture = (fact, solved = true) =>
  layCounters(toQuestion(fact), solved)
    .counters.map(({ kind }) => MARKS[kind])
    .join('')
    .match(/.{5}/g)
    .join(' ');

test.each([
  [3, 'add', 3, '3 + 3 = 2 + 2 + 2 = 6', 'ooo.. +++..'],
  [7, 'add', 7, '7 + 7 = 5 + 5 + 2 + 2 = 14', 'ooooo oo... +++++ ++...'],
  [8, 'add', 7, '8 + 7 = 8 + 2 + 5 = 15', 'ooooo ooo++ +++++ .....'],
  [9, 'sub', 7, '7 + 2 = 9', 'xxxxx xxoo.'],
  [12, 'sub', 5, '12 − 5 = 12 − 2 − 3 = 7', 'ooooo ooxxx xx... .....'],
  [18, 'sub', 12, '18 − 12 = 18 − 10 − 2 = 6', 'xxxxx xxxxx ooooo oxx..'],
])('%i %s %i, worked as %s, is drawn as %s', (a, op, b, words, rows) => {
  expect([strategyFor({ a, op, b }).steps[0], picture({ a, op, b })]).toEqual([words, rows]);
});

test('a gap stays empty until it is solved', () => {
  const gap = { a: 10, op: 'sub', b: 6, gap: true };
  expect([picture(gap, false), picture(gap)]).toEqual(['ooooo o....', 'ooooo o++++']);
});

test('all of levels 1 and 2 is drawn, and nothing that would be a crowd', () => {
  expect([...OPS.flatMap(drawn), ...factsOf('make-20')].every(hasCounters)).toBe(true);
  expect([...factsOf('make-100'), ...factsOf('times-12')].some(hasCounters)).toBe(false);
});

test('a division has as many groups of the divisor as its answer', () => {
  for (const { b, expected, ...layout } of drawn('div')) {
    expect(groupsOf(layout)).toEqual(Array(expected).fill(b));
  }
});

test.each(OPS)('no counter of %s is outside the picture, or on another', (op) => {
  for (const { counters, width, height } of drawn(op)) {
    const crowded = counters.filter((one) =>
      counters.some(
        (other) => one !== other && Math.hypot(one.x - other.x, one.y - other.y) < 0.99,
      ),
    );
    expect(crowded).toEqual([]);
    expect(inside(counters, { width, height })).toHaveLength(counters.length);
  }
});
