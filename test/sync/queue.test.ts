import { FIRST_SETTINGS, planPractice, planTask } from '@/core';
import { waitingGames } from '@/services/sync/createSync';
import { openDevice, openPupil, seen, until } from '../support/devices';
import { newPass, newPupil, reportOn, school, shownTotals } from './school';

describe('no game is lost or counted twice when', () => {
  test('the reply to a write is lost', async () => {
    const lia = await newPupil();
    lia.play(lia.id);
    await Promise.all([lia.network.lose('reply', 'commit'), lia.sync.run()]);
    expect(waitingGames(lia.players.find(lia.id))).toBe(1);

    await lia.drain();
    expect(lia.network.requests.filter((name) => name === 'commit')).toHaveLength(2);
    expect(lia.players.find(lia.id).ledger.refused).toEqual([]);
    expect(await reportOn(lia.pupilId)).toEqual({ games: 1, totals: '8/10' });
    expect(shownTotals(lia, lia.id)).toBe('8/10');
  });

  test.each([
    ['request', 'commit'],
    ['reply', 'commit'],
    ['reply', 'batchGet'],
  ])('the app dies at the %s of a %s', async (part, name) => {
    const lia = await newPupil();
    lia.play(lia.id, '110');
    lia.play(lia.id, '1111');
    void lia.sync.run();
    await lia.network.lose(part, name);

    const restarted = await lia.restart();
    await restarted.drain();
    expect(await reportOn(lia.pupilId)).toEqual({ games: 2, totals: '6/7' });
    expect(shownTotals(restarted, lia.id)).toBe('6/7');
  });

  test('a damaged ledger forgets what was sent', async () => {
    const lia = await newPupil();
    lia.play(lia.id);
    await lia.drain();
    const stopped = await lia.restart();
    lia.disk.entries.set(`tallyhop/player/${lia.id}/ledger`, '{');

    const restarted = await stopped.restart();
    expect(waitingGames(restarted.players.find(lia.id))).toBe(1);
    await restarted.drain();
    expect(await reportOn(lia.pupilId)).toEqual({ games: 1, totals: '8/10' });
    expect(shownTotals(restarted, lia.id)).toBe('8/10');
  });

  test('one pupil plays on two offline devices', async () => {
    const pass = newPass();
    const [phone, tablet] = [await openPupil(pass), await openPupil(pass)];
    const shown = [phone, tablet].map(({ players, network }) => {
      const counts = [];
      players.subscribe(([{ ledger }]) => counts.push(ledger.summary.totalCorrect));
      network.cut();
      return counts;
    });
    phone.play(phone.id, '11111');
    tablet.play(tablet.id, '110');
    tablet.play(tablet.id, '10');

    for (const device of [phone, tablet]) {
      await device.sync.run();
      device.network.mend();
      await device.drain();
    }
    expect(shownTotals(tablet, tablet.id)).toBe('8/10');
    phone.play(phone.id, '1');
    await phone.drain();

    expect(shownTotals(phone, phone.id)).toBe('9/11');
    expect(await reportOn(pass.pupilId)).toEqual({ games: 4, totals: '9/11' });
    for (const counts of shown) expect(counts).toEqual(counts.toSorted((a, b) => a - b));
  });

  test('a tablet holds the queues of several profiles', async () => {
    const tablet = await openDevice();
    const passes = [newPass(), newPass(), newPass()];
    for (const pass of passes) tablet.play(await tablet.enrol(pass));
    await until(() => [...tablet.disk.entries.keys()].filter((key) => /ledger$/.test(key))[2]);

    await (await tablet.restart()).drain();
    for (const { pupilId } of passes)
      expect(await reportOn(pupilId)).toEqual({ games: 1, totals: '8/10' });
  });

  test('a game has 400 answers', async () => {
    const lia = await newPupil();
    const game = lia.play(lia.id, '1110'.repeat(100));
    await lia.drain();
    expect(await reportOn(lia.pupilId)).toEqual({ games: 1, totals: '300/400' });
    expect(await lia.own.readAnswers(game.id)).toEqual(game.answers);
  });
});

