import type { ReactNode } from 'react';
import { takeOffDevice } from '@/services/accounts';
import type { Player } from '@/services/players';
import { Button, Irreversible, Problem, showToast, Txt, useAction } from '@/ui';
import { t } from './strings';

interface Props {
  name: string;
  copies: Player[];
  onDone: () => void;
}

export function TakeClassOff({ name, copies, onDone }: Props): ReactNode {
  const action = useAction();
  const detail = t('takeOff.detail', { count: copies.length });
  const refused = copies.reduce((sum, { ledger }) => sum + ledger.refused.length, 0);

  async function takeOff(): Promise<void> {
    await takeOffDevice(copies.map(({ id }) => id));
    showToast(t('takeOff.done', { name }));
    onDone();
  }

  if (refused > 0) {
    const warning = `${detail} ${t('takeOff.refused', { count: refused })}`;
    return <Irreversible warning={warning} label={t('takeOff.submit')} work={takeOff} />;
  }
  return (
    <>
      <Txt>{detail}</Txt>
      <Problem text={action.problem} />
      <Button
        icon="exit"
        label={t('takeOff.submit')}
        busy={action.busy}
        onPress={() => action.run(takeOff)}
      />
    </>
  );
}
