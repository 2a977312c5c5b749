import { signInWithCustomToken, signOut } from 'firebase/auth';
import { limit, orderBy, where } from 'firebase/firestore';
import { doc, getDoc, serverTimestamp, setDoc, updateDoc } from 'firebase/firestore/lite';
import {
  CHALLENGE_QUESTIONS,
  gameDocument,
  progressInMillis,
  type GameDoc,
  type Summary,
} from '@/core';
import type { PupilServer } from '../pupilServer';
import type { Connection } from './connection';
import { pupilRecords, toPupil } from './records';

// Several tries have to fit into the silence that loses a challenge.
const PROGRESS_PATIENCE_MS = 4000;

export function pupilServer(connection: Connection, pupilId: string): PupilServer {
  const { call, request, watchDocument, watchList, withAuth } = connection;
  const read = (path: string) => request(async (db) => (await getDoc(doc(db, path))).data());
  const changeOwn = (fields: object) =>
    request((db) => updateDoc(doc(db, 'pupils', pupilId), fields));

  return {
    ...pupilRecords(connection, pupilId),
    call,
    signIn: (token) => withAuth((auth) => signInWithCustomToken(auth, token)),
    signOut: () => withAuth(signOut),

    sendGame: (game) =>
      request((db) => setDoc(doc(db, 'games', game.id), gameDocument(game, pupilId))),
    readStamp: async (gameId) =>
      ((await read(`games/${gameId}`)) as GameDoc | undefined)?.stamp?.revision ?? null,
    readSummary: async () => (await read(`summaries/${pupilId}`)) as Summary | undefined,
    saveAvatar: (avatarId) => changeOwn({ avatarId }),

    watchTasks: (classId) => watchList('tasks', [where('classId', '==', classId)]),
    watchTaskProgress: watchList('taskProgress', [where('pupilId', '==', pupilId)]),

    setOnline: (online) => changeOwn({ online, lastActiveAt: serverTimestamp() }),
    watchClassmates: (classId) =>
      watchList('pupils', [where('classId', '==', classId), where('online', '==', true)], toPupil),
    watchLatestChallenge: watchList('challenges', [
      where('players', 'array-contains', pupilId),
      orderBy('createdAt', 'desc'),
      limit(1),
    ]),
    watchChallenge: (challengeId) => watchDocument(`challenges/${challengeId}`),
    watchProgress: (challengeId, playerId) =>
      watchDocument(`challenges/${challengeId}/progress/${playerId}`, (fields) =>
        progressInMillis(fields as never),
      ),
    sendProgress: (challengeId, { answered, correct }) =>
      request(
        (db) =>
          updateDoc(doc(db, 'challenges', challengeId, 'progress', pupilId), {
            answered,
            correct,
            heartbeatAt: serverTimestamp(),
            ...(answered === CHALLENGE_QUESTIONS && { doneAt: serverTimestamp() }),
          }),
        PROGRESS_PATIENCE_MS,
      ),
  };
}
