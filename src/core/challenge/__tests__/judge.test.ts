import { isInLobby, judgeChallenge, nextSettleAt } from '..';

// Accepted at 0 s, and the race runs from 3 s to 123 s.
const live = { state: 'live', players: ['ana', 'ben'], expiresAt: 30_000, endsAt: 123_000 };

/** Heard every second within each `[from, to]`. */
function playing(correct, ...spans) {
  const beats = spans.flatMap(([from, to]) =>
    Array.from({ length: to - from + 1 }, (_, second) => (from + second) * 1000),
  );
  return { answered: 9, correct, tookMs: null, beats };
}
const done = (correct, seconds, ...spans) => ({
  ...playing(correct, ...(spans.length > 0 ? spans : [[0, seconds + 3]])),
  tookMs: seconds * 1000,
});
const judge = (ana, ben, second) => judgeChallenge(live, { ana, ben }, second * 1000);

// prettier-ignore
test.each([
  ['more right beats quicker', done(7, 20), done(8, 40), 43, 'ben', 'higherScore'],
  ['a tie goes to the shorter time', done(8, 20), done(8, 21), 24, 'ana', 'quicker'],
  ['a finish that waited out a cut', done(8, 20, [0, 18], [33, 33]), done(8, 21), 33, 'ana', 'quicker'],
  ['the same score and time', done(8, 20), done(8, 20), 23, null, 'draw'],
  ['finishing beats not finishing', done(8, 120), done(8, 90), 123, 'ben', 'quicker'],
  ['more right beats finishing', done(9, 120), done(8, 90), 123, 'ana', 'higherScore'],
  ['silence after the end', playing(6, [0, 118]), done(5, 120), 999, 'ana', 'higherScore'],
  ['21 s of silence', playing(9, [0, 10]), playing(1, [0, 30]), 31, 'ben', 'disconnect'],
  ['silence against a finisher', playing(9, [0, 30]), done(1, 9), 51, 'ben', 'disconnect'],
  ['an absence that is over', done(10, 50, [0, 20], [50, 53]), done(9, 9), 53, 'ben', 'disconnect'],
  ['the first of two lone absences', playing(9, [0, 5], [30, 90]), playing(1, [0, 40]), 90, 'ben', 'disconnect'],
  ['a shared cut', done(1, 40, [0, 9], [31, 43]), done(8, 30, [0, 7], [70, 70]), 70, 'ben', 'higherScore'],
])('%s', (_, ana, ben, second, winnerId, reason) => {
  expect(judge(ana, ben, second)).toEqual({ state: 'finished', winnerId, reason });
});

// prettier-ignore
test.each([
  ['exactly 20 s of silence', playing(1, [0, 10]), playing(1, [0, 30]), 30],
  ['a finished pupil is silent', done(5, 10), playing(1, [0, 60]), 60],
  ['the rival was cut off for part of it', playing(1, [0, 10]), playing(1, [0, 15], [25, 60]), 60],
  ['the last answers may yet arrive', done(5, 120), playing(1, [0, 115]), 142],
])('play goes on: %s', (_, ana, ben, second) => {
  expect(judge(ana, ben, second)).toBeNull();
});

test('nobody wins if a pupil never comes back from a shared cut', () => {
  const verdict = judge(done(9, 60, [0, 9], [40, 63]), playing(1, [0, 8]), 143);
  expect(verdict).toEqual({ state: 'cancelled', winnerId: null, reason: 'bothSilent' });
});

test('an invite expires on time, and an ended challenge is left alone', () => {
  const invited = { ...live, state: 'invited', endsAt: null };
  expect(judgeChallenge(invited, {}, 29_999)).toBeNull();
  expect(judgeChallenge(invited, {}, 30_000).state).toBe('expired');
  expect(judgeChallenge({ ...live, state: 'finished' }, {}, 999_000)).toBeNull();
});

test('a device times its calls from the opponent alone, and asks twice about one silence', () => {
  const after = (judgedAt) => nextSettleAt(live, { ben: playing(1, [0, 5]) }, judgedAt);
  expect([0, 25_001, 33_000].map(after)).toEqual([25_001, 33_000, 143_000]);
});

test('the lobby hides anyone who has been silent for 75 s', () => {
  expect([74_999, 75_000].map((now) => isInLobby(0, now))).toEqual([true, false]);
});
