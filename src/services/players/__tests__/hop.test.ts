import * as core from '@/core';
import { dayAt, quick, recallOf } from '@/core/recall/__tests__/answers';
import { memoryDisk } from '../../../../test/support/memoryDisk';
import { LIA, switchOn } from './device';

const MONDAY = Date.parse(`${dayAt(0)}T12:00`);

/** Answers through the Game loop, and misses every fourth question. */
function answer(players, id, count, now) {
  for (let done = 0; done < count; done += 1) {
    let loop = core.openLoop(players.find(id).round, 0);
    const given = core.shownQuestion(loop).expected + Number(loop.round.answers.length % 4 === 3);
    const keys = [...String(given)].map((digit) => ({ type: 'digit', digit: Number(digit) }));
    for (const key of [...keys, { type: 'submit' }]) loop = core.stepLoop(loop, key, 2000, now);
    players.saveRound(id, loop.round);
  }
}

async function halfAHop() {
  const disk = memoryDisk();
  const { storage, players } = await switchOn(disk);
  const id = players.add({ ...LIA, startSkill: 'times-8' });
  players.startRound(id, core.planHop(core.NO_RECALL, 'times-8', dayAt(0), 7));
  answer(players, id, 10, MONDAY);
  await storage.settled();
  return { players, id, disk: memoryDisk(disk.entries) };
}

test('a hop goes on the same after a restart, a sync and a night', async () => {
  const { players, id, disk } = await halfAHop();
  answer(players, id, 10, MONDAY);
  const unbroken = players.endRound(id, 'finished').game;

  const synced = await switchOn(disk);
  const recall = recallOf(core.factsOf('times-8').map(quick));
  synced.players.changeLedger(id, ({ summary }) => ({ summary: { ...summary, recall } }));
  await synced.storage.settled();
  const later = (await switchOn(disk)).players;
  answer(later, id, 10, MONDAY + core.DAY_MS);
  const { game } = later.endRound(id, 'abandoned');

  expect(game.answers.map(core.factText)).toEqual(unbroken.answers.map(core.factText));
  expect(game).toMatchObject({ format: 'hop', level: 4, status: 'finished', answered: 20 });
  expect(game).not.toHaveProperty('hop');
});

test('a hop that is quit keeps its length', async () => {
  const { players, id } = await halfAHop();
  const { game } = players.endRound(id, 'abandoned');
  expect(game).toMatchObject({ status: 'abandoned', answered: 10, questionCount: 20 });
});

test('a hop whose start is damaged can still be finished', async () => {
  const { id, disk } = await halfAHop();
  const key = [...disk.entries.keys()].find((each) => each.endsWith('/hop'));
  expect(disk.entries.get(key)).toContain('times-8');
  disk.entries.set(key, '{');
  const { players } = await switchOn(disk);
  answer(players, id, 10, MONDAY);
  expect(players.endRound(id, 'abandoned').game).toMatchObject({
    status: 'finished',
    answered: 20,
  });
});
