import { Firestore, Query, Transaction } from 'firebase-admin/firestore';
import { EMPTY_SUMMARY, foldGames, keepEarned, rebuildSummary, scoreAnswers } from '@/core';
import { arrivalsOf, sampleHistory } from '../support/histories';
import { gameWrites, sampleGame, writeTogether } from '../support/samples';
import {
  call,
  db,
  doUpkeep,
  newClass,
  newTask,
  play,
  rebuildPupil,
  startChallenge,
  stored,
  storeGame,
  time,
} from './server';

let oak;
let lia;
beforeEach(async () => {
  oak = await newClass();
  lia = await oak.enrol('Lia');
});

const summaryOf = (pupil) => stored(`summaries/${pupil.uid}`);
const send = async (pupil, game) => (await storeGame(pupil, game))();
const ownedBy = (pupil, games) => games.map((game) => ({ ...game, id: `${game.id}-${pupil.uid}` }));

function practiceOf(pupil, count) {
  const untasked = { type: 'practice', taskId: null, taskTitle: null };
  return ownedBy(pupil, sampleHistory(count, 1, 3)).map((game) => ({ ...game, ...untasked }));
}

/** Stores what counting these games one by one would leave. */
async function seed(pupil, games) {
  const { summary, checkpoints } = foldGames(EMPTY_SUMMARY, games);
  const writes = [
    [`summaries/${pupil.uid}`, summary],
    ...[...checkpoints].map(([slot, checkpoint]) => [
      `checkpoints/${pupil.uid}_${slot}`,
      checkpoint,
    ]),
    ...games.map((game, place) => {
      const [[path, sent]] = Object.entries(gameWrites(game, pupil.uid));
      return [path, { ...sent, stamp: { ...scoreAnswers(game.answers), revision: place + 1 } }];
    }),
  ];
  while (writes.length > 0) await writeTogether(db, Object.fromEntries(writes.splice(0, 500)));
}

/** Runs `act` just before the server's `nth` transaction from now. */
function beforeTransaction(nth, act) {
  const run = db.runTransaction.bind(db);
  let count = 0;
  jest.spyOn(db, 'runTransaction').mockImplementation(async (work) => {
    if (++count === nth) await act();
    return run(work);
  });
}

test.each([1, 2])(
  'games in seeded order %i, some twice, give the device’s summary',
  async (order) => {
    const tasks = [await newTask(oak), await newTask(oak)];
    const games = ownedBy(lia, sampleHistory(24, order)).map((game, place) =>
      game.type === 'task' ? { ...game, ...tasks[place % 2].game } : game,
    );
    const triggers = await Promise.all(games.map((game) => storeGame(lia, game)));
    const shown = [];
    for (const trigger of arrivalsOf(triggers, order)) {
      await trigger();
      shown.push(await summaryOf(lia));
    }

    const onDevice = rebuildSummary(games);
    const onTheWay = shown.filter((summary) => summary.games < games.length);
    expect(onDevice.tasksCompleted).toBeGreaterThan(0);
    expect(shown.at(-1)).toEqual(onTheWay.reduce(keepEarned, onDevice));
    expect((await stored(`pupils/${lia.uid}`)).totalAnswered).toBe(onDevice.totalAnswered);
    expect((await stored(`pupilBadges/${lia.uid}_firstGame`)).earnedAt).toBe(
      onDevice.badges.firstGame,
    );
  },
);

test('a game a day late costs no more reads after 2,000 earlier games than after 200', async () => {
  async function readsAfter(count, pupil) {
    const games = practiceOf(pupil, count + 4);
    await seed(pupil, games.slice(0, count - 1));
    for (const game of games.toSpliced(count, 1).slice(count - 1)) await send(pupil, game);
    const trigger = await storeGame(pupil, games[count]);

    const spies = [
      jest.spyOn(Firestore.prototype, 'getAll'),
      jest.spyOn(Query.prototype, 'get'),
      jest.spyOn(Transaction.prototype, 'get'),
      jest.spyOn(Transaction.prototype, 'getAll'),
    ];
    await trigger();
    const found = await Promise.all(
      spies.flatMap(({ mock }) => mock.results.map(({ value }) => value)),
    );
    jest.restoreAllMocks();

    const { totalAnswered, recall } = rebuildSummary(games);
    expect(await summaryOf(pupil)).toMatchObject({
      games: count + 4,
      totalAnswered,
      recall: { facts: recall.facts },
    });
    return found.reduce((sum, each) => sum + (each.size ?? each.length), 0);
  }
  expect([await readsAfter(200, lia), await readsAfter(2000, await oak.enrol('Ben'))]).toEqual([
    18, 18,
  ]);
});

