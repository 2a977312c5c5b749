import type { Transaction } from 'firebase-admin/firestore';
import * as v from 'valibot';
import type { Context, Handler } from '../platform/call';
import { id, pupilIds } from '../platform/fields';
import { db, pupils, readAll, retryOnClash } from '../platform/store';
import { permitted } from '../pupils/permission';
import { followArrivals } from '../tasks/following';
import { ownClass, pickSeats, requireFreeNicknames, rosterOf, writePupil } from './places';
import { cutClassTies } from './ties';

export const movePupils: Handler<'movePupils'> = {
  callers: ['teacher'],
  input: v.strictObject({ pupilIds: v.pipe(pupilIds, v.nonEmpty()), classId: id }),
  async run(input, context) {
    await retryOnClash(() => moveAll(input.pupilIds, input.classId, context));
    await followArrivals(input.classId, input.pupilIds, context.clock());
    return null;
  },
};

// All are checked before any moves. Each then has a transaction, as a year's ties are many writes.
async function moveAll(ids: string[], classId: string, context: Context): Promise<void> {
  await ownClass(db, classId, context.uid);
  const found = await readAll(db, ...ids.map((pupilId) => pupils.doc(pupilId)));
  const movers = ids
    .map((pupilId, place) => ({
      ...permitted(context.uid, 'move', pupilId, found[place]),
      pupilId,
    }))
    .filter((pupil) => pupil.classId !== classId);
  const roster = await rosterOf(classId);
  requireFreeNicknames(
    roster,
    movers.map(({ nickname }) => nickname),
  );
  const seats = pickSeats(roster, movers.length);

  const moves = await Promise.allSettled(
    movers.map(({ pupilId }, place) =>
      db.runTransaction((tx) => moveOne(tx, pupilId, { classId, seat: seats[place]! }, context)),
    ),
  );
  for (const move of moves) if (move.status === 'rejected') throw move.reason;
}

async function moveOne(
  tx: Transaction,
  pupilId: string,
  place: { classId: string; seat: number },
  { uid, clock }: Context,
): Promise<void> {
  await ownClass(tx, place.classId, uid);
  const [found] = await readAll(tx, pupils.doc(pupilId));
  const pupil = permitted(uid, 'move', pupilId, found);
  if (pupil.classId === place.classId) return;
  await cutClassTies(tx, pupilId);
  writePupil(tx, pupilId, pupil, { ...pupil, ...place, joinedAt: clock() });
}
