import fc from 'fast-check';
import * as core from '../..';
import { randomFrom } from '../../dealing/random';
import {
  dayAt,
  deal,
  everything,
  fact,
  miss,
  quick,
  recallOf,
  slow,
  stored,
} from '../../recall/__tests__/answers';
import { historyOf } from '../../recall/facts';
import { boxOf } from '../boxes';
import { factsMet, playHops, skillsPassed } from './hops';

const { factKey, factsOf, pathFrom } = core;

describe('over many days', () => {
  test('a fluent child has a hat after one hop, known facts after two, and level 1 within ten', () => {
    const hops = playHops(quick, { days: 10 });
    expect(core.openOutfits(hops[0].recall)).toContain('party');
    expect(core.knownCount(hops[1].recall)).toBeGreaterThan(0);
    expect(core.friendsOf(hops[9].recall)).toContain(1);
  });

  test('a child who takes 14 s an answer passes four skills in 30 hops, and knows no fact', () => {
    const hops = playHops(slow, { days: 30 });
    expect(skillsPassed(hops)).toBeGreaterThanOrEqual(4);
    expect(core.knownCount(hops[29].recall)).toBe(0);
  });

  test('a beginner meets three new facts a week, and nothing above 20 at first', () => {
    const random = randomFrom(1);
    const hops = playHops((asked) => (random(0, 1) ? slow : miss)(asked), { days: 21 });
    for (const day of [0, 7, 14]) {
      const met = factsMet(hops.slice(0, day + 7)) - factsMet(hops.slice(0, day));
      expect(met).toBeGreaterThanOrEqual(3);
    }
    const numbers = hops.flatMap(({ answers }) =>
      answers.flatMap(({ a, expected }) => [a, expected]),
    );
    expect(Math.max(...numbers)).toBeLessThanOrEqual(20);
  });

  test.each([null, 'times-8', 'add-big'])(
    'always wrong from %s passes nothing, and meets few facts',
    (start) => {
      const hops = playHops(miss, { days: 10, skills: pathFrom(start) });
      expect(skillsPassed(hops)).toBe(0);
      expect(factsMet(hops)).toBeLessThanOrEqual(40);
    },
  );
});

test('any child on any path gets full hops, with no question too soon or too often', () => {
  const marks = fc.array(fc.constantFrom(quick, slow, miss), { minLength: 1, maxLength: 7 });
  const start = fc.constantFrom(...pathFrom(null));
  fc.assert(
    fc.property(start, marks, fc.nat(99), (from, pattern, seed) => {
      const answer = (asked, _, place) => pattern[place % pattern.length](asked);
      for (const { answers } of playHops(answer, { days: 3, skills: pathFrom(from), seed })) {
        const keys = answers.map(factKey);
        expect(keys.filter((key, place) => keys.slice(place + 1, place + 4).includes(key))).toEqual(
          [],
        );
        expect(keys.filter((key) => keys.filter((other) => other === key).length > 3)).toEqual([]);
      }
    }),
    {
      seed: 13,
      numRuns: 20,
      examples: [
        ['divide-toughest', [quick], 1],
        ['add-to-5', [miss], 1],
      ],
    },
  );
});

test.each([quick, miss])('a path of one small skill still fills a hop', (mark) => {
  expect(factsMet(playHops(mark, { days: 2, skills: ['add-to-5'] }))).toBe(6);
});

test('with everything passed, facts and methods both come back', () => {
  const recall = recallOf(everything().map(quick), everything().map(quick));
  const [{ answers }] = playHops(quick, { days: 1, recall, firstDay: 30 });
  expect(new Set(answers.map(factKey)).size).toBe(20);
  expect(new Set(answers.map((answer) => core.skillsOf(answer)[0].kind)).size).toBe(2);
});

test('a stored record gives the same hop, and another seed a different one', () => {
  const answer = (asked, _, place) => [quick, slow, quick, miss][place % 4](asked);
  const { recall } = playHops(answer, { days: 4 }).at(-1);
  const play = (from, seed) => playHops(answer, { days: 1, recall: from, firstDay: 4, seed });
  expect(play(stored(recall), 1)).toEqual(play(recall, 1));
  expect(play(recall, 2)).not.toEqual(play(recall, 1));
});

test.each([miss, slow])('a fact that is missed or slow returns, and soon becomes known', (mark) => {
  const answer = (asked, day, place) => (day === 0 && place === 6 ? mark : quick)(asked);
  const hops = playHops(answer, { days: 3, skills: pathFrom('times-8') });
  const stumbled = hops[0].answers[6];
  expect(hops[0].answers.slice(10, 15).map(factKey)).toContain(factKey(stumbled));
  expect(core.factState(hops[2].recall, stumbled)).toBe('known');
});

