import { Timestamp } from 'firebase-admin/firestore';
import {
  call,
  db,
  found,
  goOnline,
  invite,
  newClass,
  outcome,
  outcomes,
  play,
  settleOverdue,
  startChallenge,
  stored,
  time,
} from './server';

let oak, ana, ben, challengeId;
beforeEach(async () => {
  oak = await newClass();
  [ana, ben] = await Promise.all([oak.enrol('Ana'), oak.enrol('Ben')]);
  await goOnline(ana, ben);
});

const move = async (pupil, name) => (await call(pupil, name, { challengeId })).challenge;
const settle = () => move(ana, 'settleChallenge');
const wait = (seconds) => (time.now += seconds * 1000);
const wonBy = (pupil, reason) => ({ state: 'finished', winnerId: pupil?.uid ?? null, reason });

const progressOf = (pupil) => db.doc(`challenges/${challengeId}/progress/${pupil.uid}`);
const beatAt = (at) => ({ [`beats.at${at}`]: Timestamp.fromMillis(at) });

function report(pupil, answered, correct, seconds = answered === 10 ? 30 : null) {
  const tookMs = seconds && seconds * 1000;
  return progressOf(pupil).update({ answered, correct, tookMs, ...beatAt(time.now) });
}

/** Time passes, and only these pupils' heartbeats get through. */
async function pass(seconds, ...connected) {
  const beats = Array.from({ length: seconds }, () => beatAt(wait(1)));
  for (const pupil of connected) await progressOf(pupil).update(Object.assign({}, ...beats));
}

/** Checks how the challenge ended, and that both pupils are free again. */
async function expectEnding(ending) {
  expect(await stored(`challenges/${challengeId}`)).toMatchObject(ending);
  const open = db.collection(`challenges/${challengeId}/progress`).where('closesAt', '>', 0);
  expect((await open.get()).size).toBe(0);
  expect((await startChallenge(ben, ana)).challengeId).not.toBe(challengeId);
}

describe('inviting', () => {
  const challenges = () => found('challenges', 'classId', oak.classId);

  test('invites that cross leave one challenge, which both are given', async () => {
    const [one, other] = await Promise.all([invite(ana, ben), invite(ben, ana)]);
    expect(one.challengeId).toBe(other.challengeId);
    expect(await challenges()).toHaveLength(1);
  });

  test('two pupils who invite the same third leave one challenge', async () => {
    const cy = await oak.enrol('Cy');
    expect(await outcomes([invite(ana, ben), invite(cy, ben)])).toEqual(['ok', 'opponentBusy']);
    expect(await challenges()).toHaveLength(1);
  });

  test('with a focus needs known skills, and a device that will deal them to accept it', async () => {
    const focusing = (skills) =>
      call(ana, 'sendInvite', { toPupil: ben.uid, operation: 'add', level: 1, skills });
    expect(await outcome(focusing(['times-7', 'times-13']))).toBe('unknownSkill');
    expect(await outcome(focusing(Array(31).fill('times-7')))).toBe('tooManySkills');

    const { challengeId, challenge } = await focusing(['divide-7', 'times-3', 'times-3']);
    const skills = ['times-3', 'divide-7'];
    expect(challenge).toMatchObject({ operation: 'mixed', level: 4, skills });
    expect(await outcome(call(ben, 'acceptInvite', { challengeId }))).toBe('badInput');
    expect((await call(ben, 'acceptInvite', { challengeId, skills })).challenge.state).toBe('live');
  });

  test('takes a free inviter and a classmate who is there', async () => {
    const [cy, outsider] = [await oak.enrol('Cy'), await (await newClass()).enrol('Di')];
    await goOnline(outsider);
    expect(await outcome(invite(ana, outsider))).toBe('notClassmates');
    expect(await outcome(invite(ana, cy))).toBe('opponentAway');
    wait(150);
    expect(await outcome(invite(ana, ben))).toBe('opponentAway');
    await goOnline(ben, cy);
    await invite(ana, ben);
    expect(await outcome(invite(ana, cy))).toBe('alreadyInChallenge');
  });
});

