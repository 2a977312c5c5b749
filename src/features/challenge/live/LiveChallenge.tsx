import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { CHALLENGE_CORRECTION_MS, opponentOf, scoreAnswers, type Round } from '@/core';
import { GameView, useLoop } from '@/features/practice';
import { openProgressFeed, type ChallengeClient, type ProgressFeed } from '@/services/challenge';
import { deviceClock } from '@/services/clock';
import { logAs } from '@/services/errors';
import type { ClassChallenge } from '@/services/server';
import {
  Button,
  clockText,
  Dialog,
  EmptyState,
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
  client: ChallengeClient;
  challenge: ClassChallenge;
  playerId: string;
  round: Round;
  /** The pupil is leaving, and there is no verdict to show them. */
  onWalkAway: () => void;
  onRefused: () => void;
}

export function LiveChallenge({
  client,
  challenge,
  playerId,
  round,
  onWalkAway,
  onRefused,
}: Props): ReactNode {
  const game = useLoop(playerId, round, CHALLENGE_CORRECTION_MS);
  const { loop } = game;
  const [asking, setAsking] = useState(false);
  const { low } = useViewport();
  const leaving = useAction();
  const now = useNow(200, client.now);
  const rivalId = opponentOf(challenge, client.pupilId);
  const rivalAnswered = useStore(client, (state) => state.progress[rivalId]?.answered ?? 0);
  const [me, rival] = [challenge.faces[client.pupilId]!, challenge.faces[rivalId]!];
  const { answers } = loop.round;

  const feed = useRef<ProgressFeed>(null);
  const connect = useEffectEvent(() =>
    openProgressFeed({ client, challenge, clock: deviceClock, onRefused }, scoreAnswers(answers)),
  );
  useEffect(() => (feed.current = connect()).stop, []);
  useEffect(() => feed.current?.report(scoreAnswers(answers)), [answers]);

  const ask = (): void => setAsking(true);
  useSystemBack(() => now >= (challenge.startsAt ?? 0) && ask());

  async function leave(): Promise<void> {
    // If the server can't be told, it gives the opponent the win when this device goes silent.
    await client.answer('leaveChallenge', challenge.id).catch(logAs('leaving a challenge'));
    if (client.getState().challenge?.state === 'live') onWalkAway();
  }

  const untilStart = Math.ceil(((challenge.startsAt ?? 0) - now) / 1000);
  if (untilStart > 0)
    return <Countdown seconds={untilStart} topic={challenge} faces={[me, rival]} />;

  const secondsLeft = Math.max(0, Math.ceil(((challenge.endsAt ?? 0) - now) / 1000));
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
          <EmptyState
            mood="happy"
            title={t(loop.stage === 'over' ? 'live.finished' : 'live.timeUp')}
            detail={t('live.waiting')}
          />
        </Screen>
      ) : (
        <GameView game={game} covered={asking} onEscape={ask} progress={bars}>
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
