import { adoptSummary, EMPTY_SUMMARY, readSummary } from '..';
import { LEVELS, OPERATIONS } from '../../arithmetic';
import { addDays, DAY_MS } from '../../days';
import { dealQuestions } from '../../dealing';
import {
  closeRound,
  FIRST_SETTINGS,
  openLoop,
  planPractice,
  shownQuestion,
  stepLoop,
} from '../../practice';
import { facts, gameOf, hit, marks, miss, sampleGame, summaryOf } from './played';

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

test('a game with no answers takes its place, and counts for nothing', () => {
  const lastGame = { id: 'empty', finishedAt: 5 };
  expect(summaryOf([gameOf([], lastGame)])).toEqual({
    ...EMPTY_SUMMARY,
    revision: 1,
    games: 1,
    lastGame,
  });
});

test('a game carried on two days later counts each answer on the day it was given', () => {
  const first = new Date(2027, 0, 11, 12).getTime();
  const later = first + 2 * DAY_MS;
  function carryOn(round, count, now, right) {
    let loop = openLoop(round, 0);
    for (let tick = 1000; tick <= count * 2000; tick += 2000) {
      const digits = [...String(shownQuestion(loop).expected + (right ? 0 : 1))];
      for (const digit of digits) loop = stepLoop(loop, { type: 'digit', digit }, tick, now);
      loop = stepLoop(loop, { type: 'submit' }, tick, now);
      loop = stepLoop(loop, { type: 'next' }, tick + 1000, now);
    }
    return loop.round;
  }
  const plan = planPractice({ ...FIRST_SETTINGS, length: 'free' }, 1);
  const begun = carryOn({ ...plan, id: 'free', startedAt: first, answers: [] }, 12, first, true);
  const summary = summaryOf([closeRound(carryOn(begun, 3, later, false), 'finished')]);

  expect(summary.daysPlayed).toBe(2);
  expect(summary.perDay).toEqual({
    '2027-01-11': { answered: 12, correct: 12, ms: 12_000, hops: 0 },
    '2027-01-13': { answered: 3, correct: 0, ms: 3000, hops: 0 },
  });
});

test('only a finished hop counts as one, and the latest three are kept', () => {
  const day = '2027-01-11';
  const [fact] = facts(1);
  const answers = [hit(fact), { ...hit(fact), helped: true }, miss(fact)];
  const hop = (finishedAt, status) => gameOf(answers, { format: 'hop', day, finishedAt, status });
  const summary = summaryOf([
    ...[1, 2, 3, 4].map((at) => hop(at, 'finished')),
    hop(5, 'abandoned'),
  ]);
  expect(summary.perDay[day].hops).toBe(4);
  expect(summary.lastHops).toEqual(
    [2, 3, 4].map((at) => ({ at, level: 1, answered: 3, correct: 2, quick: 1 })),
  );
});

test('folding leaves the earlier summary as it was', () => {
  const before = summaryOf([sampleGame()]);
  const copy = JSON.stringify(before);
  summaryOf([sampleGame('0011111111')], before);
  expect(JSON.stringify(before)).toBe(copy);
});

test('years of daily play at every level fit in 8 kB, beside 12 kB of recall', () => {
  const games = Array.from({ length: 1500 }, (_, seed) => {
    const topic = { operation: OPERATIONS[seed % 5], level: LEVELS[seed % 6] };
    const answers = dealQuestions({ ...topic, count: 10, seed }).map(miss);
    return gameOf(answers, { ...topic, day: addDays('2027-01-01', seed) });
  });
  const summary = summaryOf(games);
  expect(summary).toMatchObject({ totalAnswered: 15_000, daysPlayed: 1500 });
  expect(summary.perDay).toHaveProperty(games.at(-1).day);
  const { recall, ...rest } = summary;
  expect(JSON.stringify(rest).length).toBeLessThan(8000);
  expect(JSON.stringify(recall).length).toBeLessThan(12_000);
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

  test('keeps its own recall record over that of a summary which awaits its rebuild', () => {
    const device = summaryOf([here]);
    const { recall, ...stored } = summaryOf([elsewhere, here]);
    const adopted = adoptSummary(device, readSummary(stored), []);
    expect(adopted).toMatchObject({ totalAnswered: 8, recall: device.recall });
    expect(adopted.partial).toBeUndefined();
    expect(adoptSummary(device, readSummary('damaged'), [])).toEqual(device);
  });

  test('takes away no total, record or badge', () => {
    const device = summaryOf([sampleGame(marks(20))]);
    const adopted = adoptSummary(device, summaryOf([here]), []);
    expect(adopted).toMatchObject({ totalCorrect: 20, totalAnswered: 20, bestStreak: 20 });
    expect(Object.keys(adopted.badges)).toEqual(Object.keys(device.badges));
  });
});
