import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { elapsedMs, roundLength, shownIndex, type GameEnding, type Loop, type Round } from '@/core';
import { deviceClock } from '@/services/clock';
import { players, type Outcome } from '@/services/players';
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
  /** Null when nothing was answered, so that there are no results to show. */
  onEnded: (outcome: Outcome | null) => void;
}

/** Plays the player's game in progress, at their own pace. */
export function GameScreen(props: Props): ReactNode {
  const [round] = useState(() => players.find(props.playerId)?.round);
  return round && <SelfPacedGame {...props} round={round} />;
}

function SelfPacedGame({ playerId, round, onEnded }: Props & { round: Round }): ReactNode {
  const { loop, send } = useLoop(playerId, round);
  const pause = (): void => send({ type: 'pause' });

  const end = (ending: GameEnding): void => {
    const outcome = players.endRound(playerId, ending);
    if (outcome) onEnded(outcome.game.answered > 0 ? outcome : null);
  };
  const ranOut = useEffectEvent(() => end('finished'));
  useEffect(() => {
    if (loop.stage === 'over') ranOut();
  }, [loop.stage]);

  useSystemBack(pause);
  useEffect(() => {
    const watching = AppState.addEventListener('change', (state) => {
      if (state !== 'active') send({ type: 'pause' });
    });
    return () => watching.remove();
  }, [send]);

  const free = round.format === 'free';
  const number = shownIndex(loop) + 1;
  const total = roundLength(round);
  return (
    <>
      <GameView
        loop={loop}
        send={send}
        teaches
        covered={loop.paused}
        onEscape={pause}
        progress={
          <LilyTrack
            answers={loop.round.answers}
            total={total}
            hopping={loop.stage === 'right'}
            frogAt={loop.stage === 'right' ? number : number - 1}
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
        <PauseDialog onResume={() => send({ type: 'resume' })} onQuit={() => end('abandoned')} />
      )}
    </>
  );
}

function Stopwatch({ loop }: { loop: Loop }): ReactNode {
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
