import { randomUUID } from 'node:crypto';
import { DAY_MS, FIRST_SETTINGS, localDay, markAnswer, planPractice } from '@/core';
import { Failure } from '@/services/errors';
import { createSync, waitingGames } from '@/services/sync/createSync';
import { adminDb } from '../support/admin';
import { openDevice, openPupil, seen, until } from '../support/devices';
import { newPass, newPupil, reportOn, school, shownTotals } from './school';

const LIA = { nickname: 'Lia', avatarId: 'owl' };
const deletePupil = ({ pupilId }) => school.teacher.call('deletePupil', { pupilId });
const idsOn = ({ players }) => players.getState().map(({ id }) => id);

afterAll(() => adminDb.terminate());

test('a device-only profile never reaches for the server', async () => {
  const { players, clock, play } = await openDevice();
  const reachServer = jest.fn();
  const sync = createSync({ players, clock, reachServer });
  const id = players.add(LIA);
  play(id);
  players.choose(id, { avatarId: 'fox' });
  await sync.run();
  await sync.forget(id);
  expect(reachServer).not.toHaveBeenCalled();
});

test('choices made offline are sent later, and leave the others alone', async () => {
  const lia = await newPupil();
  lia.network.cut();
  lia.players.choose(lia.id, { avatarId: 'robot' });
  lia.players.choose(lia.id, { outfitId: 'party' });
  await lia.sync.run();
  await school.teacher.call('setStartSkill', { pupilIds: [lia.pupilId], startSkill: 'times-8' });
  lia.network.mend();
  await until(() => lia.players.find(lia.id).profile.unsent.length === 0);
  expect(await seen(lia.own.watchPupil)).toMatchObject({
    avatarId: 'robot',
    outfitId: 'party',
    startSkill: 'times-8',
  });
});

test('an adult sets the starting point of all the pupils named, or of none', async () => {
  const pupilIds = [newPass().pupilId, newPass().pupilId];
  const { call } = school.teacher;
  await call('setStartSkill', { pupilIds, startSkill: 'doubles' });
  await expect(
    call('setStartSkill', { pupilIds: [...pupilIds, 'stranger'], startSkill: 'add-big' }),
  ).rejects.toMatchObject({ reason: 'notAllowed' });
  const { passes } = await call('issuePasses', { pupilIds });
  expect(passes.map(({ startSkill }) => startSkill)).toEqual(['doubles', 'doubles']);
});

describe('a deleted pupil', () => {
  test.each([
    ['whose token still works', (device) => device],
    ['that has restarted', (device) => device.restart()],
  ])('does not come back from the queue of a device %s', async (_, later) => {
    const lia = await newPupil();
    const classmate = await lia.enrol(newPass());
    const game = lia.play(lia.id);
    lia.play(classmate);
    await deletePupil(lia);

    const device = await later(lia);
    await device.drain();
    expect(idsOn(device)).toEqual([classmate]);
    expect([...device.disk.entries].join()).not.toContain(lia.id);
    for (const path of [`pupils/${lia.pupilId}`, `summaries/${lia.pupilId}`, `games/${game.id}`])
      expect((await adminDb.doc(path).get()).exists).toBe(false);
  });

  test('is erased only once the server has said so', async () => {
    const lia = await newPupil();
    await deletePupil(lia);
    void lia.network.lose('reply', 'checkPupils');
    await lia.sync.turnedAway(lia.id, new Failure('denied'));
    expect(idsOn(lia)).toEqual([lia.id]);

    await lia.sync.checkPupils();
    expect(idsOn(lia)).toEqual([]);
    await expect(lia.own.readSummary()).rejects.toMatchObject({ reason: 'signedOut' });
  });
});