describe('a rebuild of several pages', () => {
  let games;
  let earliest;
  beforeEach(async () => {
    games = practiceOf(lia, 123);
    await seed(lia, games.slice(2, -1));
    earliest = await storeGame(lia, games[0]);
  });
  const kill = () => Promise.reject(new Error('killed'));

  async function expectCounted(counted) {
    const before = rebuildSummary(games.slice(2, -1));
    expect(await summaryOf(lia)).toEqual(rebuildSummary(counted, before));
    expect(await stored(`rebuilds/${lia.uid}`)).toBeUndefined();
  }

  test.each([
    ['its trigger’s retry', () => earliest()],
    ['upkeep', () => doUpkeep(time.now)],
  ])('that is killed shows the old summary, and is carried on by %s', async (_, resume) => {
    const before = await summaryOf(lia);
    beforeTransaction(3, kill);
    await expect(earliest()).rejects.toThrow('killed');
    expect(await summaryOf(lia)).toEqual(before);
    expect((await stored(`games/${games[0].id}`)).stamp.revision).toBe(before.revision + 1);
    expect((await stored(`rebuilds/${lia.uid}`)).counted.games).toBe(50);

    await resume();
    await expectCounted([games[0], ...games.slice(2, -1)]);
  });

  test('takes in games that arrive meanwhile, behind it and ahead of it', async () => {
    beforeTransaction(3, async () => {
      await send(lia, games.at(-1));
      await send(lia, games[1]);
    });
    await earliest();
    await expectCounted(games);
  });

  test('goes back for a game that arrives behind where it was killed', async () => {
    beforeTransaction(4, kill);
    await expect(earliest()).rejects.toThrow('killed');
    await send(lia, games[1]);
    await expectCounted(games.slice(0, -1));
  });

  test('is erased with its pupil, checkpoints and all', async () => {
    beforeTransaction(3, () => call(oak.teacher, 'deletePupil', { pupilId: lia.uid }));
    await earliest();
    for (const name of ['summaries', 'checkpoints', 'rebuilds']) {
      const left = await db.collection(name).select().get();
      expect(left.docs.filter(({ id }) => id.startsWith(lia.uid))).toEqual([]);
    }
  });
});

describe('with a rank that the games alone do not give, a win and deleted tasks', () => {
  let before;
  beforeEach(async () => {
    const [done, gone, ben] = [await newTask(oak), await newTask(oak), await oak.enrol('Ben')];
    await play(lia, '1'.repeat(10), done.game);
    await Promise.all([done.remove(), gone.remove()]);
    await play(lia, '10', { ...gone.game, finishedAt: time.now + 1 });
    const { challengeId } = await startChallenge(lia, ben);
    await call(ben, 'leaveChallenge', { challengeId });
    for (const name of ['summaries', 'pupils'])
      await db.doc(`${name}/${lia.uid}`).update({ rank: 'Pro' });
    before = await summaryOf(lia);
    expect(before).toMatchObject({ tasksCompleted: 1, challengesWon: 1 });
  });
  const ref = () => db.doc(`summaries/${lia.uid}`);
  const repair = () => call(oak.teacher, 'repairSummary', { pupilId: lia.uid });

  test.each([
    ['sound', () => rebuildPupil(lia.uid)],
    ['damaged', () => ref().set({ rank: 7, recall: [] }).then(repair)],
    ['lost', () => ref().delete().then(repair)],
  ])('a %s summary is rebuilt as it was', async (_, rebuild) => {
    await rebuild();
    const after = await summaryOf(lia);
    expect(after).toEqual({ ...before, revision: after.revision });
    expect(after.revision).toBeGreaterThanOrEqual(before.revision);
  });

  test('the next game repairs a damaged summary', async () => {
    await ref().update({ perOp: null, badges: 'none' });
    await send(lia, sampleGame('1', { finishedAt: time.now + 2 }));
    const { badges, rank } = before;
    expect(await summaryOf(lia)).toMatchObject({ badges, rank, perOp: { add: { answered: 13 } } });
  });
});
