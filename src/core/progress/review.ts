import { factKey, toQuestion, type Level, type Operation, type Question } from '../arithmetic';
import type { Game } from '../practice';
import { trickyFacts, type Recall } from '../recall';
import { skillsOf } from '../skills';

/** The makings of a game that replays missed facts. */
export interface Review {
  operation: Operation;
  level: Level;
  questions: Question[];
}

const levelOf = (fact: Question): Level => skillsOf(fact)[0]?.level ?? 1;

const MOST_IN_A_TRICKY_ROUND = 10;

function toReview(facts: readonly Question[]): Review | null {
  const [first] = facts;
  if (!first) return null;
  return {
    operation: facts.every((fact) => fact.op === first.op) ? first.op : 'mixed',
    level: facts.map(levelOf).reduce((top, level) => (level > top ? level : top)),
    questions: facts.map(toQuestion),
  };
}

/** "Tricky facts": the latest misses. Null when there are none. */
export function trickyReview(recall: Recall): Review | null {
  return toReview(trickyFacts(recall).slice(0, MOST_IN_A_TRICKY_ROUND));
}

/** "Fix my mistakes": each fact that a game missed, once. Null when it missed none. */
export function mistakesReview(game: Game): Review | null {
  const missed = game.answers.filter((answer) => !answer.correct);
  return toReview([...new Map(missed.map((answer) => [factKey(answer), answer])).values()]);
}
