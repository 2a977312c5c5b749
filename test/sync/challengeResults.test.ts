import { CHALLENGE_MS, FIRST_SETTINGS, planPractice } from '@/core';
import { deviceGames, mergeHistory, serverGames } from '@/services/players/history';
import fixture from '../fixtures/format-1/firestore.json';
import { adminDb } from '../support/admin';
import { answerNext, challengeWhen, startChallenge, withRacing } from '../support/challenges';
import { openPupil, seen, until } from '../support/devices';
import { newPass, newPupil, school } from './school';

afterAll(() => adminDb.terminate());

const ledgerOf = ({ players, id }) => players.find(id).ledger;
const resultOf = (pupil, place = 0) => until(() => ledgerOf(pupil).challenges[place]?.result);
const answer = (pupil, marks) => [...marks].forEach((mark) => answerNext(pupil, mark === '1'));
const reportOn = ({ pupilId }) => serverGames(async () => school.teacher.recordsOf(pupilId));

async function resultsIn(source) {
  let shown;
  await mergeHistory([source], 10, ({ lines }) => (shown = lines.map(({ result }) => result)));
  return shown;
}

async function race(from, to) {
  await to.own.showInLobby(to.face);
  const challenge = await startChallenge(from, to);
  for (const { client } of [from, to]) client.play(challenge);
  return challenge;
}

test('a pupil on two devices races on one, and every History has the one result', async () => {
  const pass = newPass();
  const ana = withRacing(await newPupil());
  const [ben, spare] = [withRacing(await openPupil(pass)), withRacing(await openPupil(pass))];
  const challenge = await race(ana, ben);
  answer(ben, '110');
  await until(() => ana.client.getState().progress[ben.pupilId]?.answered === 3);
  ben.network.cut();
  answer(ben, '11');
  ben.client.leave(challenge);
  await ben.own.readSummary().catch(() => {});
  ben.network.mend();

  const result = await resultOf(ben);
  expect(result).toMatchObject({
    end: 'lost',
    reason: 'forfeit',
    own: { correct: (await resultOf(ana)).rival.correct },
    rival: { nickname: ana.face.nickname, answered: 0 },
  });
  await ben.drain();
  const sources = [
    deviceGames(ben.players, ben.id),
    serverGames(async () => spare.own),
    reportOn(ben),
  ];
  for (const source of sources) expect(await resultsIn(source)).toEqual([result]);
  await challengeWhen(spare, 'finished');
  expect(ledgerOf(spare)).toMatchObject({ games: 0, challenges: [] });
});

test('a first win that the summary brings before the verdict counts once, and is celebrated', async () => {
  const [ana, ben] = [withRacing(await newPupil()), withRacing(await newPupil())];
  const challenge = await race(ana, ben);
  ana.network.cut();
  answer(ana, '1111111111');
  ana.client.leave(challenge);
  ana.client.close();
  await ana.own.readSummary().catch(() => {});
  ana.network.mend();
  answer(ben, '1111111110');
  expect((await resultOf(ben)).reason).toBe('higherScore');
  await ana.drain();
  expect(ledgerOf(ana).summary.challengesWon).toBe(1);

  await ana.own.showInLobby(ana.face);
  await ben.client.invite(ana.pupilId, challenge);
  expect((await resultOf(withRacing(ana))).end).toBe('won');
  expect(ledgerOf(ana)).toMatchObject({ games: 1, summary: { challengesWon: 1 } });
  expect(ledgerOf(ana).unseen.filter(({ id }) => id === 'firstWin')).toHaveLength(1);
});

test('a race that its inviter never saw has a result and a game, and spares the saved one', async () => {
  const [ana, ben] = [withRacing(await newPupil()), withRacing(await newPupil())];
  ana.players.startRound(ana.id, planPractice(FIRST_SETTINGS, 1));
  answer(ana, '1');
  await ben.own.showInLobby(ben.face);
  await ana.client.invite(ben.pupilId, FIRST_SETTINGS);
  ana.client.close();
  const invite = ana.client.getState().challenge;
  await ben.client.accept(invite);
  await ben.client.answer('leaveChallenge', invite.id);

  const result = await resultOf(withRacing(ana));
  expect(await resultsIn(deviceGames(ana.players, ana.id))).toEqual([result]);
  expect(ana.players.find(ana.id).round).toMatchObject({ type: 'practice', answers: [{}] });
});

