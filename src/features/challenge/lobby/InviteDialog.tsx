import { useState, type ReactNode } from 'react';
import { offeredTopic, type Topic } from '@/core';
import type { Racing } from '@/services/challenge';
import type { Player } from '@/services/players';
import type { Classmate } from '@/services/server';
import { Button, Dialog, TopicPicker, useAction } from '@/ui';
import { useAskFirst } from '../savedGame';
import { t } from '../strings';

interface Props {
  player: Player;
  racing: Racing;
  mate: Classmate;
  starting: Topic;
  onClose: () => void;
}

export function InviteDialog({ player, racing, mate, starting, onClose }: Props): ReactNode {
  const [topic, setTopic] = useState(() => offeredTopic(starting));
  const action = useAction();
  const send = (): void => action.run(() => racing.invite(mate.id, topic).then(onClose));
  const { start, dismiss, question } = useAskFirst(player, send, onClose);

  if (question) {
    return (
      <Dialog title={t('saved.title')} onClose={dismiss}>
        {question}
      </Dialog>
    );
  }
  return (
    <Dialog
      named
      title={t('lobby.challengeName', { name: mate.nickname })}
      onClose={onClose}
      problem={action.problem}
      action={<Button icon="flash" label={t('lobby.send')} busy={action.busy} onPress={start} />}
    >
      <TopicPicker topic={topic} onChange={setTopic} />
    </Dialog>
  );
}
