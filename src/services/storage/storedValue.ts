import { createStore, type StoreApi } from 'zustand/vanilla';
import type { RecordSchema, RecordStore } from './recordStore';

/** One record, held in memory and written through on each change. */
export interface StoredValue<Value> extends Omit<StoreApi<Value>, 'setState'> {
  load(): Promise<void>;
  change(changes: Partial<Value>): void;
}

export function storedValue<Value extends object>(
  storage: RecordStore,
  key: string,
  schema: RecordSchema<Value>,
  initial: NoInfer<Value>,
): StoredValue<Value> {
  const { setState, ...state } = createStore<Value>(() => initial);
  return {
    ...state,
    load: async () => setState((await storage.read(key, schema)).value ?? initial),
    change(changes) {
      setState(changes);
      storage.write(key, state.getState());
    },
  };
}
