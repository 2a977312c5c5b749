import { useEffect, useEffectEvent, useState } from 'react';
import { reasonOf, type FailureReason } from '../errors';
import { PATIENCE_MS } from './firstValue';
import { useOnline } from './online';
import { watchWhenReady } from './setup';
import type { Watch } from './types';

export interface Live<Value> {
  /** Undefined while loading, and after a failure. Going offline keeps the last value. */
  value: Value | undefined;
  failure: FailureReason | null;
  retry: () => void;
}

/** Server data that stays current. It starts afresh when `key` changes, and rests while it is null. */
export function useLive<Value>(key: string | null, open: () => Promise<Watch<Value>>): Live<Value> {
  const [tries, setTries] = useState(0);
  const [state, setState] = useState<{ run: string; value?: Value; failure?: FailureReason }>();
  const online = useOnline();
  const start = useEffectEvent(open);
  const run = key === null ? null : `${key}#${tries}`;

  useEffect(() => {
    if (run === null) return;
    const timer = setTimeout(() => setState({ run, failure: 'offline' }), PATIENCE_MS);
    const settle = (found: { value?: Value; failure?: FailureReason }): void => {
      clearTimeout(timer);
      setState({ run, ...found });
    };
    const stop = watchWhenReady(start())(
      (value) => settle({ value }),
      (failure) => settle({ failure: reasonOf(failure) }),
    );
    return () => {
      clearTimeout(timer);
      stop();
    };
  }, [run]);

  const current = state?.run === run ? state : undefined;

  const cutOff = current?.failure === 'offline';
  useEffect(() => {
    if (cutOff) return useOnline.subscribe((back) => back && setTries((count) => count + 1));
  }, [cutOff]);

  return {
    value: current?.value,
    failure: current?.failure ?? (current || online ? null : 'offline'),
    retry: () => setTries(tries + 1),
  };
}

/** A single read, in the shape of a watch. */
export function once<Value>(reading: Promise<Value>): Watch<Value> {
  return watchWhenReady(
    reading.then((value): Watch<Value> => (onValue) => {
      onValue(value);
      return () => {};
    }),
  );
}
