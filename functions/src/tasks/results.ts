import type { Transaction } from 'firebase-admin/firestore';
import {
  completesTask,
  finishedTask,
  firstFinish,
  missedFacts,
  type Game,
  type TaskVerdict,
} from '@/core';
import { games, pupils, read, readAll, tasks, type Pupil } from '../platform/store';
import { progressOn, progressRef } from './progress';

export const LOCKED = { locked: true } as const;

/**
 * Locks a task just ahead of its first result. Left to `judgeGame`, pupils who finish together
 * would each hold a read of the task while waiting to write it.
 */
export async function lockAhead(game: Game, pupilId: string): Promise<void> {
  const taskId = finishedTask(game);
  const task = taskId && (await read(tasks.doc(taskId)));
  if (!task || task.locked) return;
  const pupil = await read(pupils.doc(pupilId));
  if (pupil && completesTask(game, task, pupil)) await tasks.doc(taskId).update(LOCKED);
}

interface Judgement {
  verdict: TaskVerdict;
  /** Writes what follows. Call it after the transaction's other reads. */
  record?: () => void;
}

/** What a game does for its task, as the task and the pupil now stand. */
export async function judgeGame(
  tx: Transaction,
  game: Game,
  { pupilId, pupil }: { pupilId: string; pupil: Pupil },
  receivedAt: number,
): Promise<Judgement> {
  if (game.type !== 'task' || !game.taskId) return { verdict: {} };
  const key = { taskId: game.taskId, pupilId };
  const [task, earlier] = await readAll(tx, tasks.doc(key.taskId), progressRef(key));
  if (!task) {
    const record = () => tx.update(games.doc(game.id), { taskDeleted: true });
    return { verdict: { unassigned: true }, record };
  }
  if (finishedTask(game) === null || earlier?.gameId === game.id) return { verdict: {} };
  if (!completesTask(game, task, pupil)) return { verdict: { unassigned: true, receivedAt } };

  const finishedAt = Math.min(game.finishedAt, receivedAt);
  const first = firstFinish(earlier, { ...game, finishedAt });
  if (!first) return { verdict: { repeat: true } };
  return {
    verdict: {},
    record() {
      const result = { ...first, gameId: game.id, missed: missedFacts(game.answers) };
      tx.set(progressRef(key), progressOn(key, task, result, receivedAt));
      if (earlier?.gameId) tx.update(games.doc(earlier.gameId), { 'stamp.repeat': true });
      if (!task.locked) tx.update(tasks.doc(key.taskId), LOCKED);
    },
  };
}
