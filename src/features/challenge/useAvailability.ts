import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { stayOnline, type Racing } from '@/services/challenge';
import { deviceClock } from '@/services/clock';
import { logAs } from '@/services/errors';
import type { Player } from '@/services/players';
import { useOnline } from '@/services/server';
import { useLatestChallenge, useRacing } from './useRacing';

/** An invite that was accepted after its sender had gone would cost them the challenge. */
function withdrawInvite({ getState, answer, pupilId, profileId }: Racing): void {
  const { challenge } = getState();
  if (challenge?.state !== 'invited' || challenge.profiles?.[pupilId] !== profileId) return;
  // Failing that, it expires.
  answer('cancelInvite', challenge.id).catch(logAs('cancelling an invite'));
}

function followAppState(onChange: () => void): () => void {
  const watching = AppState.addEventListener('change', onChange);
  return () => watching.remove();
}

/** Lists a pupil in their classmates' lobbies, while a screen that shows invites is in front. */
export function useAvailability(player: Player, inFront: boolean): void {
  const racing = useRacing(player);
  const challenge = useLatestChallenge(racing);
  const online = useOnline();
  const awake = useSyncExternalStore(followAppState, () => AppState.currentState !== 'background');

  const present = inFront && awake && online && challenge?.state !== 'live';
  // The server unlists a pupil who lets an invite expire.
  const unlisted = challenge?.state === 'expired' && challenge.toPupil === racing?.pupilId;
  const { nickname, avatarId } = player.profile;
  const classId = player.profile.enrolment?.classId;
  useEffect(() => {
    if (racing && present && classId)
      return stayOnline(racing.server, { classId, nickname, avatarId }, deviceClock);
  }, [racing, present, unlisted, classId, nickname, avatarId]);
  useEffect(() => {
    if (racing && present) return () => withdrawInvite(racing);
  }, [racing, present]);
}
