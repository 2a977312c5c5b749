import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import {
  getFirestore,
  GrpcStatus,
  type CollectionReference,
  type DocumentReference,
  type Query,
  type QueryDocumentSnapshot,
  type Timestamp,
} from 'firebase-admin/firestore';
import type * as core from '@/core';

const app = initializeApp();
export const auth = getAuth(app);
export const db = getFirestore(app);

/** How many documents one batch or transaction of clean-up takes on. */
export const PAGE_SIZE = 200;

export interface Pupil extends core.PupilDoc<Timestamp> {
  /** Set when their teacher takes them out of a class, until they are in one again. */
  removal?: { classId: string; nickname: string; at: number } | null;
}
/** A transaction, or the database itself. */
export type Reader = Pick<typeof db, 'getAll'>;

const collection = <Doc>(path: string) => db.collection(path) as CollectionReference<Doc>;

export const adults = collection<core.AdultDoc>('adults');
export const classes = collection<core.ClassDoc>('classes');
export const pupils = collection<Pupil>('pupils');
export const lobby = collection<core.LobbyDoc<Timestamp>>('lobby');
export const summaries = collection<core.SummaryDoc>('summaries');
export const games = collection<core.GameDoc>('games');
export const pupilBadges = collection<core.PupilBadgeDoc>('pupilBadges');
export const tasks = collection<core.TaskDoc>('tasks');
export const taskProgress = collection<core.TaskProgressDoc>('taskProgress');
export const linkRequests = collection<core.LinkRequestDoc>('linkRequests');
export const challenges = collection<core.ChallengeDoc>('challenges');

/** A summary that is being counted again. */
export interface Rebuild {
  /** The stamped games up to `after`, folded. */
  counted: core.Summary;
  after: core.GamePlace | null;
  /** The revision that the finished summary must reach. */
  revision: number;
  /** In a rebuild from the first game: the rank, badges, stars and wins found outside the summary. */
  earned?: core.Summary;
}

/** What is left of a pupil who was erased, or merged into another. */
export interface Tombstone {
  /** Who asked for the erasure, until all of it is done. */
  pendingFor: string | null;
  /** They were erased for lack of use. */
  expired?: true;
  merged?: {
    into: string;
    /** A sign-in that holds by these terms is exchanged for one with this grant. */
    terms: core.Terms;
    grant: core.Grant;
    /** All of their records have been moved. */
    done: boolean;
  };
}

// No client can read those below.
/** By pupil id and slot. */
export const checkpoints = collection<core.Summary>('checkpoints');
/** By pupil id, while one is under way. */
export const rebuilds = collection<Rebuild>('rebuilds');
/** How far upkeep has got with bringing every pupil to a new format. */
export const upgrades = collection<{ after: string | null; done: boolean }>('upgrades');
/** One per class code, seat and nickname in use. Creating it twice fails, which keeps it unique. */
export const claims = collection<{ holderId: string }>('claims');
/** By pupil id. */
export const tombstones = collection<Tombstone>('tombstones');
/** By pupil id. Kept apart from the pupil, whose every change their listeners read. */
export const lastChallenges = collection<{ challengeId: string }>('lastChallenges');
export const failedCodes = collection<{ hour: number; codes?: string[] }>('failedCodes');

/** Every place that can hold one: the rules accept only an index below the game's `answered`. */
export function answersOf(gameId: string, game: core.GameDoc): DocumentReference<core.AnswerDoc>[] {
  const answers = collection<core.AnswerDoc>(`games/${gameId}/answers`);
  return Array.from({ length: game.answered }, (_, index) => answers.doc(String(index)));
}

export function playersOf(
  challengeId: string,
): CollectionReference<core.ChallengeProgressDoc<Timestamp>> {
  return collection(`challenges/${challengeId}/progress`);
}

/** Reads documents of any types in one round trip. A missing one is undefined. */
export async function readAll<Docs extends unknown[]>(
  reader: Reader,
  ...refs: { [Place in keyof Docs]: DocumentReference<Docs[Place]> }
): Promise<{ [Place in keyof Docs]: Docs[Place] | undefined }> {
  const found = refs.length > 0 ? await reader.getAll(...(refs as DocumentReference[])) : [];
  return found.map((snapshot) => snapshot.data()) as Docs;
}

export async function read<Doc>(ref: DocumentReference<Doc>): Promise<Doc | undefined> {
  return (await ref.get()).data();
}

/** Repeats a limited query until it is empty. `work` must take each document out of the query. */
export async function drain<Doc>(
  query: Query<Doc>,
  work: (docs: QueryDocumentSnapshot<Doc>[]) => Promise<unknown>,
): Promise<void> {
  for (let page = await query.get(); !page.empty; page = await query.get()) await work(page.docs);
}

export function deleteAll(query: Query<unknown>): Promise<void> {
  return drain(query.limit(PAGE_SIZE), (docs) =>
    docs.reduce((batch, { ref }) => batch.delete(ref), db.batch()).commit(),
  );
}

const CLASHES = [GrpcStatus.ALREADY_EXISTS, GrpcStatus.FAILED_PRECONDITION, GrpcStatus.ABORTED];
const MOST_ATTEMPTS = 10;

/** Runs `work` afresh when its write fails because another request got there first. */
export async function retryOnClash<Result>(work: () => Promise<Result>): Promise<Result> {
  for (let attempt = 1; ; attempt += 1) {
    try {
      return await work();
    } catch (error) {
      const clashed = CLASHES.includes((error as { code: GrpcStatus }).code);
      if (!clashed || attempt === MOST_ATTEMPTS) throw error;
    }
  }
}
