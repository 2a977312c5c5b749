import { adoptSummary, EMPTY_SUMMARY } from '..';
import { LEVELS, OPERATIONS } from '../../arithmetic';
import { addDays } from '../../days';
import { dealQuestions } from '../../dealing';
import { gameOf, hit, marks, miss, sampleGame, summaryOf } from './played';

test('totals come from the answers, each under its own sign, and not from the game’s claims', () => {
  const answers = [hit({ a: 6, op: 'mul', b: 2 }), miss({ a: 6, op: 'div', b: 2 })];
  const claims = { operation: 'mixed', correct: 99, answered: 99, longestStreak: 99 };
  expect(summaryOf([gameOf(answers, claims)])).toMatchObject({
    totalCorrect: 1,
    totalAnswered: 2,
    bestStreak: 1,
    perOp: {
      add: { answered: 0 },
      mul: { answered: 1, correct: 1 },
      div: { answered: 1, correct: 0 },
    },
  });
});

test('a game with no answers changes only the revision', () => {
  expect(summaryOf([gameOf([])])).toEqual({ ...EMPTY_SUMMARY, revision: 1 });
});

test('folding leaves the earlier summary as it was', () => {
  const before = summaryOf([sampleGame()]);
  const copy = JSON.stringify(before);
  summaryOf([sampleGame('0011111111')], before);
  expect(JSON.stringify(before)).toBe(copy);
});

test('years of daily play at every level fit in 8 kB', () => {
  const games = Array.from({ length: 1500 }, (_, seed) => {
    const topic = { operation: OPERATIONS[seed % 5], level: LEVELS[seed % 6] };
    const answers = dealQuestions({ ...topic, count: 10, seed }).map(miss);
    return gameOf(answers, { ...topic, day: addDays('2027-01-01', seed) });
  });
  const summary = summaryOf(games);
  expect(summary).toMatchObject({ totalAnswered: 15_000, daysPlayed: 1500 });
  expect(summary.perDay).toHaveProperty(games.at(-1).day);
  expect(JSON.stringify(summary).length).toBeLessThan(8000);
});

describe('taking the server’s summary', () => {
  const [here, elsewhere, refused] = ['110', '11110', '10'].map((each) => sampleGame(each));

  test('brings the games of other devices, with refused ones on top, however often it is done', () => {
    const server = summaryOf([elsewhere, here]);
    const adopted = adoptSummary(summaryOf([here, refused]), server, [refused]);
    expect(adopted).toMatchObject({ totalCorrect: 7, totalAnswered: 10, bestStreak: 4 });
    expect(adoptSummary(adopted, server, [refused])).toEqual(adopted);
  });

  test('keeps a rank that the server’s order of games did not reach', () => {
    const [strong, weak] = [sampleGame(marks(300)), sampleGame(marks(0, 300))];
    const server = summaryOf([weak, strong]);
    expect(server.rank).toBe('Explorer');
    expect(adoptSummary(summaryOf([strong]), server, []).rank).toBe('Pro');
  });

  test('takes away no total, record or badge', () => {
    const device = summaryOf([sampleGame(marks(20))]);
    const adopted = adoptSummary(device, summaryOf([here]), []);
    expect(adopted).toMatchObject({ totalCorrect: 20, totalAnswered: 20, bestStreak: 20 });
    expect(Object.keys(adopted.badges)).toEqual(Object.keys(device.badges));
  });
});
