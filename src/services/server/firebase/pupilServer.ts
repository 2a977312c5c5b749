import { signInWithCustomToken, signOut } from 'firebase/auth';
import { limit, orderBy, where } from 'firebase/firestore';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  serverTimestamp,
  setDoc,
  updateDoc,
} from 'firebase/firestore/lite';
import { gameDocument, type GameDoc } from '@/core';
import { Failure } from '../../errors';
import type { PupilServer } from '../pupilServer';
import type { Connection } from './connection';
import { readDocument } from './documents';
import { pupilRecords } from './records';
import { watchByDue } from './watchByDue';

// A write that fails is how the listeners learn of a cut, and so reconnect at its end.
const PROGRESS_PATIENCE_MS = 4000;

export function pupilServer(connection: Connection, pupilId: string): PupilServer {
  const { call, request, watchDocument, watchList, withAuth } = connection;
  const read = <Value>(path: string) =>
    request(async (db) => readDocument<Value>(await getDoc(doc(db, path))));

  return {
    ...pupilRecords(connection, pupilId),
    call,
    signIn: (token) => withAuth((auth) => signInWithCustomToken(auth, token)),
    signOut: () => withAuth(signOut),
    idToken: () =>
      withAuth(async (auth) => {
        await auth.authStateReady();
        if (!auth.currentUser) throw new Failure('signedOut');
        return auth.currentUser.getIdToken();
      }),

    sendGame: (game) =>
      request((db) => setDoc(doc(db, 'games', game.id), gameDocument(game, pupilId))),
    readStamp: async (gameId) => (await read<GameDoc>(`games/${gameId}`))?.stamp?.revision ?? null,
    saveChoices: (choices) => request((db) => updateDoc(doc(db, 'pupils', pupilId), choices)),

    watchTasks: (classId, pastCount) =>
      watchByDue(connection, 'tasks', [where('classId', '==', classId)], pastCount),
    watchTaskProgress: (classId, pastCount) =>
      watchByDue(
        connection,
        'taskProgress',
        [where('pupilId', '==', pupilId), where('classId', '==', classId)],
        pastCount,
      ),

    showInLobby: (face) =>
      request((db) => {
        const entry = doc(db, 'lobby', pupilId);
        return face ? setDoc(entry, { ...face, seenAt: serverTimestamp() }) : deleteDoc(entry);
      }),
    watchClassmates: (classId) => watchList('lobby', [where('classId', '==', classId)]),
    watchLatestChallenge: watchList('challenges', [
      where('players', 'array-contains', pupilId),
      orderBy('createdAt', 'desc'),
      limit(1),
    ]),
    watchChallenge: (challengeId) => watchDocument(`challenges/${challengeId}`),
    watchProgress: (challengeId, playerId) =>
      watchDocument(`challenges/${challengeId}/progress/${playerId}`),
    sendProgress: (challengeId, { answered, correct, tookMs }) =>
      request((db) => {
        const players = collection(db, 'challenges', challengeId, 'progress');
        const beat = { [`beats.${doc(players).id}`]: serverTimestamp() };
        return updateDoc(doc(players, pupilId), { answered, correct, tookMs, ...beat });
      }, PROGRESS_PATIENCE_MS),
  };
}
