import { Failure } from '../errors';
import type { Watch } from './types';

// A listener on a dead network says nothing at all, so this much silence counts as being offline.
export const PATIENCE_MS = 12_000;

/** A watch, in the shape of a single read. */
export function firstValue<Value>(watch: Watch<Value>): Promise<Value> {
  let stop: () => void;
  let timer: ReturnType<typeof setTimeout>;
  return new Promise<Value>((resolve, reject) => {
    timer = setTimeout(() => reject(new Failure('offline')), PATIENCE_MS);
    stop = watch(resolve, reject);
  }).finally(() => {
    clearTimeout(timer);
    stop();
  });
}
