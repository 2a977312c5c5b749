import type { Transaction } from 'firebase-admin/firestore';
import { challenges, playersOf, readAll } from '../platform/store';

/** Gives a merged child's side of an ended challenge to the pupil who now has its game. */
export async function handOverChallenge(
  tx: Transaction,
  challengeId: string,
  childId: string,
  heirId: string,
): Promise<void> {
  const ref = challenges.doc(challengeId);
  const [challenge] = await readAll(tx, ref);
  if (!challenge || challenge.players.includes(heirId)) return;

  const swap = (pupilId: string) => (pupilId === childId ? heirId : pupilId);
  const swapKeys = <Value>(byPupil: Record<string, Value> = {}) =>
    Object.fromEntries(Object.entries(byPupil).map(([pupilId, value]) => [swap(pupilId), value]));
  const [fromPupil, toPupil] = [swap(challenge.fromPupil), swap(challenge.toPupil)];
  tx.set(ref, {
    ...challenge,
    fromPupil,
    toPupil,
    players: [fromPupil, toPupil],
    faces: swapKeys(challenge.faces),
    profiles: swapKeys(challenge.profiles),
    progress: swapKeys(challenge.progress),
    winnerId: challenge.winnerId && swap(challenge.winnerId),
  });
  // The challenge holds the final scores, and an erasure would no longer find this.
  tx.delete(playersOf(challengeId).doc(childId));
}
