import { isDeepStrictEqual } from 'node:util';
import { FieldPath } from 'firebase-admin/firestore';
import { EMPTY_SUMMARY, foldGames, keepEarned, readSummary, type Summary } from '@/core';
import { db, games, pupils, read, rebuilds, type Rebuild } from '../platform/store';
import { totalsOf } from './rewards';
import { publish, readStanding, saveCheckpoints, startAfresh, type Standing } from './standing';
import { asCounted, readGame } from './storedGame';

const GAMES_IN_A_PAGE = 50;

/**
 * Counts a pupil's summary again from all of their stamped games, keeping what they have earned.
 * `isNeeded` is asked inside the transaction that starts the work. A rebuild under way is finished
 * whatever it says.
 */
export async function rebuildPupil(
  pupilId: string,
  isNeeded: (standing: Standing) => boolean = () => true,
): Promise<void> {
  await db.runTransaction(async (tx) => {
    const standing = await readStanding(tx, pupilId);
    if (!standing || !isNeeded(standing)) return;
    await startAfresh(tx, standing, (standing.rebuild ?? standing.shown).revision);
  });
  while ((await foldPage(pupilId)) !== 'done');
}

/** Carries a rebuild on from its last page, until it is done or another run has taken it over. */
export async function resumeRebuild(pupilId: string): Promise<void> {
  while ((await foldPage(pupilId)) === 'more');
}

/**
 * The games are read with no lock held. Each game that is stamped meanwhile changes the rebuild's
 * document, so a page that might have missed one is thrown away.
 */
async function foldPage(pupilId: string): Promise<'more' | 'done' | 'overtaken'> {
  const rebuild = await read(rebuilds.doc(pupilId));
  if (!rebuild) return 'done';
  const soFar = readSummary(rebuild.counted);
  const [from, after] = soFar.partial ? [EMPTY_SUMMARY, null] : [soFar, rebuild.after];

  const inOrder = games
    .where('pupilId', '==', pupilId)
    .orderBy('finishedAt')
    .orderBy(FieldPath.documentId())
    .limit(GAMES_IN_A_PAGE);
  const { docs } = await (after ? inOrder.startAfter(after.finishedAt, after.id) : inOrder).get();
  // A game with no stamp is left to its own trigger.
  const page = docs.flatMap((doc) => {
    const { stamp } = doc.data();
    return stamp ? readGame(doc.id, doc.data()).then((game) => asCounted(game, stamp)) : [];
  });
  const folded = foldGames(from, await Promise.all(page));
  const last = docs[GAMES_IN_A_PAGE - 1];

  return db.runTransaction(async (tx) => {
    const standing = await readStanding(tx, pupilId);
    if (!standing) return 'done';
    if (!isDeepStrictEqual(standing.rebuild, rebuild)) return 'overtaken';

    saveCheckpoints(tx, pupilId, folded);
    if (last) {
      const reached = { finishedAt: last.data().finishedAt, id: last.id };
      tx.set(rebuilds.doc(pupilId), { ...rebuild, counted: folded.summary, after: reached });
      return 'more';
    }
    const summary = finish(folded.summary, standing.shown, rebuild);
    publish(tx, standing, summary);
    tx.update(pupils.doc(pupilId), totalsOf(summary));
    tx.delete(rebuilds.doc(pupilId));
    return 'done';
  });
}

function finish(counted: Summary, shown: Summary, { earned, revision }: Rebuild): Summary {
  if (!earned) return { ...keepEarned(counted, shown), revision };
  const summary = [shown, earned].reduce(keepEarned, counted);
  // Devices ignore a revision below one that they have seen, and a damaged summary may have lost
  // its own. None can have been above this, since format 1 counted tasks and wins as well.
  const highest = summary.games + summary.tasksCompleted + summary.challengesWon;
  return { ...summary, revision: Math.max(revision, highest) };
}
