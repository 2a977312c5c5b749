import { OPS, toQuestion } from '@/core';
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

test('a product is equal groups', () => {
  for (const { a, b, ...layout } of drawn('mul')) {
    expect(groupsOf(layout)).toEqual(Array(Math.min(a, b)).fill(Math.max(a, b)));
  }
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
