import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import {
  elapsedMs,
  friendsOf,
  roundLength,
  shownIndex,
  type GameEnding,
  type Round,
  type ShownLoop,
} from '@/core';
import { deviceClock } from '@/services/clock';
import { players, type Outcome, type Player } from '@/services/players';
import {
  clockText,
  PillButton,
  Readout,
  RoundButton,
  useNow,
  useSystemBack,
  useViewport,
  words,
} from '@/ui';
import { t } from '../strings';
import { GameView } from './GameView';
import { LilyTrack } from './LilyTrack';
import { PauseDialog } from './PauseDialog';
import { useLoop } from './useLoop';

interface Props {
  playerId: string;
  /** A game that a reload or an address opened waits, since the pupil may not be ready. */
  reopened: boolean;
  /** Null when nothing was answered, so that there are no results to show. */
  onEnded: (outcome: Outcome | null) => void;
}

/** Plays the player's game in progress, at their own pace. */
export function GameScreen({ playerId, ...rest }: Props): ReactNode {
  const [player] = useState(() => players.find(playerId));
  return player?.round && <SelfPacedGame player={player} round={player.round} {...rest} />;
}

interface GameProps extends Omit<Props, 'playerId'> {
  player: Player;
  round: Round;
}

function SelfPacedGame({ player, round, reopened, onEnded }: GameProps): ReactNode {
  const game = useLoop(player.id, round);
  const { loop, send } = game;
  const { outfitId } = player.profile;
  const [friends] = useState(() => friendsOf(player.ledger.summary.recall));
  const pause = (): void => send({ type: 'pause' });

  const end = (ending: GameEnding): void => {
    const outcome = players.endRound(player.id, ending);
    if (outcome) onEnded(outcome.game.answered > 0 ? outcome : null);
  };
  const ranOut = useEffectEvent(() => end('finished'));
  useEffect(() => {
    if (loop.stage === 'over') ranOut();
  }, [loop.stage]);

  const [returning, setReturning] = useState(reopened);
  useEffect(() => {
    if (returning) send({ type: 'pause' });
  }, [returning, send]);
  const resume = (): void => {
    setReturning(false);
    send({ type: 'resume' });
  };

  useSystemBack(pause);
  useEffect(() => {
    const watching = AppState.addEventListener('change', (state) => {
      if (state !== 'active') send({ type: 'pause' });
    });
    return () => watching.remove();
  }, [send]);

  const { stage } = loop;
  const { answers } = loop.round;
  const free = round.format === 'free';
  const number = shownIndex(loop) + 1;
  const total = roundLength(round);
  return (
    <>
      <GameView
        game={game}
        teaches
        covered={loop.paused}
        onEscape={pause}
        progress={
          <LilyTrack
            answers={answers}
            total={total}
            outfit={outfitId}
            friend={friends.includes(round.level) ? round.level : friends.at(-1)}
            hopping={stage === 'right'}
            frogAt={answers.length - Number(stage === 'correction')}
          />
        }
      >
        <RoundButton icon="pause" label={t('game.pause')} onPress={pause} />
        {free ? (
          <Readout text={t('game.shortNumber', { number })} spoken={t('game.number', { number })} />
        ) : (
          <Readout
            text={words('outOf', { part: number, whole: total })}
            spoken={t('game.numberOf', { number, total })}
          />
        )}
        {free && <PillButton hue="gold" label={t('game.finish')} onPress={() => end('finished')} />}
        {round.timer && <Stopwatch loop={loop} />}
      </GameView>
      {loop.paused && (
        <PauseDialog
          outfit={outfitId}
          returning={returning}
          onResume={resume}
          onQuit={() => end('abandoned')}
        />
      )}
    </>
  );
}

function Stopwatch({ loop }: { loop: ShownLoop }): ReactNode {
  const { tight } = useViewport();
  const time = clockText(Math.floor(elapsedMs(loop, useNow(250, deviceClock.monotonic)) / 1000));
  return (
    <Readout
      picture={tight ? undefined : 'stopwatch'}
      text={time}
      spoken={t('game.time', { time })}
    />
  );
}
