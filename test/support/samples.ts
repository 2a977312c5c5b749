import { randomUUID } from 'node:crypto';
import type { Firestore } from 'firebase-admin/firestore';
import { endOfLocalDay, localDay, markAnswer, scoreAnswers, type Game } from '../../src/core';
import { gameDocument, type TaskDoc } from '../../src/core/contract';

/** A finished addition game with one answer per mark: `'110'` is right, right, wrong. */
export function sampleGame(marks = '1111111100', changes: Partial<Game> = {}): Game {
  const finishedAt = changes.finishedAt ?? Date.now();
  const day = changes.day ?? localDay(finishedAt);
  const answers = [...marks].map((mark, place) => {
    const a = place % 10;
    return markAnswer({ a, op: 'add', b: 2 }, mark === '1' ? a + 2 : a + 3, 1000, day);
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
    day,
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

/** What a device writes for a game, by path. */
export function gameWrites(game: Game, pupilId: string): Record<string, object> {
  return { [`games/${game.id}`]: gameDocument(game, pupilId) };
}

const FORMAT_1_FIELDS =
  `type format operation level taskId taskTitle challengeId status questionCount
  answered correct longestStreak durationMs startedAt finishedAt day`.split(
    /\s+/,
  ) as (keyof Game)[];

/** The same as 1.0 writes it, with a document for each answer. */
export function format1Writes(game: Game, pupilId: string): Record<string, object> {
  const fields = Object.fromEntries(FORMAT_1_FIELDS.map((name) => [name, game[name]]));
  return Object.fromEntries([
    [`games/${game.id}`, { ...fields, pupilId }],
    ...game.answers.map(({ a, op, b, expected, given, correct, ms }, index) => [
      `games/${game.id}/answers/${index}`,
      { pupilId, gameId: game.id, index, a, op, b, expected, given, correct, ms },
    ]),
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
