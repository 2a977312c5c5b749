import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import {
  isAdultBirthYear,
  pinRecord,
  secondsLocked,
  signInWithGoogle,
  tryPin,
  useLock,
} from '@/services/accounts';
import { deviceClock } from '@/services/clock';
import { PillButton, useAction, useNow } from '@/ui';
import { t } from '../strings';
import { DigitsScreen } from './DigitsScreen';

/** Asks for the PIN or, on a device that has none yet, for a year of birth. */
export function GrownUpsCheck({ onBack }: { onBack: () => void }): ReactNode {
  const { hash, lockedAt } = useStore(pinRecord);
  const [missed, setMissed] = useState(false);
  const signIn = useAction();
  const seconds = secondsLocked(lockedAt, useNow(1000));
  const hasPin = hash !== null;

  async function check(digits: string): Promise<void> {
    signIn.clear();
    const passed = hasPin
      ? await tryPin(digits, deviceClock.now())
      : isAdultBirthYear(Number(digits), deviceClock.now());
    setMissed(!passed);
    useLock.setState({ passed });
  }

  const miss = missed ? t(hasPin ? 'check.wrongPin' : 'check.wrongYear') : null;
  return (
    <DigitsScreen
      title={t('check.title')}
      prompt={t(hasPin ? 'check.askPin' : 'check.askYear')}
      note={hasPin ? undefined : t('check.yearNote')}
      problem={signIn.problem ?? (seconds > 0 ? t('check.locked', { seconds }) : miss)}
      secret={hasPin}
      onEntered={(digits) => void check(digits)}
      onBack={onBack}
    >
      {hasPin && (
        <PillButton
          icon="logo-google"
          label={t('check.forgot')}
          busy={signIn.busy}
          onPress={() => signIn.run(signInWithGoogle)}
        />
      )}
    </DigitsScreen>
  );
}
