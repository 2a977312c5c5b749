// Runs the functions' handlers in this process, against the Firestore and Auth emulators.
import './ownProject';
import './lostTransactions';
import { randomUUID } from 'node:crypto';
import { Timestamp } from 'firebase-admin/firestore';
import { countGame } from '../../functions/src/games/counting';
import * as handlers from '../../functions/src/handlers';
import { runCall } from '../../functions/src/platform/call';
import { auth, db } from '../../functions/src/platform/store';
import { followTask } from '../../functions/src/tasks/following';
import { gameWrites, sampleGame, sampleTask, writeTogether } from '../support/samples';

export { settleOverdue } from '../../functions/src/challenges/settling';
export { rebuildPupil } from '../../functions/src/games/rebuilding';
export { doUpkeep } from '../../functions/src/upkeep';
export { auth, db, handlers };

/** The server's clock, which moves only when a test moves it. */
export const time = { now: Date.UTC(2030, 2, 4, 9) };

afterEach(() => jest.restoreAllMocks());
afterAll(() => db.terminate());

export function call(signIn, name, input = null, address = '192.0.2.1') {
  return runCall(handlers[name], input, { signIn, address, clock: () => time.now });
}

/** 'ok', or the reason for the refusal. Any other failure is thrown. */
export function outcome(request) {
  return request.then(
    () => 'ok',
    (error) => error.details?.reason ?? Promise.reject(error),
  );
}

export const outcomes = async (requests) => (await Promise.all(requests.map(outcome))).sort();
export const stored = async (path) => (await db.doc(path).get()).data();
export const found = async (collection, field, value) =>
  (await db.collection(collection).where(field, '==', value).get()).docs.map((doc) => doc.data());

export async function newAdult(role) {
  const { uid } = await auth.createUser({ displayName: 'Test Adult' });
  const adult = { uid, provider: 'google.com' };
  if (role) await call(adult, 'setRole', { role });
  return adult;
}

/** The caller that a device becomes by signing in with this pass. */
export function signInWith(pass) {
  const { claims } = JSON.parse(Buffer.from(pass.token.split('.')[1], 'base64url'));
  return { ...pass, uid: pass.pupilId, provider: 'custom', grant: claims?.grant };
}

/** Unsigned, as the Auth emulator's are. */
export async function idTokenOf({ uid, grant }) {
  await auth.getUser(uid).catch(() => auth.createUser({ uid }));
  const { projectId: aud } = JSON.parse(process.env.FIREBASE_CONFIG);
  const claims = { sub: uid, aud, iss: `https://securetoken.google.com/${aud}`, grant };
  const encode = (part) => Buffer.from(JSON.stringify(part)).toString('base64url');
  return `${encode({ alg: 'none', typ: 'JWT' })}.${encode(claims)}.`;
}

export async function join(caller, input) {
  return signInWith(await call(caller, 'joinClass', { requestId: randomUUID(), ...input }));
}

export async function newClass() {
  const teacher = await newAdult('teacher');
  const made = await call(teacher, 'createClass', { requestId: randomUUID(), name: 'Oak' });
  const code = made.schoolClass.joinCode;
  const enrol = (nickname, guardian = null) => join(guardian, { code, nickname, avatarId: 'fox' });
  return { teacher, classId: made.classId, code, enrol };
}

export function addPupils({ teacher, classId }, nicknames, requestId = randomUUID()) {
  return call(teacher, 'addPupils', { requestId, classId, nicknames });
}

/** Stores a game, and gives a function that runs its trigger. */
export async function storeGame(pupil, game, toWrites = gameWrites) {
  const writes = toWrites(game, pupil.uid);
  await writeTogether(db, writes);
  const receivedAt = time.now;
  return () => countGame(game.id, writes[`games/${game.id}`], receivedAt);
}

export async function play(pupil, marks, changes) {
  const game = sampleGame(marks, { finishedAt: time.now, ...changes });
  const trigger = await storeGame(pupil, game);
  await trigger();
  return game.id;
}

/** Sets a task that is due in an hour. Each change to it runs its trigger. */
export async function newTask({ teacher, classId }, changes) {
  const ref = db.collection('tasks').doc();
  const task = sampleTask(teacher.uid, classId, { dueAt: time.now + 3_600_000, ...changes });
  const trigger = () => followTask(ref.id, time.now);
  await ref.set(task).then(trigger);
  return {
    dueAt: task.dueAt,
    game: {
      type: 'task',
      taskId: ref.id,
      taskTitle: task.title,
      operation: task.operation,
      level: task.level,
      questionCount: task.questionCount,
    },
    edit: (edit) => ref.update(edit).then(trigger),
    remove: () => ref.delete().then(trigger),
    progressOf: (pupil) => stored(`taskProgress/${ref.id}_${pupil.uid}`),
  };
}

export function goOnline(...pupils) {
  const presence = { seenAt: Timestamp.fromMillis(time.now) };
  return Promise.all(pupils.map(({ uid }) => db.doc(`lobby/${uid}`).set(presence)));
}

export function invite(from, to) {
  return call(from, 'sendInvite', { toPupil: to.uid, operation: 'mul', level: 3 });
}

export async function startChallenge(from, to) {
  await goOnline(from, to);
  const { challengeId } = await invite(from, to);
  return call(to, 'acceptInvite', { challengeId });
}
