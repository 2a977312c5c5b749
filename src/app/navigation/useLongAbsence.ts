import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { deviceClock } from '@/services/clock';

const LONG_MS = 5 * 60_000;

/** Calls back when the app returns from five minutes or more in the background. */
export function useLongAbsence(onReturn: () => void): void {
  const returned = useEffectEvent(onReturn);
  useEffect(() => {
    // By the date, because the monotonic clock can stand still while a phone sleeps.
    let leftAt: number | null = null;
    const watching = AppState.addEventListener('change', (state) => {
      if (state === 'background') leftAt ??= deviceClock.now();
      if (state !== 'active') return;
      if (leftAt !== null && Math.abs(deviceClock.now() - leftAt) >= LONG_MS) returned();
      leftAt = null;
    });
    return () => watching.remove();
  }, []);
}
