import { useState, type ReactNode } from 'react';
import { useSystemBack } from '../layout/useSystemBack';
import { Dialog } from './Dialog';
import { StakeQuestion } from './StakeQuestion';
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
      <StakeQuestion stake="unsaved" onStay={() => setAsking(false)} onLeave={onLeave} />
    </Dialog>
  );
  return { back, question };
}
