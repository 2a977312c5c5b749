import { Timestamp } from 'firebase-admin/firestore';
import { scoreAnswers, type GameDoc } from '@/core';
import { answersOf, db, games, pupils, readAll } from '../platform/store';
import { judgeGame, lockAhead } from '../tasks/results';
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
  const finishedAt = Math.min(game.finishedAt, receivedAt);
  await lockAhead(game, pupilId);

  const rebuilding = await db.runTransaction(async (tx) => {
    const [standing, [stored]] = await Promise.all([
      readStanding(tx, pupilId),
      readAll(tx, games.doc(gameId)),
    ]);
    if (!stored || !standing) return false;
    if (stored.stamp) return standing.rebuild !== undefined;
    const { pupil } = standing;
    const { verdict, record } = await judgeGame(tx, game, standing, receivedAt);

    const { revision, summary } = await addGame(tx, standing, asCounted(game, verdict));

    record?.();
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
    });
    return summary === null;
  });
  if (rebuilding) await resumeRebuild(pupilId);
}
