import { setTimeout as sleep } from 'node:timers/promises';
import { Timestamp } from 'firebase-admin/firestore';
import { closingTime } from '@/core';
import { stayOnline } from '@/services/challenge';
import { Failure } from '@/services/errors';
import { adminDb } from '../support/admin';
import { seen, until } from '../support/devices';
import {
  challengeWhen,
  joinChallenge,
  score,
  startChallenge,
  withClient,
} from '../support/challenges';
import { newPupil, school } from './school';

const HOUR_MS = 3_600_000;
const finish = (correct) => score(10, correct);
const sees = ({ client }, { pupilId }, answered) =>
  until(() => client.getState().progress[pupilId]?.answered === answered);

afterAll(() => adminDb.terminate());

async function liveChallenge(anaClock = {}, benClock = {}) {
  const ana = withClient(await newPupil({ clock: anaClock }));
  const ben = withClient(await newPupil({ clock: benClock }));
  await ben.own.showInLobby(ben.face);
  const { id } = await startChallenge(ana, ben);
  return { ana, ben, id, stored: adminDb.doc(`challenges/${id}`) };
}

async function agreedResult(...players) {
  const [one, other] = await Promise.all(
    players.map((player) => challengeWhen(player, 'finished')),
  );
  expect(one).toEqual(other);
  return [one.winnerId, one.reason];
}

test('two clients agree on the winner, and move on to a rematch', async () => {
  const { ana, ben, id } = await liveChallenge();
  const feeds = [joinChallenge(ana), joinChallenge(ben)];
  feeds[0].report(finish(7));
  await sees(ben, ana, 10);
  feeds[1].report(finish(9));
  expect(await agreedResult(ana, ben)).toEqual([ben.pupilId, 'higherScore']);

  const rematch = await startChallenge(ana, ben);
  expect(rematch.id).not.toBe(id);
  expect(ana.client.getState().progress).toEqual({});
  await ben.client.answer('leaveChallenge', rematch.id);
  expect(await agreedResult(ana, ben)).toEqual([ana.pupilId, 'forfeit']);
});

test("clients keep the server's time on wrong clocks, and when a clock is put right", async () => {
  let slowBy = HOUR_MS;
  const { ana, ben, id } = await liveChallenge(
    { now: () => Date.now() - slowBy },
    { now: () => Date.now() + 30 * HOUR_MS },
  );
  const minutesOut = ({ client }) => Math.round(Math.abs(client.now() - Date.now()) / 60_000);
  expect([ana, ben].map(minutesOut)).toEqual([0, 0]);
  expect(ben.network.requests).not.toContain('settleChallenge');

  slowBy = 0;
  await ana.client.answer('leaveChallenge', id);
  expect(minutesOut(ana)).toBe(0);
});

test('a lost reply to the last answer keeps the first finishing time', async () => {
  const { ana, ben } = await liveChallenge();
  const lost = ana.network.lose('reply', 'commit');
  const feed = joinChallenge(ana, finish(8));
  await lost;
  await until(() => ana.client.getState().progress[ana.pupilId]?.tookMs);
  joinChallenge(ben, score(10, 8, 9001));
  expect(await agreedResult(ana, ben)).toEqual([ana.pupilId, 'quicker']);
  expect(feed.refusals).toBe(0);
});

test('a last answer that is denied once, as after a failed look-up, is sent again', async () => {
  const { ana, ben } = await liveChallenge();
  jest.spyOn(ana.own, 'sendProgress').mockRejectedValueOnce(new Failure('denied'));
  joinChallenge(ana, finish(9));
  joinChallenge(ben, finish(8));
  expect(await agreedResult(ana, ben)).toEqual([ana.pupilId, 'higherScore']);
});

test.each([
  ['an answer', score(9, 9)],
  ['a finish', finish(9)],
])('%s that a stall delivers three times at once, all denied, is sent again', async (_, sent) => {
  const { ana, ben } = await liveChallenge();
  const held = [];
  const sending = jest.spyOn(ana.own, 'sendProgress');
  sending.mockImplementation(() => new Promise((_, deny) => held.push(deny)));
  const feed = joinChallenge(ana, sent);
  joinChallenge(ben, finish(8));
  await until(() => held.length >= 3);
  sending.mockRestore();
  for (const deny of held) deny(new Failure('denied'));

  await sees(ben, ana, sent.answered);
  feed.report(finish(9));
  expect(await agreedResult(ana, ben)).toEqual([ana.pupilId, 'higherScore']);
  expect(feed.refusals).toBe(0);
});

