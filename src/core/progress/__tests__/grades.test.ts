import {
  accuracyBand,
  accuracyPercent,
  EMPTY_SUMMARY,
  nextRankGoal,
  rankAfter,
  rewardsBetween,
} from '..';
import { sampleGame, summaryOf } from './played';

test.each([
  [0, 0, 0, null],
  [9, 9, 100, null],
  [0, 10, 0, 'low'],
  [499, 1000, 49, 'low'],
  [5, 10, 50, 'medium'],
  [57, 100, 57, 'medium'],
  [796, 1000, 79, 'medium'],
  [799, 1000, 79, 'medium'],
  [8, 10, 80, 'high'],
  [10, 10, 100, 'high'],
])('%s of %s shows %s%% and the band %s', (correct, answered, percent, band) => {
  expect(accuracyPercent(correct, answered)).toBe(percent);
  expect(accuracyBand(correct, answered)).toBe(band);
});

test.each([
  [0, 0, 'Beginner'],
  [49, 49, 'Beginner'],
  [50, 5000, 'Explorer'],
  [299, 299, 'Explorer'],
  [300, 429, 'Explorer'],
  [300, 428, 'Pro'],
  [350, 500, 'Pro'],
  [999, 999, 'Pro'],
  [1000, 1177, 'Pro'],
  [1000, 1176, 'Genius'],
  [1700, 2000, 'Genius'],
  [1000, 2000, 'Explorer'],
])('%s right of %s earns %s', (correct, answered, rank) => {
  expect(rankAfter('Beginner', correct, answered)).toBe(rank);
});

test.each(['Pro', 'Genius'])('%s holds when accuracy falls', (rank) => {
  expect(rankAfter(rank, 1000, 9000)).toBe(rank);
});

test('the 300th right answer brings Pro, even in a game that was quit, and only once', () => {
  const before = { ...EMPTY_SUMMARY, rank: 'Explorer', totalCorrect: 299, totalAnswered: 398 };
  const after = summaryOf([sampleGame('1', { status: 'abandoned' })], before);
  expect(rewardsBetween(before, after)).toContainEqual({ kind: 'rank', id: 'Pro' });
  expect(rewardsBetween(after, summaryOf([sampleGame('1')], after))).not.toContainEqual({
    kind: 'rank',
    id: 'Pro',
  });
});

test('the next rank says what it needs, in answers and in accuracy', () => {
  expect(nextRankGoal('Beginner', 20, 30)).toMatchObject({ rank: 'Explorer', correctToGo: 30 });
  expect(nextRankGoal('Explorer', 400, 800)).toMatchObject({
    correctToGo: 0,
    percentNeeded: 70,
    percent: 50,
  });
  expect(nextRankGoal('Genius', 1000, 1000)).toBeNull();
});
