import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';
import type { Change, Disk } from './disk';

export type KeyValues = Pick<
  AsyncStorageStatic,
  'getItem' | 'setItem' | 'multiRemove' | 'getAllKeys'
>;

/** A disk over AsyncStorage, which has no transactions and so takes one change at a time. */
export function keyValueDisk(items: KeyValues): Disk {
  const keysUnder = async (folder: string): Promise<string[]> =>
    (await items.getAllKeys()).filter((key) => key.startsWith(folder));

  async function make(change: Change): Promise<void> {
    if (change.kind === 'write') return items.setItem(change.key, change.text);
    const keys = change.kind === 'remove' ? change.keys : await keysUnder(change.folder);
    // AsyncStorage refuses an empty list.
    if (keys.length > 0) await items.multiRemove(keys);
  }

  return {
    keysUnder,
    read: (key) => items.getItem(key),
    apply: ([first]) => make(first!).then(() => 1),
  };
}
