import { factKey, toQuestion, type Level, type Operation, type Question } from '../arithmetic';
import type { Game } from '../practice';
import type { TrickyFact } from './tricky';

/** The makings of a game that replays missed facts. */
export interface Review {
  operation: Operation;
  level: Level;
  questions: Question[];
}

type LevelledFact = Omit<TrickyFact, 'rightSince'>;

const MOST_IN_A_TRICKY_ROUND = 10;

function toReview(facts: readonly LevelledFact[]): Review | null {
  const [first] = facts;
  if (!first) return null;
  return {
    operation: facts.every((fact) => fact.op === first.op) ? first.op : 'mixed',
    level: facts.reduce((top, fact) => (fact.level > top ? fact.level : top), first.level),
    questions: facts.map(toQuestion),
  };
}

/** "Tricky facts": the latest misses, none above the given level. Null when there are none. */
export function trickyReview(tricky: readonly TrickyFact[], level: Level): Review | null {
  return toReview(tricky.filter((fact) => fact.level <= level).slice(-MOST_IN_A_TRICKY_ROUND));
}

/** "Fix my mistakes": each fact that a game missed, once. Null when it missed none. */
export function mistakesReview(game: Game, tricky: readonly TrickyFact[]): Review | null {
  const levels = new Map(tricky.map((fact) => [factKey(fact), fact.level]));
  const missed = new Map(
    game.answers.filter((answer) => !answer.correct).map((answer) => [factKey(answer), answer]),
  );
  return toReview(
    [...missed].map(([key, fact]) => ({ ...fact, level: levels.get(key) ?? game.level })),
  );
}
