// An adult makes or ends a pupil's tie to a class or a family.
import type { Calls } from '@/core';
import { logAs } from '../errors';
import type { Player } from '../players/player';
import { reachAsPupil } from '../server/setup';
import { sync } from '../sync/deviceSync';
import { callAsAdult, eraseLostBooklets } from './adult';
import { adoptProfile } from './enrol';

/** The profiles here follow as those on any other device do, only at once. */
const callAndFollow: typeof callAsAdult = async (name, input) => {
  const reply = await callAsAdult(name, input);
  void eraseLostBooklets();
  await sync.checkPupils().catch(logAs('checking pupils'));
  return reply;
};

/** `child`, a profile here or a pupil's id, is merged into the class pupil if the teacher approves. */
export async function askForLink(
  pupil: { code: string; nickname: string },
  child?: Player | string,
): Promise<void> {
  // A device-only profile goes to the server first, so that the merge waits on no device.
  const childId =
    typeof child === 'object'
      ? (child.profile.enrolment?.pupilId ?? (await adoptProfile(child)))
      : child;
  await callAsAdult('requestLink', { ...pupil, childId });
}

/** It has no parent, and this is its own device, not one that a teacher put it on. */
export function canAddToFamily({ profile: { enrolment } }: Player): boolean {
  return !enrolment || (enrolment.guardianId === null && enrolment.placedBy !== 'teacher');
}

/** For a pupil in a class, the teacher is `asked`. */
export async function addToFamily(player: Player): Promise<Calls['addToFamily']['output']> {
  const { enrolment } = player.profile;
  if (!enrolment) return adoptProfile(player).then(() => 'added');
  const pupilToken = await (await reachAsPupil(enrolment.pupilId)).idToken();
  return callAndFollow('addToFamily', { pupilToken });
}

export function undoLink(pupilId: string): Promise<null> {
  return callAndFollow('undoLink', { pupilId });
}

export function removeFromClass(
  classId: string,
  pupilId: string,
  deleteStranded = false,
): Promise<null> {
  return callAndFollow('removeFromClass', { classId, pupilId, deleteStranded });
}

export function movePupils(pupilIds: string[], classId: string): Promise<null> {
  return callAndFollow('movePupils', { pupilIds, classId });
}

export function deleteClass(classId: string, deleteStranded = false): Promise<null> {
  return callAndFollow('deleteClass', { classId, deleteStranded });
}
