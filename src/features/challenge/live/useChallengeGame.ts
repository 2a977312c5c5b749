import { useEffect, useState } from 'react';
import { createStore, useStore } from 'zustand';
import { CHALLENGE_QUESTIONS, planChallenge } from '@/core';
import type { ChallengeClient } from '@/services/challenge';
import { players, type Outcome } from '@/services/players';
import type { ClassChallenge } from '@/services/server';

interface Ending {
  challenge: ClassChallenge;
  outcome: Outcome | null;
}

const PLAYED_OUT: ClassChallenge['reason'][] = ['higherScore', 'quicker', 'draw'];

/**
 * Starts the player's game for a challenge, and ends it at the verdict, which it then returns.
 * The game stays open until that moment, so that a reload comes back to it.
 */
export function useChallengeGame(
  client: ChallengeClient,
  challenge: ClassChallenge,
  playerId: string,
): Ending | null {
  const [ending] = useState(() => createStore<Ending | null>(() => null));

  useEffect(() => {
    const playing = (): boolean => players.find(playerId)?.round?.challengeId === challenge.id;
    if (challenge.state === 'live' && challenge.seed !== null && !playing()) {
      players.startRound(playerId, planChallenge(challenge, CHALLENGE_QUESTIONS, challenge.seed));
    }

    function end(latest: ClassChallenge | null): void {
      if (latest?.id !== challenge.id || latest.state === 'live' || ending.getState()) return;
      const won = latest.winnerId === client.pupilId;
      const status = won || PLAYED_OUT.includes(latest.reason) ? 'finished' : 'abandoned';
      const outcome = playing() ? players.endRound(playerId, status, won) : null;
      ending.setState({ challenge: latest, outcome }, true);
    }

    end(client.getState().challenge);
    // The client follows only the latest challenge, which after a long cut may be a newer one.
    const stops = [
      client.subscribe((state) => end(state.challenge)),
      client.server.watchChallenge(challenge.id)(end, ({ reason }) => {
        // A challenge is erased when one of its players is deleted.
        if (reason === 'denied') end({ ...challenge, state: 'cancelled', reason: 'leftClass' });
      }),
    ];
    return () => stops.forEach((stop) => stop());
  }, [client, challenge, playerId, ending]);

  return useStore(ending);
}
