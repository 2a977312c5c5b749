import { BADGE_IDS, badgeProgress, BADGES, EMPTY_SUMMARY, foldSummary, rewardsBetween } from '..';
import { addDays } from '../../days';
import { facts, gameOf, hit, marks, miss, sampleGame, summaryOf } from './played';

const ended = (game) => ({ kind: 'game', game });
const game = (right, wrong = 0, changes = {}) => ended(sampleGame(marks(right, wrong), changes));
const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));
const days = (count) =>
  times(count * 2 - 1, (index) => game(1, 0, { day: addDays('2027-01-01', index - (index % 2)) }));
const fixing = (fact) => [miss, hit, hit].map((answer) => ended(gameOf([answer(fact)])));

// The last event of each story earns the badge. Those before it come as close as they can.
const STORIES = {
  firstGame: [game(9, 0, { status: 'abandoned' }), game(0, 1)],
  streak10: [game(9), game(9), game(10, 0, { status: 'abandoned' })],
  streak25: [game(24, 1), game(25, 1)],
  streak50: [game(49, 1), game(50, 1)],
  allFour: [['add', 'sub', 'mul'], ['div']].map((ops) =>
    ended(
      gameOf(
        ops.map((op) => miss({ a: 6, op, b: 2 })),
        { operation: 'mixed' },
      ),
    ),
  ),
  fixer: facts(10).flatMap(fixing),
  right100: [game(99, 5), game(1)],
  right2000: [game(1999, 5), game(1)],
  perfectRound: [
    game(19),
    game(29, 1),
    game(25, 0, { status: 'abandoned' }),
    game(20, 0, { format: 'review' }),
    game(20),
  ],
  days7: days(7),
  days30: days(30),
  firstWin: [game(10, 0, { type: 'challenge' }), { kind: 'challengeWon', at: 1 }],
  tasks10: times(19, (index) =>
    game(1, 0, { type: 'task', taskId: `task${Math.floor(index / 2)}` }),
  ),
  games50: [game(1, 0, { status: 'abandoned' }), ...times(50, () => game(1))],
  summit: [
    game(10, 0, { level: 5 }),
    game(7, 3, { level: 6 }),
    game(9, 0, { level: 6 }),
    game(10, 0, { level: 6, format: 'review' }),
    game(8, 2, { level: 6 }),
  ],
};

test.each(BADGE_IDS)('%s is awarded at its threshold, not before, and once', (id) => {
  const story = STORIES[id];
  const nearly = story.slice(0, -1).reduce(foldSummary, EMPTY_SUMMARY);
  expect(nearly.badges).not.toHaveProperty(id);
  expect(badgeProgress(nearly, id)).toBe(BADGES[id].threshold - 1);

  const earned = foldSummary(nearly, story.at(-1));
  expect(rewardsBetween(nearly, earned)).toContainEqual({ kind: 'badge', id });

  const later = summaryOf(
    [sampleGame('1', { finishedAt: 4e12 })],
    story.reduce(foldSummary, earned),
  );
  expect(rewardsBetween(earned, later)).not.toContainEqual({ kind: 'badge', id });
  expect(later.badges[id]).toBe(earned.badges[id]);
});
