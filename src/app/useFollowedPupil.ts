import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useFollowedChallenges } from '@/features/challenge';
import { players } from '@/services/players';
import { useOnline } from '@/services/server';
import { followPupil } from '@/services/sync';

/** Listens to the server for whoever is playing, on whichever of their screens they are. */
export function useFollowedPupil(playerId: string | undefined): void {
  const enrolment = () => (playerId ? players.find(playerId)?.profile.enrolment : null);
  const pupilId = useStore(players, () => enrolment()?.pupilId);
  const classId = useStore(players, () => enrolment()?.classId ?? null);
  const online = useOnline();

  useEffect(() => {
    if (playerId && pupilId && online) return followPupil(playerId, { pupilId, classId });
  }, [playerId, pupilId, classId, online]);
  useFollowedChallenges(playerId);
}
