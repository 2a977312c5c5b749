import {
  beatsRecord,
  growthBetween,
  type Game,
  type Question,
  type Round,
  type Summary,
} from '@/core';

/** What Results needs of a game that has just ended. Its rewards wait in the ledger. */
export interface Outcome extends Pick<Round, 'questions' | 'timer'> {
  game: Game;
  /** It beat the player's best streak. */
  record: boolean;
  /** The facts that became known. */
  known: Question[];
}

export function outcomeOf(round: Round, game: Game, before: Summary, after: Summary): Outcome {
  return {
    game,
    questions: round.questions,
    timer: round.timer,
    record: beatsRecord(game.answers, before.bestStreak),
    known: growthBetween(before.recall, after.recall).known,
  };
}
