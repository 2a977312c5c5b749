import * as v from 'valibot';
import * as core from '../..';
import { dayAt, deal, fact, miss, quick, recallOf, slow, stored } from './answers';

const { factsOf, factState, skillStars, toNextStar } = core;
const sixEights = fact(6, 'mul', 8);

test('quick is right within 3 s and 1 s a digit, without "Show me"', () => {
  const within = (question, ms) => core.isQuick({ ...quick(question), ms });
  expect([4000, 4001].map((ms) => within(fact(2, 'add', 3), ms))).toEqual([true, false]);
  expect([6000, 6001].map((ms) => within(fact(12, 'mul', 9), ms))).toEqual([true, false]);
  expect(core.isQuick(miss(sixEights))).toBe(false);
  expect(core.isQuick({ ...quick(sixEights), helped: true })).toBe(false);
});

test.each([
  ['', 'new'],
  ['q', 'growing'],
  ['qqq', 'growing'],
  ['q q', 'known'],
  ['q s s s s s s s q', 'known'],
  ['q q s s s s s s s', 'known'],
  ['q sq', 'growing'],
  ['s s s s s s', 'growing'],
  ['x', 'tricky'],
  ['xq', 'tricky'],
  ['xss', 'growing'],
  ['xqq q', 'growing'],
  ['x q q', 'known'],
  ['q qx', 'tricky'],
  ['qxss q', 'growing'],
  ['q q x s s s s s s q', 'growing'],
])('a fact tried "%s", day by day, is %s', (days, state) => {
  const marks = { q: quick, s: slow, x: miss };
  const played = days.split(' ').map((day) => [...day].map((mark) => marks[mark](sixEights)));
  expect(factState(stored(recallOf(...played)), fact(8, 'mul', 6))).toBe(state);
});

test('an answer counts on its own day', () => {
  const answers = [0, 2].map((place) => ({ ...quick(sixEights), day: dayAt(place) }));
  expect(factState(recallOf(answers), sixEights)).toBe('known');
});

test('a fact skill earns stars at 40% and 80% secure, and when all is known', () => {
  const sevens = factsOf('times-7').map(quick);
  const after = (count) => recallOf(sevens.slice(0, count));
  expect([4, 5, 8, 9, 11].map((count) => skillStars(after(count), 'times-7'))).toEqual([
    0, 1, 1, 2, 2,
  ]);
  expect([0, 5, 11].map((count) => toNextStar(after(count), 'times-7'))).toEqual([5, 4, 11]);

  const known = recallOf(sevens, sevens);
  expect([skillStars(known, 'times-7'), toNextStar(known, 'times-7')]).toEqual([3, null]);
  expect([core.knownCount(known), core.knownCount(known, 'add')]).toEqual([11, 0]);
  expect(skillStars(recallOf(sevens, sevens, sevens.map(miss)), 'times-7')).toBe(3);
});

test('a child who counts passes on the third day', () => {
  const counted = factsOf('doubles').map(slow);
  expect(skillStars(recallOf([...counted, ...counted], counted), 'doubles')).toBe(0);
  expect(skillStars(recallOf(counted, counted, counted), 'doubles')).toBe(2);
});

test('a method skill earns stars from its last ten answers, and keeps them', () => {
  const after = (marks) =>
    recallOf(deal('add-big', marks.length).map((q, i) => (marks[i] === '1' ? slow(q) : miss(q))));
  const stars = ['111', '1111', '11100000001', '1011110111', '01111111111', '111111111100000'].map(
    (marks) => skillStars(after(marks), 'add-big'),
  );
  expect(stars).toEqual([0, 1, 0, 2, 3, 3]);
  expect(toNextStar(after('1111111110'), 'add-big')).toBe(10);
  expect(toNextStar(after('0111111111'), 'add-big')).toBe(1);
  expect(skillStars(core.keepStars(after('0'), after('1111')), 'add-big')).toBe(1);
});

