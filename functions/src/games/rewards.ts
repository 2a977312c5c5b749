import type { DocumentReference } from 'firebase-admin/firestore';
import { BADGE_IDS, type PupilBadgeDoc, type Summary } from '@/core';
import { pupilBadges, type Pupil } from '../platform/store';

type Totals = Pick<Summary, keyof Summary & keyof Pupil>;

/** The part of a summary that the pupil's document repeats, so that a roster needs no summaries. */
export function totalsOf({ rank, totalCorrect, totalAnswered, bestStreak }: Summary): Totals {
  return { rank, totalCorrect, totalAnswered, bestStreak };
}

/** The badges just earned, and those that a late game has shown to be earned sooner. */
export function newBadges(
  pupilId: string,
  before: Summary,
  after: Summary,
): { ref: DocumentReference<PupilBadgeDoc>; badge: PupilBadgeDoc }[] {
  return BADGE_IDS.filter((id) => after.badges[id] !== before.badges[id]).map((badgeId) => ({
    ref: pupilBadges.doc(`${pupilId}_${badgeId}`),
    badge: { pupilId, badgeId, earnedAt: after.badges[badgeId]! },
  }));
}