test.each(['inviter', 'invited'])(
  'a race that the %s never saw begin has its result, though a rematch was asked for since',
  async (side) => {
    const [ana, ben] = [withRacing(await newPupil()), withRacing(await newPupil())];
    const [from, to] = side === 'inviter' ? [ana, ben] : [ben, ana];
    for (const { own, face } of [ana, ben]) await own.showInLobby(face);
    await seen(to.own.watchLatestChallenge);
    await from.client.invite(to.pupilId, FIRST_SETTINGS);
    const invite = await challengeWhen(to, 'invited');
    ana.client.close();
    await to.client.accept(invite);
    await ben.client.answer('leaveChallenge', invite.id);
    await ben.client.invite(ana.pupilId, FIRST_SETTINGS);
    await ben.client.answer('cancelInvite', ben.client.getState().challenge.id);

    expect((await resultOf(withRacing(ana))).end).toBe('won');
    expect(ledgerOf(ana)).toMatchObject({ games: 1, summary: { challengesWon: 1 } });
    for (const pupil of [ana, ben])
      expect(ledgerOf(pupil).challenges).toMatchObject([{ id: invite.id }]);
  },
);

test('a clock that leaps forward in mid-race ends no race early, and slows no finish', async () => {
  let aheadMs = 0;
  const ana = withRacing(await newPupil({ clock: { now: () => Date.now() + aheadMs } }));
  const ben = withRacing(await newPupil());
  await race(ana, ben);
  aheadMs = CHALLENGE_MS + 5000;
  answer(ana, '111');
  await until(() => ben.client.getState().progress[ana.pupilId]?.answered);
  answer(ana, '1111111');
  answer(ben, '1111111100');

  expect(await resultOf(ana)).toMatchObject({ end: 'won', own: { correct: 10 } });
  expect(ledgerOf(ana).challenges[0].finish.tookMs).toBeLessThan(CHALLENGE_MS / 2);
});

test('going once the time is up is no forfeit, even offline and through a restart', async () => {
  const [ana, ben] = [withRacing(await newPupil()), withRacing(await newPupil())];
  const challenge = await race(ana, ben);
  answer(ana, '11111111');
  answer(ben, '1110000000');
  await until(() => ben.client.getState().progress[ana.pupilId]?.answered === 8);
  ana.network.cut();
  ana.client.leave({ ...challenge, endsAt: ana.clock.now() });
  await ana.own.readSummary().catch(() => {});

  const device = await ana.restart();
  const again = withRacing({ ...ana, ...device, own: device.server.asPupil(ana.pupilId) });
  expect(await resultOf(again)).toMatchObject({ end: 'won', reason: 'higherScore' });
  expect(await again.players.readGame(ana.id, 0)).toMatchObject({ status: 'finished', correct: 8 });
});

test('a format 1 challenge gives its game a result, and the game outlasts it', async () => {
  const [ana, ben] = [newPass(), newPass()];
  const game = Object.values(fixture).find(({ type }) => type === 'challenge');
  const challenge = fixture[`challenges/${game.challengeId}`];
  const rivalId = challenge.players.find((id) => id !== game.pupilId);
  const recast = (fields) =>
    JSON.parse(
      JSON.stringify(fields)
        .replaceAll(game.pupilId, ana.pupilId)
        .replaceAll(rivalId, ben.pupilId)
        .replaceAll(game.challengeId, ana.pupilId),
    );
  const stored = adminDb.doc(`challenges/${ana.pupilId}`);
  await stored.set(recast(challenge));
  await adminDb.collection('games').add(recast(game));

  expect(await resultsIn(reportOn(ana))).toMatchObject([
    {
      end: challenge.winnerId === game.pupilId ? 'won' : 'lost',
      own: { correct: game.correct },
      rival: { nickname: challenge.faces[rivalId].nickname },
    },
  ]);
  await stored.delete();
  expect(await resultsIn(reportOn(ana))).toEqual([undefined]);
});
