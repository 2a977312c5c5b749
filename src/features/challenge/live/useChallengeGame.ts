import { useEffect, useState } from 'react';
import { createStore, useStore } from 'zustand';
import { CHALLENGE_QUESTIONS, planChallenge, type Rewards } from '@/core';
import type { ChallengeDesk } from '@/services/challenge';
import { players } from '@/services/players';
import type { Duel } from '@/services/server';

interface Ending {
  duel: Duel;
  rewards: Rewards | undefined;
}

const PLAYED_OUT: Duel['reason'][] = ['higherScore', 'quicker', 'draw'];

/**
 * Starts the player's game for a challenge, and ends it at the verdict, which it then returns.
 * The game stays open until that moment, so that a reload comes back to it.
 */
export function useChallengeGame(desk: ChallengeDesk, duel: Duel, playerId: string): Ending | null {
  const [ending] = useState(() => createStore<Ending | null>(() => null));

  useEffect(() => {
    const playing = (): boolean => players.find(playerId)?.round?.challengeId === duel.id;
    if (duel.state === 'live' && duel.seed !== null && !playing()) {
      players.startRound(playerId, planChallenge(duel, CHALLENGE_QUESTIONS, duel.seed));
    }

    function end(latest: Duel | null): void {
      if (latest?.id !== duel.id || latest.state === 'live' || ending.getState()) return;
      const won = latest.winnerId === desk.pupilId;
      const status = won || PLAYED_OUT.includes(latest.reason) ? 'finished' : 'abandoned';
      const outcome = playing() ? players.endRound(playerId, status, won) : null;
      ending.setState({ duel: latest, rewards: outcome?.rewards }, true);
    }

    end(desk.getState().duel);
    // The desk follows only the latest challenge, which after a long cut may be a newer one.
    const stops = [
      desk.subscribe((state) => end(state.duel)),
      desk.server.watchChallenge(duel.id)(end, ({ reason }) => {
        // A challenge is erased when one of its players is deleted.
        if (reason === 'denied') end({ ...duel, state: 'cancelled', reason: 'leftClass' });
      }),
    ];
    return () => stops.forEach((stop) => stop());
  }, [desk, duel, playerId, ending]);

  return useStore(ending);
}
