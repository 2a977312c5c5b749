import { Timestamp } from 'firebase-admin/firestore';
import { firstFinish, scoreAnswers, taskReaches, type GameDoc } from '@/core';
import { answersOf, db, games, pupils, readAll, tasks } from '../platform/store';
import { progressOn, progressRef } from '../tasks/progress';
import { resumeRebuild } from './rebuilding';
import { totalsOf } from './rewards';
import { addGame, readStanding } from './standing';
import { asCounted, readGame } from './storedGame';

/**
 * Marks a game again and counts it in its pupil's summary. The stamp is written in the same
 * transaction, so the game counts once however often this runs. `receivedAt` is when the database
 * stored the game, which a slow or repeated trigger does not change.
 */
export async function countGame(gameId: string, sent: GameDoc, receivedAt: number): Promise<void> {
  const { pupilId } = sent;
  // Answers never change, so they need no place in the transaction.
  const game = await readGame(gameId, sent);
  const key = game.type === 'task' && game.taskId ? { taskId: game.taskId, pupilId } : null;
  const finishedAt = Math.min(game.finishedAt, receivedAt);

  const rebuilding = await db.runTransaction(async (tx) => {
    const [standing, [stored]] = await Promise.all([
      readStanding(tx, pupilId),
      readAll(tx, games.doc(gameId)),
    ]);
    if (!stored || !standing) return false;
    if (stored.stamp) return standing.rebuild !== undefined;
    const { pupil } = standing;
    const [task, earlier] = key ? await readAll(tx, tasks.doc(key.taskId), progressRef(key)) : [];
    const assigned = task !== undefined && taskReaches(task, { id: pupilId, ...pupil });
    const verdict = key && !assigned ? ({ unassigned: true } as const) : {};

    const { revision, summary } = await addGame(tx, standing, asCounted(game, verdict));

    const first = firstFinish(earlier, { ...game, finishedAt });
    if (key && assigned && first) {
      tx.set(progressRef(key), progressOn(key, task, { ...first, gameId }, receivedAt));
    }
    if (sent.lines) {
      answersOf(gameId, sent).forEach((ref, index) =>
        tx.set(ref, { ...game.answers[index]!, pupilId, gameId, index }),
      );
    }
    const activeAt = Math.max(finishedAt, pupil.lastActiveAt?.toMillis() ?? 0);
    tx.update(pupils.doc(pupilId), {
      ...(summary && totalsOf(summary)),
      lastActiveAt: Timestamp.fromMillis(activeAt),
    });
    tx.update(games.doc(gameId), {
      stamp: { ...scoreAnswers(game.answers), ...verdict, revision },
      ...(key && !task && { taskDeleted: true }),
    });
    return summary === null;
  });
  if (rebuilding) await resumeRebuild(pupilId);
}
