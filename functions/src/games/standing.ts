import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import {
  CHECKPOINT_SLOTS,
  comesLast,
  EMPTY_SUMMARY,
  foldGames,
  keepEarned,
  readSummary,
  rewind,
  type Folded,
  type FoldedGame,
  type GamePlace,
  type Summary,
} from '@/core';
import {
  challenges,
  checkpoints,
  pupilBadges,
  pupils,
  readAll,
  rebuilds,
  summaries,
  type Pupil,
  type Rebuild,
} from '../platform/store';
import { newBadges } from './rewards';

/** Where the counting of one pupil's games stands. */
export interface Standing {
  pupilId: string;
  pupil: Pupil;
  /** What devices and reports read. It stays as it is until a rebuild is done. */
  shown: Summary;
  rebuild: Rebuild | undefined;
}

/** Undefined for a pupil who has been deleted. */
export async function readStanding(
  tx: Transaction,
  pupilId: string,
): Promise<Standing | undefined> {
  const [pupil, stored, rebuild] = await readAll(
    tx,
    pupils.doc(pupilId),
    summaries.doc(pupilId),
    rebuilds.doc(pupilId),
  );
  return pupil && { pupilId, pupil, shown: readSummary(stored), rebuild };
}

export function checkpointsOf(pupilId: string): DocumentReference<Summary>[] {
  return CHECKPOINT_SLOTS.map((slot) => checkpoints.doc(`${pupilId}_${slot}`));
}

/**
 * Folds a game on top if it comes last. Otherwise it gives no summary, and sets up a rebuild for the
 * caller to resume. Either way, a summary of `revision` or later holds the game. Call this after the
 * transaction's other reads.
 */
export async function addGame(
  tx: Transaction,
  standing: Standing,
  game: FoldedGame,
): Promise<{ revision: number; summary: Summary | null }> {
  const { pupilId, shown, rebuild } = standing;
  const revision = (rebuild ?? shown).revision + 1;

  if (!rebuild && !shown.partial && comesLast(shown, game)) {
    const folded = foldGames(shown, [game]);
    saveCheckpoints(tx, pupilId, folded);
    publish(tx, standing, folded.summary);
    return { revision, summary: folded.summary };
  }
  if (!rebuild && shown.partial) await startAfresh(tx, standing, revision);
  else await startBefore(tx, standing, game, revision);
  return { revision, summary: null };
}

async function startBefore(
  tx: Transaction,
  { pupilId, rebuild }: Standing,
  game: GamePlace,
  revision: number,
): Promise<void> {
  const refs = checkpointsOf(pupilId);
  // What a rebuild under way has counted is one more checkpoint.
  const stored = [...(await readAll(tx, ...refs)), rebuild?.counted];
  const { from, spoilt } = rewind(
    stored.map((checkpoint) => checkpoint && readSummary(checkpoint)),
    game,
  );
  refs.filter((_, slot) => spoilt.includes(slot)).forEach((ref) => tx.delete(ref));
  tx.set(rebuilds.doc(pupilId), { ...rebuild, counted: from, after: from.lastGame, revision });
}

/** Sets up a rebuild from the first game, gathering what was earned from wherever else it is kept. */
export async function startAfresh(
  tx: Transaction,
  { pupilId, pupil, rebuild }: Standing,
  revision: number,
): Promise<void> {
  const refs = checkpointsOf(pupilId);
  const [stored, awarded, wins] = await Promise.all([
    readAll(tx, ...refs),
    pupilBadges.where('pupilId', '==', pupilId).get(),
    challenges.where('winnerId', '==', pupilId).count().get(),
  ]);
  const elsewhere = {
    rank: pupil.rank,
    badges: Object.fromEntries(
      awarded.docs.map((doc) => [doc.data().badgeId, doc.data().earnedAt]),
    ),
    challengesWon: wins.data().count,
  };
  const earned = [elsewhere, rebuild?.earned, ...stored]
    .map(readSummary)
    .reduce(keepEarned, EMPTY_SUMMARY);

  refs.filter((_, slot) => stored[slot]).forEach((ref) => tx.delete(ref));
  tx.set(rebuilds.doc(pupilId), { counted: EMPTY_SUMMARY, after: null, earned, revision });
}

export function saveCheckpoints(tx: Transaction, pupilId: string, folded: Folded): void {
  const refs = checkpointsOf(pupilId);
  for (const [slot, checkpoint] of folded.checkpoints) tx.set(refs[slot]!, checkpoint);
}

export function publish(tx: Transaction, { pupilId, shown }: Standing, summary: Summary): void {
  tx.set(summaries.doc(pupilId), summary);
  for (const { ref, badge } of newBadges(pupilId, shown, summary)) tx.set(ref, badge);
}
