import fc from 'fast-check';
import {
  CHECKPOINT_SLOTS,
  comesLast,
  EMPTY_SUMMARY,
  foldGames,
  foldSummary,
  keepEarned,
  readSummary,
  rebuildSummary,
  rewind,
} from '..';
import stored from '../../../../test/fixtures/format-1/firestore.json';
import { arrivalsOf, sampleHistory } from '../../../../test/support/histories';
import { OPS } from '../../arithmetic';
import { dealQuestions } from '../../dealing';
import { markAnswer } from '../../practice';
import { NO_RECALL, skillStars } from '../../recall';
import { focusOn } from '../../topic';
import { gameOf, hit, marks, miss, sampleGame, summaryOf } from './played';

/** The summary after each arrival, and how many games the last one had to fold. */
function receive(arrivals) {
  const [held, slots, shown] = [new Set(), [], [EMPTY_SUMMARY]];
  let refolded;
  for (const game of arrivals) {
    held.add(game);
    const before = shown.at(-1);
    const { from, spoilt } = comesLast(before, game)
      ? { from: before, spoilt: [] }
      : rewind(slots, game);
    const { summary, checkpoints } = foldGames(from, from === before ? [game] : [...held]);
    for (const slot of spoilt) slots[slot] = null;
    for (const [slot, checkpoint] of checkpoints) slots[slot] = checkpoint;
    refolded = summary.games - from.games;
    shown.push(keepEarned(summary, before));
  }
  expect(slots.length).toBeLessThanOrEqual(CHECKPOINT_SLOTS.length);
  return { shown, refolded };
}

test('any order and repetition of the same games gives one summary, and takes no award away', () => {
  fc.assert(
    fc.property(fc.nat(), fc.nat(), fc.integer({ min: 1, max: 55 }), (seed, order, count) => {
      const games = sampleHistory(count, seed);
      const asPlayed = summaryOf(games);
      const arrivals = arrivalsOf(games, order);
      expect(rebuildSummary(arrivals)).toEqual(asPlayed);

      const { shown } = receive(arrivals);
      const onTheWay = shown.filter((summary) => summary.games < count);
      expect(shown.at(-1)).toEqual(onTheWay.reduce(keepEarned, asPlayed));
    }),
    { seed: 11, numRuns: 15 },
  );
});

test('pages give the same summary as one pass, when stored between them and given twice', () => {
  const games = sampleHistory(45);
  const paged = [0, 0, 15, 20, 30, 30].reduce((summary, from) => {
    const resumed = readSummary(JSON.parse(JSON.stringify(summary)));
    return foldGames(resumed, games.slice(from, from + 20)).summary;
  }, EMPTY_SUMMARY);
  expect(paged).toEqual(summaryOf(games));
});

test.each([200, 203, 209, 251, 502])(
  'a game a day late, of %i, is folded with few others',
  (count) => {
    const games = Array.from({ length: count }, (_, finishedAt) => gameOf([], { finishedAt }));
    const { shown, refolded } = receive([...games.toSpliced(-4, 1), games.at(-4)]);
    expect(shown.at(-1).games).toBe(count);
    expect(refolded).toBeLessThanOrEqual(13);
  },
);

test('whatever the rules let a device send folds to a summary that reads back whole', () => {
  const number = fc.oneof(fc.nat(12), fc.nat(9999));
  const day = fc.constantFrom('0000-01-01', '1969-12-31', '2027-02-31', '2027-03-01', '9999-12-31');
  const answer = fc
    .tuple(number, fc.constantFrom(...OPS), number, fc.option(number), fc.nat(3_600_000), day)
    .map(([a, op, b, ...rest]) => markAnswer({ a, op, b: op === 'div' ? b || 1 : b }, ...rest));
  const game = fc
    .tuple(fc.array(answer), fc.integer(), day)
    .map(([answers, finishedAt, on]) => gameOf(answers, { finishedAt, day: on, format: 'hop' }));
  fc.assert(
    fc.property(fc.array(game), (games) => {
      const summary = rebuildSummary(games);
      expect(readSummary(JSON.parse(JSON.stringify(summary)))).toEqual(summary);
    }),
    { seed: 11, numRuns: 60 },
  );
});

describe('what was earned before an earlier game arrived stays', () => {
  test('a rank', () => {
    const weak = sampleGame(marks(0, 300), { finishedAt: 1 });
    const strong = sampleGame(marks(300), { finishedAt: 2 });
    const asPlayed = summaryOf([weak, strong]);
    expect(asPlayed.rank).toBe('Explorer');
    expect(receive([strong, weak]).shown.at(-1)).toMatchObject({ totalAnswered: 600, rank: 'Pro' });
  });

  test('a star', () => {
    const asked = dealQuestions({ ...focusOn(['add-big']), count: 11, seed: 1 });
    const [first, late, last] = [
      asked.slice(0, 5).map(hit),
      [miss(asked[5])],
      asked.slice(6).map(hit),
    ].map((answers, finishedAt) => gameOf(answers, { finishedAt, level: 6 }));
    expect(skillStars(summaryOf([first, late, last]).recall, 'add-big')).toBe(2);
    expect(skillStars(receive([first, last, late]).shown.at(-1).recall, 'add-big')).toBe(3);
  });
});

describe('reading a stored summary', () => {
  const games = sampleHistory(20);
  const whole = foldSummary(summaryOf(games), { kind: 'challengeWon', at: 7 });

  test('one from format 1 keeps its figures, and asks to be rebuilt', () => {
    const summaries = Object.entries(stored).filter(([path]) => path.startsWith('summaries/'));
    expect(summaries).toHaveLength(4);
    for (const [, fields] of summaries) {
      const { tricky, recent, ...kept } = fields;
      expect(readSummary(fields)).toMatchObject({ ...kept, recall: NO_RECALL, partial: true });
      expect(readSummary(readSummary(fields)).partial).toBe(true);
    }
  });

  test('a newer release’s badges are kept, and its fields do no harm', () => {
    const badges = { ...whole.badges, moonshot: 5 };
    const read = readSummary({ ...whole, v: 3, badges, moons: [1] });
    expect(read).toEqual({ ...whole, v: 3, badges });
    expect(rebuildSummary(games, read).badges).toEqual(badges);
  });

  test('a damaged field is rebuilt from the games, and wins stay', () => {
    const counted = Object.keys(whole).filter(
      (name) => !['challengesWon', 'badges'].includes(name),
    );
    for (const name of counted) {
      const read = readSummary({ ...whole, [name]: 'damaged' });
      expect(read.partial).toBe(true);
      expect(rebuildSummary(games, read)).toEqual(whole);
    }
  });

  test.each([null, undefined, 'text', 7, [[]]])('%p reads as an empty one to rebuild', (value) => {
    expect(readSummary(value)).toEqual({ ...EMPTY_SUMMARY, partial: true });
  });

  test('a device that holds only some of the games keeps the totals that it showed', () => {
    const { recall, ...old } = whole;
    const rebuilt = rebuildSummary(games.slice(0, 5), readSummary(old));
    const { totalAnswered, perOp, perDay, badges } = whole;
    expect(rebuilt).toMatchObject({ totalAnswered, perOp, perDay, badges });
    expect(rebuilt.recall).toEqual(summaryOf(games.slice(0, 5)).recall);
    expect(rebuilt.partial).toBeUndefined();
  });
});
