import { useEffect, useEffectEvent } from 'react';
import { create, useStore } from 'zustand';
import { entryOf, players, type ChallengeEntry, type Player } from '@/services/players';
import type { ClassChallenge } from '@/services/server';
import { showToast } from '@/ui';
import { t } from './strings';
import { useAvailability } from './useAvailability';
import { useLatestChallenge, useRacing } from './useRacing';

export const onChallengeScreen = create<boolean>(() => false);

const untoldEntry = (player: Player | undefined): ChallengeEntry | undefined =>
  player?.ledger.challenges.find(({ result, told }) => result && !told);

/** The challenge that wants the screen: one to play or resume, or else a result not yet told. */
export function callingEntry(
  player: Player,
  latest: ClassChallenge | null,
): ChallengeEntry | undefined {
  const { lastChallengeId } = player.ledger;
  const toPlay = latest?.state === 'live' && lastChallengeId !== latest.id ? latest.id : null;
  return entryOf(player, toPlay) ?? untoldEntry(player);
}

/**
 * Makes a class pupil available for challenges while Home is in front, and calls `onChallenge`
 * when there is one to play, to resume, or to hear the end of.
 */
export function useChallenges(player: Player, inFront: boolean, onChallenge: () => void): void {
  const calling = callingEntry(player, useLatestChallenge(useRacing(player)));
  useAvailability(player, inFront && !calling);

  const id = calling?.id;
  const call = useEffectEvent(onChallenge);
  useEffect(() => {
    if (inFront && id) call();
  }, [inFront, id]);

  // A result never interrupts a game. It is told in a line, and shown in full back at Home.
  // It is read from the store, since a screen that is covered is given no newer player.
  const result = useStore(players, () => untoldEntry(players.find(player.id))?.result);
  const tellInPassing = useEffectEvent(() => {
    if (result && !inFront && !onChallengeScreen.getState())
      showToast(t(`result.news.${result.end}`, { name: result.rival.nickname }), 'news');
  });
  useEffect(() => tellInPassing(), [result]);
}
