import tablet from '../../../../test/fixtures/format-1/tablet.json';
import { memoryDisk } from '../../../../test/support/memoryDisk';
import { findUnreadable } from '../unreadable';
import { switchOn } from './device';

const [mia, lia, zoe] = JSON.parse(tablet['tallyhop/players']).data.ids;

test('each unreadable record is named with its child, at every start until it is removed', async () => {
  const disk = memoryDisk(Object.entries(tablet));
  const spoil = (key, damage) =>
    disk.entries.set(`tallyhop/${key}`, damage(tablet[`tallyhop/${key}`]));
  spoil(`player/${mia}/ledger`, (text) => text.replace('"v":1', '"v":3'));
  for (const key of [`${lia}/profile`, `${zoe}/ledger`, `${zoe}/game/0`, `${zoe}/game/2`])
    spoil(`player/${key}`, (text) => text.slice(0, -9));
  spoil('players', () => '');

  await (await switchOn(disk)).storage.settled();
  const { storage, players } = await switchOn(disk);
  const found = await findUnreadable(storage, players);
  expect(
    found
      .map(({ nickname, kind, flaw, keys }) => `${nickname} ${kind} ${flaw} ${keys.length}`)
      .sort(),
  ).toEqual([
    'Lia profile damaged 0',
    'Mia profile newer 0',
    'Zoë game damaged 2',
    'Zoë totals damaged 1',
    'null other damaged 1',
  ]);
  const { pupilId } = JSON.parse(tablet[`tallyhop/player/${lia}/profile`]).data.link;
  expect(found.find(({ id }) => id === lia).profile).toEqual({ playerId: lia, pupilId });

  storage.remove(found.flatMap(({ keys }) => keys));
  [mia, lia].forEach(players.remove);
  await storage.settled();
  const next = await switchOn(disk);
  expect(await findUnreadable(next.storage, next.players)).toEqual([]);
  expect(next.players.getState()).toEqual(players.getState());
});