test('an early miss is followed by an easy fact', () => {
  const recall = recallOf(factsOf('doubles').map(quick));
  const answers = [miss(fact(7, 'mul', 8))];
  const next = core.hopQuestion({
    recall,
    skills: pathFrom('times-8'),
    day: dayAt(1),
    seed: 1,
    answers,
  });
  expect(next).toMatchObject({ op: 'add', a: next.b });
});

test("one wild game doesn't flood the hop", () => {
  const wild = [...deal('times-toughest', 20), ...factsOf('times-7'), fact(1, 'mul', 9)];
  const [{ answers }] = playHops(quick, { days: 1, recall: recallOf(wild.map(miss)), firstDay: 1 });
  expect(answers.filter(({ op }) => op === 'mul')).toEqual([]);
});

test("misses that a fast clock dated next year don't hold the hop up", () => {
  const answers = factsOf('doubles').map(miss);
  const recall = core.foldRecall(core.NO_RECALL, { day: dayAt(365), answers });
  expect(skillsPassed(playHops(quick, { days: 2, recall }))).toBeGreaterThanOrEqual(3);
});

test('a hop whose answers come on a later day asks the same', () => {
  const answer = (asked, _, place) => [quick, slow, miss][place % 3](asked);
  const { recall } = playHops(answer, { days: 3 }).at(-1);
  const [sameDay, later] = [3, 9].map((day) => {
    const dated = (...turn) => ({ ...answer(...turn), day: dayAt(day) });
    return playHops(dated, { days: 1, recall, firstDay: 3 })[0].answers.map(core.factText);
  });
  expect(later).toEqual(sameDay);
});

test('a table is never met in counting order', () => {
  for (let seed = 0; seed < 20; seed += 1) {
    const [{ answers }] = playHops(quick, { days: 1, skills: pathFrom('times-7'), seed });
    const products = answers.map(({ op, expected }) => (op === 'mul' ? expected : NaN));
    expect(
      products.filter((product, place) => Math.abs(product - products[place - 1]) === 7),
    ).toEqual([]);
  }
});

test.each([
  ['q', [4]],
  ['qq', [4, 5]],
  ['qqx', [4, 5, 0]],
  ['xqqqqq', [0, 1, 2, 3, 4, 5]],
  ['sssssss', [1, 1, 1, 2, 3, 4, 5]],
])('a fact tried "%s" whenever it is due goes through boxes %j', (tries, boxes) => {
  const asked = fact(6, 'mul', 8);
  let [recall, day] = [core.NO_RECALL, 0];
  const climbed = [...tries].map((mark) => {
    const answers = [{ q: quick, s: slow, x: miss }[mark](asked)];
    recall = core.foldRecall(recall, { day: dayAt(day), answers });
    const box = boxOf(historyOf(recall, asked));
    day += [1, 1, 2, 5, 14, 40][box];
    return box;
  });
  expect(climbed).toEqual(boxes);
});

/** A child who does this on the first tries at each fact, and is quick from then on. */
function learner(...firstTries) {
  const seen = [];
  return (asked) => {
    const mark = firstTries[seen.filter((key) => key === factKey(asked)).length] ?? quick;
    seen.push(factKey(asked));
    return mark(asked);
  };
}

test('a child who can work nothing out meets fewer facts, and is still mostly right', () => {
  const options = { days: 10, skills: ['times-8', 'times-6', 'times-9', 'times-7'] };
  const hops = playHops(learner(miss, miss), options);
  const { correct, answered } = core.scoreAnswers(hops.flatMap(({ answers }) => answers));
  expect(correct / answered).toBeGreaterThanOrEqual(0.75);
  expect(factsMet(hops)).toBeLessThan(factsMet(playHops(learner(slow, slow), options)));
});

test('a fact that was learnt from nothing comes daily until it will last', () => {
  const eights = factsOf('times-8');
  const recall = recallOf(...[slow, quick, quick].map((mark) => eights.map(mark)));
  const [{ answers }] = playHops(quick, {
    days: 1,
    skills: pathFrom('times-8'),
    recall,
    firstDay: 3,
  });
  expect(answers.map(factKey)).toEqual(expect.arrayContaining(eights.map(factKey)));
});

test('a child who is nearly always right, and often slow, keeps moving along the path', () => {
  const random = randomFrom(1);
  const marks = [miss, ...Array(6).fill(slow), ...Array(13).fill(quick)];
  const hops = playHops((asked) => marks[random(0, marks.length - 1)](asked), { days: 30 });
  expect(skillsPassed(hops)).toBeGreaterThanOrEqual(7);
});

test('even a child who is always wrong meets three new facts in any seven days', () => {
  const hops = playHops(miss, { days: 21 });
  for (let day = 0; day <= 14; day += 1) {
    expect(factsMet(hops.slice(0, day + 7)) - factsMet(hops.slice(0, day))).toBeGreaterThanOrEqual(
      3,
    );
  }
});
