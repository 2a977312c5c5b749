import type { Disk } from '@/services/storage/recordStore';

/** A device's storage, kept in memory. Tests look at it, or damage it, through `entries`. */
export function memoryDisk(): Disk & { entries: Map<string, string> } {
  const entries = new Map<string, string>();
  return {
    entries,
    getItem: async (key) => entries.get(key) ?? null,
    setItem: async (key, text) => void entries.set(key, text),
    multiRemove: async (keys) => keys.forEach((key) => entries.delete(key)),
    getAllKeys: async () => [...entries.keys()],
  };
}
