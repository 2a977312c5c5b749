import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Clock } from '../clock';
import { keepTrying } from '../retry';
import type { Change, Disk } from './disk';

export interface WriteQueue {
  /** Makes the change after all earlier ones have succeeded, and retries it until it does too. */
  add(change: Change): void;
  /** What the waiting changes will leave under a key, or undefined if none of them touches it. */
  waitingText(key: string): string | null | undefined;
  /** Resolves once everything queued so far is on disk. */
  settled(): Promise<void>;
  /** For a page that is closing: hands over what waits, without waiting for the write under way. */
  hurry(): void;
  /** Writes nothing more. */
  halt(): void;
  failing: StoreApi<boolean>;
}

function touches(change: Change, key: string): boolean {
  if (change.kind === 'write') return change.key === key;
  return change.kind === 'erase' ? key.startsWith(change.folder) : change.keys.includes(key);
}

export function createWriteQueue(disk: Disk, sleep: Clock['sleep']): WriteQueue {
  const failing = createStore<boolean>(() => false);
  const waiting: Change[] = [];
  let writing = Promise.resolve();
  let halted = false;

  async function writeWaiting(): Promise<void> {
    try {
      while (waiting.length > 0 && !halted) waiting.splice(0, await disk.apply(waiting));
      failing.setState(false);
    } catch (error) {
      failing.setState(true);
      // Erasing is what makes room on a full disk, so it alone may overtake a write that is stuck.
      for (const change of waiting.filter(({ kind }) => kind === 'erase'))
        await disk.apply([change]);
      throw error;
    }
  }

  return {
    failing,
    settled: () => writing,
    halt: () => void (halted = true),

    add(change) {
      if (waiting.push(change) > 1) return;
      writing = writing.then(() =>
        keepTrying(writeWaiting, { during: 'saving', pace: 'disk', sleep }),
      );
    },

    waitingText(key) {
      const last = waiting.findLast((change) => touches(change, key));
      return last && (last.kind === 'write' ? last.text : null);
    },

    hurry() {
      // Should the page live on, the queue makes these changes again and reports any failure.
      if (waiting.length > 0 && !halted) disk.apply([...waiting]).catch(() => {});
    },
  };
}
