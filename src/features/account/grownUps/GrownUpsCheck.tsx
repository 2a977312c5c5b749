import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import {
  hasPin,
  passCheck,
  pinRecord,
  recoverPin,
  secondsLocked,
  tryDigits,
} from '@/services/accounts';
import { PillButton, Problem, useAction, useNow } from '@/ui';
import { t } from '../strings';
import { DigitsScreen } from './DigitsScreen';

/** Asks for the PIN or, on a device that has none yet, for a year of birth. */
export function GrownUpsCheck({ onBack }: { onBack: () => void }): ReactNode {
  const byPin = hasPin(useStore(pinRecord));
  const [missed, setMissed] = useState(false);
  const signIn = useAction();
  const seconds = useNow(1000, secondsLocked);

  async function check(digits: string): Promise<void> {
    signIn.clear();
    const passed = await tryDigits(digits);
    setMissed(!passed && secondsLocked() === 0);
    if (passed) passCheck();
  }

  const miss = missed && !signIn.problem ? t(byPin ? 'check.wrongPin' : 'check.wrongYear') : null;
  return (
    <DigitsScreen
      title={t('check.title')}
      prompt={t(byPin ? 'check.askPin' : 'check.askYear')}
      note={byPin ? undefined : t('check.yearNote')}
      problem={seconds > 0 ? t('check.locked', { seconds }) : miss}
      secret={byPin}
      onEntered={(digits) => void check(digits)}
      onBack={onBack}
    >
      <Problem text={signIn.problem} />
      {byPin && (
        <PillButton
          icon="logo-google"
          label={t('check.forgot')}
          busy={signIn.busy}
          onPress={() => signIn.run(recoverPin)}
        />
      )}
    </DigitsScreen>
  );
}
