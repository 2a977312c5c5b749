import fc from 'fast-check';
import { dealQuestions } from '..';
import { factsOf, SKILLS, skillsOf } from '../../skills';
import { addToPile, emptyPile, listedDeck } from '../decks';
import { randomFrom } from '../random';
import { answerTo, nameOf } from './curriculum';
import { factsTaught, LESSONS, teaches } from './lessons';

const IDS = Object.keys(LESSONS);
const SEEDS = fc.sample(fc.integer({ min: 0, max: 2 ** 32 - 1 }), { seed: 7, numRuns: 12 });

const deal = (skills, seed, count = 400) =>
  dealQuestions({ operation: 'mixed', level: 1, skills, count, seed });
const tooSoon = (names) => names.filter((name, at) => names.slice(at + 1, at + 4).includes(name));

describe('the catalogue', () => {
  it('has the 61 skills in path order, each with a name of its own', () => {
    expect(SKILLS.map(({ id, operation, level }) => [id, operation, level])).toEqual(
      IDS.map((id) => [id, LESSONS[id].op, LESSONS[id].level]),
    );
    expect(new Set(SKILLS.map(({ name }) => name)).size).toBe(61);
  });

  it('has 342 facts to learn by heart: level 1, taking away past 10, and the tables', () => {
    const byHeart = IDS.filter(
      (id) => LESSONS[id].level === 1 || /^(times|divide|sub-past)-\d/.test(id),
    );
    expect(SKILLS.filter(({ kind }) => kind === 'fact').map(({ id }) => id)).toEqual(byHeart);
    expect(new Set(byHeart.flatMap(factsOf).map(nameOf)).size).toBe(342);
  });

  it('finds every skill that a question belongs to', () => {
    const plain = [1, 2, 3, 4, 5, 6].flatMap((level) =>
      dealQuestions({ operation: 'mixed', level, count: 100, seed: level }),
    );
    for (const question of [...plain, ...deal(IDS, 1)]) {
      expect([question, skillsOf(question).map(({ id }) => id)]).toEqual([
        question,
        IDS.filter((id) => teaches(id, question)),
      ]);
    }
  });
});

test.each(SKILLS)(
  '$id deals its own exact questions, each before any returns',
  ({ id, sample }) => {
    const { size } = factsTaught(id);
    const isWrong = (q) =>
      !teaches(id, q) || q.expected !== answerTo(q) || q.gap !== LESSONS[id].gap;
    for (const seed of SEEDS) {
      const questions = deal([id], seed);
      const names = questions.map(nameOf);
      const inPasses = new Set(names.map((name, at) => `${Math.floor(at / size)}: ${name}`));
      expect([sample, ...questions].filter(isWrong)).toEqual([]);
      expect(inPasses.size).toBe(400);
      expect(tooSoon(names)).toEqual([]);
    }
  },
);

describe('several skills', () => {
  const overlapping = [
    ['times-3', 'times-4', 'times-8'],
    ['add-to-5', 'doubles'],
    ['make-10', 'sub-from-10'],
    IDS.filter((id) => /^times-\d/.test(id)),
    IDS,
  ];

  it('give only their own questions, and none within three of itself', () => {
    fc.assert(
      fc.property(fc.subarray(IDS, { minLength: 2, maxLength: 6 }), fc.nat(), (ids, seed) => {
        const questions = deal(ids, seed);
        expect(questions.filter((q) => !ids.some((id) => teaches(id, q)))).toEqual([]);
        expect(tooSoon(questions.map(nameOf))).toEqual([]);
      }),
      { seed: 7, numRuns: 40, examples: overlapping.map((ids) => [ids, 1]) },
    );
  });

  it('come evenly, wherever the game stops', () => {
    const ids = ['add-to-5', 'divide-7', 'sub-big'];
    for (const count of [4, 10, 20, 400]) {
      const shares = ids.map((id) => deal(ids, count, count).filter((q) => teaches(id, q)).length);
      expect(Math.max(...shares) - Math.min(...shares)).toBeLessThanOrEqual(1);
    }
  });

  it('count a fact that two tables share as dealt for both', () => {
    for (const seed of SEEDS) {
      expect(new Set(deal(['times-7', 'times-8'], seed, 20).map(nameOf)).size).toBe(20);
    }
  });

  it('deal the same in any order, with repeats, and under any operation and level', () => {
    const skills = ['times-8', 'times-3', 'times-8', 'times-4'];
    expect(dealQuestions({ operation: 'mul', level: 4, skills, count: 400, seed: 5 })).toEqual(
      deal(['times-3', 'times-4', 'times-8'], 5),
    );
  });
});

test.each(['times-13', 'Times-7', '', 'constructor', 7, null])('the skill %p is refused', (id) => {
  expect(() => deal(['times-7', id], 1)).toThrow(new RangeError(`The skill ${id} is not known.`));
  expect(() => deal([id], 1)).toThrow(RangeError);
});

test.each([[[]], [null]])('a focus of %p is the whole level', (skills) => {
  expect(deal(skills, 3)).toEqual(deal(undefined, 3));
});

describe('a deck too small to rest its facts for three questions', () => {
  const draw = (size) => {
    const facts = Array.from({ length: size }, (_, b) => ({ a: 9, op: 'sub', b }));
    const [deck, pile] = [listedDeck(facts, randomFrom(1)), emptyPile()];
    return Array.from({ length: 12 }, () => {
      const fact = deck(pile);
      addToPile(pile, fact);
      return fact.b;
    });
  };

  it.each([1, 2, 3])('of %i goes round and round', (size) => {
    const drawn = draw(size);
    expect(new Set(drawn).size).toBe(size);
    expect(drawn).toEqual(drawn.map((_, at) => drawn[at % size]));
  });

  it('of none says so', () => {
    expect(() => draw(0)).toThrow(RangeError);
  });
});
