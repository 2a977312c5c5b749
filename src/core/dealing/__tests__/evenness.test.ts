import { dealQuestions } from '..';
import { LEVELS, OPS } from '../../arithmetic';
import { isGiveaway, nameOf, poolOf } from './curriculum';

// Seeds count up from 0 on purpose: neighbours must be as unrelated as any others.
const deals = (settings, seeds) =>
  Array.from({ length: seeds }, (_, seed) => dealQuestions({ ...settings, seed }));
const factsIn = (questions) => questions.filter((q) => !isGiveaway(q)).map(nameOf);

function tally(values) {
  const counts = new Map();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  return counts;
}

/** Pearson's chi-squared test of `seen` against the shares in `fair`, in standard deviations. */
function unevenness(seen, fair) {
  const counts = tally(seen);
  const shares = tally(fair);
  let chiSquared = 0;
  for (const [value, share] of shares) {
    const due = (seen.length * share) / fair.length;
    chiSquared += ((counts.get(value) ?? 0) - due) ** 2 / due;
  }
  return (chiSquared - (shares.size - 1)) / Math.sqrt(2 * (shares.size - 1));
}

describe('across seeds', () => {
  it.each(LEVELS.flatMap((level) => OPS.map((op) => [level, op])))(
    'every fact of level %i %s is about equally likely',
    (level, operation) => {
      const pool = [...poolOf(level, operation)];
      // Fewer than the smallest pool, or going through the deck would even the counts out anyway.
      const count = pool.length < 100 ? 5 : 30;
      const seen = factsIn(deals({ operation, level, count }, 2000).flat());

      if (pool.length < 5000) {
        expect(new Set(seen).size).toBe(pool.length);
        expect(unevenness(seen, pool)).toBeLessThan(4);
        return;
      }
      for (const operand of [0, 2]) {
        const operands = (names) => names.map((name) => name.split(' ')[operand]);
        expect(unevenness(operands(seen), operands(pool))).toBeLessThan(4);
      }
    },
  );

  it('7 × 7 comes up as often as 7 × 8 and 8 × 7 together', () => {
    const counts = tally(factsIn(deals({ operation: 'mul', level: 4, count: 10 }, 8000).flat()));
    expect(counts.get('7 mul 7') / counts.get('7 mul 8')).toBeCloseTo(1, 0.7);
  });

  it.each([
    ...LEVELS.map((level) => ({ operation: 'add', level, skills: [] })),
    ...[1, 2, 3, 4].map((level) => ({ operation: 'mul', level, skills: [] })),
    { operation: 'mul', level: 3, skills: ['times-2'] },
  ])('level $level $operation, skills $skills, comes either way round', (settings) => {
    const unequal = deals({ ...settings, count: 20 }, 200)
      .flat()
      .filter(({ a, b }) => a !== b);
    expect(unequal.filter(({ a, b }) => a > b).length / unequal.length).toBeCloseTo(0.5, 1);
  });

  it("one seed's first question says nothing about the next seed's", () => {
    const divisors = deals({ operation: 'div', level: 5, count: 1 }, 4000).map(([{ b }]) => b);
    const pairs = divisors.slice(1).map((next, i) => `${divisors[i]} ${next}`);
    const all = [2, 3, 4, 5, 6, 7, 8, 9];
    const fair = all.flatMap((first) => all.map((next) => `${first} ${next}`));
    expect(unevenness(pairs, fair)).toBeLessThan(4);
  });
});
