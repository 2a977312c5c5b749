// What Firestore holds. Times are epoch milliseconds, but for those that the rules compare with the
// server's clock: they have the type `Time`, which is the Timestamp of whichever SDK reads them.
import type { Fact } from '../arithmetic';
import type { Challenge, ChallengeProgress, ChallengeScore } from '../challenge';
import type { Task, TaskState } from '../classroom';
import type { Answer, GameLine, Score } from '../practice';
import type { BadgeId, Summary } from '../progress';
import type { Party } from './authority';
import type { Choices } from './choices';
import type { Terms } from './grants';

/** The `v` of a document whose shape has changed since 1.0. One without `v` is in format 1. */
export const SERVER_FORMAT = 2;

export const ADULT_ROLES = ['teacher', 'parent'] as const;
export type AdultRole = (typeof ADULT_ROLES)[number];

/** `adults/{uid}` */
export interface AdultDoc {
  role: AdultRole;
  /** Empty when the Google account has no name. */
  displayName: string;
  createdAt: number;
}

/** `classes/{id}` */
export interface ClassDoc {
  ownerId: string;
  name: string;
  /** Both are null once the teacher has ended the code. */
  joinCode: string | null;
  codeExpiresAt: number | null;
  createdAt: number;
}

/** `pupils/{uid}` */
export interface PupilDoc<Time>
  extends Choices, Pick<Summary, 'rank' | 'totalCorrect' | 'totalAnswered' | 'bestStreak'> {
  nickname: string;
  guardianId: string | null;
  /** These four are null outside a class. `seat` is which of the class's places the pupil holds. */
  classId: string | null;
  teacherId: string | null;
  joinedAt: number | null;
  seat: number | null;
  /** Null until the first game. */
  lastActiveAt: Time | null;
  /** How the server recognises a retry of the pupil's latest `joinClass`. */
  joinDigest: string | null;
  /** What Needs reads of the summary, as of the latest game. Read it with `readEvidence`. */
  evidence?: string;
  /** Format 1 lacks these three. */
  madeBy?: Party;
  terms?: Terms;
  /** A key for each version that is out of date, so that one query finds what a device has missed. */
  pastVersions?: string[];
}

/** `lobby/{pupilId}`: all that classmates can read of a pupil, while the pupil has the app open. */
export interface LobbyDoc<Time> extends Pick<PupilDoc<Time>, 'nickname' | 'avatarId'> {
  classId: string;
  seenAt: Time;
}

/** `summaries/{pupilId}`, which exists for as long as the pupil does. Read it with `readSummary`. */
export type SummaryDoc = Summary;

/** Why a finished game of a task adds nothing to the tasks that its pupil has completed. */
export interface TaskVerdict {
  /** The task was gone or asked for other work, or the pupil was not in its class. */
  unassigned?: true;
  /** When such a game arrived, in case it is judged again. */
  receivedAt?: number;
  /** An earlier game completed the task. */
  repeat?: true;
}

/** The server's own marking of a game. */
export interface GameStamp extends Score, TaskVerdict {
  /** A summary of this revision or later includes the game, and the task that it completed. */
  revision: number;
}

/** `games/{id}` */
export interface GameDoc extends Omit<GameLine, 'id'> {
  pupilId: string;
  /** Format 1 lacks these two. Read the answers with `gameAnswers`. */
  v?: number;
  lines?: string[];
  /** The server adds these two. */
  stamp?: GameStamp;
  taskDeleted?: true;
}

/** `games/{gameId}/answers/{index}`: the server's marking, or in format 1 the device's. */
export interface AnswerDoc extends Omit<Answer, 'day'>, Partial<Pick<Answer, 'day'>> {
  pupilId: string;
  gameId: string;
  index: number;
}

/** `pupilBadges/{pupilId}_{badgeId}` */
export interface PupilBadgeDoc {
  pupilId: string;
  badgeId: BadgeId;
  earnedAt: number;
}

/** `tasks/{id}` */
export type TaskDoc = Task;

/** `taskProgress/{taskId}_{pupilId}`. It follows a new task by a moment, so it may be missing. */
export interface TaskProgressDoc {
  taskId: string;
  pupilId: string;
  classId: string;
  /** Null once the pupil has left the class. */
  teacherId: string | null;
  /** Can be an hour behind. Screens call `taskState` with `finishedAt`. */
  state: TaskState;
  dueAt: number;
  /** These three come from the earliest finished game. The score is `score` out of `outOf`. */
  gameId: string | null;
  score: number | null;
  outOf: number | null;
  /** That game's time, capped at when the server received it. */
  finishedAt: number | null;
  /** What that game got wrong, so that a task's results need no games. */
  missed?: Fact[];
}

/** `linkRequests/{id}` */
export interface LinkRequestDoc {
  parentId: string;
  parentName: string;
  /** Null once the pupil has left the class, which also declines a pending request. */
  teacherId: string | null;
  classId: string;
  pupilId: string;
  nickname: string;
  /** The parent's own child, who is merged into this pupil on approval. Format 1 lacks both. */
  childId?: string | null;
  childName?: string | null;
  /** Format 1 only: the device-only profile that becomes this pupil on approval. */
  profileId?: string | null;
  /** Such a request was cleared away on another device, and is kept for the one with the profile. */
  dismissed?: true;
  state: 'pending' | 'approved' | 'declined';
  createdAt: number;
}

/** `challenges/{id}` */
export type ChallengeDoc = Challenge;

/** `challenges/{id}/progress/{pupilId}` */
export interface ChallengeProgressDoc<Time> extends ChallengeScore {
  /** Each write adds its own time under a new key, and the rules let no write do otherwise. */
  beats: Record<string, Time>;
  /** No write is taken after this. It is kept here so that a heartbeat costs no look-up for it. */
  closesAt: number;
}

/** A progress document as the judge takes it. One in format 1 reads as silent and unfinished. */
export function progressInMillis({
  answered,
  correct,
  tookMs = null,
  beats = {},
}: ChallengeProgressDoc<{ toMillis(): number }>): ChallengeProgress {
  const times = Object.values(beats).map((beat) => beat.toMillis());
  return { answered, correct, tookMs, beats: times.sort((one, other) => one - other) };
}
