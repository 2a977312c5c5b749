import { useState, type ReactNode } from 'react';
import { savePin, signOutAdult, useLock } from '@/services/accounts';
import { PillButton, useAction, useSystemBack } from '@/ui';
import { t } from '../strings';
import { DigitsScreen } from './DigitsScreen';

const finish = (): void => useLock.setState({ freshSignIn: false });

export function PinSetup({ hasPin }: { hasPin: boolean }): ReactNode {
  const [first, setFirst] = useState<string | null>(null);
  const [mismatched, setMismatched] = useState(false);
  const action = useAction();

  // An adult can't stay signed in on a device with no PIN.
  const back = hasPin ? finish : () => action.run(signOutAdult);
  useSystemBack(back);

  function enter(pin: string): void {
    if (pin === first) return action.run(() => savePin(pin).then(finish));
    setMismatched(first !== null);
    setFirst(first === null ? pin : null);
  }

  return (
    <DigitsScreen
      title={t('pin.title')}
      prompt={t(first === null ? 'pin.choose' : 'pin.repeat')}
      note={t('pin.why')}
      problem={action.problem ?? (mismatched ? t('pin.mismatch') : null)}
      secret
      onEntered={enter}
      onBack={back}
    >
      {hasPin && <PillButton label={t('pin.keep')} onPress={finish} />}
    </DigitsScreen>
  );
}
