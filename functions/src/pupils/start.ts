import * as v from 'valibot';
import { isSkillId, MOST_CLASS_PUPILS, type SkillId } from '@/core';
import { ADULTS, type Handler } from '../platform/call';
import { id } from '../platform/fields';
import { db, pupils, readAll } from '../platform/store';
import { permitted } from './permission';

export const setStartSkill: Handler<'setStartSkill'> = {
  callers: ADULTS,
  input: v.strictObject({
    pupilIds: v.pipe(v.array(id), v.nonEmpty(), v.maxLength(MOST_CLASS_PUPILS)),
    startSkill: v.custom<SkillId>(isSkillId),
  }),
  run({ pupilIds, startSkill }, { uid }) {
    const refs = [...new Set(pupilIds)].map((pupilId) => pupils.doc(pupilId));
    return db.runTransaction(async (tx) => {
      const found = await readAll(tx, ...refs);
      refs.forEach((ref, place) => permitted(uid, 'setStart', ref.id, found[place]));
      for (const ref of refs) tx.update(ref, { startSkill });
      return null;
    });
  },
};
