import type { Query, Transaction } from 'firebase-admin/firestore';
import type { ChallengeDoc, LinkRequestDoc } from '@/core';
import { activeChallenges, CLOSED, endingOf, readProgress } from '../challenges/settling';
import { linkRequests, playersOf, taskProgress } from '../platform/store';

/**
 * Ends all that gives the teacher and classmates sight of a pupil, besides the pupil's own
 * document. It reads and then writes, so call it after the transaction's other reads.
 */
export async function cutClassTies(tx: Transaction, pupilId: string): Promise<void> {
  const progress = await tx.get(taskProgress.where('pupilId', '==', pupilId));
  await endDealings(
    tx,
    linkRequests.where('pupilId', '==', pupilId),
    activeChallenges.where('players', 'array-contains', pupilId),
  );
  for (const doc of progress.docs) {
    // Finished work is kept, so that a pupil who comes back can't complete a task twice.
    if (doc.data().finishedAt === null) tx.delete(doc.ref);
    else if (doc.data().teacherId) tx.update(doc.ref, { teacherId: null });
  }
}

const LEFT_CLASS = { state: 'cancelled', winnerId: null, reason: 'leftClass' } as const;

export async function endDealings(
  tx: Transaction,
  linkQuery: Query<LinkRequestDoc>,
  challengeQuery: Query<ChallengeDoc>,
): Promise<void> {
  const [links, active] = await Promise.all([tx.get(linkQuery), tx.get(challengeQuery)]);
  for (const link of links.docs) {
    const { state } = link.data();
    tx.update(link.ref, { teacherId: null, state: state === 'pending' ? 'declined' : state });
  }
  for (const doc of active.docs) {
    const progress = await readProgress(doc.id);
    tx.update(doc.ref, endingOf(LEFT_CLASS, progress));
    for (const id of Object.keys(progress)) tx.update(playersOf(doc.id).doc(id), CLOSED);
  }
}
