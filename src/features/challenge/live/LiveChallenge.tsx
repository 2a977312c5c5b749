import { useState, type ReactNode } from 'react';
import { CHALLENGE_CORRECTION_MS, isComplete, opponentOf, type Round } from '@/core';
import { GameView, useLoop } from '@/features/practice';
import type { Racing } from '@/services/challenge';
import { deviceClock } from '@/services/clock';
import { logAs } from '@/services/errors';
import type { ClassChallenge } from '@/services/server';
import {
  clockText,
  Dialog,
  Readout,
  RoundButton,
  Txt,
  useAction,
  useNow,
  useSystemBack,
} from '@/ui';
import { StayOrLeave } from '../StayOrLeave';
import { t } from '../strings';
import { Countdown } from './Countdown';
import { FinishLine } from './FinishLine';
import { RaceLanes } from './RaceLanes';

interface Props {
  racing: Racing;
  challenge: ClassChallenge;
  round: Round;
}

/** How long leaving waits for its verdict. Failing that, the forfeit is sent from Home. */
const LEAVING_MS = 3000;

export function LiveChallenge({ racing, challenge, round }: Props): ReactNode {
  const game = useLoop(racing.profileId, round, CHALLENGE_CORRECTION_MS);
  const { loop } = game;
  const [asking, setAsking] = useState(false);
  const leaving = useAction();
  const now = useNow(200, racing.now);
  const me = challenge.faces[racing.pupilId]!;
  const rival = challenge.faces[opponentOf(challenge, racing.pupilId)]!;

  async function forfeit(): Promise<void> {
    const told = racing.answer('leaveChallenge', challenge.id).catch(logAs('leaving a challenge'));
    await Promise.race([told, deviceClock.sleep(LEAVING_MS)]);
    racing.leave(challenge);
  }

  const untilStart = Math.ceil((challenge.startsAt! - now) / 1000);
  const ask = (): void => setAsking(true);
  useSystemBack(() => untilStart <= 0 && ask());
  if (untilStart > 0)
    return <Countdown seconds={untilStart} topic={challenge} me={me} rival={rival} />;

  const secondsLeft = Math.max(0, Math.ceil((challenge.endsAt! - now) / 1000));
  const time = clockText(secondsLeft);
  const lanes = { racing, challenge, answered: loop.round.answers.length };
  const controls = (
    <>
      <RoundButton icon="close" label={t('live.leave')} onPress={ask} />
      <Readout picture="stopwatch" text={time} spoken={t('live.timeLeft', { time })} />
    </>
  );
  const onlyWaiting = isComplete(loop.round) || secondsLeft === 0;

  return (
    <>
      {loop.stage === 'over' || secondsLeft === 0 ? (
        <FinishLine {...lanes}>{controls}</FinishLine>
      ) : (
        <GameView game={game} covered={asking} onEscape={ask} progress={<RaceLanes {...lanes} />}>
          {controls}
        </GameView>
      )}
      {asking && (
        <Dialog title={t('live.leaveTitle')} onClose={() => setAsking(false)}>
          <Txt>
            {t(onlyWaiting ? 'live.leaveFinished' : 'live.leaveDetail', { name: rival.nickname })}
          </Txt>
          <StayOrLeave
            busy={leaving.busy}
            onStay={() => setAsking(false)}
            onLeave={() => (onlyWaiting ? racing.leave(challenge) : leaving.run(forfeit))}
          />
        </Dialog>
      )}
    </>
  );
}
