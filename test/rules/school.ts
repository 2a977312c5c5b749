import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { Firestore } from 'firebase-admin/firestore';
import { serverTimestamp, setLogLevel } from 'firebase/firestore';
import { EMPTY_SUMMARY } from '@/core';
import '../support/emulators';
import { format1Writes, sampleGame, sampleTask, writeTogether } from '../support/samples';

/** Each name is also that user's id. `pupil` is challenging `rival`, with `classmate` looking on. */
export const CALLERS = [
  'pupil',
  'rival',
  'classmate',
  'outsider',
  'guardian',
  'teacher',
  'otherAdult',
  'nobody',
];

const pupil = (changes = {}) => ({
  nickname: 'Lia',
  avatarId: 'fox',
  guardianId: null,
  classId: 'oak',
  teacherId: 'teacher',
  joinedAt: 1,
  seat: 0,
  rank: 'Beginner',
  totalCorrect: 0,
  totalAnswered: 0,
  bestStreak: 0,
  lastActiveAt: null,
  joinDigest: null,
  ...changes,
});
const progress = {
  answered: 4,
  correct: 3,
  tookMs: null,
  beats: { first: new Date(0) },
  closesAt: Date.now() + 3_600_000,
};

export const newBeat = () => ({ [`beats.${randomUUID()}`]: serverTimestamp() });

export const SCHOOL = {
  'adults/teacher': { role: 'teacher', displayName: 'Teacher', createdAt: 1 },
  'adults/guardian': { role: 'parent', displayName: 'Parent', createdAt: 1 },
  'adults/otherAdult': { role: 'teacher', displayName: 'Other', createdAt: 1 },
  'classes/oak': {
    ownerId: 'teacher',
    name: 'Oak',
    joinCode: 'ABCDEF',
    codeExpiresAt: 9,
    createdAt: 1,
  },
  'classes/elm': { ownerId: 'otherAdult', name: 'Elm' },
  'pupils/pupil': pupil({ guardianId: 'guardian' }),
  'pupils/rival': pupil({ online: true }),
  'lobby/rival': { classId: 'oak', nickname: 'Lia', avatarId: 'fox', seenAt: new Date(0) },
  'pupils/classmate': pupil(),
  'pupils/outsider': pupil({ classId: 'elm', teacherId: 'otherAdult' }),
  'summaries/pupil': EMPTY_SUMMARY,
  ...format1Writes(sampleGame('10', { id: 'played' }), 'pupil'),
  'pupilBadges/pupil_firstGame': { pupilId: 'pupil', badgeId: 'firstGame', earnedAt: 1 },
  'tasks/bonds': sampleTask('teacher', 'oak'),
  'taskProgress/bonds_pupil': {
    taskId: 'bonds',
    pupilId: 'pupil',
    teacherId: 'teacher',
    state: 'late',
  },
  'linkRequests/asked': {
    parentId: 'guardian',
    teacherId: 'teacher',
    classId: 'oak',
    pupilId: 'pupil',
    state: 'pending',
  },
  'challenges/race': {
    players: ['pupil', 'rival'],
    state: 'live',
    endsAt: Date.now() + 3_600_000,
    winnerId: null,
    seed: 1,
    progress: {},
  },
  'challenges/run': { players: ['rival', 'pupil'], state: 'finished' },
  'challenges/race/progress/pupil': progress,
  'challenges/race/progress/rival': progress,
  'claims/code_ABCDEF': { holderId: 'oak' },
  'tombstones/gone': { pendingFor: null },
  'checkpoints/pupil_0': { games: 20 },
  'rebuilds/pupil': { revision: 21 },
  'upgrades/summaries-2': { done: true },
  'lastChallenges/pupil': { challengeId: 'race' },
  'failedCodes/1_abcdef': { hour: 1, count: 1 },
};

/** Gives a test file a project of its own, with the school as above before each test. */
export function openSchool() {
  let environment;
  let admin;
  const clients = {};
  const seed = (writes) => writeTogether(admin, writes);

  beforeAll(async () => {
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: `demo-rules-${randomUUID().slice(0, 8)}`,
      firestore: { rules: readFileSync('firestore.rules', 'utf8') },
    });
    admin = new Firestore({ projectId: environment.projectId });
  });
  beforeEach(() => seed(SCHOOL));
  afterAll(() => Promise.all([environment.cleanup(), admin.terminate()]));

  return {
    seed,
    change: (path, changes) => admin.doc(path).update(changes),
    remove: (path) => admin.doc(path).delete(),
    /** `pupil`, with the claims of a particular sign-in. */
    asIssued: (grant, signedInAt = 0) =>
      environment.authenticatedContext('pupil', { grant, auth_time: signedInAt }).firestore(),
    as: (caller) =>
      (clients[caller] ??= (
        caller === 'nobody'
          ? environment.unauthenticatedContext()
          : environment.authenticatedContext(caller)
      ).firestore()),
  };
}

/** Only a refusal by the rules counts as false. Any other failure is thrown. */
export function allowed(request) {
  return request.then(
    () => true,
    (error) => (error.code === 'permission-denied' ? false : Promise.reject(error)),
  );
}

/** Tries each in turn, and gives those that the rules let through. */
export async function accepted(candidates, attempt) {
  const passed = [];
  for (const candidate of candidates) if (await allowed(attempt(candidate))) passed.push(candidate);
  return passed;
}
