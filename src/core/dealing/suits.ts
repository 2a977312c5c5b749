import type { Level, Op } from '../arithmetic';
import { countCells, listFacts, listGiveaways, withoutGiveaways } from '../skills/grid';
import { LEVEL_GRIDS } from '../skills/levels';
import { factsOf, skillGrid, type Skill } from '../skills/skills';
import { listedDeck, sampledDeck, type Deck } from './decks';
import type { Random } from './random';

/** The cards of one operation at one level, or of one skill. */
export interface Suit {
  turns: boolean;
  drawFact: Deck;
  drawGiveaway: Deck | null;
}

// A grid with more cells than this holds more facts than the longest deal can use up. A skill
// holds fewer of its cells than a level does. Changing either changes what seeds deal.
const MOST_LISTED_CELLS = { level: 500, skill: 10_000 };

export function levelSuit(op: Op, level: Level, random: Random): Suit {
  const grid = LEVEL_GRIDS[op][level];
  const pool = withoutGiveaways(op, grid);
  const giveaways = listGiveaways(op, grid);
  return {
    turns: grid.turns ?? false,
    drawFact:
      countCells(pool) <= MOST_LISTED_CELLS.level
        ? listedDeck(listFacts(op, pool), random)
        : sampledDeck(op, pool, random),
    drawGiveaway: giveaways.length > 0 ? listedDeck(giveaways, random, 1) : null,
  };
}

export function skillSuit({ id, operation }: Skill, random: Random): Suit {
  const grid = skillGrid(id);
  return {
    turns: grid.turns ?? false,
    drawFact:
      countCells(grid) <= MOST_LISTED_CELLS.skill
        ? listedDeck(factsOf(id), random)
        : sampledDeck(operation, grid, random),
    drawGiveaway: null,
  };
}
