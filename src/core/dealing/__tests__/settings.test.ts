import { dealQuestions } from '..';
import { nameOf, poolOf } from './curriculum';

const good = { operation: 'mul', level: 4, count: 20, seed: 1 };
const rounds = (operation, level) =>
  Array.from({ length: 1000 }, (_, seed) => dealQuestions({ operation, level, count: 20, seed }));

describe('bad settings', () => {
  const bad = {
    count: [0, -1, 2.5, NaN, Infinity, 401, 1e9, '10', undefined],
    seed: [-1, 0.5, 2 ** 32, NaN, '1', null, undefined],
    level: [0, 7, 1.5, '4', undefined],
    operation: ['pow', 'MUL', 'constructor', undefined],
    skills: ['times-7', 7, {}],
  };

  it.each(Object.entries(bad).flatMap(([name, values]) => values.map((value) => [name, value])))(
    'a %s of %p is refused by name',
    (name, value) => {
      const deal = () => dealQuestions({ ...good, [name]: value });
      expect(deal).toThrow(RangeError);
      expect(deal).toThrow(`The ${name} `);
    },
  );
});

describe('rounds of 20 for the youngest pupils', () => {
  it('level 1 + has no fact twice', () => {
    expect(rounds('add', 1).filter((round) => new Set(round.map(nameOf)).size < 20)).toEqual([]);
  });

  it('level 1 × has at most two with a factor of 0 or 1', () => {
    const easy = rounds('mul', 1).map((round) => round.filter(({ a, b }) => a < 2 || b < 2).length);
    expect(Math.max(...easy)).toBe(2);
  });

  it('level 1 ÷ has a pool of eight and never divides by 0', () => {
    expect(poolOf(1, 'div').size).toBe(8);
    expect(rounds('div', 1).flatMap((round) => round.filter(({ b }) => b === 0))).toEqual([]);
  });

  it('level 2 ÷ divides 20 at most', () => {
    expect(Math.max(...rounds('div', 2).flatMap((round) => round.map(({ a }) => a)))).toBe(20);
  });
});
