import { players, type Identity, type Player } from '@/services/players';
import type { Pupil } from '@/services/server';

/** A child of this parent's, or a profile on this device that becomes one by joining a class. */
export interface Joiner {
  nickname: string;
  pupilId?: string;
  playerId?: string;
  inClass?: boolean;
}

export function joinerOf(child: Pupil | Player): Joiner & Identity {
  if ('profile' in child) {
    const { nickname, avatarId, enrolment } = child.profile;
    return { nickname, avatarId, playerId: child.id, inClass: Boolean(enrolment?.classId) };
  }
  const { id: pupilId, nickname, avatarId, classId } = child;
  const playerId = players.findPupil(pupilId)?.id;
  return { nickname, avatarId, pupilId, playerId, inClass: classId !== null };
}
