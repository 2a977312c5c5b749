import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { CHALLENGE_CORRECTION_MS, opponentOf, scoreAnswers, type Round } from '@/core';
import { GameView, useLoop } from '@/features/practice';
import { openLiveLink, type ChallengeDesk, type LiveLink } from '@/services/challenge';
import { deviceClock } from '@/services/clock';
import type { Duel } from '@/services/server';
import {
  Button,
  clockText,
  Dialog,
  Notice,
  Readout,
  RoundButton,
  Row,
  Screen,
  Shore,
  Txt,
  useAction,
  useNow,
  useSystemBack,
  useViewport,
} from '@/ui';
import { t } from '../strings';
import { Countdown } from './Countdown';
import { RaceBars } from './RaceBars';

interface Props {
  desk: ChallengeDesk;
  duel: Duel;
  playerId: string;
  round: Round;
  /** The pupil is leaving, and there is no verdict to show them. */
  onWalkAway: () => void;
  onRefused: () => void;
}

export function LiveChallenge({
  desk,
  duel,
  playerId,
  round,
  onWalkAway,
  onRefused,
}: Props): ReactNode {
  const { loop, send } = useLoop(playerId, round, CHALLENGE_CORRECTION_MS);
  const [asking, setAsking] = useState(false);
  const { low } = useViewport();
  const leaving = useAction();
  const now = useNow(200, desk.now);
  const rivalId = opponentOf(duel, desk.pupilId);
  const rivalAnswered = useStore(desk, (state) => state.progress[rivalId]?.answered ?? 0);
  const [me, rival] = [duel.faces[desk.pupilId]!, duel.faces[rivalId]!];
  const { answers } = loop.round;

  const link = useRef<LiveLink>(null);
  const connect = useEffectEvent(() =>
    openLiveLink({ desk, duel, clock: deviceClock, onRefused }, scoreAnswers(answers)),
  );
  useEffect(() => (link.current = connect()).stop, []);
  useEffect(() => link.current?.report(scoreAnswers(answers)), [answers]);

  const ask = (): void => setAsking(true);
  useSystemBack(() => now >= (duel.startsAt ?? 0) && ask());

  async function leave(): Promise<void> {
    // If the server can't be told, it gives the opponent the win when this device goes silent.
    await desk.answer('leaveChallenge', duel.id).catch(() => {});
    if (desk.getState().duel?.state === 'live') onWalkAway();
  }

  const untilStart = Math.ceil(((duel.startsAt ?? 0) - now) / 1000);
  if (untilStart > 0) return <Countdown seconds={untilStart} topic={duel} faces={[me, rival]} />;

  const secondsLeft = Math.max(0, Math.ceil(((duel.endsAt ?? 0) - now) / 1000));
  const time = clockText(secondsLeft);
  const bars = (
    <RaceBars me={me} rival={rival} answered={answers.length} rivalAnswered={rivalAnswered} />
  );
  const controls = (
    <>
      <RoundButton icon="close" label={t('live.leave')} onPress={ask} />
      <Readout picture="stopwatch" text={time} spoken={t('live.timeLeft', { time })} />
    </>
  );

  return (
    <>
      {loop.stage === 'over' || secondsLeft === 0 ? (
        <Screen column backdrop={!low && <Shore />} header={<Row>{controls}</Row>}>
          {bars}
          <Notice
            mood="happy"
            title={t(loop.stage === 'over' ? 'live.finished' : 'live.timeUp')}
            detail={t('live.waiting')}
          />
        </Screen>
      ) : (
        <GameView loop={loop} send={send} covered={asking} onEscape={ask} progress={bars}>
          {controls}
        </GameView>
      )}
      {asking && (
        <Dialog title={t('live.leaveTitle')} onClose={() => setAsking(false)}>
          <Txt>
            {t(loop.stage === 'over' ? 'live.leaveFinished' : 'live.leaveDetail', {
              name: rival.nickname,
            })}
          </Txt>
          <Button label={t('live.stay')} onPress={() => setAsking(false)} />
          <Button
            hue="white"
            icon="exit"
            label={t('live.confirmLeave')}
            busy={leaving.busy}
            onPress={() => leaving.run(leave)}
          />
        </Dialog>
      )}
    </>
  );
}
