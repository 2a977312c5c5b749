import { dealQuestions, tablesFor } from '..';
import { LEVELS, OPERATIONS } from '../../arithmetic';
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
    table: [0, 1, 11, 2.5, NaN, '7'],
  };

  it.each(Object.entries(bad).flatMap(([name, values]) => values.map((value) => [name, value])))(
    'a %s of %p is refused by name',
    (name, value) => {
      const deal = () => dealQuestions({ ...good, [name]: value });
      expect(deal).toThrow(RangeError);
      expect(deal).toThrow(`The ${name} `);
    },
  );

  it.each([{ level: 3 }, { level: 5 }, { operation: 'add' }, { operation: 'mixed' }])(
    'the 7 times table is refused with %p',
    (change) => {
      expect(() => dealQuestions({ ...good, ...change, table: 7 })).toThrow('7 is not offered');
    },
  );
});

describe('one table', () => {
  it('is offered for × and ÷ at levels 3 and 4 only', () => {
    const offers = LEVELS.flatMap((level) =>
      OPERATIONS.map((operation) => [level, operation, tablesFor(operation, level)]),
    );
    expect(offers.filter(([, , tables]) => tables.length > 0)).toEqual([
      [3, 'mul', [2, 3, 4, 5]],
      [3, 'div', [2, 3, 4, 5]],
      [4, 'mul', [2, 3, 4, 5, 6, 7, 8, 9, 10]],
      [4, 'div', [2, 3, 4, 5, 6, 7, 8, 9, 10]],
    ]);
  });

  it('may be null or left out', () => {
    expect(dealQuestions({ ...good, table: null })).toEqual(dealQuestions(good));
  });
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
