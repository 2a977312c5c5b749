import { createStore, type StoreApi } from 'zustand/vanilla';
import type { RecordSchema, Step } from './format';
import type { RecordStore } from './recordStore';

/** One record, held in memory and written through on each change. */
export interface StoredValue<Value> extends Omit<StoreApi<Value>, 'setState'> {
  load(): Promise<void>;
  change(changes: Partial<Value>): void;
}

interface Options<Value> {
  steps?: readonly Step[];
  /** Stands in for a record that can't be read, where the initial value would not be safe. */
  ifUnreadable?: Value;
}

export function storedValue<Value extends object>(
  storage: RecordStore,
  key: string,
  schema: RecordSchema<Value>,
  initial: NoInfer<Value>,
  { steps, ifUnreadable = initial }: Options<NoInfer<Value>> = {},
): StoredValue<Value> {
  const { setState, ...state } = createStore<Value>(() => initial);
  const format = { steps, schema };
  return {
    ...state,
    async load() {
      const { value, flaw } = await storage.read(key, format);
      setState(value ?? (flaw ? ifUnreadable : initial));
    },
    change(changes) {
      setState(changes);
      storage.write(key, format, state.getState());
    },
  };
}
