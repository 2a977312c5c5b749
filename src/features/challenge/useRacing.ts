import { useEffect } from 'react';
import { create, createStore, useStore } from 'zustand';
import { openRacing, type ClientState, type Racing } from '@/services/challenge';
import { deviceClock as clock } from '@/services/clock';
import { players, type Player } from '@/services/players';
import { reachAsPupil, useOnline, type ClassChallenge } from '@/services/server';
import { showToast } from '@/ui';
import { t } from './strings';

const useOpenRacing = create<Racing | null>(() => null);
const NO_CLIENT = createStore<ClientState>(() => ({ challenge: null, progress: {} }));

/** Null until it has loaded. The last player's outlasts their Home by a moment. */
export function useRacing(player: Player): Racing | null {
  return useOpenRacing((racing) => (racing?.profileId === player.id ? racing : null));
}

export function useLatestChallenge(racing: Racing | null): ClassChallenge | null {
  return useStore(racing ?? NO_CLIENT, (state) => state.challenge);
}

function tellOfInvites({ subscribe, pupilId }: Racing): void {
  subscribe(({ challenge: now }, { challenge: before }) => {
    if (!now || before?.id !== now.id || before.state !== 'invited') return;
    const name = now.faces[now.toPupil]!.nickname;
    if (now.state === 'expired') showToast(t('invite.expired'), 'news');
    if (now.state === 'declined' && now.fromPupil === pupilId)
      showToast(t('invite.declined', { name }), 'news');
  });
}

/** Follows the challenges of the pupil who is playing. */
export function useFollowedChallenges(profileId: string | undefined): void {
  const pupilId = useStore(players, () => {
    const player = profileId ? players.find(profileId) : undefined;
    const enrolment = player?.profile.enrolment;
    // A pupil who is taken out of their class in mid-race still hears how it ended.
    return enrolment?.classId || player?.ledger.challenges.length ? enrolment?.pupilId : undefined;
  });

  useEffect(() => {
    if (!profileId || !pupilId) return;
    let wanted = true;
    const onRefused = (): void => showToast(t('live.refused'), 'bad');
    const needs = { pupilId, profileId, players, clock, onRefused };
    const open = (): void =>
      void reachAsPupil(pupilId).then(
        (server) => {
          if (!wanted || useOpenRacing.getState()) return;
          const racing = openRacing({ ...needs, server });
          tellOfInvites(racing);
          useOpenRacing.setState(racing, true);
        },
        // A browser that is offline can't fetch Firebase; reconnecting tries again.
        () => {},
      );
    const stopRetrying = useOnline.subscribe(open);
    open();
    return () => {
      wanted = false;
      stopRetrying();
      useOpenRacing.getState()?.close();
      useOpenRacing.setState(null, true);
    };
  }, [profileId, pupilId]);
}
