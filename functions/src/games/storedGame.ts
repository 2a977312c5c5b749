import { gameAnswers, type FoldedGame, type Game, type GameDoc, type TaskVerdict } from '@/core';
import { answersOf, db, readAll } from '../platform/store';

export async function readGame(id: string, game: GameDoc): Promise<Game> {
  const answers = await gameAnswers(game, () => readAll(db, ...answersOf(id, game)));
  return { ...game, id, answers };
}

/** Of all of a task's games, only the one that gave its result counts it as completed. */
export function asCounted(game: FoldedGame, { unassigned, repeat }: TaskVerdict): FoldedGame {
  return unassigned || repeat ? { ...game, taskId: null } : game;
}
