import { memoryDisk } from '../../../../test/support/memoryDisk';
import { Failure } from '../../errors';
import { deviceGames, mergeHistory, serverGames } from '../history';
import { finish, LIA, switchOn } from './device';

const line = (finishedAt, more = {}) => ({
  id: `game${finishedAt}`,
  finishedAt,
  answered: 1,
  ...more,
});

async function reportsOf(sources, count) {
  const reports = [];
  await mergeHistory(sources, count, (history) => reports.push(history));
  return reports;
}

test('the device reads one page, newest first, and makes up for a damaged game', async () => {
  const disk = memoryDisk();
  const { storage, players } = await switchOn(disk);
  const id = players.add(LIA);
  const games = Array.from({ length: 30 }, () => finish(players, id, '1').game).reverse();
  await players.tidy();
  await storage.settled();
  disk.entries.set(`tallyhop/player/${id}/game/28`, '');
  const read = jest.spyOn(disk, 'read');

  expect(await deviceGames(players, id)(3)).toEqual([games[0], games[2], games[3]]);
  expect(read).toHaveBeenCalledTimes(4);
  expect(await deviceGames(players, id)(99)).toHaveLength(29);
  expect(await deviceGames(players, 'nobody')(3)).toEqual([]);
});

test('the server is asked only for the new page, and again after a failure', async () => {
  const all = [5, 4, 3, 2, 1].map((time) => line(time));
  const readGames = jest.fn(async (count, last) =>
    all.slice(all.indexOf(last) + 1).slice(0, count),
  );
  const source = serverGames(async () => ({ readGames }));

  expect(await source(2)).toEqual(all.slice(0, 2));
  expect(await source(2)).toEqual(all.slice(0, 2));
  readGames.mockRejectedValueOnce(new Failure('offline'));
  await expect(source(4)).rejects.toThrow('offline');
  expect(await source(4)).toEqual(all.slice(0, 4));
  expect(readGames.mock.calls).toEqual([
    [2, undefined],
    [2, all[1]],
    [2, all[1]],
  ]);
  expect(await Promise.all([source(9), source(9)])).toEqual([all, all]);
});

test('sources merge by date, and a game in both keeps what each knows of it', async () => {
  const device = async () => [line(4, { answers: [] }), line(1)];
  const server = async () => [line(5), line(4, { taskDeleted: true }), line(2)];
  expect(await reportsOf([device, server], 3)).toEqual([
    { lines: await device(), failure: null, loading: true },
    {
      lines: [line(5), line(4, { answers: [], taskDeleted: true }), line(2)],
      failure: null,
      loading: false,
    },
  ]);
});

test('offline, the device’s games show with the reason that others may be missing', async () => {
  const reports = await reportsOf(
    [() => Promise.reject(new Failure('offline')), async () => [line(1)]],
    3,
  );
  expect(reports.at(-1)).toEqual({ lines: [line(1)], failure: 'offline', loading: false });
});
