import { planTask } from '@/core';
import { memoryDisk } from '../../../../test/support/memoryDisk';
import { PAGE_GAMES } from '../gameStore';
import { deviceGames } from '../history';
import { crashesDuring, everythingOn, finish, LIA, MAX, play, switchOn, watched } from './device';

const TASK = planTask(
  { id: 'task', title: 'Bonds', operation: 'add', level: 1, questionCount: 5 },
  2,
);

const after = async (disk, work) => (await crashesDuring(disk, work)).at(-1);
const withLia = () => after(memoryDisk(), (players) => players.add(LIA));

/** Ten answers: a task finished, a game quit, one replaced, and one left open. */
function lesson(players, id) {
  finish(players, id, '11011', TASK);
  play(players, id, '10');
  players.endRound(id, 'abandoned');
  play(players, id, '1');
  play(players, id, '01');
}

/** How many answers a fresh start finds, having checked that each is counted exactly once. */
async function answersOn(disk) {
  const { players } = await switchOn(memoryDisk(disk.entries));
  const [{ id, ledger, round }] = players.getState();
  const games = await deviceGames(players, id)(99);
  const ids = [...games.map((game) => game.id), round?.id];
  const ended = games.flatMap((game) => game.answers);
  expect(new Set(ids).size).toBe(ids.length);
  expect(ledger.summary).toMatchObject({
    totalAnswered: ended.length,
    totalCorrect: ended.filter((answer) => answer.correct).length,
    tasksCompleted: games.filter((game) => game.taskId && game.status === 'finished').length,
  });
  return ended.length + (round?.answers.length ?? 0);
}

test('a crash at any write loses no saved answer, and counts no game twice', async () => {
  const found = await Promise.all((await crashesDuring(await withLia(), lesson)).map(answersOn));
  expect(found).toEqual([...found].sort((one, other) => one - other));
  expect([...new Set(found)]).toEqual([0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10]);
});

test('nor does a second crash, at any write after any first one', async () => {
  for (const first of await crashesDuring(await withLia(), lesson)) {
    const saved = await answersOn(first);
    const seconds = await crashesDuring(first, (players, id) => finish(players, id, '10'));
    const found = await Promise.all(seconds.map(answersOn));
    expect(found.map((count) => count - saved).join('')).toMatch(/^0+1+2+$/);
  }
});

test('a passing error at any write is shown, retried, and loses nothing', async () => {
  const writes = (await crashesDuring(await withLia(), lesson)).length - 1;
  expect(writes).toBeGreaterThan(20);
  for (let failing = 0; failing < writes; failing++) {
    const disk = await withLia();
    let write = 0;
    const { storage, players } = await switchOn(
      watched(disk, () => {
        if (write++ === failing) throw new Error('Disk full');
      }),
    );
    const shown = [];
    storage.failing.subscribe((state) => shown.push(state));
    lesson(players, players.getState()[0].id);
    await storage.settled();
    expect(shown).toEqual([true, false]);
    expect(await answersOn(disk)).toBe(10);
  }
});

test('a crash while a page is packed loses no game, and the next start finishes the page', async () => {
  const start = await after(await withLia(), (players, id) => {
    for (let game = 1; game < PAGE_GAMES; game++) finish(players, id, '1');
    play(players, id, '1');
  });
  const crashes = await crashesDuring(start, (players, id) => players.endRound(id, 'finished'));
  for (const first of crashes.slice(1)) {
    const seconds = await crashesDuring(first);
    for (const disk of seconds) expect(await answersOn(disk)).toBe(PAGE_GAMES);
    const kinds = [...seconds.at(-1).entries.keys()].map((key) => key.split('/')[3]);
    expect(kinds.filter((kind) => kind === 'game' || kind === 'page')).toEqual(['page']);
  }
});

/** The nicknames that a fresh start finds, having checked that it leaves no trace of anyone else. */
async function survivorsOn(disk) {
  const { storage, players } = await switchOn(disk);
  await storage.settled();
  expect(players.unopened.getState()).toEqual([]);
  const folders = (await storage.keysUnder('player/')).map((key) => key.split('/')[1]);
  expect(new Set(folders)).toEqual(new Set(players.getState().map(({ id }) => id)));
  return players
    .getState()
    .map(({ profile }) => profile.nickname)
    .join();
}

test('a removal that has begun is completed, through one crash or two', async () => {
  const start = await after(await withLia(), (players, id) => {
    lesson(players, id);
    finish(players, players.add(MAX), '111');
  });
  const [untouched, ...begun] = await crashesDuring(start, (players, id) => players.remove(id));
  expect(await survivorsOn(untouched)).toBe('Lia,Max');
  for (const first of begun) {
    for (const second of await crashesDuring(first, () => {})) {
      expect(await survivorsOn(second)).toBe('Max');
      expect(await answersOn(second)).toBe(3);
    }
  }
});

test('removing a profile makes room on a full disk, and the games that waited are saved', async () => {
  const disk = await after(await withLia(), (players) => finish(players, players.add(MAX), '111'));
  const crashes = [];
  const { storage, players } = await switchOn(
    watched(disk, ({ kind }) => {
      if (!everythingOn(disk).includes('Max')) crashes.push(memoryDisk(disk.entries));
      else if (kind === 'write') throw new Error('Disk full');
    }),
  );
  const [lia, max] = players.getState();
  lesson(players, lia.id);
  await new Promise((resolve) => storage.failing.subscribe(resolve));
  players.remove(max.id);
  await storage.settled();

  expect(await answersOn(disk)).toBe(10);
  expect(new Set(await Promise.all(crashes.map(survivorsOn)))).toEqual(new Set(['Lia']));
});

test('a crash while adding a profile leaves all of it or none', async () => {
  const crashes = await crashesDuring(await withLia(), (players) => players.add(MAX));
  expect(new Set(await Promise.all(crashes.map(survivorsOn)))).toEqual(new Set(['Lia', 'Lia,Max']));
});

test('removal leaves nothing, even with writes waiting before it and changes arriving after', async () => {
  const disk = memoryDisk();
  const { storage, players } = await switchOn(disk);
  const id = players.add(LIA);
  for (let game = 0; game < PAGE_GAMES; game++) lesson(players, id);
  const { round } = players.find(id);
  players.remove(id);
  players.saveRound(id, round);
  players.choose(id, { avatarId: 'cat' });
  players.changeLedger(id, () => ({ sent: 1 }));
  expect(players.endRound(id, 'finished')).toBeNull();
  await players.tidy();
  await storage.settled();
  expect([...disk.entries.keys()]).toEqual(['tallyhop/players']);
  expect(everythingOn(disk)).not.toContain(id);
});
