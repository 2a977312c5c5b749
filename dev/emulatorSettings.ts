import { connectAuthEmulator, getAuth } from 'firebase/auth';
import * as listening from 'firebase/firestore';
import * as lite from 'firebase/firestore/lite';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';
import { FUNCTIONS_REGION } from '@/core';
import type { FirebaseSettings } from '@/services/server';
import config from '../firebase.json';

export function emulatorSettings(host: string): FirebaseSettings {
  const { auth, firestore, functions } = config.emulators;
  return {
    project: { projectId: 'demo-tallyhop', apiKey: 'demo-key' },
    configure(app) {
      connectAuthEmulator(getAuth(app), `http://${host}:${auth.port}`, { disableWarnings: true });
      listening.connectFirestoreEmulator(listening.getFirestore(app), host, firestore.port);
      lite.connectFirestoreEmulator(lite.getFirestore(app), host, firestore.port);
      connectFunctionsEmulator(getFunctions(app, FUNCTIONS_REGION), host, functions.port);
    },
  };
}
