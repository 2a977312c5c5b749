import { useEffect, useState, type ReactNode } from 'react';
import { createStore, useStore } from 'zustand';
import { CHALLENGE_QUESTIONS, planChallenge } from '@/core';
import type { ChallengeDesk } from '@/services/challenge';
import { players } from '@/services/device';
import type { Duel } from '@/services/firebase';
import type { Outcome, Player } from '@/services/players';
import { showToast } from '@/ui';
import { t } from '../strings';
import { leftBehind, useDesk } from '../useDesk';
import { ChallengeResult } from './ChallengeResult';
import { LiveChallenge } from './LiveChallenge';

interface Props {
  player: Player;
  onLobby: () => void;
  onHome: () => void;
}

interface Ending {
  duel: Duel;
  outcome: Outcome | null;
}

/** The pupil's current challenge, from the countdown to the result. */
export function ChallengeScreen(props: Props): ReactNode {
  const [desk] = useState(useDesk.getState);
  // Held from the start, since a new invite replaces the desk's challenge while the result shows.
  const [duel] = useState(() => desk?.getState().duel);
  return desk && duel && <OneChallenge {...props} desk={desk} duel={duel} />;
}

function OneChallenge({
  player,
  desk,
  duel,
  onLobby,
  onHome,
}: Props & { desk: ChallengeDesk; duel: Duel }): ReactNode {
  const [endingStore] = useState(() => createStore<Ending | null>(() => null));
  const ending = useStore(endingStore);
  const { id: playerId, round } = player;

  useEffect(() => {
    if (
      duel.state === 'live' &&
      duel.seed !== null &&
      players.find(playerId)?.round?.challengeId !== duel.id
    ) {
      players.startRound(playerId, planChallenge(duel, CHALLENGE_QUESTIONS, duel.seed));
    }
    // The game stays open until the verdict, so that a reload before then comes back to it.
    const end = (latest: Duel | null): void => {
      if (latest?.id !== duel.id || latest.state === 'live' || endingStore.getState()) return;
      const own = latest.progress[desk.pupilId];
      const walkedOut =
        latest.winnerId !== desk.pupilId &&
        !own?.doneAt &&
        !['higherScore', 'quicker', 'draw'].includes(latest.reason ?? '');
      const outcome = players.endRound(
        playerId,
        walkedOut ? 'abandoned' : 'finished',
        latest.winnerId === desk.pupilId,
      );
      endingStore.setState({ duel: latest, outcome }, true);
    };
    end(desk.getState().duel);
    // The desk follows only the latest challenge, which after a long cut may be a newer one.
    const stops = [
      desk.subscribe((state) => end(state.duel)),
      desk.server.watchChallenge(duel.id)(end, () => {}),
    ];
    return () => stops.forEach((stop) => stop());
  }, [desk, duel, playerId, endingStore]);

  function walkAway(): void {
    leftBehind.add(duel.id);
    players.endRound(playerId, 'abandoned');
    onLobby();
  }

  if (ending) {
    return (
      <ChallengeResult
        duel={ending.duel}
        pupilId={desk.pupilId}
        rewards={ending.outcome?.rewards}
        onLobby={onLobby}
        onHome={onHome}
      />
    );
  }
  return (
    round?.challengeId === duel.id &&
    duel.state === 'live' && (
      <LiveChallenge
        desk={desk}
        duel={duel}
        playerId={playerId}
        round={round}
        onWalkAway={walkAway}
        onRefused={() => {
          showToast(t('live.refused'), 'bad');
          walkAway();
        }}
      />
    )
  );
}
