import { useEffect, useReducer, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { localDay, type Day } from '@/core';
import { deviceClock } from '@/services/clock';

/** Calls back at each interval, and whenever the time may have leapt. */
function followTime(everyMs: number, onChange: () => void): () => void {
  const timer = setInterval(onChange, everyMs);
  const waking = AppState.addEventListener('change', onChange);
  const stopFollowing = deviceClock.correction.subscribe(onChange);
  return () => {
    clearInterval(timer);
    waking.remove();
    stopFollowing();
  };
}

/** The time as of this render, with another render at each interval. For clocks and countdowns. */
export function useNow(everyMs: number, read: () => number = deviceClock.now): number {
  const [, tick] = useReducer((ticks: number) => ticks + 1, 0);
  useEffect(() => followTime(everyMs, tick), [everyMs]);
  return read();
}

// One timer set for midnight would be wrong after sleep, or a change of clock or time zone.
const followDay = (onChange: () => void): (() => void) => followTime(10_000, onChange);

/** Today, with another render only when the day changes. */
export function useToday(): Day {
  return useSyncExternalStore(followDay, () => localDay(deviceClock.now()));
}
