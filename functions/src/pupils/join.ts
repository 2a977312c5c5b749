import type { Transaction } from 'firebase-admin/firestore';
import * as v from 'valibot';
import { AVATAR_IDS, may, nicknameKey, readJoinCode, type JoinInput } from '@/core';
import { classIdForCode } from '../classes/codes';
import { cutClassTies } from '../classes/ties';
import {
  cleanNickname,
  NO_CLASS,
  pickSeats,
  requireFreeNicknames,
  rosterOf,
  writePupil,
} from '../classes/places';
import { ADULTS, refuse, type Context, type Handler } from '../platform/call';
import { digest } from '../platform/digest';
import { id, requestId, typed } from '../platform/fields';
import { findSignIn } from '../platform/signIns';
import {
  classes,
  db,
  pupils,
  read,
  readAll,
  retryOnClash,
  tombstones,
  type Pupil,
} from '../platform/store';
import { followArrivals } from '../tasks/following';
import { grantFrom, passFor } from './passes';
import { createPupil } from './records';

interface Join {
  pupilId: string;
  /** Whether the request makes the pupil, as against moving one who has a profile already. */
  creates: boolean;
  code: string | null;
  joinDigest: string;
  face: Partial<Pick<Pupil, 'nickname' | 'avatarId'>>;
}

export const joinClass: Handler<'joinClass'> = {
  callers: ['nobody', 'pupil', ...ADULTS],
  input: v.strictObject({
    requestId,
    code: v.nullish(typed),
    nickname: v.nullish(typed),
    avatarId: v.nullish(v.picklist(AVATAR_IDS)),
    pupilId: v.nullish(id),
  }),
  async run(input, context) {
    const join = readJoin(input, context);
    await retryOnClash(() => db.runTransaction((tx) => enrol(tx, join, context)));
    const pupil = (await read(pupils.doc(join.pupilId))) ?? refuse('notAllowed');
    // An edited retry may have overtaken this request, and then the pupil is that one's alone.
    if (join.creates && pupil.joinDigest !== join.joinDigest) refuse('notAllowed');
    // A pupil's new sign-in lasts no longer than the one that they asked with.
    const isAdult = context.uid !== '' && !context.isPupil;
    if (isAdult && pupil.guardianId !== context.uid) refuse('notAllowed');
    const grant = isAdult ? grantFrom('parent', pupil) : context.grant;
    const pass = await passFor(join.pupilId, pupil, grant);
    if (pass.classId) await followArrivals(pass.classId, [pass.pupilId], context.clock());
    return pass;
  },
};

function readJoin(input: JoinInput, { uid, isPupil }: Context): Join {
  const { code = null, nickname = null, avatarId } = input;
  const knownId = input.pupilId ?? (isPupil ? uid : null);
  if (!uid && (knownId || code === null)) refuse('signInNeeded');
  if (knownId && code === null) refuse('badInput');

  const face: Join['face'] = {};
  if (nickname !== null) face.nickname = cleanNickname(nickname);
  if (avatarId) face.avatarId = avatarId;
  const reading = code === null ? null : readJoinCode(code);
  if (reading?.ok === false) refuse('codeNotFound');

  return {
    // The id follows from the caller and the request, so a retry finds the same pupil.
    pupilId: knownId ?? digest('pupil', uid, input.requestId),
    creates: !knownId,
    code,
    joinDigest: digest(input.requestId, reading?.value ?? null, nicknameKey(face.nickname ?? '')),
    face,
  };
}

async function enrol(tx: Transaction, join: Join, context: Context): Promise<void> {
  const { pupilId, creates, code, joinDigest, face } = join;
  const { uid } = context;
  const [known, tombstone] = await readAll(tx, pupils.doc(pupilId), tombstones.doc(pupilId));
  if (!creates && !(known && [pupilId, known.guardianId].includes(uid))) refuse('notAllowed');
  if (tombstone) refuse('requestUsed');

  // A plain retry. Its code is not looked up again, as it may have expired since.
  if (known?.joinDigest === joinDigest) {
    return writePupil(tx, pupilId, known, { ...known, avatarId: face.avatarId ?? known.avatarId });
  }
  // An edited retry corrects the pupil that the first try made, so that no stray one is left on a
  // roster. Once that pupil is in use, the edit may be a different child's.
  const guardianId = uid || null;
  if (creates && known && (known.guardianId !== guardianId || (await findSignIn(pupilId)))) {
    refuse('requestUsed');
  }

  const { nickname, avatarId } = { ...known, ...face };
  if (!nickname || !avatarId) refuse('badInput');
  const classId = code === null ? null : await classIdForCode(code, context);
  if (known && !creates) {
    const stays = known.classId === classId;
    const action = stays ? 'rename' : known.classId ? 'move' : 'join';
    if (!may(uid, action, { ...known, id: pupilId })) {
      if (!stays) refuse('alreadyInClass');
      return writePupil(tx, pupilId, known, { ...known, joinDigest });
    }
  }

  const arrival = { pupilId, nickname, known, now: context.clock() };
  const place = classId === null ? NO_CLASS : await placeIn(tx, classId, arrival);
  const fields = { nickname, avatarId, joinDigest, ...place };
  if (!known)
    return createPupil(tx, pupilId, {
      ...fields,
      guardianId,
      madeBy: guardianId ? 'parent' : 'child',
    });
  // A link request made under the name before an edit must not carry over either.
  if (known.classId && (creates || known.classId !== classId)) await cutClassTies(tx, pupilId);
  writePupil(tx, pupilId, known, { ...known, ...fields });
}

async function placeIn(
  tx: Transaction,
  classId: string,
  arrival: { pupilId: string; nickname: string; known: Pupil | undefined; now: number },
): Promise<Partial<Pupil>> {
  // Reading the class here keeps a join from slipping past the class's deletion.
  const [schoolClass] = await readAll(tx, classes.doc(classId));
  if (!schoolClass) refuse('codeNotFound');
  const others = await rosterOf(classId, arrival.pupilId);
  requireFreeNicknames(others, [arrival.nickname]);
  if (arrival.known?.classId === classId) return {};

  const [seat] = pickSeats(others, 1);
  return { classId, teacherId: schoolClass.ownerId, joinedAt: arrival.now, seat };
}
