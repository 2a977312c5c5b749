import type { ReactNode } from 'react';
import { callAsAdult } from '@/services/accounts';
import { Button, Problem, Replies, Txt, useAction } from '@/ui';
import { t } from './strings';

interface Props {
  call: 'renewCode' | 'endCode';
  classId: string;
  detail: string;
  label: string;
  onClose: () => void;
}

/** Asks before a working code is given up, and stays until the server has answered. */
export function CodeQuestion({ call, classId, detail, label, onClose }: Props): ReactNode {
  const action = useAction();
  const send = () => callAsAdult(call, { classId }).then(onClose);
  return (
    <>
      <Txt>{detail}</Txt>
      <Problem text={action.problem} />
      <Replies>
        <Button label={label} busy={action.busy} onPress={() => action.run(send)} />
        {!action.busy && <Button hue="white" label={t('code.keep')} onPress={onClose} />}
      </Replies>
    </>
  );
}
