import {
  collection,
  doc,
  documentId,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  startAfter,
  where,
} from 'firebase/firestore/lite';
import { gameAnswers, resultFor, type AnswerDoc, type GameDoc, type Summary } from '@/core';
import { reasonOf } from '../../errors';
import type { PupilRecords } from '../pupilServer';
import type { ClassChallenge, HistoryLine } from '../types';
import type { Connection } from './connection';
import { readDocument } from './documents';
import { watchWholeSummary } from './wholeSummary';

export function pupilRecords(connection: Connection, pupilId: string): PupilRecords {
  const { request, watchDocument } = connection;

  /** The result is read from the challenge itself, so that there is one record of it. */
  async function withResult(line: HistoryLine): Promise<HistoryLine> {
    const { challengeId } = line;
    if (!challengeId) return line;
    const challenge = await request(async (db) =>
      readDocument<ClassChallenge>(await getDoc(doc(db, 'challenges', challengeId))),
    ).catch((error: unknown) => {
      // A challenge is erased when one of its players is deleted.
      if (reasonOf(error) !== 'denied') throw error;
    });
    const result = challenge && resultFor(challenge, pupilId);
    return result ? { ...line, result } : line;
  }

  return {
    watchPupil: watchDocument(`pupils/${pupilId}`),
    watchSummary: watchWholeSummary(connection, pupilId),
    readSummary: () =>
      request(
        async (db) =>
          readDocument<Summary>(await getDoc(doc(db, 'summaries', pupilId))) ?? undefined,
      ),

    readGames: (count, after) =>
      request(async (db) => {
        const theirs = where('pupilId', '==', pupilId);
        const newestFirst = [orderBy('finishedAt', 'desc'), orderBy(documentId(), 'desc')];
        const from = after ? [startAfter(after.finishedAt, after.id)] : [];
        const page = await getDocs(
          query(collection(db, 'games'), theirs, ...newestFirst, ...from, limit(count)),
        );
        return page.docs.map((found) => {
          const { stamp, v, lines, ...game } = readDocument<GameDoc>(found)!;
          // The server's marking stands over the score that the device sent.
          return { ...game, ...stamp, id: found.id };
        });
      }).then((lines) => Promise.all(lines.map(withResult))),

    readAnswers: (gameId) =>
      request(async (db) => {
        const game = (await getDoc(doc(db, 'games', gameId))).data() as GameDoc | undefined;
        if (!game) return [];
        // An answer's `index` is its only indexed field, so no other can be filtered on.
        const inOrder = query(collection(db, 'games', gameId, 'answers'), orderBy('index'));
        return gameAnswers(game, async () =>
          (await getDocs(inOrder)).docs.map((found) => found.data() as AnswerDoc),
        );
      }),
  };
}
