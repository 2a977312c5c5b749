import { useRef, useState } from 'react';
import { logError, reasonOf, type FailureReason } from '@/services/errors';
import { t } from './strings';

export interface Action {
  busy: boolean;
  failure: FailureReason | null;
  /** The failure, as a sentence. */
  problem: string | null;
  /** Does nothing while earlier work is still under way, so a double tap sends one request. */
  run: (work: () => Promise<unknown>) => void;
  clear: () => void;
}

export function failureText(reason: FailureReason): string {
  return t(`failure.${reason}`);
}

/** The state of something that the user has asked the server to do. */
export function useAction(): Action {
  const working = useRef(false);
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<FailureReason | null>(null);

  function run(work: () => Promise<unknown>): void {
    if (working.current) return;
    working.current = true;
    setBusy(true);
    setFailure(null);
    void work()
      .catch((error: unknown) => {
        logError('an action', error);
        setFailure(reasonOf(error));
      })
      .finally(() => {
        working.current = false;
        setBusy(false);
      });
  }

  return {
    busy,
    failure,
    problem: failure && failureText(failure),
    run,
    clear: () => setFailure(null),
  };
}
