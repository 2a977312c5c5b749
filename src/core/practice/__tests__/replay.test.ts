import { factKey, factsOf, fixedAmong, planReplay, trickyFacts } from '../..';
import { deal, fact, miss, quick, recallOf } from '../../recall/__tests__/answers';

test('a replay asks each fact as often as it still has to be right, and as it was asked', () => {
  const [gap, product] = [factsOf('make-10')[5], fact(4, 'mul', 3)];
  const recall = recallOf([miss(gap), miss(product), quick(product), miss(fact(7, 'mul', 8))]);
  expect(planReplay(recall, 1, [product, gap])).toMatchObject({
    format: 'review',
    operation: 'mixed',
    level: 2,
    questions: [gap, product, gap],
  });
  expect(planReplay(recall, 1, [fact(2, 'add', 2)])).toBeNull();
});

test('of 14 tricky facts, any can come first, and two replays fix them all', () => {
  const missed = deal(['times-9', 'sub-big'], 14).map(miss);
  const asked = (recall, seed) => planReplay(recall, seed).questions.map(quick);
  const firsts = [1, 2, 3, 4, 5, 6].flatMap((seed) => asked(recallOf(missed), seed));
  expect(new Set(firsts.map(factKey)).size).toBe(14);

  const first = asked(recallOf(missed), 1);
  expect(fixedAmong(recallOf(missed, first), first)).toEqual({ fixed: 10, of: 10 });
  const second = asked(recallOf(missed, first), 2);
  expect(trickyFacts(recallOf(missed, first, second))).toEqual([]);
});
