import { createStore, type StoreApi } from 'zustand/vanilla';

export interface WriteQueue {
  /** Runs the write after all earlier ones have succeeded, and retries it until it does too. */
  add(write: () => Promise<void>): void;
  /** Resolves once everything queued so far is on disk. */
  settled(): Promise<void>;
  /** Writes nothing more. */
  halt(): void;
  failing: StoreApi<boolean>;
}

const FIRST_RETRY_MS = 250;
const LONGEST_RETRY_MS = 5000;

export function createWriteQueue(sleep: (ms: number) => Promise<void>): WriteQueue {
  const failing = createStore<boolean>(() => false);
  let tail = Promise.resolve();
  let halted = false;

  async function persist(write: () => Promise<void>): Promise<void> {
    for (let wait = FIRST_RETRY_MS; !halted; wait = Math.min(wait * 2, LONGEST_RETRY_MS)) {
      try {
        await write();
        return failing.setState(false);
      } catch {
        failing.setState(true);
        await sleep(wait);
      }
    }
  }

  return {
    add: (write) => void (tail = tail.then(() => persist(write))),
    settled: () => tail,
    halt: () => void (halted = true),
    failing,
  };
}
