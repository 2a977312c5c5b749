import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { opponentOf } from '@/core';
import { entryOf, type Player } from '@/services/players';
import { PondBackdrop, Screen } from '@/ui';
import { LiveChallenge } from './live/LiveChallenge';
import { ChallengeResult } from './result/ChallengeResult';
import { mustAskFirst, SavedGameOrRace } from './savedGame';
import { callingEntry, onChallengeScreen } from './useChallenges';
import { useLatestChallenge, useRacing } from './useRacing';

interface Props {
  player: Player;
  onLobby: () => void;
  onHome: () => void;
}

/** A challenge from its countdown to its result, and then any rematch. */
export function ChallengeScreen({ player, onLobby, onHome }: Props): ReactNode {
  const racing = useRacing(player);
  const latest = useLatestChallenge(racing);
  const calling = callingEntry(player, latest);
  const [id, setId] = useState(calling?.id);
  if (calling && !calling.result && calling.id !== id) setId(calling.id);

  const { round } = player;
  const entry = entryOf(player, id);
  const live = latest?.state === 'live' && latest.id === id && calling === entry ? latest : null;
  const asking = mustAskFirst(player);
  useEffect(() => {
    if (live && !asking) racing?.play(live);
  }, [racing, live, asking]);

  const walkedAway = !live && !entry?.result;
  const leave = useEffectEvent(onLobby);
  useEffect(() => {
    if (walkedAway) leave();
  }, [walkedAway]);

  useEffect(() => {
    onChallengeScreen.setState(true);
    return () => onChallengeScreen.setState(false);
  }, []);

  if (entry?.result) {
    return (
      <ChallengeResult
        key={id}
        player={player}
        entry={entry}
        result={entry.result}
        onHome={onHome}
      />
    );
  }
  if (!live || !racing) return null;
  if (round?.challengeId === live.id)
    return <LiveChallenge key={id} racing={racing} challenge={live} round={round} />;

  return (
    <Screen fixed backdrop={<PondBackdrop level={live.level} horizon="56%" zoom={1} />}>
      {asking && (
        <SavedGameOrRace
          player={player}
          rival={live.faces[opponentOf(live, racing.pupilId)]!.nickname}
          onRace={() => racing.play(live)}
          onKeep={() => racing.leave(live)}
        />
      )}
    </Screen>
  );
}