describe('a pupil who leaves the class', () => {
  const remove = ({ pupilId }) =>
    school.teacher.call('removeFromClass', { classId: school.classId, pupilId });

  test('goes from the class tablet once it has sent their games, even the one in progress', async () => {
    const lia = await newPupil();
    await remove(lia);
    lia.play(lia.id, '11');
    lia.players.startRound(lia.id, planPractice(FIRST_SETTINGS, 1));
    const { round } = lia.players.find(lia.id);
    const answers = [markAnswer(round.questions[0], 1, 1000, localDay(round.playedAt))];
    lia.players.saveRound(lia.id, { ...round, answers });

    void lia.network.lose('reply', 'commit');
    await lia.sync.checkPupils();
    await until(() => idsOn(lia).length === 0);
    const { docs } = await adminDb.collection('games').where('pupilId', '==', lia.pupilId).get();
    expect(docs.map((game) => game.get('answered')).sort()).toEqual([1, 2]);
    expect(lia.sync.departures.getState()).toMatchObject([{ why: 'leftClass' }]);
  });

  test('stays on their own device, though the teacher added them to it too', async () => {
    const device = await openDevice();
    const input = { ...LIA, code: school.code, requestId: randomUUID() };
    const pass = await device.server.callSignedOut('joinClass', input);
    const id = await device.sync.redeem(pass);
    const { passes } = await school.teacher.call('issuePasses', { pupilIds: [pass.pupilId] });
    await device.sync.redeem(passes[0]);
    await remove(pass);

    await device.sync.checkPupils();
    device.play(id);
    await device.drain();
    expect(device.players.find(id).profile.enrolment).toMatchObject({ classId: null });
    expect((await device.server.asPupil(pass.pupilId).readSummary()).games).toBe(1);
  });
});

test('one request sets the clock and finds the deleted among 60 profiles', async () => {
  const lia = await newPupil({ clock: { now: () => Date.now() - DAY_MS } });
  for (let count = 1; count < 60; count += 1)
    lia.players.add({ ...LIA, enrolment: { pupilId: `other${count}` } });
  await deletePupil(lia);
  const [before, others] = [Date.now(), idsOn(lia).slice(1)];
  lia.network.requests.length = 0;

  await lia.sync.checkPupils();
  expect(lia.network.requests).toEqual(['checkPupils']);
  expect(idsOn(lia)).toEqual(others);
  expect(lia.clock.now()).toBeGreaterThanOrEqual(before);
});

test('a good game that was refused in a bad moment counts once, after a restart', async () => {
  const lia = await newPupil();
  const stored = await adminDb.doc(`pupils/${lia.pupilId}`).get();
  await stored.ref.delete();
  lia.play(lia.id);
  await lia.drain();
  expect(lia.players.find(lia.id).ledger.refused).toEqual([0]);

  await stored.ref.set(stored.data());
  const restarted = await lia.restart();
  await Promise.all([restarted.network.lose('reply', 'commit'), restarted.drain()]);
  expect(restarted.players.find(lia.id).ledger.refused).toEqual([]);
  expect(await reportOn(lia.pupilId)).toEqual({ games: 1, totals: '8/10' });
  expect(shownTotals(restarted, lia.id)).toBe('8/10');
});

test('no error erases a pupil who still exists', async () => {
  const lia = await newPupil();
  for (const reason of ['denied', 'signedOut', 'offline', 'unknown'])
    await lia.sync.turnedAway(lia.id, new Failure(reason));
  expect(idsOn(lia)).toEqual([lia.id]);
});

test('a lost sign-in keeps the queue, without retrying, until the pupil is added again', async () => {
  const pass = newPass();
  const lia = await openPupil(pass);
  const sleep = jest.spyOn(lia.clock, 'sleep');
  lia.play(lia.id);
  await lia.own.signOut();
  await lia.sync.run();
  expect(lia.sync.signedOut.getState()[lia.id]).toBe(true);
  expect(waitingGames(lia.players.find(lia.id))).toBe(1);
  expect(sleep).not.toHaveBeenCalled();

  await lia.enrol(pass, lia.id);
  await lia.drain();
  expect(lia.sync.signedOut.getState()[lia.id]).toBe(false);
  expect(await reportOn(lia.pupilId)).toEqual({ games: 1, totals: '8/10' });
});

describe('when a profile is linked to a pupil whom the device already holds', () => {
  async function twoProfiles() {
    const pass = newPass();
    const device = await openPupil(pass);
    const linked = device.players.add(LIA);
    device.play(device.id, '111');
    device.play(linked, '10');
    await device.enrol(pass, linked);
    return { device, linked };
  }

  test('one profile is left, with the games of both, once they are sent', async () => {
    const { device, linked } = await twoProfiles();
    device.network.cut();
    await device.sync.run();
    expect(idsOn(device)).toEqual([device.id, linked]);

    device.network.mend();
    await device.drain();
    expect(idsOn(device)).toEqual([device.id]);
    expect(shownTotals(device, device.id)).toBe('4/5');
    expect(await device.own.readGames(5)).toHaveLength(2);
  });

  test('the one with a game in progress is kept', async () => {
    const { device, linked } = await twoProfiles();
    device.players.startRound(linked, planPractice(FIRST_SETTINGS, 1));
    await device.drain();
    expect(idsOn(device)).toEqual([linked]);
    expect(shownTotals(device, linked)).toBe('4/5');
  });
});
