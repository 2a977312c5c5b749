import { FIRST_SETTINGS, localDay, markAnswer, planPractice } from '@/core';
import { memoryDisk } from '../../../../test/support/memoryDisk';
import { createRecordStore } from '../../storage/recordStore';
import { createPlayers } from '../createPlayers';

export const LIA = { nickname: 'Lia', avatarId: 'fox' };
export const MAX = { nickname: 'Max', avatarId: 'owl' };

let ticks = 0;
const ticking = { now: () => Date.UTC(2027, 0, 15) + ++ticks, sleep: async () => {} };

/** The app's storage, started afresh on a disk. */
export async function switchOn(disk, clock = ticking) {
  const storage = createRecordStore(disk, clock);
  const players = createPlayers(storage, clock, () => `id${++ticks}x`);
  await players.load();
  return { storage, players };
}

/** Starts a round, and answers it by marks: `'110'` is right, right, wrong. */
export function play(players, id, marks, plan = planPractice(FIRST_SETTINGS, 1)) {
  players.startRound(id, plan);
  for (const mark of marks) {
    const { round } = players.find(id);
    const question = round.questions[round.answers.length];
    const answer = markAnswer(
      question,
      mark === '1' ? question.expected : null,
      900,
      localDay(round.playedAt),
    );
    players.saveRound(id, { ...round, answers: [...round.answers, answer] });
  }
}

export function finish(players, id, marks, plan) {
  play(players, id, marks, plan);
  return players.endRound(id, 'finished');
}

/** Calls `before` ahead of each write. If it throws, the write fails. */
export function watched(disk, before) {
  return {
    ...disk,
    async apply(changes) {
      before(changes[0]);
      return disk.apply(changes);
    },
  };
}

/** The disk as a crash would leave it before each write of a start and some work, and after the last. */
export async function crashesDuring(start, work = () => {}) {
  const disk = memoryDisk(start.entries);
  const remains = [];
  const { storage, players } = await switchOn(
    watched(disk, () => remains.push(memoryDisk(disk.entries))),
  );
  work(players, players.getState()[0]?.id);
  await players.tidy();
  await storage.settled();
  return [...remains, disk];
}

export const everythingOn = (disk) => JSON.stringify([...disk.entries]);
