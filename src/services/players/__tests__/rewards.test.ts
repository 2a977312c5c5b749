import {
  FIRST_SETTINGS,
  fixedAmong,
  focusOn,
  markAnswer,
  planPractice,
  planReplay,
  rewardKey,
  trickyFacts,
} from '@/core';
import { memoryDisk } from '../../../../test/support/memoryDisk';
import { progressOf } from '../progress';
import { crashesDuring, finish, LIA, play, switchOn } from './device';

const plan = (length, topic = {}) => planPractice({ ...FIRST_SETTINGS, ...topic, length }, 1);
const right = (count) => '1'.repeat(count);
const wrong = (count) => '0'.repeat(count);

async function withLia() {
  const disk = memoryDisk();
  const { storage, players } = await switchOn(disk);
  const id = players.add(LIA);
  const restart = () => storage.settled().then(async () => (await switchOn(disk)).players);
  return { disk, storage, players, id, restart, summary: () => progressOf(players.find(id)) };
}

const unseenBy = (player) => player.ledger.unseen.map(rewardKey);

test('what a saved game won is kept, once, when another game ends it', async () => {
  const { players, id, restart } = await withLia();
  play(players, id, right(52), plan('free'));
  const reopened = await restart();
  finish(reopened, id, right(10));

  expect(unseenBy(reopened.find(id)).filter((key) => /badge|rank/.test(key))).toEqual([
    'badge streak10',
    'badge streak25',
    'badge streak50',
    'rank Explorer',
    'badge firstGame',
  ]);
});

test('a crash at any point of ending a game neither loses a reward nor doubles it', async () => {
  const { disk, storage, players, id } = await withLia();
  play(players, id, right(10), plan(10, focusOn(['add-teens'])));
  await storage.settled();

  for (const remains of await crashesDuring(disk, (each) => each.endRound(id, 'finished'))) {
    const after = (await switchOn(remains)).players;
    after.endRound(id, 'finished');
    expect(unseenBy(after.find(id))).toEqual([
      'star add-teens',
      'badge firstGame',
      'badge streak10',
      'outfit party',
      'outfit cap',
    ]);
  }
});

test('a skill that gains stars twice unseen is celebrated once, with all of them', async () => {
  const { players, id } = await withLia();
  for (const count of [4, 6]) finish(players, id, right(count), plan(10, focusOn(['add-teens'])));
  expect(players.find(id).ledger.unseen.filter(({ kind }) => kind === 'star')).toEqual([
    { kind: 'star', id: 'add-teens', stars: 3 },
  ]);
});

test('a saved game counts after a restart, and not again when it ends', async () => {
  const { players, id, restart } = await withLia();
  finish(players, id, '11110');
  play(players, id, right(6));
  const reopened = await restart();
  const counted = { bestStreak: 6, totalAnswered: 11, totalCorrect: 10 };

  expect(progressOf(reopened.find(id))).toMatchObject(counted);
  expect(reopened.endRound(id, 'abandoned').record).toBe(true);
  expect(progressOf(reopened.find(id))).toMatchObject(counted);
});

test('an answer that is held for its feedback is in the game, however soon that ends', async () => {
  const { players, id } = await withLia();
  play(players, id, '');
  const { round } = players.find(id);
  players.holdRound(id, {
    ...round,
    answers: [markAnswer(round.questions[0], 1, 9, '2027-01-15')],
  });
  expect(players.endRound(id, 'abandoned').game.answered).toBe(1);
  players.saveHeldRound(id);
  expect(players.find(id).round).toBeNull();
});

describe('a replay', () => {
  async function afterMissing(count, topic = { operation: 'mul', level: 4 }) {
    const lia = await withLia();
    const { game } = finish(lia.players, lia.id, wrong(count), plan(count, topic));
    function replay(among, marks) {
      const planned = planReplay(lia.summary().recall, 1, among);
      play(lia.players, lia.id, marks ?? right(planned.questions.length), planned);
      return lia.players.endRound(lia.id, 'abandoned');
    }
    return {
      ...lia,
      replay,
      missed: game.answers,
      tricky: () => trickyFacts(lia.summary().recall),
    };
  }

  test('with no miss leaves Results, the tricky facts and Fixer agreeing', async () => {
    const { replay, missed, summary, tricky } = await afterMissing(2);
    const { questions } = replay(missed);
    expect(fixedAmong(summary().recall, questions)).toEqual({ fixed: 2, of: 2 });
    expect([tricky().length, summary().factsFixed]).toEqual([0, 2]);
  });

  test('that is quit claims no fix, and goes on with the rest', async () => {
    const { replay, missed, summary } = await afterMissing(9);
    const { questions } = replay(missed, '1');
    expect(fixedAmong(summary().recall, questions)).toEqual({ fixed: 0, of: 9 });
    expect(replay(questions).game.answered).toBe(questions.length - 1);
    expect(summary().factsFixed).toBe(9);
  });

  test('reaches all of 14 misses, also after a game at a lower level', async () => {
    const { players, id, replay, tricky } = await afterMissing(14);
    finish(players, id, right(10));
    for (const left of [14, 4]) {
      expect(tricky()).toHaveLength(left);
      replay();
    }
    expect(tricky()).toEqual([]);
  });

  test('of 20 answers that were just shown is no Perfect 20', async () => {
    const { replay, missed, summary } = await afterMissing(20);
    expect(replay(missed).game).toMatchObject({ status: 'finished', correct: 20 });
    expect(summary().badges).not.toHaveProperty('perfectRound');
  });
});
