import { factKey, toQuestion, type Fact, type Level, type Question } from '../arithmetic';
import { randomFrom } from '../dealing/random';
import { trickyFacts, type Recall } from '../recall';
import { historyOf, stretchOf } from '../recall/facts';
import { rightToFix } from '../recall/history';
import { basicPlan, type RoundPlan } from './plans';

const MOST_FACTS_REPLAYED = 10;

/**
 * A game of up to ten tricky facts, or null when there are none. Each is asked as often as it still
 * has to be right, so a replay with no miss fixes them all. `among` narrows it to some facts.
 */
export function planReplay(
  recall: Recall,
  seed: number,
  among?: readonly Fact[],
): RoundPlan | null {
  const random = randomFrom(seed);
  const asAsked = new Map(among?.map((fact) => [factKey(fact), toQuestion(fact)]));
  const left = trickyFacts(recall, among).map((fact) => asAsked.get(factKey(fact)) ?? fact);
  const facts = Array.from({ length: Math.min(left.length, MOST_FACTS_REPLAYED) }).flatMap(() =>
    left.splice(random(0, left.length - 1), 1),
  );
  const [first] = facts;
  if (!first) return null;

  const twice = facts.filter((fact) => rightToFix(historyOf(recall, fact)) > 1);
  const once = facts.filter((fact) => !twice.includes(fact));
  const operation = facts.every(({ op }) => op === first.op) ? first.op : 'mixed';
  const level = facts.map(levelOf).reduce((top, each) => (each > top ? each : top));
  return { ...basicPlan({ operation, level }, [...twice, ...once, ...twice]), format: 'review' };
}

/** Small products are met at levels 1 and 2 as well, and keep those levels' counters. */
function levelOf(question: Question): Level {
  const stretch = stretchOf(question);
  return stretch > 2 && Math.max(question.a, question.expected) <= 20 ? 2 : stretch;
}

/** How many different facts a replay asked, and how many of them are tricky no more. */
export function fixedAmong(recall: Recall, asked: readonly Fact[]): { fixed: number; of: number } {
  const of = new Set(asked.map(factKey)).size;
  return { fixed: of - trickyFacts(recall, asked).length, of };
}
