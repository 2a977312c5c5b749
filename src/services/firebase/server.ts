import { GoogleAuthProvider, signInWithCredential, signOut, type Persistence } from 'firebase/auth';
import { doc, getDoc } from 'firebase/firestore/lite';
import type { AdultDoc, AdultRole } from '@/core';
import { adultServer, type AdultServer } from './adultServer';
import { connect, type Call, type Connection } from './connection';
import { pupilServer, type PupilServer } from './pupilServer';
import type { FirebaseSettings } from './types';

export interface Adult {
  uid: string;
  displayName: string;
  /** Null until they have said whether they are a teacher or a parent. */
  role: AdultRole | null;
}

export interface Server {
  callSignedOut: Call;
  signInAdult(googleIdToken: string): Promise<Adult>;
  signOutAdult(): Promise<void>;
  asAdult(uid: string): AdultServer;
  /** The same object every time for one pupil. */
  asPupil(pupilId: string): PupilServer;
  reconnect(): void;
  close(): Promise<unknown>;
}

/** Sign-ins are stored under `device`, and each is started when it is first needed. */
export function createServer(
  settings: FirebaseSettings,
  persistence: Persistence,
  device: string,
): Server {
  const connections = new Map<string, Connection>();
  const pupils = new Map<string, PupilServer>();

  function connection(user: string): Connection {
    const open = connections.get(user) ?? connect(settings, persistence, `${device}-${user}`);
    connections.set(user, open);
    return open;
  }

  return {
    callSignedOut: (name, input) => connection('nobody').callSignedOut(name, input),
    signOutAdult: () => connection('adult').withAuth(signOut),
    asAdult: (uid) => adultServer(connection('adult'), uid),
    reconnect: () => connections.forEach((open) => open.reconnect()),
    close: () => Promise.all([...connections.values()].map((open) => open.close())),

    asPupil(pupilId) {
      const pupil = pupils.get(pupilId) ?? pupilServer(connection(`pupil-${pupilId}`), pupilId);
      pupils.set(pupilId, pupil);
      return pupil;
    },

    async signInAdult(googleIdToken) {
      const { withAuth, request } = connection('adult');
      const credential = GoogleAuthProvider.credential(googleIdToken);
      const { user } = await withAuth((auth) => signInWithCredential(auth, credential));
      const found = await request((db) => getDoc(doc(db, 'adults', user.uid)));
      const role = (found.data() as AdultDoc | undefined)?.role ?? null;
      return { uid: user.uid, displayName: user.displayName ?? '', role };
    },
  };
}
