import * as v from 'valibot';
import {
  FIRST_TERMS,
  MOST_CLASS_PUPILS,
  type Grant,
  type Issuer,
  type PupilFacts,
  type PupilPass,
} from '@/core';
import { ownClass, rosterOf } from '../classes/places';
import { wholeSummary } from '../games/repair';
import { ADULTS, type Handler } from '../platform/call';
import { id } from '../platform/fields';
import { auth, db, pupils, read, type Pupil } from '../platform/store';
import { permitted } from './permission';

export function grantFrom(by: Issuer, { terms = FIRST_TERMS }: Pupil): Grant {
  return { by, term: terms[by] };
}

export function tokenFor(pupilId: string, grant: Grant | undefined): Promise<string> {
  return auth.createCustomToken(pupilId, grant && { grant });
}

export function factsOf(pupilId: string, pupil: Pupil): PupilFacts {
  const { nickname, classId, guardianId, joinedAt, pastVersions = [] } = pupil;
  // A pupil made by 1.0 has no outfit or starting point until one is chosen.
  const { avatarId, outfitId = null, startSkill = null } = pupil;
  const ties = { classId, guardianId, joinedAt, version: pastVersions.length };
  return { pupilId, nickname, avatarId, outfitId, startSkill, ...ties };
}

export async function passFor(
  pupilId: string,
  pupil: Pupil,
  grant: Grant | undefined,
): Promise<PupilPass> {
  const [summary, token] = await Promise.all([wholeSummary(pupilId), tokenFor(pupilId, grant)]);
  return { ...factsOf(pupilId, pupil), placedBy: grant?.by ?? 'child', summary, token };
}

export const issuePasses: Handler<'issuePasses'> = {
  callers: ADULTS,
  input: v.union([
    v.strictObject({ pupilIds: v.pipe(v.array(id), v.maxLength(MOST_CLASS_PUPILS)) }),
    v.strictObject({ classId: id }),
  ]),
  async run(input, { uid }) {
    const ids = 'classId' in input ? await wholeClass(input.classId, uid) : input.pupilIds;
    async function issue(pupilId: string): Promise<PupilPass> {
      const pupil = permitted(uid, 'putOnDevice', pupilId, await read(pupils.doc(pupilId)));
      // With the whole class, even a teacher's own child is put on a class's device.
      const asParent = pupil.guardianId === uid && 'pupilIds' in input;
      return passFor(pupilId, pupil, grantFrom(asParent ? 'parent' : 'teacher', pupil));
    }
    return { passes: await Promise.all([...new Set(ids)].map(issue)) };
  },
};

async function wholeClass(classId: string, uid: string): Promise<string[]> {
  await ownClass(db, classId, uid);
  return (await rosterOf(classId)).map((pupil) => pupil.id);
}
