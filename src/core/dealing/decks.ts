import { factKey, type Fact, type Op } from '../arithmetic';
import { factAt, type Grid } from '../skills/grid';
import type { Random } from './random';

/** The facts dealt so far. Decks that hold the same fact, as two tables do, share one pile. */
export interface Pile {
  size: number;
  /** Where each fact was last dealt, by its key. */
  places: Map<string, number>;
}

/** Draws a fact that has not come up in this pass through the deck. */
export type Deck = (pile: Pile) => Fact;

/** A fact stays away for at least this many questions, also when its deck starts again. */
const FACT_REST = 3;
/** The sparsest grid that is sampled takes about 50 tries for a fact. */
const MOST_TRIES = 100_000;

export function emptyPile(): Pile {
  return { size: 0, places: new Map() };
}

export function addToPile(pile: Pile, fact: Fact): void {
  pile.places.set(factKey(fact), pile.size++);
}

export function listedDeck(facts: readonly Fact[], random: Random, rest = FACT_REST): Deck {
  // One fact must always be free to come, however few there are.
  const resting = Math.min(rest, facts.length - 1);
  let left: Fact[] = [];
  let passStart = 0;
  return (pile) => {
    if (facts.length === 0) throw new RangeError('An empty deck has nothing to deal.');
    for (;;) {
      if (left.length === 0) [left, passStart] = [[...facts], pile.size];
      const place = random(0, left.length - 1);
      const fact = left[place]!;
      const lastDealt = pile.places.get(factKey(fact)) ?? -Infinity;
      const hadItsTurn = lastDealt >= passStart;
      if (!hadItsTurn && pile.size - lastDealt <= resting) continue;
      left.splice(place, 1);
      if (!hadItsTurn) return fact;
    }
  };
}

/** For a grid with more facts than the longest deal can use up, so it never repeats. */
export function sampledDeck(op: Op, grid: Grid, random: Random): Deck {
  return (pile) => {
    for (let tries = 0; tries < MOST_TRIES; tries++) {
      const x = random(grid.x[0], grid.x[1]);
      const y = random(grid.y[0], grid.y[1]);
      if (grid.holds && !grid.holds(x, y)) continue;
      const fact = factAt(op, x, y);
      if (!pile.places.has(factKey(fact))) return fact;
    }
    throw new RangeError(
      'A sampled grid has run out of facts. Narrow its spans, to have it listed.',
    );
  };
}
