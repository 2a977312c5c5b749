import { useState, type ReactNode } from 'react';
import { Button } from '../controls/Button';
import { useSystemBack } from '../layout/useSystemBack';
import { Txt } from '../text/Txt';
import { Dialog } from './Dialog';
import { stakeText } from './stakes';

/** Going back from a form that has unsaved changes asks first. Draw `question` in the screen. */
export function useLeaveQuestion(
  unsaved: boolean,
  onLeave: () => void,
): { back: () => void; question: ReactNode } {
  const [asking, setAsking] = useState(false);
  const back = (): void => (unsaved ? setAsking(true) : onLeave());
  useSystemBack(back, unsaved);

  const question = asking && (
    <Dialog title={stakeText('unsaved.title')} onClose={() => setAsking(false)}>
      <Txt>{stakeText('unsaved.detail')}</Txt>
      <Button label={stakeText('unsaved.stay')} onPress={() => setAsking(false)} />
      <Button hue="white" label={stakeText('unsaved.leave')} onPress={onLeave} />
    </Dialog>
  );
  return { back, question };
}
