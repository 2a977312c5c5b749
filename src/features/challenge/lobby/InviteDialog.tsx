import { useState, type ReactNode } from 'react';
import { offeredTopic, type Topic } from '@/core';
import { SavedGameNotice } from '@/features/practice';
import type { ChallengeClient } from '@/services/challenge';
import { players } from '@/services/players';
import type { Classmate } from '@/services/server';
import { Button, Dialog, Problem, TopicPicker, useAction } from '@/ui';
import { t } from '../strings';

interface Props {
  client: ChallengeClient;
  mate: Classmate;
  starting: Topic;
  onClose: () => void;
}

export function InviteDialog({ client, mate, starting, onClose }: Props): ReactNode {
  const [topic, setTopic] = useState(() => offeredTopic(starting));
  const action = useAction();
  const send = (): void => action.run(() => client.invite(mate.id, topic).then(onClose));

  return (
    <Dialog
      named
      title={t('lobby.challengeName', { name: mate.nickname })}
      onClose={onClose}
      footer={
        <>
          <SavedGameNotice player={players.findPupil(client.pupilId)} />
          <Problem text={action.problem} />
          <Button icon="flash" label={t('lobby.send')} busy={action.busy} onPress={send} />
        </>
      }
    >
      <TopicPicker topic={topic} onChange={setTopic} />
    </Dialog>
  );
}
