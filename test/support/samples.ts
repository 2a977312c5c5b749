import { randomUUID } from 'node:crypto';
import type { Firestore } from 'firebase-admin/firestore';
import { endOfLocalDay, localDay, markAnswer, scoreAnswers, type Game } from '../../src/core';
import { gameDocuments, type TaskDoc } from '../../src/core/contract';

/** A finished addition game with one answer per mark: `'110'` is right, right, wrong. */
export function sampleGame(marks = '1111111100', changes: Partial<Game> = {}): Game {
  const finishedAt = changes.finishedAt ?? Date.now();
  const answers = [...marks].map((mark, place) => {
    const a = place % 10;
    return markAnswer({ a, op: 'add', b: 2 }, mark === '1' ? a + 2 : a + 3, 1000);
  });
  return {
    id: randomUUID(),
    type: 'practice',
    format: 'set',
    operation: 'add',
    level: 1,
    taskId: null,
    taskTitle: null,
    challengeId: null,
    status: 'finished',
    questionCount: answers.length,
    startedAt: finishedAt - answers.length * 1000,
    finishedAt,
    day: localDay(finishedAt),
    answers,
    ...scoreAnswers(answers),
    ...changes,
  };
}

/** A task for the whole class, due tomorrow. */
export function sampleTask(
  ownerId: string,
  classId: string,
  changes: Partial<TaskDoc> = {},
): TaskDoc {
  const dueDate = localDay(changes.dueAt ?? Date.now() + 86_400_000);
  return {
    ownerId,
    classId,
    title: 'Number bonds',
    operation: 'add',
    level: 1,
    questionCount: 10,
    dueDate,
    dueAt: endOfLocalDay(dueDate),
    assignees: 'all',
    createdAt: Date.now(),
    ...changes,
  };
}

/** Different valid nicknames: Kidaa, Kidab and so on. */
export function sampleNicknames(count: number): string[] {
  const letters = (place: number) => String.fromCharCode(97 + place / 26, 97 + (place % 26));
  return Array.from({ length: count }, (_, place) => `Kid${letters(place)}`);
}

/** The documents of one game, by path. */
export function gameWrites(game: Game, pupilId: string): Record<string, object> {
  const documents = gameDocuments(game, pupilId);
  return Object.fromEntries([
    [`games/${game.id}`, documents.game],
    ...documents.answers.map((answer) => [`games/${game.id}/answers/${answer.index}`, answer]),
  ]);
}

export async function writeTogether(
  db: Pick<Firestore, 'batch' | 'doc'>,
  writes: Record<string, object>,
): Promise<void> {
  const batch = db.batch();
  for (const [path, data] of Object.entries(writes)) batch.set(db.doc(path), data);
  await batch.commit();
}
