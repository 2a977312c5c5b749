import fc from 'fast-check';
import { isInLobby, judgeChallenge, nextSettleAt } from '..';

const END = 123_000;
const live = { state: 'live', players: ['ana', 'ben'], expiresAt: 30_000, endsAt: END };
const playing = (correct, heartbeatAt) => ({ answered: 9, correct, heartbeatAt, doneAt: null });
const done = (correct, doneAt) => ({ answered: 10, correct, heartbeatAt: doneAt, doneAt });

test.each([
  ['more right beats quicker', done(7, 20_000), done(8, 40_000), 40_000, 'ben', 'higherScore'],
  ['a tie goes to the earlier finish', done(8, 20_000), done(8, 20_001), 21_000, 'ana', 'quicker'],
  ['the same score and finish', done(8, 20_000), done(8, 20_000), 21_000, null, 'draw'],
  ['a finish ahead of the clock', done(9, 20_000), done(8, 20_050), 20_000, 'ana', 'higherScore'],
  ['finishing beats not finishing', playing(8, END), done(8, 90_000), END, 'ben', 'quicker'],
  ['more right beats finishing', playing(9, END), done(8, 90_000), END, 'ana', 'higherScore'],
  ['level and unfinished at the end', playing(5, END), playing(5, END - 4000), END, null, 'draw'],
  ['silence after the end', playing(6, END), playing(5, END), END * 9, 'ana', 'higherScore'],
  ['16 s of silence', playing(9, 10_000), playing(1, 25_000), 26_000, 'ben', 'disconnect'],
  ['silence against a finisher', playing(9, 30_000), done(1, 9000), 46_000, 'ben', 'disconnect'],
])('%s', (_, ana, ben, now, winnerId, reason) => {
  expect(judgeChallenge(live, { ana, ben }, now)).toEqual({ state: 'finished', winnerId, reason });
});

test.each([
  ['exactly 15 s of silence', playing(1, 10_000), playing(1, 24_000), 25_000],
  ['a finished pupil is silent', done(5, 10_000), playing(1, 59_000), 60_000],
  ['the last millisecond', playing(1, END - 9), playing(2, END - 9), END - 1],
])('play goes on: %s', (_, ana, ben, now) => {
  expect(judgeChallenge(live, { ana, ben }, now)).toBeNull();
});

test('two silent players cancel it', () => {
  const verdict = judgeChallenge(live, { ana: playing(3, 0), ben: playing(1, 2000) }, 20_000);
  expect(verdict).toEqual({ state: 'cancelled', winnerId: null, reason: 'bothSilent' });
});

test('an invite expires on time, and an ended challenge is left alone', () => {
  const invited = { ...live, state: 'invited', endsAt: null };
  expect(judgeChallenge(invited, {}, 29_999)).toBeNull();
  expect(judgeChallenge(invited, {}, 30_000).state).toBe('expired');
  expect(judgeChallenge({ ...live, state: 'finished' }, {}, END * 2)).toBeNull();
});

test('a device can time its call from the opponent alone', () => {
  expect(nextSettleAt(live, { ben: playing(1, 5000) })).toBe(20_001);
  expect(nextSettleAt(live, { ben: done(1, 5000) })).toBe(END);
});

test('there is a verdict at the settle time, whichever player invited', () => {
  const player = fc
    .tuple(fc.constantFrom(playing, done), fc.nat(3), fc.nat(END))
    .map(([make, correct, time]) => make(correct, time));
  const turned = { ...live, players: ['ben', 'ana'] };
  const property = fc.property(fc.record({ ana: player, ben: player }), (progress) => {
    const now = nextSettleAt(live, progress);
    expect(judgeChallenge(live, progress, now)).not.toBeNull();
    expect(judgeChallenge(turned, progress, now)).toEqual(judgeChallenge(live, progress, now));
  });
  fc.assert(property, { seed: 6 });
});

test('the lobby hides anyone offline, or silent for 150 s', () => {
  expect(isInLobby(0, 149_999)).toBe(true);
  expect(isInLobby(0, 150_000)).toBe(false);
});
