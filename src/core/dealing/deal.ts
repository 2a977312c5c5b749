import {
  factKey,
  LEVELS,
  OPERATIONS,
  OPS,
  toQuestion,
  type Fact,
  type Level,
  type Op,
  type Operation,
  type Question,
} from '../arithmetic';
import { listedDeck, listGiveaways, poolDeck, type Deck } from './decks';
import { gridFor, tablesFor, type Grid } from './levels';
import { randomFrom, type Random } from './random';

interface DealSettings {
  operation: Operation;
  level: Level;
  count: number;
  /** An unsigned 32-bit integer. */
  seed: number;
  /** One of `tablesFor(operation, level)`, to deal from that table alone. */
  table?: number | null;
}

/** One operation's cards. */
interface Suit {
  turns: boolean;
  drawFact: Deck;
  giveaways: readonly Fact[];
  drawGiveaway: Deck;
}

/** Free play ends here, which keeps a game and its answers within one write to the server. */
export const MOST_ANSWERS = 400;
/** A fact stays away for at least this many questions, also when its deck starts again. */
const FACT_REST = 3;
/** This many questions in a row hold at most one giveaway. */
const GIVEAWAY_SPACING = 10;
/** Where a giveaway may come, it does one time in this many: less often as pupils move up. */
const GIVEAWAY_ODDS: Record<Level, number> = { 1: 10, 2: 10, 3: 20, 4: 20, 5: 40, 6: 40 };

/**
 * Deals questions like cards, so that none comes back before the rest have had their turn. The same
 * settings always give the same questions, and a longer deal begins with the shorter one.
 */
export function dealQuestions(settings: DealSettings): Question[] {
  const { operation, level, count, seed, table = null } = settings;
  checkSettings(settings);
  const random = randomFrom(seed);
  const ops = operation === 'mixed' ? OPS : [operation];
  const suits = ops.map((op) => suitFor(op, gridFor(op, level, table), random));

  const keys: string[] = [];
  let lastGiveaway = { key: '', place: -GIVEAWAY_SPACING };

  return takeTurns(suits, count, random).map((suit, place) => {
    // A single table has one giveaway fact, so it can come up only once in a deal.
    const givesAway =
      place - lastGiveaway.place >= GIVEAWAY_SPACING &&
      random(1, GIVEAWAY_ODDS[level]) === 1 &&
      suit.giveaways.some((giveaway) => factKey(giveaway) !== lastGiveaway.key);
    const fact = givesAway
      ? suit.drawGiveaway([lastGiveaway.key])
      : suit.drawFact(keys.slice(-FACT_REST));

    const key = factKey(fact);
    keys.push(key);
    if (givesAway) lastGiveaway = { key, place };

    const turned = suit.turns && random(0, 1) === 1;
    return toQuestion(turned ? { a: fact.b, op: fact.op, b: fact.a } : fact);
  });
}

function suitFor(op: Op, grid: Grid, random: Random): Suit {
  const giveaways = listGiveaways(op, grid);
  return {
    turns: grid.turns ?? false,
    drawFact: poolDeck(op, grid, random),
    giveaways,
    drawGiveaway: listedDeck(giveaways, random),
  };
}

/** Each suit once, in a fresh order every time, so a mixed game is even wherever it stops. */
function takeTurns(suits: readonly Suit[], count: number, random: Random): Suit[] {
  const order: Suit[] = [];
  let waiting: Suit[] = [];
  while (order.length < count) {
    if (waiting.length === 0) waiting = [...suits];
    order.push(...waiting.splice(random(0, waiting.length - 1), 1));
  }
  return order;
}

function checkSettings({ operation, level, count, table = null }: DealSettings): void {
  if (!OPERATIONS.includes(operation)) {
    throw new RangeError(
      `The operation must be one of ${OPERATIONS.join(', ')}, not ${operation}.`,
    );
  }
  if (!LEVELS.includes(level)) {
    throw new RangeError(
      `The level must be a whole number from 1 to ${LEVELS.length}, not ${level}.`,
    );
  }
  if (!Number.isInteger(count) || count < 1 || count > MOST_ANSWERS) {
    throw new RangeError(
      `The count must be a whole number from 1 to ${MOST_ANSWERS}, not ${count}.`,
    );
  }
  if (table !== null && !tablesFor(operation, level).includes(table)) {
    throw new RangeError(`The table ${table} is not offered for ${operation} at level ${level}.`);
  }
}
