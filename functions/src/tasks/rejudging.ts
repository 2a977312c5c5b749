import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { scoreAnswers, type GameDoc } from '@/core';
import { resumeRebuild } from '../games/rebuilding';
import { readStanding, startAfresh } from '../games/standing';
import { readGame } from '../games/storedGame';
import { db, readAll } from '../platform/store';
import { judgeGame } from './results';

/**
 * Judges again those of these games that completed no task when they arrived: their pupil may be
 * back in the class, or their task changed back. One that now counts goes into the summary too.
 */
export async function rejudgeGames(among: Query<GameDoc>): Promise<void> {
  const { docs } = await among.where('stamp.unassigned', '==', true).get();
  for (const doc of docs) if (!doc.data().taskDeleted) await rejudge(doc);
}

async function rejudge(doc: QueryDocumentSnapshot<GameDoc>): Promise<void> {
  const { pupilId } = doc.data();
  const game = await readGame(doc.id, doc.data());

  await db.runTransaction(async (tx) => {
    const [standing, [stored]] = await Promise.all([
      readStanding(tx, pupilId),
      readAll(tx, doc.ref),
    ]);
    if (!standing || !stored?.stamp?.unassigned) return;
    const { receivedAt = game.finishedAt } = stored.stamp;
    const { verdict, record } = await judgeGame(tx, game, standing, receivedAt);
    if (verdict.unassigned) return;

    const revision = (standing.rebuild ?? standing.shown).revision + 1;
    await startAfresh(tx, standing, revision);
    record?.();
    tx.update(doc.ref, { stamp: { ...scoreAnswers(game.answers), ...verdict, revision } });
  });
  await resumeRebuild(pupilId);
}
