import type { DocumentReference } from 'firebase-admin/firestore';
import { BADGE_IDS, evidenceText, localDay, type PupilBadgeDoc, type Summary } from '@/core';
import { pupilBadges, type Pupil } from '../platform/store';

type Totals = Pick<Pupil, (keyof Summary & keyof Pupil) | 'evidence'>;

/** The part of a summary that the pupil's document repeats, so that a class's screen reads no summaries. */
export function totalsOf(summary: Summary): Totals {
  const { rank, totalCorrect, totalAnswered, bestStreak } = summary;
  const evidence = evidenceText(summary, localDay(Date.now()));
  return { rank, totalCorrect, totalAnswered, bestStreak, evidence };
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
