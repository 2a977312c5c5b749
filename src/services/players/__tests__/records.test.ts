import { FIRST_SETTINGS, planPractice, planTask } from '@/core';
import { memoryDisk } from '../../../../test/support/memoryDisk';
import { everythingOn, finish, LIA, MAX, play, switchOn } from './device';

/** Lia has two ended games and an open one. Max has one ended game. */
async function usedDevice() {
  const disk = memoryDisk();
  const { storage, players } = await switchOn(disk);
  const [lia, max] = [players.add(LIA), players.add(MAX)];
  const { game } = finish(players, lia, '110');
  finish(players, lia, '11');
  play(players, lia, '0');
  finish(players, max, '1');
  await storage.settled();
  return { disk, storage, players, lia, max, game };
}

test('a fresh start finds everything as it was, the open game’s mistake included', async () => {
  const { disk, players, lia, game } = await usedDevice();
  const again = (await switchOn(disk)).players;
  expect(again.getState()).toEqual(players.getState());
  expect(again.find(lia).round.answers).toMatchObject([{ correct: false }]);
  expect(await again.readGame(lia, 0)).toEqual(game);
});

test('ending a game twice counts it once, and a late save does not reopen it', async () => {
  const { players, lia } = await usedDevice();
  const { round } = players.find(lia);
  players.endRound(lia, 'abandoned');
  players.saveRound(lia, round);
  expect(players.endRound(lia, 'abandoned')).toBeNull();
  expect(players.find(lia).ledger).toMatchObject({ games: 3, summary: { totalAnswered: 6 } });
});

test('a task is completed once, by its earliest finished game', async () => {
  const { players, max } = await usedDevice();
  const task = planTask(
    { id: 'task', title: 'Tens', operation: 'add', level: 2, questionCount: 5 },
    3,
  );
  play(players, max, '1', task);
  finish(players, max, '11000', task);
  finish(players, max, '11111', task);
  expect(players.find(max).ledger).toMatchObject({
    summary: { tasksCompleted: 1 },
    taskResults: { task: { score: 2, outOf: 5 } },
  });
});

test('the longest game takes under 12 kB', async () => {
  const { disk, storage, players, max } = await usedDevice();
  finish(
    players,
    max,
    '1'.repeat(400),
    planPractice({ ...FIRST_SETTINGS, level: 6, length: 'free' }, 1),
  );
  await storage.settled();
  expect(disk.entries.get(`tallyhop/player/${max}/game/1`).length).toBeLessThan(12_000);
});

describe.each([
  ['cut short', (text) => text.slice(0, -7)],
  ['of the wrong shape', () => '{"v":1,"data":[{"games":-1}]}'],
  ['from another format version', (text) => text.replace('"v":1', '"v":2')],
])('a record %s', (_, damage) => {
  test.each([
    ['players', {}],
    ['player/@/profile', { nickname: 'Player' }],
    ['player/@/ledger', {}],
    ['player/@/round', { open: false }],
    ['player/@/game/0', {}],
    ['player/@/game/1', {}],
  ])('at %s leaves the rest usable, and is never overwritten', async (name, lost) => {
    const { disk, lia, max, players: before } = await usedDevice();
    const key = `tallyhop/${name.replace('@', lia)}`;
    const damaged = damage(disk.entries.get(key));
    disk.entries.set(key, damaged);

    const { storage, players } = await switchOn(disk);
    const { profile, ledger, round } = players.find(lia);
    expect(players.find(max)).toEqual(before.find(max));
    expect(ledger).toEqual(before.find(lia).ledger);
    expect({ nickname: profile.nickname, open: round !== null }).toEqual({
      nickname: 'Lia',
      open: true,
      ...lost,
    });

    players.changeAvatar(lia, 'cat');
    finish(players, lia, '1111');
    players.add(MAX);
    await storage.settled();
    expect([...disk.entries.values()]).toContain(damaged);
    expect((await switchOn(disk)).players.getState()).toEqual(players.getState());
  });
});

test('a damaged ledger is rebuilt past a damaged game, and removal takes what was set aside', async () => {
  const { disk, lia } = await usedDevice();
  for (const name of ['ledger', 'game/0']) disk.entries.set(`tallyhop/player/${lia}/${name}`, '');
  const { storage, players } = await switchOn(disk);
  expect(players.find(lia).ledger).toMatchObject({ games: 2, summary: { totalAnswered: 2 } });

  finish(players, lia, '1');
  players.remove(lia);
  await storage.settled();
  expect(everythingOn(disk)).not.toMatch(new RegExp(`Lia|${lia}`));
});
