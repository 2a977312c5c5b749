import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { create, createStore, useStore } from 'zustand';
import { isKnownTopic } from '@/core';
import {
  openChallengeClient,
  stayOnline,
  type ChallengeClient,
  type ClientState,
} from '@/services/challenge';
import { deviceClock } from '@/services/clock';
import { logAs } from '@/services/errors';
import { players, type Player } from '@/services/players';
import { reachAsPupil, useOnline, type ClassChallenge } from '@/services/server';

/** The open pupil's client, shared by Home and the challenge that is played over it. */
export const useChallengeClient = create<ChallengeClient | null>(() => null);

/** Challenges that a pupil has finished and left, to be called back to only for the result. */
export const awaitedAtHome = new Set<string>();

const NO_CLIENT = createStore<ClientState>(() => ({ challenge: null, progress: {} }));

export function useLatestChallenge(): ClassChallenge | null {
  return useStore(useChallengeClient() ?? NO_CLIENT, (state) => state.challenge);
}

/** An invite that was accepted after its sender had left Home would cost them the challenge. */
function withdrawInvite(client: ChallengeClient): void {
  const { challenge } = client.getState();
  if (challenge?.state !== 'invited' || challenge.fromPupil !== client.pupilId) return;
  // Failing that, it expires.
  client.answer('cancelInvite', challenge.id).catch(logAs('cancelling an invite'));
}

function followAppState(onChange: () => void): () => void {
  const watching = AppState.addEventListener('change', onChange);
  return () => watching.remove();
}

/** Follows the challenges of the class pupil who is playing. */
export function useFollowedChallenges(pupilId: string | undefined): void {
  useEffect(() => {
    if (!pupilId) return;
    let wanted = true;
    const open = (): void =>
      void reachAsPupil(pupilId).then(
        (server) =>
          wanted &&
          !useChallengeClient.getState() &&
          useChallengeClient.setState(openChallengeClient(server, pupilId, deviceClock), true),
        // A browser that is offline can't fetch Firebase; reconnecting tries again.
        () => {},
      );
    const stopRetrying = useOnline.subscribe(open);
    open();
    return () => {
      wanted = false;
      stopRetrying();
      useChallengeClient.getState()?.close();
      useChallengeClient.setState(null, true);
    };
  }, [pupilId]);
}

/**
 * Makes a class pupil available for challenges while Home is in front, and calls `onChallenge`
 * when there is one to play, to resume, or to hear the end of.
 */
export function useChallenges(player: Player, inFront: boolean, onChallenge: () => void): void {
  // The last player's client outlasts their Home by a moment.
  const followed = useChallengeClient();
  const client = followed?.pupilId === player.profile.enrolment?.pupilId ? followed : null;
  const challenge = useStore(client ?? NO_CLIENT, (state) => state.challenge);
  const online = useOnline();
  const awake = useSyncExternalStore(followAppState, () => AppState.currentState !== 'background');

  const present = inFront && awake && online;
  const { nickname, avatarId } = player.profile;
  const classId = player.profile.enrolment?.classId;
  useEffect(() => {
    if (client && present && classId)
      return stayOnline(client.server, { classId, nickname, avatarId }, deviceClock);
  }, [client, present, classId, nickname, avatarId]);
  useEffect(() => {
    if (client && present) return () => withdrawInvite(client);
  }, [client, present]);

  // A game whose challenge has been overtaken by another will never hear its verdict.
  const begun = player.round?.challengeId;
  const overtaken = inFront && Boolean(begun && challenge && challenge.id !== begun);
  useEffect(() => {
    if (overtaken) players.endRound(player.id, 'abandoned');
  }, [overtaken, player.id]);

  const calling = challenge && isCalling(challenge, player) ? challenge.id : null;
  const call = useEffectEvent(onChallenge);
  useEffect(() => {
    if (inFront && calling) call();
  }, [inFront, calling]);
}

function isCalling(challenge: ClassChallenge, { round, ledger }: Player): boolean {
  const { id, state } = challenge;
  // The pupil's other, newer device may have begun one that this device cannot deal.
  if (!isKnownTopic(challenge)) return false;
  if (state !== 'live') return round?.challengeId === id;
  return ledger.lastChallengeId !== id && !awaitedAtHome.has(id);
}
