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

function report(pupil, answered, correct) {
  const now = Timestamp.fromMillis(time.now);
  const progress = { answered, correct, heartbeatAt: now, doneAt: answered === 10 ? now : null };
  return db.doc(`challenges/${challengeId}/progress/${pupil.uid}`).update(progress);
}

/** Checks how the challenge ended, and that both pupils are free again. */
async function expectEnding(ending) {
  expect(await stored(`challenges/${challengeId}`)).toMatchObject(ending);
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

  test('that nobody settles holds nobody up', async () => {
    wait(30);
    expect((await invite(ana, ben)).challengeId).not.toBe(challengeId);
  });

  test('from a pupil who closed the app is won by the other', async () => {
    await move(ben, 'acceptInvite');
    wait(16);
    await report(ben, 2, 0);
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
    expect(hers.progress[ana.uid]).toEqual({ answered: 10, correct: 7, doneAt: time.now });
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
    wait(40);
    await report(ben, 9, 8);
    expect((await move(ana, 'leaveChallenge')).state).toBe('live');
    await report(ben, 10, 8);
    await settle();
    await expectEnding(wonBy(ana, 'quicker'));
  });

  test('ends after 120 s, in a draw if the scores are level', async () => {
    wait(119);
    await Promise.all([report(ana, 9, 6), report(ben, 7, 6)]);
    expect((await settle()).state).toBe('live');
    wait(1);
    await settle();
    await expectEnding(wonBy(null, 'draw'));
  });

  test('survives 14 s of silence, but not 16', async () => {
    await report(ben, 9, 9);
    wait(14);
    await report(ana, 1, 0);
    expect((await settle()).state).toBe('live');
    wait(2);
    await settle();
    await expectEnding(wonBy(ana, 'disconnect'));
  });

  test('is forfeited by leaving', async () => {
    await report(ana, 9, 9);
    await move(ana, 'leaveChallenge');
    await move(ben, 'leaveChallenge');
    await expectEnding(wonBy(ben, 'forfeit'));
  });

  test('with both pupils silent is cancelled by the schedule', async () => {
    wait(60);
    await settleOverdue(() => time.now);
    await expectEnding({ state: 'cancelled', reason: 'bothSilent', winnerId: null });
  });
});
