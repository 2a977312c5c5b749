import { missedFacts, SERVER_FORMAT } from '@/core';
import { readGame } from '../games/storedGame';
import { db, games, read, readAll, taskProgress, tasks } from '../platform/store';
import { upgradeAll } from '../platform/upgrading';
import { rejudgeGames } from './rejudging';
import { LOCKED } from './results';

export function upgradeTasks(): Promise<void> {
  return upgradeAll(`tasks-${SERVER_FORMAT}`, tasks, (page) =>
    Promise.all(page.map(({ id }) => upgradeTask(id))),
  );
}

/** Results from format 1 stand as they are. They lock their task, and gain their missed facts. */
async function upgradeTask(taskId: string): Promise<void> {
  const { docs } = await taskProgress.where('taskId', '==', taskId).get();
  for (const doc of docs) {
    const { gameId, missed } = doc.data();
    const played = gameId && !missed && (await read(games.doc(gameId)));
    if (!played) continue;
    const { answers } = await readGame(gameId, played);

    await db.runTransaction(async (tx) => {
      const [task, record] = await readAll(tx, tasks.doc(taskId), doc.ref);
      if (!task || record?.gameId !== gameId) return;
      tx.update(doc.ref, { missed: missedFacts(answers) });
      if (!task.locked) tx.update(tasks.doc(taskId), LOCKED);
    });
  }
  const withResults = docs.filter((doc) => doc.data().gameId).map((doc) => doc.data().pupilId);
  await judgePassedOver(taskId, withResults);
}

/** Format 1 gave no result to a pupil who was unticked or removed mid-game, and left no mark. */
async function judgePassedOver(taskId: string, withResults: string[]): Promise<void> {
  const played = games.where('taskId', '==', taskId);
  const passedOver = (await played.get()).docs.filter((doc) => {
    const { v, stamp, status, pupilId } = doc.data();
    return !v && stamp && status === 'finished' && !withResults.includes(pupilId);
  });
  await Promise.all(passedOver.map(({ ref }) => ref.update({ 'stamp.unassigned': true })));
  await rejudgeGames(played);
}
