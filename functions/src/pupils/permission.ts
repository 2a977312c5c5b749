import { may, type PupilAction } from '@/core';
import { refuse } from '../platform/call';
import type { Pupil } from '../platform/store';

/** Gives the pupil back if the table lets this user do that to them, and otherwise refuses. */
export function permitted(
  uid: string,
  action: PupilAction,
  pupilId: string,
  pupil: Pupil | undefined,
): Pupil {
  return pupil && may(uid, action, { ...pupil, id: pupilId }) ? pupil : refuse('notAllowed');
}
