import type { AdultServer } from '../server/adultServer';
import type { Watch } from '../server/types';
import { useLive, type Live } from '../server/useLive';
import { reachAsAdult } from './adult';

export function useAdultLive<Value>(
  key: string | null,
  pick: (server: AdultServer) => Watch<Value>,
): Live<Value> {
  return useLive(key, () => reachAsAdult().then(pick));
}
