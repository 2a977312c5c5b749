import type { FirebaseApp } from 'firebase/app';
import {
  collection,
  disableNetwork,
  doc,
  enableNetwork,
  initializeFirestore,
  memoryEagerGarbageCollector,
  memoryLocalCache,
  onSnapshot,
  query,
  type QueryConstraint,
  type Unsubscribe,
} from 'firebase/firestore';
import { logError, type Failure } from '../../errors';
import type { Watch } from '../types';
import { readDocument } from './documents';
import { toFailure } from './toFailure';

/** These report only what the server has confirmed: an offline device's empty cache is not news. */
export interface Listeners {
  watchDocument<Value>(path: string): Watch<Value | null>;
  watchList<Value>(path: string, filters: QueryConstraint[]): Watch<Value[]>;
  /** Skips the SDK's own backoff, which is long enough to lose a challenge. */
  reconnect(): void;
}

const WITH_METADATA = { includeMetadataChanges: true };

export function createListeners(app: FirebaseApp, signedIn: () => Promise<void>): Listeners {
  // Nothing is shown from the cache, so keeping old documents would only have each list built twice.
  const localCache = memoryLocalCache({ garbageCollector: memoryEagerGarbageCollector() });
  const db = initializeFirestore(app, { localCache });
  let listening = 0;

  // A class tablet holds many sign-ins, so one with no listener keeps no connection open.
  function listen(
    start: (fail: (error: unknown) => void) => Unsubscribe,
    onFailure: (failure: Failure) => void,
  ): Unsubscribe {
    let stopped = false;
    let unsubscribe: Unsubscribe | undefined;
    const fail = (error: unknown): void => {
      if (stopped) return;
      const failure = toFailure(error);
      logError('listening', failure);
      onFailure(failure);
    };

    signedIn()
      .then(() => {
        if (stopped) return;
        if (listening++ === 0) void enableNetwork(db);
        unsubscribe = start(fail);
      })
      .catch(fail);

    return () => {
      if (stopped) return;
      stopped = true;
      unsubscribe?.();
      if (unsubscribe && --listening === 0) void disableNetwork(db);
    };
  }

  return {
    watchDocument: (path) => (onValue, onFailure) =>
      listen(
        (error) =>
          onSnapshot(doc(db, path), WITH_METADATA, {
            error,
            next: (found) => found.metadata.fromCache || onValue(readDocument(found)),
          }),
        onFailure,
      ),
    watchList:
      <Value>(path: string, filters: QueryConstraint[]): Watch<Value[]> =>
      (onValue, onFailure) =>
        listen(
          (error) =>
            onSnapshot(query(collection(db, path), ...filters), WITH_METADATA, {
              error,
              next: (found) =>
                found.metadata.fromCache ||
                onValue(found.docs.flatMap((each) => readDocument<Value>(each) ?? [])),
            }),
          onFailure,
        ),
    reconnect() {
      if (listening === 0) return;
      void disableNetwork(db);
      void enableNetwork(db);
    },
  };
}
