import { deleteApp, initializeApp } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import { getFirestore, type Firestore } from 'firebase/firestore/lite';
import { getFunctions, httpsCallable } from 'firebase/functions';
import { callPath, FUNCTIONS_REGION } from '@/core';
import { Failure, logError } from '../../errors';
import type { Call } from '../types';
import { readReply } from './documents';
import { createListeners, type Listeners } from './listeners';
import type { FirebaseSettings } from './settings';
import { toFailure } from './toFailure';

/** One sign-in: a named Firebase app of its own. Everything on it fails with a `Failure`. */
export interface Connection extends Listeners {
  /**
   * One read or write, through Firestore Lite. Unlike the full SDK it fails when offline, so a
   * write that the user was told had failed is not sent later behind their back.
   */
  request<Result>(send: (db: Firestore) => Promise<Result>, patienceMs?: number): Promise<Result>;
  call: Call;
  callSignedOut: Call;
  withAuth<Result>(act: (auth: Auth) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

const REQUEST_PATIENCE_MS = 20_000;
const CALL_PATIENCE_MS = 60_000;

export function connect(
  settings: FirebaseSettings,
  persistence: Persistence,
  name: string,
): Connection {
  const app = initializeApp(settings.project, name);
  const auth = initializeAuth(app, { persistence });
  // First, because `configure` may ask for Firestore, whose cache can't be chosen after that.
  const listeners = createListeners(app, signedIn);
  settings.configure?.(app);
  let wasCutOff = false;

  async function signedIn(): Promise<void> {
    await auth.authStateReady();
    if (!auth.currentUser) throw new Failure('signedOut');
  }

  async function attempt<Result>(
    during: string,
    work: () => Promise<Result>,
    patienceMs: number,
  ): Promise<Result> {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const silence = new Promise<never>((_, reject) => {
      timer = setTimeout(() => reject(new Failure('offline')), patienceMs);
    });
    try {
      const result = await Promise.race([work(), silence]);
      // The phone does not report every cut, but a request that works again shows its end.
      if (wasCutOff) listeners.reconnect();
      wasCutOff = false;
      return result;
    } catch (error) {
      const failure = toFailure(error);
      wasCutOff ||= failure.reason === 'offline';
      logError(during, failure);
      throw failure;
    } finally {
      clearTimeout(timer);
    }
  }

  const invoke: Call = async (callName, input) => {
    const functions = getFunctions(app, FUNCTIONS_REGION);
    const reply = await httpsCallable(functions, callPath(callName))(input);
    return readReply(callName, reply.data) as never;
  };

  return {
    ...listeners,
    request: (send, patienceMs = REQUEST_PATIENCE_MS) =>
      attempt(
        'a database request',
        () => signedIn().then(() => send(getFirestore(app))),
        patienceMs,
      ),
    call: (callName, input) =>
      attempt(
        callName,
        async () => {
          await signedIn();
          // If the token can't be renewed, the SDK would make the call as nobody instead of failing.
          await auth.currentUser?.getIdToken();
          return invoke(callName, input);
        },
        CALL_PATIENCE_MS,
      ),
    callSignedOut: (callName, input) =>
      attempt(callName, () => invoke(callName, input), CALL_PATIENCE_MS),
    withAuth: (act) => attempt('signing in or out', () => act(auth), REQUEST_PATIENCE_MS),
    close: () => deleteApp(app),
  };
}
