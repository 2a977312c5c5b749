import { errorLog } from '../errors';
import { keepTrying } from '../retry';

test('waits double up to the longest, and a failure that repeats is logged once', async () => {
  const sleep = jest.fn();
  const attempt = async () => (sleep.mock.calls.length < 7 ? Promise.reject('full') : undefined);
  await keepTrying(attempt, { during: 'saving', pace: 'disk', sleep });
  expect(sleep.mock.calls.flat()).toEqual([250, 500, 1000, 2000, 4000, 5000, 5000]);
  expect(errorLog.getState().entries).toMatchObject([{ during: 'saving', text: 'full' }]);
});

test('unfinished work is tried again until it is no longer wanted', async () => {
  const attempt = jest.fn(async () => false);
  const wanted = () => attempt.mock.calls.length < 3;
  await keepTrying(attempt, { during: 'test', pace: 'live', sleep: async () => {}, wanted });
  expect(attempt).toHaveBeenCalledTimes(3);
});
