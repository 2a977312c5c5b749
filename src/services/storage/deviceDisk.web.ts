import { createStore, get, getMany, promisifyRequest } from 'idb-keyval';
import { ROOT, type Change, type Disk } from './disk';

const records = createStore('tallyhop', 'records');
/** Lists the keys that have been moved out of localStorage. */
const MOVED = 'moved';

const under = (folder: string): IDBKeyRange => IDBKeyRange.bound(folder, `${folder}\uffff`);

/**
 * Format 1 lived in localStorage. Its records are removed there only once they are safe here, and
 * none is moved twice, because a browser that crashes can forget a removal from localStorage.
 */
async function moveFromLocalStorage(): Promise<void> {
  const keys = Object.keys(localStorage).filter((key) => key.startsWith(ROOT));
  if (keys.length === 0) return;
  const moved = new Set(await get<string[]>(MOVED, records));

  await records('readonly', ({ transaction: { db }, name }) => {
    const store = db.transaction(name, 'readwrite', { durability: 'strict' }).objectStore(name);
    for (const key of keys) {
      const text = localStorage.getItem(key);
      if (text !== null && !moved.has(key)) store.put(text, key);
    }
    store.put([...new Set([...moved, ...keys])], MOVED);
    return promisifyRequest(store.transaction);
  });
  for (const key of keys) localStorage.removeItem(key);
}

// Reads that are asked for together share a transaction, which costs far more than a read does.
let asked: { keys: string[]; texts: Promise<(string | undefined)[]> } | null = null;
let moving = true;

async function readAsked(): Promise<(string | undefined)[]> {
  const { keys } = asked!;
  try {
    if (moving) await moveFromLocalStorage();
    moving = false;
  } finally {
    asked = null;
  }
  return getMany(keys, records);
}

function make(store: IDBObjectStore, change: Change): void {
  if (change.kind === 'write') store.put(change.text, change.key);
  else if (change.kind === 'erase') store.delete(under(change.folder));
  else for (const key of change.keys) store.delete(key);
}

let askedToPersist = false;

export const deviceDisk: Disk = {
  async read(key) {
    const { keys, texts } = (asked ??= { keys: [], texts: Promise.resolve().then(readAsked) });
    const place = keys.push(key) - 1;
    return (await texts)[place] ?? null;
  },

  keysUnder: (folder) =>
    records('readonly', async (store) =>
      (await promisifyRequest(store.getAllKeys(under(folder)))).map(String),
    ),

  apply(changes) {
    // Otherwise a browser that is short of room may clear the site. Only https pages can ask.
    if (!askedToPersist) void navigator.storage?.persist();
    askedToPersist = true;

    return records('readwrite', async (store) => {
      const count = changes.length;
      for (const change of changes) make(store, change);
      // Committed here, the transaction no longer needs the page to stay open.
      store.transaction.commit();
      await promisifyRequest(store.transaction);
      return count;
    });
  },
};
