import type { Transaction } from 'firebase-admin/firestore';
import { EMPTY_SUMMARY } from '@/core';
import { NO_CLASS, writePupil } from '../classes/places';
import { totalsOf } from '../games/rewards';
import { checkpointsOf } from '../games/standing';
import {
  lastChallenges,
  rebuilds,
  summaries,
  tombstones,
  type Pupil,
  type Tombstone,
} from '../platform/store';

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
    lastActiveAt: null,
    joinDigest: null,
    ...fields,
  });
  tx.create(summaries.doc(pupilId), EMPTY_SUMMARY);
}

/** Swaps a pupil for a tombstone, after which neither the rules nor a trigger add to their data. */
export function buryPupil(
  tx: Transaction,
  pupilId: string,
  pupil: Pupil,
  tombstone: Tombstone,
): void {
  writePupil(tx, pupilId, pupil, undefined);
  tx.delete(summaries.doc(pupilId));
  tx.delete(rebuilds.doc(pupilId));
  for (const checkpoint of checkpointsOf(pupilId)) tx.delete(checkpoint);
  tx.delete(lastChallenges.doc(pupilId));
  tx.create(tombstones.doc(pupilId), tombstone);
}