test('a refused game stays, lets the rest through and is counted on top, once', async () => {
  const pass = newPass();
  const [lia, elsewhere] = [await openPupil(pass), await openPupil(pass)];
  elsewhere.play(elsewhere.id, '11111');
  await elsewhere.drain();
  // The rules take a title only on a task's game.
  const bad = lia.play(lia.id, '110', { ...planPractice(FIRST_SETTINGS, 1), taskTitle: 'Stray' });
  lia.play(lia.id, '10');
  await lia.drain();
  lia.play(lia.id, '1');
  await lia.drain();

  expect(await reportOn(lia.pupilId)).toEqual({ games: 3, totals: '7/8' });
  expect(shownTotals(lia, lia.id)).toBe('9/11');
  expect(lia.players.find(lia.id).ledger.refused).toEqual([0]);
  expect(await lia.players.readGame(lia.id, 0)).toEqual(bad);
});

test('a task finished offline in time is done, though it is sent late', async () => {
  const dueAt = Date.now() - 3_600_000;
  const lia = await newPupil({ clock: { now: () => dueAt - 60_000 } });
  const task = await school.setTask({ dueAt, assignees: [lia.pupilId] });
  const progress = school.teacher.watchTaskProgress(task.id);
  lia.network.cut();
  lia.play(lia.id, '1111111100', planTask(task, 1));
  await lia.sync.run();
  expect(await seen(progress, ([record]) => record)).toMatchObject([{ state: 'missed' }]);

  lia.network.mend();
  await lia.drain();
  expect(await seen(progress, ([{ score }]) => score)).toMatchObject([{ state: 'done', score: 8 }]);
  expect(lia.players.find(lia.id).ledger.summary.tasksCompleted).toBe(1);
});

describe('retrying', () => {
  /** A clock whose sleeps end only when the test says. */
  function heldClock() {
    const sleeps = [];
    return { sleeps, sleep: (ms) => new Promise((wake) => sleeps.push({ ms, wake })) };
  }

  test('waits twice as long each time, up to five minutes, and starts afresh when asked', async () => {
    const { sleeps, sleep } = heldClock();
    const lia = await newPupil({ clock: { sleep } });
    lia.network.cut();
    lia.play(lia.id);
    await lia.sync.run();
    for (let tries = 0; tries < 12; tries += 1) (await until(() => sleeps[tries])).wake();
    await until(() => sleeps[12]);
    await lia.sync.run();
    await until(() => sleeps[13]);
    expect(sleeps.map(({ ms }) => ms / 1000)).toEqual([
      0.4, 0.8, 1.6, 3.2, 6.4, 12.8, 25.6, 51.2, 102.4, 204.8, 300, 300, 300, 0.4,
    ]);

    lia.network.mend();
    sleeps.at(-1).wake();
    await until(() => waitingGames(lia.players.find(lia.id)) === 0);
  });

  test('gives a dead network one try, and then lets the other profiles go first', async () => {
    const tablet = await newPupil({ clock: heldClock() });
    const ids = [tablet.id, await tablet.enrol(newPass())];
    for (const id of ids) tablet.play(id);
    const waiting = () => tablet.players.getState().map(waitingGames);
    void tablet.network.lose('request', 'commit');
    await Promise.all([tablet.sync.run(), tablet.sync.run()]);
    expect(waiting()).toEqual([1, 1]);

    void tablet.network.lose('request', 'batchGet');
    await tablet.sync.run();
    expect(waiting()).toEqual([1, 0]);
  });

  test('goes on until the summary has been read too', async () => {
    const pass = newPass();
    const [lia, elsewhere] = [await openPupil(pass), await openPupil(pass)];
    elsewhere.play(elsewhere.id);
    await elsewhere.drain();
    const stop = lia.players.subscribe(([{ ledger }]) => {
      if (ledger.stamped === 0) return;
      stop();
      void lia.network.lose('reply', 'batchGet');
    });
    lia.play(lia.id);
    await lia.drain();
    expect(shownTotals(lia, lia.id)).toBe('16/20');
  });
});
