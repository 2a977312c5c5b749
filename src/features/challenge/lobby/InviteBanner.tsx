import { useEffect, type ReactNode } from 'react';
import { INVITE_MS, isKnownTopic, opponentOf, topicLabel } from '@/core';
import { SavedGameNotice } from '@/features/practice';
import type { ChallengeClient } from '@/services/challenge';
import { buzz } from '@/services/haptics';
import { players } from '@/services/players';
import type { ClassChallenge } from '@/services/server';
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
  Txt,
  UpdateNeeded,
  useAction,
  useAnnouncement,
  useNow,
  useViewport,
} from '@/ui';
import { t } from '../strings';
import { useChallengeClient, useLatestChallenge } from '../useChallenges';

/** The invite that is waiting, sent or received, on whichever tab is open. */
export function InviteBanner(): ReactNode {
  const client = useChallengeClient();
  const challenge = useLatestChallenge();

  useEffect(
    () =>
      client?.subscribe(({ challenge: now }, { challenge: before }) => {
        if (!now || before?.id !== now.id || before.state !== 'invited') return;
        const name = now.faces[now.toPupil]!.nickname;
        if (now.state === 'expired') showToast(t('invite.expired'), 'news');
        if (now.state === 'declined' && now.fromPupil === client.pupilId)
          showToast(t('invite.declined', { name }), 'news');
      }),
    [client],
  );

  return (
    client &&
    challenge?.state === 'invited' && (
      <Invite key={challenge.id} client={client} challenge={challenge} />
    )
  );
}

function Invite({
  client,
  challenge,
}: {
  client: ChallengeClient;
  challenge: ClassChallenge;
}): ReactNode {
  const { wide } = useViewport();
  const [accepting, refusing] = [useAction(), useAction()];
  const leftMs = Math.min(INVITE_MS, challenge.expiresAt - useNow(250, client.now));
  const seconds = Math.ceil(leftMs / 1000);
  const received = challenge.toPupil === client.pupilId;
  const { nickname: name, avatarId } = challenge.faces[opponentOf(challenge, client.pupilId)]!;
  const headline = t(received ? 'invite.from' : 'invite.to', { name });
  const playable = isKnownTopic(challenge);
  const ringing = received && leftMs > 0;

  useAnnouncement(leftMs > 0 ? headline : null);
  useEffect(() => {
    if (!ringing) return;
    playSound('invite');
    buzz('reward');
  }, [ringing]);

  if (leftMs <= 0) return null;
  const refuse = (): void =>
    refusing.run(() => client.answer(received ? 'declineInvite' : 'cancelInvite', challenge.id));
  const answers = received ? (
    <Row>
      {playable && (
        <Button
          grow={!wide}
          icon="flash"
          label={t('invite.accept')}
          busy={accepting.busy}
          onPress={() => accepting.run(() => client.accept(challenge))}
        />
      )}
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
            {topicLabel(challenge)}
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
      {!playable && <UpdateNeeded />}
      {received && playable && <SavedGameNotice player={players.findPupil(client.pupilId)} />}
      <Problem text={accepting.problem ?? refusing.problem} />
      {!wide && answers}
    </Card>
  );
}
