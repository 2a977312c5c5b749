import { byUrgency } from '../owed';

test('open tasks come soonest first, then missed ones latest first', () => {
  const tasks = [1, 30, 9, 10, 20].map((dueAt) => ({ dueAt }));
  expect(byUrgency(tasks, 10).map(({ dueAt }) => dueAt)).toEqual([10, 20, 30, 9, 1]);
});
