import { upNext } from '..';
import { facts, gameOf, miss, summaryOf } from './played';

const lastSettings = { operation: 'mul', level: 4, length: 10, timer: false };

const missing = (count) => [gameOf(facts(count).map(miss))];
const offer = (games, more = {}) =>
  upNext({ round: null, task: null, lastSettings, summary: summaryOf(games), ...more });

test('it offers the first that applies', () => {
  const [round, task] = [{ type: 'practice' }, { id: 'task' }];
  expect(offer(missing(5), { round, task })).toEqual({ kind: 'resume', round });
  expect(offer(missing(5), { task })).toEqual({ kind: 'task', task });
  expect(offer(missing(5)).kind).toBe('tricky');
  expect(offer(missing(4))).toEqual({ kind: 'again', settings: lastSettings });
  expect(offer([], { lastSettings: null })).toMatchObject({
    kind: 'first',
    settings: { operation: 'add', level: 1 },
  });
});

test('an unfinished challenge is not offered as practice', () => {
  expect(offer([], { round: { type: 'challenge' } }).kind).toBe('again');
});