test("a refused look at the rival's progress is tried again, and forfeits nothing", async () => {
  const { ana, ben } = await liveChallenge();
  jest.spyOn(ana.own, 'watchProgress').mockReturnValueOnce((_, onFailure) => {
    setImmediate(onFailure, new Failure('denied'));
    return () => {};
  });
  const feed = joinChallenge(ana);
  joinChallenge(ben, score(4, 4));
  await sees(ana, ben, 4);
  expect(feed.refusals).toBe(0);
  await ana.client.answer('leaveChallenge', ana.client.getState().challenge.id);
});

test('a write refused because the challenge has closed leads to the result', async () => {
  const { ana, ben, stored } = await liveChallenge();
  const feed = joinChallenge(ana, score(1, 1));
  joinChallenge(ben, finish(0));
  await Promise.all([sees(ben, ana, 1), sees(ana, ben, 10)]);
  await stored.update({ endsAt: Date.now() - closingTime(1) });
  await stored
    .collection('progress')
    .doc(ana.pupilId)
    .update({ closesAt: Date.now() - 1 });
  feed.report(score(2, 2));
  await agreedResult(ana, ben);
  expect(ana.client.getState().challenge.progress[ana.pupilId]).toEqual(score(1, 1));
  expect(feed.refusals).toBe(0);
});

test.each([
  ['a count that falls', () => {}, 1],
  ['a lost sign-in', ({ own }) => own.signOut(), 4],
])('%s is reported as a refusal while the challenge goes on', async (_, spoil, answered) => {
  const { ana, id } = await liveChallenge();
  await ana.own.sendProgress(id, score(3, 0));
  await spoil(ana);
  const feed = joinChallenge(ana, score(answered, 0));
  await until(() => feed.refusals);
  expect(ana.client.getState().challenge.state).toBe('live');
  ana.client.close();
});

test('a short cut resumes, in both directions', async () => {
  const { ana, ben } = await liveChallenge();
  const feeds = [joinChallenge(ana), joinChallenge(ben)];
  await sees(ana, ben, 0);
  ana.network.cut();
  for (const feed of feeds) feed.report(score(4, 4));
  await sleep(1500);
  ana.network.mend();
  await Promise.all([sees(ana, ben, 4), sees(ben, ana, 4)]);

  feeds.forEach((feed, place) => feed.report(finish(10 - place)));
  expect(await agreedResult(ana, ben)).toEqual([ana.pupilId, 'higherScore']);
  expect(feeds[0].refusals).toBe(0);
});

test('a long cut gives the other pupil the win, on both clients', async () => {
  const { ana, ben, stored } = await liveChallenge();
  ana.network.cut();
  const [feed] = [joinChallenge(ana), joinChallenge(ben, finish(0))];
  await sees(ben, ben, 10);
  // As if Ana had last been heard 19 s ago.
  const beats = { last: Timestamp.fromMillis(Date.now() - 19_000) };
  await stored.collection('progress').doc(ana.pupilId).update({ beats });
  await challengeWhen(ben, 'finished');

  ana.network.mend();
  expect(await agreedResult(ana, ben)).toEqual([ben.pupilId, 'disconnect']);
  expect(feed.refusals).toBe(0);
});

describe('a challenge that is erased with the opponent ends as cancelled', () => {
  test.each([
    ['in mid-game', (ana) => joinChallenge(ana)],
    ['after finishing', (ana) => joinChallenge(ana, finish(5))],
    ['with only Home open', () => null],
  ])('for a device that was cut off %s', async (_, open) => {
    const { ana, ben, id } = await liveChallenge();
    ana.network.cut();
    const feed = open(ana);
    await school.teacher.call('deletePupil', { pupilId: ben.pupilId });
    ana.network.mend();
    ana.server.reconnect();
    expect(await challengeWhen(ana, 'cancelled')).toMatchObject({ id, reason: 'leftClass' });
    expect(feed?.refusals).toBeFalsy();
  });
});

describe('presence', () => {
  test('leaving and coming straight back leaves the pupil online, however slow the leaving', async () => {
    const { server, own, pupilId, clock, face } = await newPupil();
    const { showInLobby } = own;
    const written = [];
    jest.spyOn(own, 'showInLobby').mockImplementation(async (shown) => {
      await sleep(shown ? 0 : 200);
      await showInLobby(shown);
      written.push(shown !== null);
    });
    stayOnline(server.asPupil(pupilId), face, clock)();
    stayOnline(server.asPupil(pupilId), face, clock);
    await until(() => written.length === 3);
    expect(written).toEqual([true, false, true]);
  });

  test('a lost heartbeat is sent again long before the next is due', async () => {
    const { own, network, face, pupilId } = await newPupil();
    void network.lose('request', 'commit');
    stayOnline(own, face, { sleep: (ms) => new Promise((wake) => ms <= 5000 && wake()) });
    const isShown = (lobby) => lobby.some(({ id }) => id === pupilId);
    expect(await seen(own.watchClassmates(face.classId), isShown)).toContainEqual(
      expect.objectContaining(face),
    );
  });
});
