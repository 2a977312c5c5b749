import fc from 'fast-check';
import { FIRST_SETTINGS, keepEarned, planPractice, rebuildSummary } from '@/core';
import { sampleHistory } from '../../../../test/support/histories';
import { memoryDisk } from '../../../../test/support/memoryDisk';
import { LIA, switchOn } from './device';

/** A device on which these games ended in this order, whatever their dates. */
async function playedInOrder(history) {
  const disk = memoryDisk();
  const { storage, players } = await switchOn(disk);
  const id = players.add(LIA);

  async function end({ finishedAt, answers, level, status, format }) {
    players.startRound(id, planPractice({ ...FIRST_SETTINGS, level, length: 20 }, 1));
    players.saveRound(id, { ...players.find(id).round, format, answers, playedAt: finishedAt });
    const { game } = players.endRound(id, status);
    await players.tidy();
    await storage.settled();
    return game;
  }
  const games = [];
  for (const game of history) games.push(await end(game));
  return { disk, id, end, games, summary: () => players.find(id).ledger.summary };
}

test('games that end in any order of their dates give the summary that the server counts', () =>
  fc.assert(
    fc.asyncProperty(fc.shuffledSubarray(sampleHistory(35), { minLength: 35 }), async (history) => {
      const { games, summary } = await playedInOrder(history);
      expect(summary()).toEqual(keepEarned(rebuildSummary(games), summary()));
    }),
    { seed: 11, numRuns: 5 },
  ));

test('a game that is dated a day early costs no more reads after 700 games than after 200', async () => {
  const reads = [];
  for (const count of [200, 700]) {
    const history = sampleHistory(count + 6, 1, 2);
    const { disk, end } = await playedInOrder(history.toSpliced(-4, 1));
    const read = jest.spyOn(disk, 'read');
    await end(history.at(-4));
    reads.push(read.mock.calls.length);
  }
  expect(reads[0]).toBeLessThan(20);
  expect(reads[1]).toBe(reads[0]);
});

test.each([
  ['with', () => {}],
  ['without', (entries, key) => key.includes('checkpoint') && entries.set(key, '')],
])('a damaged summary is counted again, %s its checkpoints', async (_, damage) => {
  const { disk, id, summary } = await playedInOrder(
    sampleHistory(35).filter((_, at) => at % 7 < 6),
  );
  const key = `tallyhop/player/${id}/ledger`;
  const record = JSON.parse(disk.entries.get(key));
  Object.assign(record.data.summary, { recall: 'smudge', totalCorrect: -1 });
  disk.entries.set(key, JSON.stringify(record));
  for (const other of disk.entries.keys()) damage(disk.entries, other);
  expect((await switchOn(disk)).players.find(id).ledger.summary).toEqual(summary());
});
