import * as v from 'valibot';
import { may, MOST_CLASS_PUPILS, readSummary } from '@/core';
import { ADULTS, type Handler } from '../platform/call';
import { id } from '../platform/fields';
import { db, pupils, readAll, summaries } from '../platform/store';

/** The rules can vouch for only one summary at a time, which would cost a device a request for each. */
export const readSummaries: Handler<'readSummaries'> = {
  callers: ADULTS,
  input: v.strictObject({ pupilIds: v.pipe(v.array(id), v.maxLength(MOST_CLASS_PUPILS)) }),
  async run({ pupilIds }, { uid }) {
    const [found, stored] = await Promise.all([
      readAll(db, ...pupilIds.map((pupilId) => pupils.doc(pupilId))),
      readAll(db, ...pupilIds.map((pupilId) => summaries.doc(pupilId))),
    ]);
    const readable = pupilIds.flatMap((pupilId, place) => {
      const pupil = found[place];
      const allowed = pupil && may(uid, 'read', { ...pupil, id: pupilId });
      return allowed ? [[pupilId, readSummary(stored[place])] as const] : [];
    });
    return Object.fromEntries(readable);
  },
};
