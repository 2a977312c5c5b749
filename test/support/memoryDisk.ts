import { keyValueDisk } from '../../src/services/storage/keyValueDisk';

/** A phone's storage, kept in memory. Tests look at it, or damage it, through `entries`. */
export function memoryDisk(stored: Iterable<readonly [string, string]> = []) {
  const entries = new Map(stored);
  const disk = keyValueDisk({
    getItem: async (key) => entries.get(key) ?? null,
    setItem: async (key, text) => void entries.set(key, text),
    multiRemove: async (keys) => keys.forEach((key) => entries.delete(key)),
    getAllKeys: async () => [...entries.keys()],
  });
  return { ...disk, entries };
}
