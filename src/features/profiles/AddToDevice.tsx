import { useState, type ReactNode } from 'react';
import { addToDevice } from '@/services/accounts';
import { Button, Meter, Problem, showToast, Txt, useAction } from '@/ui';
import { t } from './strings';

interface Props {
  whom: Parameters<typeof addToDevice>[0];
  explanation: string;
  onDone: () => void;
}

/** Signs one pupil or a whole class in on this device, showing how far it has come. */
export function AddToDevice({ whom, explanation, onDone }: Props): ReactNode {
  const action = useAction();
  const [progress, setProgress] = useState<{ done: number; total: number } | null>(null);
  const label = action.busy && progress ? t('device.progress', progress) : t('device.add');

  async function add(): Promise<void> {
    await addToDevice(whom, (done, total) => setProgress({ done, total }));
    showToast(t('device.added'));
    onDone();
  }

  return (
    <>
      <Txt>{explanation}</Txt>
      {progress && <Meter hue="green" label={label} value={progress.done} most={progress.total} />}
      <Problem text={action.problem} />
      <Button
        icon="phone-portrait"
        label={label}
        busy={action.busy}
        onPress={() => action.run(add)}
      />
    </>
  );
}
