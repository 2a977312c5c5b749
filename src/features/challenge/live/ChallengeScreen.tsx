import { useState, type ReactNode } from 'react';
import { isComplete } from '@/core';
import type { ChallengeClient } from '@/services/challenge';
import { players, type Player } from '@/services/players';
import type { ClassChallenge } from '@/services/server';
import { showToast } from '@/ui';
import { t } from '../strings';
import { awaitedAtHome, useChallengeClient } from '../useChallenges';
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
  const [client] = useState(useChallengeClient.getState);
  // Held from the start, since a new invite replaces the client's challenge while the result shows.
  const [challenge] = useState(() => client?.getState().challenge);
  return client && challenge && <OneChallenge {...props} client={client} challenge={challenge} />;
}

function OneChallenge({
  player,
  client,
  challenge,
  onLobby,
  onHome,
}: Props & { client: ChallengeClient; challenge: ClassChallenge }): ReactNode {
  const { id: playerId, round } = player;
  const ending = useChallengeGame(client, challenge, playerId);

  function walkAway(): void {
    if (round && isComplete(round)) awaitedAtHome.add(challenge.id);
    else players.endRound(playerId, 'abandoned');
    onLobby();
  }

  if (ending) {
    return (
      <ChallengeResult
        challenge={ending.challenge}
        pupilId={client.pupilId}
        player={player}
        outcome={ending.outcome}
        onLobby={onLobby}
        onHome={onHome}
      />
    );
  }
  return (
    round?.challengeId === challenge.id &&
    challenge.state === 'live' && (
      <LiveChallenge
        client={client}
        challenge={challenge}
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
