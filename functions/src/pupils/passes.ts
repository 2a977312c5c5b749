import * as v from 'valibot';
import { MOST_CLASS_PUPILS, type PupilPass } from '@/core';
import { ownClass, rosterOf } from '../classes/places';
import { wholeSummary } from '../games/repair';
import { ADULTS, refuse, type Handler } from '../platform/call';
import { id } from '../platform/fields';
import { auth, db, pupils, read, type Pupil } from '../platform/store';
import { isAdultOf } from './records';

export async function passFor(
  pupilId: string,
  isAllowed: (pupil: Pupil) => boolean,
): Promise<PupilPass> {
  const pupil = await read(pupils.doc(pupilId));
  if (!pupil || !isAllowed(pupil)) refuse('notAllowed');
  const { nickname, classId, guardianId, joinedAt } = pupil;
  // A pupil made by 1.0 has no outfit or starting point until one is chosen.
  const { avatarId, outfitId = null, startSkill = null } = pupil;
  const choices = { avatarId, outfitId, startSkill };
  const summary = await wholeSummary(pupilId);
  const token = await auth.createCustomToken(pupilId);
  return { pupilId, token, nickname, ...choices, classId, guardianId, joinedAt, summary };
}

export const issuePasses: Handler<'issuePasses'> = {
  callers: ADULTS,
  input: v.union([
    v.strictObject({ pupilIds: v.pipe(v.array(id), v.maxLength(MOST_CLASS_PUPILS)) }),
    v.strictObject({ classId: id }),
  ]),
  async run(input, { uid }) {
    const ids = 'classId' in input ? await wholeClass(input.classId, uid) : input.pupilIds;
    const issue = (pupilId: string) => passFor(pupilId, (pupil) => isAdultOf(pupil, uid));
    return { passes: await Promise.all([...new Set(ids)].map(issue)) };
  },
};

async function wholeClass(classId: string, uid: string): Promise<string[]> {
  await ownClass(db, classId, uid);
  return (await rosterOf(classId)).map((pupil) => pupil.id);
}
