import type { AdultRole } from '@/core';
import type { AdultServer } from './adultServer';
import type { PupilServer } from './pupilServer';
import type { Call } from './types';

export interface Adult {
  uid: string;
  /** Missing from a sign-in that version 1.0 made. */
  googleId?: string;
  displayName: string;
  /** Null until they have said whether they are a teacher or a parent. */
  role: AdultRole | null;
}

export interface Server {
  callSignedOut: Call;
  /** If this fails, or `vet` throws, whoever was signed in still is. */
  signInAdult(googleIdToken: string, vet?: (applicant: Adult) => void): Promise<Adult>;
  signOutAdult(): Promise<void>;
  asAdult(uid: string): AdultServer;
  /** The same object every time for one pupil. */
  asPupil(pupilId: string): PupilServer;
  reconnect(): void;
  close(): Promise<unknown>;
}
