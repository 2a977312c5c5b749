import { DAY_MS } from '@/core';
import { createClock } from '../createClock';

const NOON = Date.UTC(2027, 0, 15, 12);

/** A device whose clock is wrong by `error`. `real` is the true time, which the server tells. */
function device(error, stored = {}, real = NOON) {
  const state = { real, error, awake: 0 };
  const clock = createClock({ wall: () => state.real + state.error, monotonic: () => state.awake });
  clock.correction.setState(stored);
  const pass = (ms) => Object.assign(state, { real: state.real + ms, awake: state.awake + ms });
  function hear(replyTakesMs = 0) {
    const heard = clock.setBy(Promise.resolve({ now: state.real }));
    pass(replyTakesMs);
    return heard;
  }
  return { clock, state, pass, hear };
}

test.each([-DAY_MS, DAY_MS])('a clock out by %i ms is right once it has heard', async (error) => {
  const { clock, pass, hear } = device(error);
  expect([clock.now(), clock.isSure()]).toEqual([NOON + error, false]);
  await hear();
  pass(5000);
  expect([clock.now(), clock.isSure()]).toEqual([NOON + 5000, true]);

  const restarted = device(error, clock.correction.getState(), NOON + 3 * DAY_MS).clock;
  expect([restarted.now(), restarted.isSure()]).toEqual([NOON + 3 * DAY_MS, false]);
});

test('putting the clock back changes nothing, also after a restart', async () => {
  const { clock, state, pass, hear } = device(0);
  await hear();
  pass(60_000);
  state.error = -30_000;
  expect(clock.now()).toBe(NOON + 60_000);
  await Promise.resolve();
  expect(device(-30_000, clock.correction.getState(), state.real).clock.now()).toBe(state.real);
});

test('time asleep counts, and the server undoes a clock that was put forward', async () => {
  const { clock, state, hear } = device(0);
  await hear();
  state.real += DAY_MS;
  expect([clock.now(), clock.isSure()]).toEqual([NOON + DAY_MS, false]);
  state.error = DAY_MS;
  await hear();
  expect(clock.now()).toBe(NOON + DAY_MS);
});

test.each([
  ['put right', 0, NOON + 60_000],
  ['reset by a flat battery', -NOON, NOON],
])('a fast clock %s while the app was closed loses its correction', async (_, error, time) => {
  const { clock, hear } = device(DAY_MS);
  await hear();
  expect(device(error, clock.correction.getState(), NOON + 60_000).clock.now()).toBe(time);
});

test('a slow reply does not spoil the time from a quick one', async () => {
  const { clock, state, hear } = device(DAY_MS);
  await hear(20);
  await hear(9000);
  expect(clock.now()).toBe(state.real - 20);
});

test('a reply that arrives after a night asleep does not bring yesterday back', async () => {
  const { clock, state, hear } = device(0);
  const heard = hear();
  state.real += DAY_MS;
  await heard;
  expect([clock.now(), clock.isSure()]).toEqual([state.real, false]);
});
