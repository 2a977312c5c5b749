import { byNickname } from '@/core';
import { useChildren } from '@/features/profiles';
import { canAddToFamily, useAdult, useAdultLive } from '@/services/accounts';
import { usePlayers, type Player } from '@/services/players';
import type { LinkRequest, Live, Pupil } from '@/services/server';

export interface Family {
  live: Live<Pupil[]>;
  children: Pupil[];
  requests: LinkRequest[];
  /** The profiles on this device that could be added to the family. */
  parentless: Player[];
}

export function useFamily(): Family {
  const live = useChildren();
  const children = byNickname(live.value ?? []);
  const uid = useAdult()?.uid ?? null;
  const requests = useAdultLive(uid, (server) => server.watchOwnRequests).value ?? [];
  const isAskedFor = ({ id, profile }: Player): boolean =>
    requests.some(
      ({ state, profileId, pupilId }) =>
        state !== 'declined' && (profileId === id || pupilId === profile.enrolment?.pupilId),
    );
  // A profile hears of its new parent a moment after the list of children does.
  const isChild = ({ profile }: Player): boolean =>
    children.some(({ id }) => id === profile.enrolment?.pupilId);
  const parentless = usePlayers().filter(
    (player) => canAddToFamily(player) && !isAskedFor(player) && !isChild(player),
  );
  return { live, children, requests, parentless };
}
