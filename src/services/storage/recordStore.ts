import * as v from 'valibot';
import type { Clock } from '../clock';
import { createWriteQueue, type WriteQueue } from './writeQueue';

/** The part of AsyncStorage that the store needs. */
export interface Disk {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, text: string): Promise<void>;
  multiRemove(keys: string[]): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export type RecordSchema<Value> = v.GenericSchema<unknown, Value>;

/** A damaged record exists, but has no value. */
export interface Found<Value> {
  exists: boolean;
  value: Value | null;
}

/** Versioned, checked records. Writes happen in order, and reads see them at once. */
export interface RecordStore extends Omit<WriteQueue, 'add'> {
  read<Value>(key: string, schema: RecordSchema<Value>): Promise<Found<Value>>;
  /** Null removes the record. */
  write(key: string, data: unknown): void;
  removeUnder(folder: string): void;
  keysUnder(folder: string): Promise<string[]>;
}

const ROOT = 'tallyhop/';
const FORMAT_VERSION = 1;

export function createRecordStore(disk: Disk, clock: Clock): RecordStore {
  const { add, ...queue } = createWriteQueue(clock.sleep);
  const unwritten = new Map<string, { text: string | null }>();
  const damaged = new Map<string, string>();

  async function keysUnder(folder: string): Promise<string[]> {
    const keys = await disk.getAllKeys();
    return keys.filter((key) => key.startsWith(ROOT + folder)).map((key) => key.slice(ROOT.length));
  }

  return {
    ...queue,
    keysUnder,

    async read(key, schema) {
      const waiting = unwritten.get(key);
      const text = waiting ? waiting.text : await disk.getItem(ROOT + key);
      if (text === null) return { exists: false, value: null };
      try {
        const envelope = v.object({ v: v.literal(FORMAT_VERSION), data: schema });
        return { exists: true, value: v.parse(envelope, JSON.parse(text)).data };
      } catch {
        damaged.set(key, text);
        return { exists: true, value: null };
      }
    },

    write(key, data) {
      const entry = { text: data === null ? null : JSON.stringify({ v: FORMAT_VERSION, data }) };
      unwritten.set(key, entry);
      add(async () => {
        const unreadable = damaged.get(key);
        if (unreadable !== undefined) {
          await disk.setItem(`${ROOT}${key}.damaged-${clock.now()}`, unreadable);
          damaged.delete(key);
        }
        if (entry.text === null) await disk.multiRemove([ROOT + key]);
        else await disk.setItem(ROOT + key, entry.text);
        if (unwritten.get(key) === entry) unwritten.delete(key);
      });
    },

    removeUnder(folder) {
      add(async () => {
        const keys = await keysUnder(folder);
        // AsyncStorage refuses an empty list.
        if (keys.length > 0) await disk.multiRemove(keys.map((key) => ROOT + key));
      });
    },
  };
}
