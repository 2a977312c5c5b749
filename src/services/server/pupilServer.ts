import type {
  Answer,
  Choices,
  ChallengeProgress,
  ChallengeScore,
  Game,
  Summary,
  TaskProgressDoc,
} from '@/core';
import type {
  Call,
  ClassTask,
  ClassChallenge,
  Classmate,
  HistoryLine,
  LobbyFace,
  Pupil,
  Watch,
  WithId,
} from './types';

/** What a pupil and their adults can all read about that pupil. */
export interface PupilRecords {
  watchPupil: Watch<Pupil | null>;
  watchSummary: Watch<Summary | null>;
  readSummary(): Promise<Summary | undefined>;
  /** Newest first. */
  readGames(count: number, after?: HistoryLine): Promise<HistoryLine[]>;
  readAnswers(gameId: string): Promise<Answer[]>;
}

/** The server, as one signed-in pupil sees it. */
export interface PupilServer extends PupilRecords {
  call: Call;
  signIn(token: string): Promise<unknown>;
  signOut(): Promise<void>;
  /** Shows the server, in an adult's call, that this device holds the pupil's sign-in. */
  idToken(): Promise<string>;

  sendGame(game: Game): Promise<void>;
  /** The summary revision that counted a sent game, or null while it waits to be counted. */
  readStamp(gameId: string): Promise<number | null>;
  saveChoices(choices: Partial<Choices>): Promise<void>;

  /** Every open task, and the `pastCount` whose due dates passed last. */
  watchTasks(classId: string, pastCount: number): Watch<ClassTask[]>;
  /** The pupil's progress on at least those tasks. */
  watchTaskProgress(classId: string, pastCount: number): Watch<WithId<TaskProgressDoc>[]>;

  /** Null leaves the lobby. */
  showInLobby(face: LobbyFace | null): Promise<void>;
  watchClassmates(classId: string): Watch<Classmate[]>;
  /** At most one: the pupil's latest challenge, in whatever state. */
  watchLatestChallenge: Watch<ClassChallenge[]>;
  watchChallenge(challengeId: string): Watch<ClassChallenge | null>;
  watchProgress(challengeId: string, pupilId: string): Watch<ChallengeProgress | null>;
  sendProgress(challengeId: string, score: ChallengeScore): Promise<void>;
}