test('any missed question is tricky until it is right twice, whatever is played between', () => {
  const missed = [...deal('sub-big', 40), fact(7, 'add', 0), ...factsOf('times-9')];
  const before = recallOf(missed.map(miss), deal('add-big', 400).map(quick), missed.map(slow));
  expect(core.trickyFacts(before).map(core.factKey).sort()).toEqual(
    missed.map(core.factKey).sort(),
  );
  expect(core.trickyFacts(before, [fact(9, 'mul', 3), sixEights])).toEqual([fact(3, 'mul', 9)]);

  const { recall, fixed } = core.foldPlay(before, { day: dayAt(3), answers: missed.map(slow) });
  expect([core.trickyFacts(recall), fixed]).toEqual([[], missed.length]);
});

test('growth names new facts, stars, friends and outfits once', () => {
  const stretch = core.SKILLS.filter(({ level }) => level === 1);
  const doubles = factsOf('doubles').map(quick);
  const before = recallOf(doubles);
  const after = recallOf(doubles, stretch.flatMap(({ id }) => factsOf(id)).map(quick));
  const growth = core.growthBetween(before, after);
  expect(growth.known).toHaveLength(10);
  expect(growth.stars).toHaveLength(7);
  expect(growth.stars).toContainEqual({ skill: 'doubles', from: 2, to: 3 });
  expect(growth).toMatchObject({
    friends: [1],
    outfits: ['cap', 'shades', 'sunhat', 'specs', 'bow'],
  });
  expect(Object.values(core.growthBetween(after, stored(after))).flat()).toEqual([]);
});

test('an adult is told the one thing to help with', () => {
  const help = (start, ...answers) => core.helpWith(recallOf(answers.flat()), start);
  const wild = deal('add-big', 9).map(miss);
  expect(help(null)).toEqual({ kind: 'next', skill: 'add-to-5' });
  expect(help('times-8', miss(sixEights), wild)).toEqual({
    kind: 'tricky',
    skill: 'times-8',
    facts: [sixEights],
  });
  expect(help('times-6', slow(sixEights))).toMatchObject({ kind: 'slow', skill: 'times-6' });
  expect(help('add-big', wild)).toEqual({ kind: 'method', skill: 'add-big', right: 0, of: 9 });
  expect(help('divide-toughest', deal('divide-toughest', 8).map(slow))).toEqual({ kind: 'done' });
});

test('a damaged record fails its schema', () => {
  const recall = recallOf([quick(sixEights)], deal('add-big', 3).map(miss));
  const cut = { ...recall, facts: recall.facts.slice(0, -1) };
  const starry = { ...recall, skills: { doubles: '9' } };
  expect([core.NO_RECALL, recall, cut, starry].map((one) => v.is(core.recallSchema, one))).toEqual([
    true,
    true,
    false,
    false,
  ]);
});

const METHODS = core.SKILLS.filter(({ kind }) => kind === 'method');

test.each(METHODS)(
  'ten right in $id give three stars, however they are folded',
  ({ id, level }) => {
    for (let seed = 0; seed < 12; seed += 1) {
      const answers = deal(id, 10, seed).map(({ gap, ...question }) => slow(question));
      expect(skillStars(recallOf(...answers.map((answer) => [answer])), id)).toBe(3);
      expect(
        skillStars(core.foldRecall(core.NO_RECALL, { day: dayAt(0), level, answers }), id),
      ).toBe(3);
    }
  },
);

test('no game earns stars in a method of a later stretch', () => {
  for (const { id, level } of core.SKILLS) {
    const answers = deal(id, 40).map(quick);
    const recall = core.foldRecall(core.NO_RECALL, { day: dayAt(0), level, answers });
    expect(METHODS.filter((each) => each.level > level && skillStars(recall, each.id) > 0)).toEqual(
      [],
    );
  }
});

test('the facts now known come table by table', () => {
  const texts = [
    '2 + 3',
    '2 + 7',
    '5 − 1',
    '5 − 4',
    '7 − 2',
    '2 × 5',
    '4 × 5',
    '3 × 8',
    '30 ÷ 5',
    '16 ÷ 8',
  ];
  const answers = texts.toReversed().map((text) => {
    const [a, sign, b] = text.split(' ');
    return quick(
      fact(
        Number(a),
        core.OPS.find((op) => core.SIGNS[op] === sign),
        Number(b),
      ),
    );
  });
  const { known } = core.growthBetween(core.NO_RECALL, recallOf(answers, answers));
  expect(known.map(core.factText)).toEqual(texts);
});
