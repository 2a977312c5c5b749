import { Timestamp } from 'firebase-admin/firestore';
import { foldSummary, gameAnswers, scoreAnswers, taskReaches, type GameDoc } from '@/core';
import { answersOf, db, games, pupils, readAll, summaries, tasks } from '../platform/store';
import { progressOn, progressRef } from '../tasks/progress';
import { newBadges, totalsOf } from './rewards';

/**
 * Marks a game again and folds it into its pupil's summary. The stamp is written in the same
 * transaction, so the game counts once however often this runs. `receivedAt` is when the database
 * stored the game, which a slow or repeated trigger does not change.
 */
export async function countGame(gameId: string, game: GameDoc, receivedAt: number): Promise<void> {
  const { pupilId } = game;
  const taskId = game.type === 'task' ? game.taskId : null;
  // Answers never change, so they need no place in the transaction.
  const answers = await gameAnswers(game, () => readAll(db, ...answersOf(gameId, game)));
  const score = scoreAnswers(answers);
  const finishedAt = Math.min(game.finishedAt, receivedAt);

  await db.runTransaction(async (tx) => {
    const [stored, pupil, before] = await readAll(
      tx,
      games.doc(gameId),
      pupils.doc(pupilId),
      summaries.doc(pupilId),
    );
    if (!stored || stored.stamp || !pupil || !before) return;
    const [task, earlier] = taskId
      ? await readAll(tx, tasks.doc(taskId), progressRef({ taskId, pupilId }))
      : [];

    let summary = foldSummary(before, { kind: 'game', game: { ...game, answers } });
    const finished = game.status === 'finished' && score.answered > 0;
    if (finished && taskId && task && taskReaches(task, { id: pupilId, ...pupil })) {
      const firstFinishedAt = earlier?.finishedAt ?? null;
      if (firstFinishedAt === null) {
        summary = foldSummary(summary, { kind: 'taskCompleted', at: finishedAt });
      }
      if (firstFinishedAt === null || finishedAt < firstFinishedAt) {
        const work = { gameId, score: score.correct, outOf: score.answered, finishedAt };
        const key = { taskId, pupilId };
        tx.set(progressRef(key), progressOn(key, task, work, receivedAt));
      }
    }

    const activeAt = Math.max(finishedAt, pupil.lastActiveAt?.toMillis() ?? 0);
    tx.update(pupils.doc(pupilId), {
      ...totalsOf(summary),
      lastActiveAt: Timestamp.fromMillis(activeAt),
    });
    tx.set(summaries.doc(pupilId), summary);
    for (const { ref, badge } of newBadges(pupilId, before, summary)) tx.set(ref, badge);
    if (game.lines) {
      answersOf(gameId, game).forEach((ref, index) =>
        tx.set(ref, { ...answers[index]!, pupilId, gameId, index }),
      );
    }
    tx.update(games.doc(gameId), {
      stamp: { ...score, revision: summary.revision },
      ...(taskId && !task ? { taskDeleted: true } : {}),
    });
  });
}
