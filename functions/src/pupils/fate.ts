import * as v from 'valibot';
import { ANYONE, type Handler } from '../platform/call';
import { id } from '../platform/fields';
import { db, games, pupils, read, readAll, tombstones } from '../platform/store';
import { isAdultOf } from './records';

export const askFate: Handler<'askFate'> = {
  callers: ANYONE,
  input: v.strictObject({ pupilId: id, gameId: v.nullish(id) }),
  async run({ pupilId, gameId }, { uid }) {
    // A device erases a profile on this answer, so a document that is merely missing won't do.
    if (await read(tombstones.doc(pupilId))) return { fate: 'deleted' };
    if (!gameId || !uid) return { fate: 'neither' };

    const [pupil, game] = await readAll(db, pupils.doc(pupilId), games.doc(gameId));
    const maySee = pupil && (uid === pupilId || isAdultOf(pupil, uid));
    return { fate: maySee && game?.pupilId === pupilId ? 'stored' : 'neither' };
  },
};
