import * as v from 'valibot';
import { isSkillId, type SkillId } from '@/core';
import { ADULTS, type Handler } from '../platform/call';
import { pupilIds } from '../platform/fields';
import { db, pupils, readAll } from '../platform/store';
import { permitted } from './permission';

export const setStartSkill: Handler<'setStartSkill'> = {
  callers: ADULTS,
  input: v.strictObject({
    pupilIds: v.pipe(pupilIds, v.nonEmpty()),
    startSkill: v.custom<SkillId>(isSkillId),
  }),
  run({ startSkill, ...input }, { uid }) {
    const refs = input.pupilIds.map((pupilId) => pupils.doc(pupilId));
    return db.runTransaction(async (tx) => {
      const found = await readAll(tx, ...refs);
      refs.forEach((ref, place) => permitted(uid, 'setStart', ref.id, found[place]));
      for (const ref of refs) tx.update(ref, { startSkill });
      return null;
    });
  },
};
