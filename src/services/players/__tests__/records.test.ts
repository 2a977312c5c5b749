import { FIRST_SETTINGS, markAnswer, planPractice, planTask } from '@/core';
import { memoryDisk } from '../../../../test/support/memoryDisk';
import { everythingOn, finish, LIA, MAX, play, switchOn, watched } from './device';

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
    taskResults: { 'task 5 add2': { score: 2, outOf: 5 } },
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

test('an answer keeps its own day, its gap and its help, in a round and in a game', async () => {
  const { disk, storage, players, lia } = await usedDevice();
  const { round } = players.find(lia);
  const early = markAnswer({ a: 3, op: 'add', b: 7, gap: true }, 7, 800, '2027-01-02', true);
  const answers = [early, ...round.answers];
  players.saveRound(lia, { ...round, answers });
  await storage.settled();
  expect((await switchOn(disk)).players.find(lia).round.answers).toEqual(answers);
  players.endRound(lia, 'finished');
  expect((await players.readGame(lia, 2)).answers).toEqual(answers);
});

test('a start reads as many records, and an answer writes as much, after 200 games as after none', async () => {
  async function costsAfter(games) {
    const disk = memoryDisk();
    const first = await switchOn(disk);
    const id = first.players.add(LIA);
    for (let game = 0; game < games; game++) finish(first.players, id, '10');
    await first.players.tidy();
    await first.storage.settled();

    const read = jest.spyOn(disk, 'read');
    const written = [];
    const { storage, players } = await switchOn(watched(disk, (change) => written.push(change)));
    play(players, id, '11');
    await storage.settled();
    // The test's ids grow longer as it goes.
    const lengths = written.map(({ text }) => text.replace(/id\d+x/, '').length);
    return { reads: read.mock.calls.length, lengths, keys: disk.entries.size };
  }
  const empty = await costsAfter(0);
  // Ten pages, four checkpoints and a ledger.
  expect(await costsAfter(200)).toEqual({ ...empty, keys: empty.keys + 15 });
});

const cutShort = (text) => text.slice(0, -7);
const wrongShape = () => '{"v":1,"data":[{"games":-1}]}';
const newer = (text) => text.replace(/\d+/, (version) => Number(version) + 1);

function spoil(disk, name, id, damage) {
  const key = `tallyhop/${name.replace('@', id)}`;
  disk.entries.set(key, damage(disk.entries.get(key)));
  return disk.entries.get(key);
}

describe.each([
  ['players', [cutShort, wrongShape, newer]],
  ['player/@/ledger', [cutShort, wrongShape]],
  ['player/@/round', [cutShort, wrongShape]],
  ['player/@/game/0', [cutShort, wrongShape, newer]],
  ['player/@/game/1', [cutShort, wrongShape, newer]],
])('a record at %s', (name, damages) => {
  test.each(damages)('%p leaves the rest usable, and is never overwritten', async (damage) => {
    const { disk, lia, max, players: before } = await usedDevice();
    const damaged = spoil(disk, name, lia, damage);

    const { storage, players } = await switchOn(disk);
    expect(players.find(max)).toEqual(before.find(max));
    expect(players.find(lia)).toEqual({
      ...before.find(lia),
      ...(name.endsWith('round') && { round: null }),
      // A ledger that is built again can't tell what was shown, so it celebrates nothing twice.
      ...(name.endsWith('ledger') && { ledger: { ...before.find(lia).ledger, unseen: [] } }),
    });

    finish(players, lia, '1111');
    players.add(MAX);
    await storage.settled();
    expect([...disk.entries.values()]).toContain(damaged);
    expect((await switchOn(disk)).players.getState()).toEqual(players.getState());
  });
});

test.each([
  ['profile', cutShort],
  ['profile', wrongShape],
  ['profile', newer],
  ['ledger', newer],
  ['round', newer],
])('a player whose %s is %p is left untouched until they are removed', async (name, damage) => {
  const { disk, lia, max } = await usedDevice();
  spoil(disk, `player/@/${name}`, lia, damage);
  const hers = () => [...disk.entries].filter(([key]) => key.includes(lia));
  const found = hers();

  const first = await switchOn(disk);
  first.players.add({ ...MAX, nickname: 'Noor' });
  first.players.remove(max);
  await first.storage.settled();
  const { storage, players } = await switchOn(disk);
  expect(players.getState()).toMatchObject([{ profile: { nickname: 'Noor' } }]);
  expect(players.unopened.getState()).toEqual([lia]);
  expect(hers()).toEqual(found);

  players.remove(lia);
  await storage.settled();
  expect(everythingOn(disk)).not.toContain(lia);
});

test('a damaged ledger is rebuilt from pages too, and past a game that was removed', async () => {
  const { disk, storage, players, max } = await usedDevice();
  for (let game = 1; game < 43; game++) finish(players, max, '1');
  await players.tidy();
  await storage.settled();
  spoil(disk, 'player/@/ledger', max, cutShort);
  disk.entries.delete(`tallyhop/player/${max}/game/41`);
  expect((await switchOn(disk)).players.find(max).ledger).toMatchObject({
    games: 43,
    summary: { totalAnswered: 42 },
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
