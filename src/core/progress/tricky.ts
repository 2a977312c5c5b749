import { factKey, type Fact, type Level } from '../arithmetic';
import type { Answer } from '../practice';

export interface TrickyFact extends Fact {
  /** The lowest level at which it was missed. */
  level: Level;
  /** Right answers since it was last missed. */
  rightSince: number;
}

const MOST_TRICKY_FACTS = 50;
const RIGHT_ANSWERS_TO_CLEAR = 2;

/** Applies one game's answers to the tricky facts, which stand oldest miss first. */
export function trackTricky(
  before: readonly TrickyFact[],
  answers: readonly Answer[],
  gameLevel: Level,
): { tricky: TrickyFact[]; cleared: number } {
  const facts = new Map(before.map((fact) => [factKey(fact), fact]));
  let cleared = 0;

  for (const { a, op, b, correct } of answers) {
    const key = factKey({ a, op, b });
    const known = facts.get(key);
    if (!correct) {
      const level = known && known.level < gameLevel ? known.level : gameLevel;
      facts.delete(key);
      facts.set(key, { a, op, b, level, rightSince: 0 });
    } else if (known && known.rightSince + 1 < RIGHT_ANSWERS_TO_CLEAR) {
      facts.set(key, { ...known, rightSince: known.rightSince + 1 });
    } else if (known) {
      facts.delete(key);
      cleared += 1;
    }
  }
  return { tricky: [...facts.values()].slice(-MOST_TRICKY_FACTS), cleared };
}
