import { FIRST_SETTINGS, lengthToBeatRecord, planPractice, sampleFact } from '..';
import { sampleGame } from '../../../../test/support/samples';
import { LEVELS, OPERATIONS } from '../../arithmetic';
import { belongs, isGiveaway } from '../../dealing/__tests__/curriculum';

test.each(OPERATIONS)('each sample of %s is a real question of its level', (operation) => {
  for (const level of LEVELS) {
    const fact = sampleFact(operation, level);
    expect([fact, belongs(level, fact), isGiveaway(fact)]).toEqual([fact, true, false]);
    expect([fact.op, 'mixed']).toContain(operation);
  }
});

test('a round follows its settings, down to the one table', () => {
  const plan = planPractice(
    { ...FIRST_SETTINGS, operation: 'mul', level: 4, skills: ['times-7'], length: 20, timer: true },
    5,
  );
  expect(plan).toMatchObject({ type: 'practice', format: 'set', skills: ['times-7'], timer: true });
  expect(plan.questions.filter(({ a, b }) => a === 7 || b === 7)).toHaveLength(20);
});

test.each([
  [10, 20],
  [19, 20],
  [20, 30],
  [29, 30],
  [30, 'free'],
])('a perfect 10 against a record of %s suggests %s', (record, length) => {
  expect(lengthToBeatRecord(sampleGame('1111111111'), record)).toBe(length);
});

test.each([
  ['a round with a mistake', '1111111110', {}],
  ['a round that was quit', '111', { status: 'abandoned' }],
  ['a task', '11111', { type: 'task' }],
  ['a review', '11', { format: 'review' }],
  ['free play', '11', { format: 'free' }],
])('%s suggests no longer one', (_, marks, changes) => {
  expect(lengthToBeatRecord(sampleGame(marks, changes), 15)).toBeNull();
});
