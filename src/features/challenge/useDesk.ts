import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { create, createStore, useStore } from 'zustand';
import { openDesk, stayOnline, type ChallengeDesk, type DeskState } from '@/services/challenge';
import { deviceClock } from '@/services/clock';
import { players, type Player } from '@/services/players';
import { reachAsPupil, useOnline, type Duel } from '@/services/server';

/** The open pupil's desk, shared by Home and the challenge that is played over it. */
export const useDesk = create<ChallengeDesk | null>(() => null);

/** Challenges that a pupil has finished and left, to be called back to only for the result. */
export const awaitedAtHome = new Set<string>();

const NO_DESK = createStore<DeskState>(() => ({ duel: null, progress: {} }));

export function useLatestDuel(): Duel | null {
  return useStore(useDesk() ?? NO_DESK, (state) => state.duel);
}

/** An invite that was accepted after its sender had left Home would cost them the challenge. */
function withdrawInvite(desk: ChallengeDesk): void {
  const { duel } = desk.getState();
  if (duel?.state !== 'invited' || duel.fromPupil !== desk.pupilId) return;
  // Failing that, it expires.
  desk.answer('cancelInvite', duel.id).catch(() => {});
}

function followAppState(onChange: () => void): () => void {
  const watching = AppState.addEventListener('change', onChange);
  return () => watching.remove();
}

/**
 * Makes a class pupil available for challenges while Home is in front, and calls `onChallenge`
 * when there is one to play, to resume, or to hear the end of.
 */
export function useChallenges(player: Player, inFront: boolean, onChallenge: () => void): void {
  const { link } = player.profile;
  const pupilId = link?.classId ? link.pupilId : null;
  const desk = useDesk();
  const duel = useLatestDuel();
  const online = useOnline();
  const awake = useSyncExternalStore(followAppState, () => AppState.currentState !== 'background');

  useEffect(() => {
    if (!pupilId) return;
    let wanted = true;
    const open = (): void =>
      void reachAsPupil(pupilId).then(
        (server) =>
          wanted &&
          !useDesk.getState() &&
          useDesk.setState(openDesk(server, pupilId, deviceClock), true),
        // A browser that is offline can't fetch Firebase; reconnecting tries again.
        () => {},
      );
    const stopRetrying = useOnline.subscribe(open);
    open();
    return () => {
      wanted = false;
      stopRetrying();
      useDesk.getState()?.close();
      useDesk.setState(null, true);
    };
  }, [pupilId]);

  const present = inFront && awake && online;
  useEffect(() => {
    if (!desk || !present) return;
    const goOffline = stayOnline(desk.server, deviceClock);
    return () => {
      goOffline();
      withdrawInvite(desk);
    };
  }, [desk, present]);

  // A game whose challenge has been overtaken by another will never hear its verdict.
  const begun = player.round?.challengeId;
  const overtaken = inFront && Boolean(begun && duel && duel.id !== begun);
  useEffect(() => {
    if (overtaken) players.endRound(player.id, 'abandoned');
  }, [overtaken, player.id]);

  const calling = duel && isCalling(duel, player) ? duel.id : null;
  const call = useEffectEvent(onChallenge);
  useEffect(() => {
    if (inFront && calling) call();
  }, [inFront, calling]);
}

function isCalling({ id, state }: Duel, { round, ledger }: Player): boolean {
  if (state !== 'live') return round?.challengeId === id;
  return ledger.lastChallengeId !== id && !awaitedAtHome.has(id);
}
