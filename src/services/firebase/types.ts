import type { FirebaseApp, FirebaseOptions } from 'firebase/app';
import type {
  Answer,
  ChallengeDoc,
  ClassDoc,
  GameLine,
  LinkRequestDoc,
  PupilDoc,
  TaskDoc,
} from '@/core';
import type { Failure } from '../failure';

export interface FirebaseSettings {
  project: FirebaseOptions;
  /** Runs on each Firebase app before its first request. */
  configure?: (app: FirebaseApp) => void;
}

/** Follows data on the server until the returned function is called. */
export type Watch<Value> = (
  onValue: (value: Value) => void,
  onFailure: (failure: Failure) => void,
) => () => void;

export type WithId<Fields> = Fields & { id: string };

export type Pupil = WithId<PupilDoc<number>>;
export type SchoolClass = WithId<ClassDoc>;
export type ClassTask = WithId<TaskDoc>;
export type LinkRequest = WithId<LinkRequestDoc>;
export type Duel = WithId<ChallengeDoc>;

export interface HistoryLine extends GameLine {
  taskDeleted?: true;
  /** Present when the game is on this device. */
  answers?: Answer[];
}
