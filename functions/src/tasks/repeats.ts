import type { Transaction } from 'firebase-admin/firestore';
import { compareGames } from '@/core';
import { games, readAll } from '../platform/store';
import { progressRef } from './progress';

/**
 * After a merge, a pupil can have two games that each gave one task's result. This stamps as a
 * repeat all but the one that stands: the one on record or, for a deleted task, the earliest.
 */
export async function markRepeats(tx: Transaction, pupilId: string): Promise<void> {
  const played = games.where('pupilId', '==', pupilId).where('type', '==', 'task');
  const { docs } = await tx.get(played.where('status', '==', 'finished'));
  const counting = docs
    .map((doc) => ({ ...doc.data(), id: doc.id }))
    .filter(({ stamp }) => stamp && !stamp.repeat && !stamp.unassigned)
    .sort(compareGames);

  const byTask = new Map<string, string[]>();
  for (const { id, taskId } of counting)
    if (taskId) byTask.set(taskId, [...(byTask.get(taskId) ?? []), id]);
  const doubled = [...byTask].filter(([, gameIds]) => gameIds.length > 1);
  const records = await readAll(tx, ...doubled.map(([taskId]) => progressRef({ taskId, pupilId })));

  doubled.forEach(([, gameIds], place) => {
    const stands = records[place]?.gameId ?? gameIds[0];
    for (const id of gameIds) if (id !== stands) tx.update(games.doc(id), { 'stamp.repeat': true });
  });
}
