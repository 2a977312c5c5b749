import { EMPTY_SUMMARY, hopAdvice, hopWeek, upNext } from '..';
import { factsOf, SKILLS } from '../../skills';
import { quick, recallOf } from '../../recall/__tests__/answers';
import { facts, gameOf, hit, summaryOf } from './played';

const THURSDAY = '2026-12-31';
const hopOn = (day, more = {}) => gameOf(facts(20).map(hit), { format: 'hop', day, ...more });
const offer = (games, more = {}) =>
  upNext({
    round: null,
    task: null,
    summary: summaryOf(games),
    startSkill: null,
    today: THURSDAY,
    ...more,
  });

test('it offers the unfinished game, then an open task, then the hop', () => {
  const [round, task] = [{ type: 'practice' }, { id: 'task' }];
  expect(offer([], { round, task })).toEqual({ kind: 'resume', round });
  expect(offer([], { task })).toEqual({ kind: 'task', task });
  expect(offer([], { round: { type: 'challenge' }, startSkill: 'times-8' })).toMatchObject({
    kind: 'hop',
    skill: { id: 'times-8' },
    advice: null,
  });
});

test('only a hop finished today is done', () => {
  const games = [
    hopOn(THURSDAY),
    hopOn('2026-12-30'),
    hopOn(THURSDAY, { status: 'abandoned' }),
    hopOn(THURSDAY, { format: 'set' }),
  ];
  expect(games.map((game) => offer([game]).done)).toEqual([true, false, false, false]);
});

test.each(['2026-12-28', THURSDAY, '2027-01-03'])('the week of %s runs from Monday', (today) => {
  const week = hopWeek(summaryOf(['2026-12-27', '2026-12-28'].map((day) => hopOn(day))), today);
  expect(week.map(({ hopped }) => Number(hopped))).toEqual([1, 0, 0, 0, 0, 0, 0]);
  expect(week.at(-1).day).toBe('2027-01-03');
});

describe('advice', () => {
  const advise = (start, level, scores, recall = EMPTY_SUMMARY.recall) => {
    const lastHops = scores.map(([correct, fast = 0]) => ({
      level,
      answered: 20,
      correct,
      quick: fast,
    }));
    return hopAdvice({ ...EMPTY_SUMMARY, recall, lastHops }, start);
  };

  test('two hops under half right offer the stretch before, once', () => {
    expect(advise('times-8', 4, [[9], [9]])).toEqual({ kind: 'back', to: 'times-2' });
    expect(advise('times-2', 4, [[9], [9]])).toBeNull();
    expect(advise('times-8', 4, [[9]])).toBeNull();
    expect(advise('times-8', 4, [[9], [10], [9]])).toBeNull();
    expect(advise(null, 1, [[0], [0]])).toBeNull();
  });

  test('a hop that was all quick offers the next stretch, once', () => {
    expect(advise(null, 1, [[20, 20]])).toEqual({ kind: 'ahead', to: 'add-teens' });
    expect(advise('add-teens', 1, [[20, 20]])).toBeNull();
    expect(advise(null, 1, [[20, 18]])).toBeNull();
    expect(advise('add-big', 6, [[20, 20]])).toBeNull();
  });

  test('a step back never leads to what is passed already', () => {
    const first = SKILLS.filter(({ level }) => level === 1).flatMap(({ id }) => factsOf(id));
    expect(advise('add-teens', 2, [[1], [1]], recallOf(first.map(quick)))).toBeNull();
  });

  test('from the middle of the first stretch, it leads to the beginning', () => {
    expect(advise('add-past-10', 1, [[1], [1]])).toEqual({ kind: 'back', to: 'add-to-5' });
  });
});
