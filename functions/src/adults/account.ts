import * as v from 'valibot';
import { ADULT_ROLES, tidyText, type AdultDoc } from '@/core';
import { closeClass } from '../classes/leaving';
import { ADULTS, ANYONE, refuse, type Handler } from '../platform/call';
import { deleteStranded, id } from '../platform/fields';
import { deleteSignIn, findSignIn } from '../platform/signIns';
import {
  adults,
  classes,
  db,
  deleteAll,
  linkRequests,
  pupils,
  tombstones,
} from '../platform/store';
import { erasePupil, finishDeletions } from '../pupils/deletion';

const LONGEST_NAME = 60;

export const setRole: Handler<'setRole'> = {
  callers: ['newcomer', ...ADULTS],
  input: v.strictObject({ role: v.picklist(ADULT_ROLES) }),
  async run({ role }, { uid, clock }) {
    // A deleted account's token works for up to an hour, and must not bring the account back.
    const user = (await findSignIn(uid)) ?? refuse('signInNeeded');
    const displayName = [...tidyText(user.displayName ?? '')].slice(0, LONGEST_NAME).join('');

    return db.runTransaction(async (tx) => {
      const known = (await tx.get(adults.doc(uid))).data();
      if (known?.role === 'teacher') return known;
      const adult: AdultDoc = { displayName, createdAt: clock(), ...known, role };
      tx.set(adults.doc(uid), adult);
      return adult;
    });
  },
};

export const deleteAccount: Handler<'deleteAccount'> = {
  callers: ['newcomer', ...ADULTS],
  input: v.nullable(v.strictObject({ deleteStranded })),
  async run(input, context) {
    const { uid } = context;
    // Requests go first, so that none is approved meanwhile, and the account last, so that a
    // failure leaves it able to try again.
    await deleteAll(linkRequests.where('parentId', '==', uid));
    for (const { id } of (await classes.where('ownerId', '==', uid).get()).docs) {
      await closeClass(id, input?.deleteStranded ?? false, context);
    }
    for (const { id } of (await pupils.where('guardianId', '==', uid).get()).docs) {
      await erasePupil(id, uid);
    }
    await finishDeletions(tombstones.where('pendingFor', '==', uid));
    await adults.doc(uid).delete();
    await deleteSignIn(uid);
    return null;
  },
};

/** Open to anyone, because a deleted account has no sign-in left to ask with. */
export const checkAccount: Handler<'checkAccount'> = {
  callers: ANYONE,
  input: v.strictObject({ adultId: id }),
  run: async ({ adultId }) => ((await findSignIn(adultId)) ? 'exists' : 'gone'),
};
