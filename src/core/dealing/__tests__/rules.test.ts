import fc from 'fast-check';
import { dealQuestions } from '..';
import { LEVELS, OPERATIONS, OPS } from '../../arithmetic';
import { answerTo, belongs, everyQuestion, isGiveaway, nameOf, poolOf } from './curriculum';

const choices = LEVELS.flatMap((level) => OPERATIONS.map((operation) => ({ operation, level })));

const lengths = fc.oneof(fc.constantFrom(10, 20, 30, 400), fc.integer({ min: 1, max: 400 }));
const seeds = fc.integer({ min: 0, max: 2 ** 32 - 1 });

describe.each(choices)('level $level $operation', (choice) => {
  const { operation, level } = choice;
  const ops = operation === 'mixed' ? OPS : [operation];
  const forAnyDeal = (check) =>
    fc.assert(
      fc.property(lengths, seeds, (count, seed) => {
        check(dealQuestions({ ...choice, count, seed }), count);
      }),
      { seed: 7, numRuns: 30 },
    );

  it('deals as many as asked, all of the level, with the right answers', () => {
    forAnyDeal((deal, count) => {
      const fits = (q) => ops.includes(q.op) && belongs(level, q);
      expect(deal).toHaveLength(count);
      expect(deal.filter((q) => !fits(q) || q.expected !== answerTo(q))).toEqual([]);
    });
  });

  it('deals a whole pool before any of its facts returns', () => {
    for (const op of ops) {
      const { size } = poolOf(level, op);
      forAnyDeal((deal) => {
        const names = deal.filter((q) => q.op === op && !isGiveaway(q)).map(nameOf);
        for (let start = 0; start < names.length; start += size) {
          const pass = names.slice(start, start + size);
          expect(new Set(pass).size).toBe(pass.length);
        }
      });
    }
  });

  it('never repeats a fact within three questions', () => {
    forAnyDeal((deal) => {
      const names = deal.map(nameOf);
      expect(names.filter((name, i) => names.slice(i + 1, i + 4).includes(name))).toEqual([]);
    });
  });

  it('has at most one giveaway in any ten, and never the same one twice running', () => {
    forAnyDeal((deal) => {
      const given = deal.flatMap((q, place) => (isGiveaway(q) ? [{ place, name: nameOf(q) }] : []));
      const tooSoon = (next, i) => next.place - given[i].place < 10 || next.name === given[i].name;
      expect(given.slice(1).filter(tooSoon)).toEqual([]);
    });
  });

  it('does deal giveaways, if the level has any', () => {
    const hasAny = ops.some((op) => everyQuestion(level, op).some(isGiveaway));
    expect(dealQuestions({ ...choice, count: 400, seed: 1 }).some(isGiveaway)).toBe(hasAny);
  });
});

describe.each(LEVELS)('mixed at level %i', (level) => {
  const opsDealt = (count, seed) =>
    dealQuestions({ operation: 'mixed', level, count, seed }).map((q) => q.op);

  it('uses the four operations equally often', () => {
    fc.assert(
      fc.property(lengths, seeds, (count, seed) => {
        const dealt = opsDealt(count, seed);
        const counts = OPS.map((op) => dealt.filter((each) => each === op).length);
        expect(Math.max(...counts) - Math.min(...counts)).toBeLessThanOrEqual(1);
      }),
      { seed: 7 },
    );
  });

  it('keeps to no order, between games or within one', () => {
    const openings = Array.from({ length: 300 }, (_, seed) => opsDealt(4, seed).join());
    const long = opsDealt(400, 1);
    const fours = Array.from({ length: 100 }, (_, i) => long.slice(i * 4, i * 4 + 4).join());
    expect(new Set(openings).size).toBe(24);
    expect(new Set(fours).size).toBeGreaterThan(18);
  });
});
