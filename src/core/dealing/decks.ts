import { factKey, type Fact, type Op } from '../arithmetic';
import { factAt, type Grid, type Span } from './levels';
import type { Random } from './random';

/** Draws a fact that has not come up in this pass through the deck, and whose key is not barred. */
export type Deck = (barred: readonly string[]) => Fact;

/** Every grid with more cells than this holds more facts than the longest deal can use up. */
const MOST_LISTED_CELLS = 500;

/** The facts of a grid that are worth practising: all but the giveaways. */
export function poolDeck(op: Op, grid: Grid, random: Random): Deck {
  const pool = { ...grid, x: splitSpan(op, grid.x).hard, y: splitSpan(op, grid.y).hard };
  return widthOf(pool.x) * widthOf(pool.y) <= MOST_LISTED_CELLS
    ? listedDeck(listFacts(op, pool), random)
    : sampledDeck(op, pool, random);
}

/** Facts such as n + 0, n − n and n × 1. They lie along the grid's two edges. */
export function listGiveaways(op: Op, grid: Grid): Fact[] {
  const x = splitSpan(op, grid.x);
  const y = splitSpan(op, grid.y);
  return [
    ...listFacts(op, { ...grid, x: x.easy }),
    ...listFacts(op, { ...grid, x: x.hard, y: y.easy }),
  ];
}

export function listedDeck(facts: readonly Fact[], random: Random): Deck {
  let left: Fact[] = [];
  return (barred) => {
    if (left.length === 0) left = [...facts];
    for (;;) {
      const place = random(0, left.length - 1);
      const fact = left[place];
      if (fact && !barred.includes(factKey(fact))) {
        left.splice(place, 1);
        return fact;
      }
    }
  };
}

/** Never runs out and so never repeats, which leaves nothing to bar. */
function sampledDeck(op: Op, grid: Grid, random: Random): Deck {
  const dealt = new Set<string>();
  return () => {
    for (;;) {
      const x = random(grid.x[0], grid.x[1]);
      const y = random(grid.y[0], grid.y[1]);
      if (grid.holds && !grid.holds(x, y)) continue;
      const fact = factAt(op, x, y);
      const key = factKey(fact);
      if (dealt.has(key)) continue;
      dealt.add(key);
      return fact;
    }
  };
}

/** A cell is a giveaway when either of its numbers is 0, or for × and ÷ is 1. */
function splitSpan(op: Op, [least, most]: Span): { easy: Span; hard: Span } {
  const lastEasy = op === 'add' || op === 'sub' ? 0 : 1;
  return { easy: [least, lastEasy], hard: [Math.max(least, lastEasy + 1), most] };
}

function widthOf([least, most]: Span): number {
  return most - least + 1;
}

function listFacts(op: Op, grid: Grid): Fact[] {
  const facts: Fact[] = [];
  for (let x = grid.x[0]; x <= grid.x[1]; x++) {
    for (let y = grid.y[0]; y <= grid.y[1]; y++) {
      if (!grid.holds || grid.holds(x, y)) facts.push(factAt(op, x, y));
    }
  }
  return facts;
}
