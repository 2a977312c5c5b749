import { useEffect, type ReactNode } from 'react';
import { INVITE_MS, opponentOf } from '@/core';
import type { ChallengeDesk } from '@/services/challenge';
import { buzz } from '@/services/haptics';
import type { Duel } from '@/services/server';
import { playSound } from '@/services/sound';
import {
  Avatar,
  Button,
  Card,
  Column,
  Meter,
  PillButton,
  Problem,
  Readout,
  Row,
  showToast,
  space,
  topicText,
  Txt,
  useAction,
  useAnnouncement,
  useNow,
  useViewport,
} from '@/ui';
import { t } from '../strings';
import { useDesk, useLatestDuel } from '../useDesk';

/** The invite that is waiting, sent or received, on whichever tab is open. */
export function InviteBanner(): ReactNode {
  const desk = useDesk();
  const duel = useLatestDuel();

  useEffect(
    () =>
      desk?.subscribe(({ duel: now }, { duel: before }) => {
        if (!now || before?.id !== now.id || before.state !== 'invited') return;
        const name = now.faces[now.toPupil]!.nickname;
        if (now.state === 'expired') showToast(t('invite.expired'), 'news');
        if (now.state === 'declined' && now.fromPupil === desk.pupilId)
          showToast(t('invite.declined', { name }), 'news');
      }),
    [desk],
  );

  return desk && duel?.state === 'invited' && <Invite key={duel.id} desk={desk} duel={duel} />;
}

function Invite({ desk, duel }: { desk: ChallengeDesk; duel: Duel }): ReactNode {
  const { wide } = useViewport();
  const [accepting, refusing] = [useAction(), useAction()];
  const leftMs = Math.min(INVITE_MS, duel.expiresAt - useNow(250, desk.now));
  const seconds = Math.ceil(leftMs / 1000);
  const received = duel.toPupil === desk.pupilId;
  const { nickname: name, avatarId } = duel.faces[opponentOf(duel, desk.pupilId)]!;
  const headline = t(received ? 'invite.from' : 'invite.to', { name });
  const ringing = received && leftMs > 0;

  useAnnouncement(leftMs > 0 ? headline : null);
  useEffect(() => {
    if (!ringing) return;
    playSound('invite');
    buzz('reward');
  }, [ringing]);

  if (leftMs <= 0) return null;
  const refuse = (): void =>
    refusing.run(() => desk.answer(received ? 'declineInvite' : 'cancelInvite', duel.id));
  const answers = received ? (
    <Row>
      <Button
        grow={!wide}
        icon="flash"
        label={t('invite.accept')}
        busy={accepting.busy}
        onPress={() => accepting.run(() => desk.answer('acceptInvite', duel.id))}
      />
      <Button grow hue="white" label={t('invite.decline')} busy={refusing.busy} onPress={refuse} />
    </Row>
  ) : (
    <PillButton hue="white" label={t('invite.cancel')} busy={refusing.busy} onPress={refuse} />
  );

  return (
    <Card testID="invite" hue="gold" gap="sm" style={{ padding: space.gap }}>
      <Row gap="gap">
        <Avatar id={avatarId} size={52} />
        <Column grow gap="none" role="alert">
          <Txt look="strong">{headline}</Txt>
          <Txt look="small" soft>
            {topicText(duel)}
          </Txt>
        </Column>
        <Readout
          text={t('invite.seconds', { seconds })}
          spoken={t('invite.secondsLeft', { seconds })}
        />
        {wide && answers}
      </Row>
      <Meter
        hue="gold"
        label={t('invite.secondsLeft', { seconds })}
        value={leftMs}
        most={INVITE_MS}
      />
      <Problem text={accepting.problem ?? refusing.problem} />
      {!wide && answers}
    </Card>
  );
}
