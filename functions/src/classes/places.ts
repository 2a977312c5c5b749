// A pupil holds a claim on one of the class's numbered seats and one on their nickname. So the
// limit and unique nicknames hold under any race, with no document that a whole class writes.
import { randomInt } from 'node:crypto';
import type { Transaction } from 'firebase-admin/firestore';
import { FIRST_TERMS, MOST_CLASS_PUPILS, nicknameKey, readNickname, type ClassDoc } from '@/core';
import { refuse } from '../platform/call';
import { digest } from '../platform/digest';
import {
  claims,
  classes,
  lobby,
  pupils,
  readAll,
  type Pupil,
  type Reader,
} from '../platform/store';
import { nextVersion } from '../pupils/versions';

type Roster = (Pupil & { id: string })[];

export const NO_CLASS = { classId: null, teacherId: null, joinedAt: null, seat: null };

export async function ownClass(reader: Reader, classId: string, uid: string): Promise<ClassDoc> {
  const [schoolClass] = await readAll(reader, classes.doc(classId));
  return schoolClass?.ownerId === uid ? schoolClass : refuse('notAllowed');
}

/** Takes no locks, so pupils who join together don't wait for each other. */
export async function rosterOf(classId: string, withoutId?: string): Promise<Roster> {
  const { docs } = await pupils.where('classId', '==', classId).get();
  return docs.filter(({ id }) => id !== withoutId).map((doc) => ({ id: doc.id, ...doc.data() }));
}

export function cleanNickname(typed: string): string {
  const name = readNickname(typed);
  return name.ok ? name.value : refuse('badNickname');
}

export function requireFreeNicknames(roster: Roster, wanted: string[]): void {
  const keys = [...roster.map((pupil) => pupil.nickname), ...wanted].map(nicknameKey);
  const taken = wanted.some(
    (name, place) => keys.indexOf(nicknameKey(name)) < roster.length + place,
  );
  if (taken) refuse('nicknameTaken');
}

/** Picks at random, so that pupils who join together seldom want the same seat. */
export function pickSeats(roster: Roster, count: number): number[] {
  const seats = [...Array(MOST_CLASS_PUPILS).keys()];
  const free = seats.filter((seat) => !roster.some((pupil) => pupil.seat === seat));
  if (free.length < count) refuse('classFull');
  return Array.from({ length: count }).flatMap(() => free.splice(randomInt(free.length), 1));
}

function claimIds(pupil: Pupil | undefined): string[] {
  if (!pupil?.classId) return [];
  const name = digest(pupil.classId, nicknameKey(pupil.nickname));
  return [`seat_${pupil.classId}_${pupil.seat}`, `name_${name}`];
}

/**
 * Creates, changes or deletes a pupil together with their claims, sign-ins and place in the lobby.
 * The transaction fails if a new claim is someone else's, so run it under `retryOnClash`.
 */
export function writePupil(
  tx: Transaction,
  pupilId: string,
  before: Pupil | undefined,
  after: Pupil | undefined,
): void {
  const [held, wanted] = [claimIds(before), claimIds(after)];
  for (const id of held) if (!wanted.includes(id)) tx.delete(claims.doc(id));
  for (const id of wanted) if (!held.includes(id)) tx.create(claims.doc(id), { holderId: pupilId });
  if (before?.classId && (before.classId !== after?.classId || before.nickname !== after.nickname))
    tx.delete(lobby.doc(pupilId));
  if (after) tx.set(pupils.doc(pupilId), before ? noteChanges(pupilId, before, after) : after);
  else tx.delete(pupils.doc(pupilId));
}

/** Ends the sign-ins of an adult whom the pupil has left, and lets devices know of any change. */
function noteChanges(pupilId: string, before: Pupil, after: Pupil): Pupil {
  const changed = (field: keyof Pupil) => before[field] !== after[field];
  if (!changed('nickname') && !changed('classId') && !changed('guardianId')) return after;

  const parted = (field: 'guardianId' | 'teacherId') => (before[field] && changed(field) ? 1 : 0);
  const { parent, teacher } = before.terms ?? FIRST_TERMS;
  const terms = {
    ...after.terms,
    parent: parent + parted('guardianId'),
    teacher: teacher + parted('teacherId'),
  };
  return nextVersion(pupilId, {
    ...after,
    terms,
    // So a pupil who has a parent and no maker has had that parent since format 1.
    ...(!before.madeBy &&
      !before.guardianId && { madeBy: before.joinDigest ? 'child' : 'teacher' }),
    ...(after.removal && after.classId && { removal: null }),
  });
}
