import { gameAnswers, type FoldedGame, type GameDoc, type GameStamp } from '@/core';
import { answersOf, db, readAll } from '../platform/store';

export async function readGame(id: string, game: GameDoc): Promise<FoldedGame> {
  const answers = await gameAnswers(game, () => readAll(db, ...answersOf(id, game)));
  return { ...game, id, answers };
}

/** A game completes only a task that the pupil had when the game arrived. */
export function asCounted(game: FoldedGame, stamp: Pick<GameStamp, 'unassigned'>): FoldedGame {
  return stamp.unassigned ? { ...game, taskId: null } : game;
}
