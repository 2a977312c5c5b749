import { Timestamp } from 'firebase-admin/firestore';
import { DAY_MS } from '@/core';
import { db, pupils } from '../platform/store';
import { sweep } from './deletion';
import { buryPupil } from './records';

/** Twelve months, even with a leap day. */
const KEPT_ALONE_MS = 366 * DAY_MS;

/** Erases the pupils who have no adult and have stopped playing, since nobody else can. */
export async function expirePupils(now: number): Promise<void> {
  const cutoff = Timestamp.fromMillis(now - KEPT_ALONE_MS);
  const alone = pupils.where('guardianId', '==', null).where('teacherId', '==', null).select();
  const [idle, neverPlayed] = await Promise.all([
    alone.where('lastActiveAt', '<', cutoff).get(),
    alone.where('lastActiveAt', '==', null).get(),
  ]);
  // A game's own time can be old, or wrong. The database's is neither, and it moves when a game
  // arrives, when the pupil is made, and when they lose their last adult.
  const untouched = [...idle.docs, ...neverPlayed.docs].filter(
    (doc) => doc.updateTime.toMillis() < cutoff.toMillis(),
  );

  for (const { id, updateTime } of untouched) {
    const buried = await db.runTransaction(async (tx) => {
      const stored = await tx.get(pupils.doc(id));
      // They may have played, or been given an adult, since the query.
      if (!stored.updateTime?.isEqual(updateTime)) return false;
      buryPupil(tx, id, stored.data()!, { pendingFor: id, expired: true });
      return true;
    });
    if (buried) await sweep(id);
  }
}
