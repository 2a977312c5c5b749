import * as v from 'valibot';
import { MOST_CHECKED_PUPILS } from '@/core';
import { ANYONE, type Handler } from '../platform/call';
import { id } from '../platform/fields';
import { db, readAll, tombstones } from '../platform/store';

/**
 * Open to anyone, because a deleted pupil has no sign-in left to ask with. So it never tells a
 * nickname or a class, and a living pupil looks the same as an id that was made up.
 */
export const checkPupils: Handler<'checkPupils'> = {
  callers: ANYONE,
  input: v.strictObject({
    pupils: v.pipe(v.array(v.object({ pupilId: id })), v.maxLength(MOST_CHECKED_PUPILS)),
  }),
  async run({ pupils }, { clock }) {
    // A device erases a profile on this answer, so a document that is merely missing won't do.
    const deleted = await readAll(db, ...pupils.map(({ pupilId }) => tombstones.doc(pupilId)));
    return {
      changes: pupils.flatMap(({ pupilId }, at) =>
        deleted[at] ? { pupilId, kind: 'deleted' } : [],
      ),
      now: clock(),
    };
  },
};
