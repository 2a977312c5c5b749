import fc from 'fast-check';
import * as v from 'valibot';
import * as core from '../..';
import { dayAt, deal, fact, fullestRecall, miss, quick, slow, stored } from './answers';

const { factKey, factsOf, foldRecall, NO_RECALL, skillStars } = core;

const ASKED = [...factsOf('add-to-5'), ...deal('add-big', 2), fact(7, 'add', 0)];
const answer = fc
  .tuple(fc.constantFrom(...ASKED), fc.constantFrom(quick, quick, slow, slow, slow, miss))
  .map(([question, mark]) => mark(question));
const days = fc
  .array(fc.array(answer, { maxLength: 16, size: 'max' }), { maxLength: 13, size: 'max' })
  .map((all) => all.map((answers, place) => ({ day: dayAt(place * 3), answers })));
const SEEDED = { seed: 13, numRuns: 200 };

const fold = (plays) => plays.reduce((recall, play) => foldRecall(stored(recall), play), NO_RECALL);

// The rules as they are written, read from every answer ever given.
function judge(log, question) {
  const tries = log.filter((each) => factKey(each) === factKey(question));
  const isQuickFirst = (one) =>
    core.isQuick(one) && tries.find(({ day }) => day === one.day) === one;
  const sinceMiss = tries.slice(tries.findLastIndex(({ correct }) => !correct) + 1);
  const rightDays = new Set(tries.filter(({ correct }) => correct).map(({ day }) => day));
  const secure = tries.some(isQuickFirst) || rightDays.size >= 3;
  if (tries.length === 0) return { state: 'new', secure };
  if (sinceMiss.length < Math.min(2, tries.length)) return { state: 'tricky', secure };
  return { state: sinceMiss.filter(isQuickFirst).length >= 2 ? 'known' : 'growing', secure };
}

function factStars(log) {
  const judged = factsOf('add-to-5').map((question) => judge(log, question));
  if (judged.every(({ state }) => state === 'known')) return 3;
  const share = judged.filter(({ secure }) => secure).length / judged.length;
  return [0.4, 0.8].filter((goal) => share >= goal).length;
}

function methodStars(log) {
  const last = log.filter(({ expected }) => expected > 100).slice(-10);
  return [4, 8, 10].filter((goal) => last.filter(({ correct }) => correct).length >= goal).length;
}

test('states and stars are those of a model that keeps every answer', () => {
  fc.assert(
    fc.property(days, (plays) => {
      const recall = stored(fold(plays));
      const log = plays.flatMap(({ day, answers }) => answers.map((each) => ({ ...each, day })));
      const best = (stars) => Math.max(0, ...log.map((_, place) => stars(log.slice(0, place + 1))));
      expect(ASKED.map((question) => core.factState(recall, question))).toEqual(
        ASKED.map((question) => judge(log, question).state),
      );
      expect(skillStars(recall, 'add-to-5')).toBe(best(factStars));
      expect(skillStars(recall, 'add-big')).toBe(best(methodStars));
    }),
    SEEDED,
  );
});

test('days folded in any order give one record, once each has the stars of the other', () => {
  const orders = days.chain((plays) =>
    fc.tuple(fc.constant(plays), fc.shuffledSubarray(plays, { minLength: plays.length })),
  );
  fc.assert(
    fc.property(orders, ([plays, shuffled]) => {
      const [one, other] = [fold(plays), fold(shuffled)];
      expect(JSON.stringify(core.keepStars(one, other))).toBe(
        JSON.stringify(core.keepStars(other, one)),
      );
    }),
    SEEDED,
  );
});

test('a day gives the same record as one game or as many', () => {
  fc.assert(
    fc.property(days, (plays) => {
      const single = plays.flatMap(({ day, answers }) =>
        answers.map((each) => ({ day, answers: [each] })),
      );
      expect(fold(single)).toEqual(fold(plays));
    }),
    { ...SEEDED, numRuns: 50 },
  );
});

test('the fullest record stays under 12 kB', () => {
  const recall = fullestRecall();
  expect([core.knownCount(recall), core.trickyFacts(recall).length]).toEqual([342, 100]);
  expect(Buffer.byteLength(JSON.stringify(recall))).toBeLessThan(12_000);
  expect(v.is(core.recallSchema, recall)).toBe(true);
});
