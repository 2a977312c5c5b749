import type { FirebaseApp, FirebaseOptions } from 'firebase/app';

export interface FirebaseSettings {
  project: FirebaseOptions;
  /** Runs on each Firebase app before its first request. */
  configure?: (app: FirebaseApp) => void;
}
