import type { Transaction } from 'firebase-admin/firestore';
import * as v from 'valibot';
import { DAY_MS } from '@/core';
import { ownClass } from '../classes/places';
import { refuse, type Handler } from '../platform/call';
import { id } from '../platform/fields';
import { db, pupils, readAll, type Pupil } from '../platform/store';

const RETURN_WITHIN_MS = 30 * DAY_MS;

/** The nickname under which this class may take a pupil back, if it may. */
function returningName({ removal }: Pupil, classId: string, now: number): string | null {
  return removal?.classId === classId && now - removal.at <= RETURN_WITHIN_MS
    ? removal.nickname
    : null;
}

/** Tells the teacher only what they knew when the pupil left. */
export const listRemoved: Handler<'listRemoved'> = {
  callers: ['teacher'],
  input: v.strictObject({ classId: id }),
  async run({ classId }, { uid, clock }) {
    await ownClass(db, classId, uid);
    const { docs } = await pupils.where('removal.classId', '==', classId).get();
    return docs
      .sort((one, other) => other.data().removal!.at - one.data().removal!.at)
      .flatMap((doc) => {
        const nickname = returningName(doc.data(), classId, clock());
        return nickname ? [{ pupilId: doc.id, nickname }] : [];
      });
  },
};

/** Those who have yet to come back. Refuses if the class may not take one of them. */
export async function readReturning(
  tx: Transaction,
  classId: string,
  pupilIds: string[],
  now: number,
): Promise<{ pupilId: string; pupil: Pupil; nickname: string }[]> {
  const found = await readAll(tx, ...pupilIds.map((pupilId) => pupils.doc(pupilId)));
  return pupilIds.flatMap((pupilId, place) => {
    const pupil = found[place] ?? refuse('notAllowed');
    if (pupil.classId === classId) return [];
    return [
      { pupilId, pupil, nickname: returningName(pupil, classId, now) ?? refuse('notAllowed') },
    ];
  });
}
