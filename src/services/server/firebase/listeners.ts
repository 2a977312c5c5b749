import type { FirebaseApp } from 'firebase/app';
import {
  collection,
  disableNetwork,
  doc,
  enableNetwork,
  getFirestore,
  onSnapshot,
  query,
  type DocumentData,
  type Firestore,
  type QueryConstraint,
  type Unsubscribe,
} from 'firebase/firestore';
import type { Failure } from '../../errors';
import type { Watch, WithId } from '../types';
import { toFailure } from './toFailure';

type Reader<Value> = (fields: WithId<DocumentData>) => Value;

/** These report only what the server has confirmed: an offline device's empty cache is not news. */
export interface Listeners {
  watchDocument<Value>(path: string, read?: Reader<Value>): Watch<Value | null>;
  watchList<Value>(path: string, filters: QueryConstraint[], read?: Reader<Value>): Watch<Value[]>;
  /** Skips the SDK's own backoff, which is long enough to lose a challenge. */
  reconnect(): void;
}

const WITH_METADATA = { includeMetadataChanges: true };
const asStored = <Value>(fields: DocumentData): Value => fields as Value;

export function createListeners(app: FirebaseApp, signedIn: () => Promise<void>): Listeners {
  let listening = 0;

  // A class tablet holds many sign-ins, so one with no listener keeps no connection open.
  function listen(
    start: (db: Firestore, fail: (error: unknown) => void) => Unsubscribe,
    onFailure: (failure: Failure) => void,
  ): Unsubscribe {
    let stopped = false;
    let unsubscribe: Unsubscribe | undefined;
    const fail = (error: unknown): void => void (stopped || onFailure(toFailure(error)));

    signedIn()
      .then(() => {
        if (stopped) return;
        if (listening++ === 0) void enableNetwork(getFirestore(app));
        unsubscribe = start(getFirestore(app), fail);
      })
      .catch(fail);

    return () => {
      if (stopped) return;
      stopped = true;
      unsubscribe?.();
      if (unsubscribe && --listening === 0) void disableNetwork(getFirestore(app));
    };
  }

  return {
    watchDocument:
      (path, read = asStored) =>
      (onValue, onFailure) =>
        listen(
          (db, error) =>
            onSnapshot(doc(db, path), WITH_METADATA, {
              error,
              next: (found) =>
                found.metadata.fromCache ||
                onValue(found.exists() ? read({ ...found.data(), id: found.id }) : null),
            }),
          onFailure,
        ),
    watchList:
      (path, filters, read = asStored) =>
      (onValue, onFailure) =>
        listen(
          (db, error) =>
            onSnapshot(query(collection(db, path), ...filters), WITH_METADATA, {
              error,
              next: (found) =>
                found.metadata.fromCache ||
                onValue(found.docs.map((each) => read({ ...each.data(), id: each.id }))),
            }),
          onFailure,
        ),
    reconnect() {
      if (listening === 0) return;
      void disableNetwork(getFirestore(app));
      void enableNetwork(getFirestore(app));
    },
  };
}
