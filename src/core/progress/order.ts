import type { Game } from '../practice';
import type { Summary } from './summary';

export type GamePlace = Pick<Game, 'finishedAt' | 'id'>;

/** The one order in which games are counted, which is also how Firestore sorts them. */
export function compareGames(one: GamePlace, other: GamePlace): number {
  return one.finishedAt - other.finishedAt || Number(one.id > other.id) - Number(one.id < other.id);
}

/** True when a game comes after every game in a summary, so that it can be folded on top. */
export function comesLast({ lastGame }: Summary, game: GamePlace): boolean {
  return lastGame === null || compareGames(lastGame, game) < 0;
}
