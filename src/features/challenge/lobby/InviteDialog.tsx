import { useState, type ReactNode } from 'react';
import type { Topic } from '@/core';
import type { ChallengeClient } from '@/services/challenge';
import type { Pupil } from '@/services/server';
import { Button, Dialog, LevelPicker, OperationPicker, Problem, useAction } from '@/ui';
import { t } from '../strings';

interface Props {
  client: ChallengeClient;
  mate: Pupil;
  starting: Topic;
  onClose: () => void;
}

export function InviteDialog({ client, mate, starting, onClose }: Props): ReactNode {
  const [operation, setOperation] = useState(starting.operation);
  const [level, setLevel] = useState(starting.level);
  const action = useAction();
  const send = (): void =>
    action.run(() => client.invite(mate.id, { operation, level }).then(onClose));

  return (
    <Dialog named title={t('lobby.challengeName', { name: mate.nickname })} onClose={onClose}>
      <OperationPicker operation={operation} onChange={setOperation} />
      <LevelPicker operation={operation} level={level} onChange={setLevel} />
      <Problem text={action.problem} />
      <Button icon="flash" label={t('lobby.send')} busy={action.busy} onPress={send} />
    </Dialog>
  );
}
