import {
  GoogleAuthProvider,
  inMemoryPersistence,
  signInWithCredential,
  signOut,
  updateCurrentUser,
  type Persistence,
} from 'firebase/auth';
import { doc, getDoc } from 'firebase/firestore/lite';
import type { AdultDoc } from '@/core';
import { Failure } from '../../errors';
import type { PupilServer } from '../pupilServer';
import type { Server } from '../server';
import { adultServer } from './adultServer';
import { connect, type Connection } from './connection';
import { readDocument } from './documents';
import { pupilServer } from './pupilServer';
import { interceptServerFaults } from './serverFaults';
import type { FirebaseSettings } from './settings';

/** Sign-ins are stored under `device`, and each is started when it is first needed. */
export function createServer(
  settings: FirebaseSettings,
  persistence: Persistence,
  device: string,
): Server {
  interceptServerFaults();
  const connections = new Map<string, Connection>();
  const pupils = new Map<string, PupilServer>();

  function connection(user: string, kept = persistence): Connection {
    const open = connections.get(user) ?? connect(settings, kept, `${device}-${user}`);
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

    // The sign-in is tried out apart, and becomes the device's only once nothing more can fail.
    async signInAdult(googleIdToken, vet) {
      const { withAuth, request } = connection('applicant', inMemoryPersistence);
      const credential = GoogleAuthProvider.credential(googleIdToken);
      const { user } = await withAuth((auth) => signInWithCredential(auth, credential)).catch(
        (cause: Failure) => {
          throw cause.reason === 'offline' ? cause : new Failure('signInRefused', { cause });
        },
      );
      try {
        const { uid, displayName, providerData } = user;
        const found = await request((db) => getDoc(doc(db, 'adults', uid)));
        const role = readDocument<AdultDoc>(found)?.role ?? null;
        const adult = { uid, googleId: providerData[0]?.uid, displayName: displayName ?? '', role };
        vet?.(adult);
        await connection('adult').withAuth((auth) => updateCurrentUser(auth, user));
        return adult;
      } finally {
        await withAuth(signOut);
      }
    },
  };
}
