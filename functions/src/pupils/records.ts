import type { Transaction } from 'firebase-admin/firestore';
import { EMPTY_SUMMARY } from '@/core';
import { NO_CLASS, writePupil } from '../classes/places';
import { totalsOf } from '../games/rewards';
import { summaries, type Pupil } from '../platform/store';

export function createPupil(
  tx: Transaction,
  pupilId: string,
  fields: Pick<Pupil, 'nickname' | 'avatarId'> & Partial<Pupil>,
): void {
  writePupil(tx, pupilId, undefined, {
    ...NO_CLASS,
    ...totalsOf(EMPTY_SUMMARY),
    outfitId: null,
    startSkill: null,
    guardianId: null,
    online: false,
    lastActiveAt: null,
    joinDigest: null,
    ...fields,
  });
  tx.create(summaries.doc(pupilId), EMPTY_SUMMARY);
}

/** A pupil's adults are their guardian and the teacher of their current class. */
export function isAdultOf({ guardianId, teacherId }: Pupil, uid: string): boolean {
  return guardianId === uid || teacherId === uid;
}
