import { FieldPath } from 'firebase-admin/firestore';
import * as v from 'valibot';
import { grantHolds, MOST_CHECKED_PUPILS, type Calls, type PupilChange } from '@/core';
import { ANYONE, refuse, type Handler } from '../platform/call';
import { id } from '../platform/fields';
import { db, games, pupils, readAll, tombstones, type Tombstone } from '../platform/store';
import { finishMerge, followMerges } from './merging';
import { factsOf, tokenFor } from './passes';
import { versionKey } from './versions';

/** Firestore's limit for one query. */
const MOST_ALTERNATIVES = 30;

/**
 * Open to anyone, because a deleted pupil has no sign-in left to ask with. So it tells only that
 * something has changed, and `checkSignIn` tells the pupil what.
 */
export const checkPupils: Handler<'checkPupils'> = {
  callers: ANYONE,
  input: v.strictObject({
    pupils: v.pipe(
      v.array(v.object({ pupilId: id, version: v.nullish(v.pipe(v.number(), v.integer()), 0) })),
      v.maxLength(MOST_CHECKED_PUPILS),
    ),
  }),
  async run({ pupils: held }, { clock }) {
    const asking: Promise<PupilChange[]>[] = [];
    for (let from = 0; from < held.length; from += MOST_ALTERNATIVES)
      asking.push(changesAmong(held.slice(from, from + MOST_ALTERNATIVES)));
    return { changes: (await Promise.all(asking)).flat(), now: clock() };
  },
};

// Queries, because one that finds nothing costs a single read.
async function changesAmong(held: Calls['checkPupils']['input']['pupils']): Promise<PupilChange[]> {
  const ids = held.map(({ pupilId }) => pupilId);
  const versions = held.map(({ pupilId, version = 0 }) => versionKey(pupilId, version));
  const [gone, changed] = await Promise.all([
    // A device erases a profile on this answer, so a document that is merely missing won't do.
    tombstones.where(FieldPath.documentId(), 'in', ids).get(),
    pupils.where('pastVersions', 'array-contains-any', versions).select().get(),
  ]);
  return [
    ...gone.docs.map((doc) => ({ pupilId: doc.id, kind: fateOf(doc.data()) })),
    ...changed.docs.map((doc) => ({ pupilId: doc.id, kind: 'changed' as const })),
  ];
}

function fateOf({ merged, expired }: Tombstone): PupilChange['kind'] {
  if (merged) return 'changed';
  return expired ? 'expired' : 'deleted';
}

export const checkSignIn: Handler<'checkSignIn'> = {
  callers: ['pupil', 'formerPupil'],
  input: v.null(),
  async run(_, { uid, grant: own }) {
    const { pupilId, pupil, grant, through } =
      (await followMerges(db, uid, own)) ?? refuse('notAllowed');
    if (pupilId !== uid) {
      // The device will look for its games and summary under the new id.
      for (const formerId of through) await finishMerge(formerId);
      return { kind: 'merged', pupilId, token: await tokenFor(pupilId, grant) };
    }
    if (!grantHolds(grant, pupil.terms)) return { kind: 'ended' };
    return { kind: 'holds', facts: factsOf(pupilId, pupil) };
  },
};

export const checkGame: Handler<'checkGame'> = {
  callers: ['pupil', 'formerPupil'],
  input: v.strictObject({ gameId: id }),
  async run({ gameId }, { uid }) {
    const [game, tombstone] = await readAll(db, games.doc(gameId), tombstones.doc(uid));
    if (tombstone) return 'pupilGone';
    return game?.pupilId === uid ? 'stored' : 'missing';
  },
};
