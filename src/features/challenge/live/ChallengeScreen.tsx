import { useState, type ReactNode } from 'react';
import { isComplete } from '@/core';
import type { ChallengeDesk } from '@/services/challenge';
import { players, type Player } from '@/services/players';
import type { Duel } from '@/services/server';
import { showToast } from '@/ui';
import { t } from '../strings';
import { awaitedAtHome, useDesk } from '../useDesk';
import { ChallengeResult } from './ChallengeResult';
import { LiveChallenge } from './LiveChallenge';
import { useChallengeGame } from './useChallengeGame';

interface Props {
  player: Player;
  onLobby: () => void;
  onHome: () => void;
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
  const { id: playerId, round } = player;
  const ending = useChallengeGame(desk, duel, playerId);

  function walkAway(): void {
    if (round && isComplete(round)) awaitedAtHome.add(duel.id);
    else players.endRound(playerId, 'abandoned');
    onLobby();
  }

  if (ending) {
    return (
      <ChallengeResult
        duel={ending.duel}
        pupilId={desk.pupilId}
        rewards={ending.rewards}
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
