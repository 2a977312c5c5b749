import type {
  Answer,
  CallName,
  Calls,
  ChallengeDoc,
  ChallengeResult,
  ClassDoc,
  GameLine,
  LinkRequestDoc,
  LobbyDoc,
  PupilDoc,
  TaskDoc,
} from '@/core';
import type { Failure } from '../errors';

export type Call = <Name extends CallName>(
  name: Name,
  input: Calls[Name]['input'],
) => Promise<Calls[Name]['output']>;

/** Follows data on the server until the returned function is called. */
export type Watch<Value> = (
  onValue: (value: Value) => void,
  onFailure: (failure: Failure) => void,
) => () => void;

export type WithId<Fields> = Fields & { id: string };

export type Pupil = WithId<PupilDoc<number>>;
export type Classmate = WithId<LobbyDoc<number>>;
export type LobbyFace = Omit<LobbyDoc<number>, 'seenAt'>;
export type SchoolClass = WithId<ClassDoc>;
export type ClassTask = WithId<TaskDoc>;
export type LinkRequest = WithId<LinkRequestDoc>;
export type ClassChallenge = WithId<ChallengeDoc>;

export interface HistoryLine extends GameLine {
  taskDeleted?: true;
  /** For the game of a challenge that has ended. */
  result?: ChallengeResult;
  /** Present when the game is on this device. */
  answers?: Answer[];
}
