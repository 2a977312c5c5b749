import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { INVITE_MS, isKnownTopic, opponentOf, topicLabel } from '@/core';
import type { Racing } from '@/services/challenge';
import { buzz } from '@/services/haptics';
import type { Player } from '@/services/players';
import type { ClassChallenge } from '@/services/server';
import { playSound } from '@/services/sound';
import {
  Avatar,
  Button,
  Card,
  clamp,
  Column,
  Dialog,
  Meter,
  PillButton,
  Problem,
  Readout,
  Row,
  space,
  Txt,
  UpdateNeeded,
  useAction,
  useAnnouncement,
  useNow,
  useViewport,
} from '@/ui';
import { Racer } from '../Racer';
import { useAskFirst } from '../savedGame';
import { t } from '../strings';

interface Props {
  player: Player;
  racing: Racing;
  invite: ClassChallenge;
  /** For a narrow column, on a screen that has frogs of its own. */
  compact?: boolean;
}

export function InviteCard({ player, racing, invite, compact }: Props): ReactNode {
  const { wide, tight } = useViewport();
  const [accepting, refusing] = [useAction(), useAction()];
  const leftMs = clamp(0, invite.expiresAt - useNow(250, racing.now), INVITE_MS);
  const seconds = Math.ceil(leftMs / 1000);
  const received = invite.toPupil === racing.pupilId;
  const face = invite.faces[opponentOf(invite, racing.pupilId)]!;
  const headline = t(received ? 'invite.from' : 'invite.to', { name: face.nickname });
  const playable = isKnownTopic(invite);
  const oneRow = wide && !compact;

  useAnnouncement(headline);
  useEffect(() => {
    if (!received) return;
    playSound('invite');
    buzz('reward');
  }, [received]);

  const accept = (): void => accepting.run(() => racing.accept(invite));
  const refuse = (): void =>
    refusing.run(() => racing.answer(received ? 'declineInvite' : 'cancelInvite', invite.id));
  const { start, dismiss, question } = useAskFirst(player, accept, refuse);

  const answers = received ? (
    <Row wrap={!oneRow}>
      {playable && (
        <Button
          grow={!oneRow}
          icon={tight ? undefined : 'flash'}
          label={t('invite.accept')}
          busy={accepting.busy}
          onPress={start}
        />
      )}
      <Button
        grow={!oneRow}
        hue="white"
        label={t('invite.decline')}
        busy={refusing.busy}
        onPress={refuse}
      />
    </Row>
  ) : (
    <PillButton hue="white" label={t('invite.cancel')} busy={refusing.busy} onPress={refuse} />
  );

  return (
    <Card testID="invite" hue="gold" gap="sm" style={styles.card}>
      <Row>
        {!compact && (
          <View>
            <Racer rival face={face} mood={received ? 'waving' : 'thinking'} size={44} />
            <View style={styles.avatar}>
              <Avatar id={face.avatarId} size={26} />
            </View>
          </View>
        )}
        <Column grow gap="none" role="alert">
          <Txt look="strong">{headline}</Txt>
          <Txt look="small" soft>
            {topicLabel(invite)}
          </Txt>
        </Column>
        <Readout
          text={t('invite.seconds', { seconds })}
          spoken={t('invite.secondsLeft', { seconds })}
        />
        {oneRow && answers}
      </Row>
      <Meter
        hue="gold"
        label={t('invite.secondsLeft', { seconds })}
        value={leftMs}
        most={INVITE_MS}
      />
      {!playable && <UpdateNeeded />}
      <Problem text={accepting.problem ?? refusing.problem} />
      {!oneRow && answers}
      {question && (
        <Dialog title={t('saved.title')} onClose={dismiss}>
          {question}
        </Dialog>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.gap },
  avatar: { position: 'absolute', left: -space.xs, bottom: 0 },
});
