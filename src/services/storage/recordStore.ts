import type { Clock } from '../clock';
import { logError } from '../errors';
import { ROOT, type Disk } from './disk';
import { decode, encode, type Flaw, type Found, type RecordFormat } from './format';
import { createWriteQueue, type WriteQueue } from './writeQueue';

export type { RecordSchema } from './format';

/** A record that could not be read, exactly as it was found. */
export interface UnreadableRecord {
  key: string;
  flaw: Flaw;
  text: string;
}

/** Versioned, checked records. Writes happen in order, and reads see them at once. */
export interface RecordStore extends Omit<WriteQueue, 'add' | 'waitingText'> {
  read<Value>(key: string, format: RecordFormat<Value>): Promise<Found<Value>>;
  /** An unreadable record that lies in the way is set aside first. */
  write<Value>(key: string, format: RecordFormat<Value>, value: NoInfer<Value>): void;
  remove(keys: string[]): void;
  erase(folder: string): void;
  keysUnder(folder: string): Promise<string[]>;
  /** Those that a read has met in this run of the app, and all that were ever set aside. */
  listUnreadable(): Promise<UnreadableRecord[]>;
}

const SET_ASIDE = /\.(damaged|newer)-[\d.]+$/;

export function createRecordStore(disk: Disk, clock: Clock): RecordStore {
  const { add, waitingText, ...queue } = createWriteQueue(disk, clock.sleep);
  const unreadable = new Map<string, UnreadableRecord>();

  async function readText(key: string): Promise<string | null> {
    const waiting = waitingText(ROOT + key);
    return waiting === undefined ? disk.read(ROOT + key) : waiting;
  }

  async function keysUnder(folder: string): Promise<string[]> {
    return (await disk.keysUnder(ROOT + folder)).map((key) => key.slice(ROOT.length));
  }

  function setAside({ key, flaw, text }: UnreadableRecord): void {
    const aside = `${key}.${flaw}-${clock.now()}`;
    add({ kind: 'write', key: ROOT + aside, text });
    unreadable.delete(key);
    unreadable.set(aside, { key: aside, flaw, text });
  }

  return {
    ...queue,
    keysUnder,

    async read(key, format) {
      const text = await readText(key);
      if (text === null) return { value: null, flaw: null };
      const found = decode(format, text);
      if (found.flaw) {
        unreadable.set(key, { key, flaw: found.flaw, text });
        // A parser's own message quotes the record, which may hold a name.
        logError(
          'reading storage',
          new Error(`The record ${key.replaceAll('/', '.')} is ${found.flaw}`),
        );
      }
      return found;
    },

    write(key, format, value) {
      const inTheWay = unreadable.get(key);
      if (inTheWay) setAside(inTheWay);
      add({ kind: 'write', key: ROOT + key, text: encode(format, value) });
    },

    remove(keys) {
      for (const key of keys) unreadable.delete(key);
      add({ kind: 'remove', keys: keys.map((key) => ROOT + key) });
    },

    erase(folder) {
      for (const key of unreadable.keys()) if (key.startsWith(folder)) unreadable.delete(key);
      add({ kind: 'erase', folder: ROOT + folder });
    },

    async listUnreadable() {
      const found = new Map(unreadable);
      for (const key of await keysUnder('')) {
        const flaw = SET_ASIDE.exec(key)?.[1] as Flaw | undefined;
        if (!flaw) continue;
        const text = await readText(key);
        if (text !== null) found.set(key, { key, flaw, text });
      }
      return [...found.values()];
    },
  };
}
