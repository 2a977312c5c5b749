import { useState, type ReactNode } from 'react';
import { Button } from '../controls/Button';
import { useSystemBack } from '../layout/useSystemBack';
import { addStrings } from '../text/strings';
import { Txt } from '../text/Txt';
import { Dialog } from './Dialog';

const t = addStrings('leaving', {
  title: 'Leave without saving?',
  detail: 'What you have entered here will be lost.',
  stay: 'Keep editing',
  leave: 'Discard',
});

/** Going back from a form that has unsaved changes asks first. Draw `question` in the screen. */
export function useLeaveQuestion(
  unsaved: boolean,
  onLeave: () => void,
): { back: () => void; question: ReactNode } {
  const [asking, setAsking] = useState(false);
  const back = (): void => (unsaved ? setAsking(true) : onLeave());
  useSystemBack(back, unsaved);

  const question = asking && (
    <Dialog title={t('title')} onClose={() => setAsking(false)}>
      <Txt>{t('detail')}</Txt>
      <Button label={t('stay')} onPress={() => setAsking(false)} />
      <Button hue="white" label={t('leave')} onPress={onLeave} />
    </Dialog>
  );
  return { back, question };
}
