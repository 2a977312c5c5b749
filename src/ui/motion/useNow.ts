import { useEffect, useReducer } from 'react';

/** The time as of this render, with another render at each interval. For clocks and countdowns. */
export function useNow(everyMs: number, read: () => number = Date.now): number {
  const [, tick] = useReducer((ticks: number) => ticks + 1, 0);
  useEffect(() => {
    const timer = setInterval(tick, everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return read();
}