describe('an invite', () => {
  beforeEach(async () => {
    ({ challengeId } = await invite(ana, ben));
  });

  test('once accepted has a seed and deadlines, which no repeat or late cancel changes', async () => {
    expect(await settle()).toMatchObject({ seed: null, faces: { [ana.uid]: { nickname: 'Ana' } } });
    const live = await move(ben, 'acceptInvite');
    expect(live).toMatchObject({
      state: 'live',
      seed: expect.any(Number),
      startsAt: time.now + 3000,
      endsAt: time.now + 123_000,
    });
    expect((await progressOf(ana).get()).get('closesAt')).toBe(live.endsAt + 20_000);
    wait(1);
    expect(await move(ben, 'acceptInvite')).toEqual(live);
    expect(await move(ana, 'cancelInvite')).toEqual(live);
  });

  test.each([
    ['declineInvite', () => ben, 'declined'],
    ['leaveChallenge', () => ben, 'declined'],
    ['cancelInvite', () => ana, 'cancelled'],
    ['leaveChallenge', () => ana, 'cancelled'],
  ])('is ended by %s (%#)', async (name, caller, state) => {
    await move(caller(), name);
    await expectEnding({ state, winnerId: null });
  });

  test('can’t be accepted after 30 s', async () => {
    wait(29);
    expect((await settle()).state).toBe('invited');
    wait(1);
    await move(ben, 'acceptInvite');
    await expectEnding({ state: 'expired', seed: null });
  });

  test('that expires takes its pupil out of the lobby', async () => {
    wait(30);
    await settle();
    expect(await outcome(invite(ana, ben))).toBe('opponentAway');
  });

  test('is played on the first of two devices to accept it', async () => {
    for (const profileId of ['tablet', 'phone']) {
      const { challenge } = await call(ben, 'acceptInvite', { challengeId, profileId });
      expect(challenge.profiles).toEqual({ [ben.uid]: 'tablet' });
    }
  });

  test('that nobody settles holds nobody up', async () => {
    wait(30);
    expect((await invite(ben, ana)).challengeId).not.toBe(challengeId);
  });

  test('from a pupil who closed the app is won by the other', async () => {
    await move(ben, 'acceptInvite');
    await pass(21, ben);
    await move(ben, 'settleChallenge');
    await expectEnding(wonBy(ben, 'disconnect'));
  });
});

describe('a live challenge', () => {
  beforeEach(async () => {
    ({ challengeId } = await startChallenge(ana, ben));
    wait(3);
  });

  test('goes to the higher score, once, though both ask as a game is counted', async () => {
    await Promise.all([report(ana, 10, 7), report(ben, 10, 9)]);
    const [hers, his] = await Promise.all([
      settle(),
      move(ben, 'settleChallenge'),
      play(ben, '111'),
    ]);

    expect(hers).toEqual(his);
    expect(hers.progress[ana.uid]).toEqual({ answered: 10, correct: 7, tookMs: 30_000 });
    expect(await stored(`summaries/${ben.uid}`)).toMatchObject({
      challengesWon: 1,
      totalCorrect: 3,
    });
    expect(await stored(`pupilBadges/${ben.uid}_firstWin`)).toMatchObject({ earnedAt: time.now });
    expect((await stored(`summaries/${ana.uid}`)).challengesWon).toBe(0);
    await expectEnding(wonBy(ben, 'higherScore'));
  });

  test('on equal scores goes to the earlier finish, though that pupil has since gone', async () => {
    await report(ana, 10, 8);
    await pass(40, ben);
    expect((await move(ana, 'leaveChallenge')).state).toBe('live');
    await report(ben, 10, 8, 40);
    await settle();
    await expectEnding(wonBy(ana, 'quicker'));
  });

  test('ends after 120 s, in a draw if the scores are level', async () => {
    await pass(120, ana, ben);
    await report(ana, 9, 6, 120);
    expect((await settle()).state).toBe('live');
    wait(12);
    await report(ben, 7, 6, 120);
    await settle();
    await expectEnding(wonBy(null, 'draw'));
  });

  test('survives a 15 s cut that began as a heartbeat fell due, but no longer silence', async () => {
    await report(ben, 9, 9);
    await pass(20, ana);
    expect((await settle()).state).toBe('live');
    await pass(1, ana);
    await settle();
    await expectEnding(wonBy(ana, 'disconnect'));
  });

  test('is lost by an absence that nobody saw, though that pupil came back to score more', async () => {
    await report(ana, 10, 9);
    await pass(30);
    await report(ben, 10, 10);
    await move(ben, 'settleChallenge');
    await expectEnding(wonBy(ana, 'disconnect'));
  });

  test.each([0, 4, 40])('is not won by being back from a shared cut %i s sooner', async (lead) => {
    await pass(20);
    await report(ana, 1, 1);
    if (lead) await pass(lead, ana);
    expect((await settle()).state).toBe('live');
    await report(ana, 10, 8, 60);
    await report(ben, 10, 8, 19);
    await settle();
    await expectEnding(wonBy(ben, 'quicker'));
  });

  test('is forfeited by leaving', async () => {
    await report(ana, 9, 9);
    await move(ana, 'leaveChallenge');
    await move(ben, 'leaveChallenge');
    await expectEnding(wonBy(ben, 'forfeit'));
  });

  test('with both pupils silent is cancelled by the schedule', async () => {
    wait(140);
    await settleOverdue(() => time.now);
    await expectEnding({ state: 'cancelled', reason: 'bothSilent', winnerId: null });
  });
});
