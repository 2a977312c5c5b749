import { LEVELS, OPERATIONS, OPS, toQuestion, type Level, type Question } from '../arithmetic';
import { focusSkills, type Topic } from '../topic';
import { addToPile, emptyPile } from './decks';
import { randomFrom, type Random } from './random';
import { levelSuit, skillSuit, type Suit } from './suits';

interface DealSettings extends Topic {
  count: number;
  /** An unsigned 32-bit integer. */
  seed: number;
}

/** Free play ends here, which keeps a game and its answers within one write to the server. */
export const MOST_ANSWERS = 400;
/** This many questions in a row hold at most one giveaway. */
const GIVEAWAY_SPACING = 10;
/** Where a giveaway may come, it does one time in this many: less often as pupils move up. */
const GIVEAWAY_ODDS: Record<Level, number> = { 1: 10, 2: 10, 3: 20, 4: 20, 5: 40, 6: 40 };

/**
 * Deals questions like cards, so that none comes back before the rest have had their turn. The same
 * settings always give the same questions, and a longer deal begins with the shorter one. Skills
 * may be given in any order, and alone decide the questions.
 */
export function dealQuestions(settings: DealSettings): Question[] {
  checkSettings(settings);
  const { level, count, seed } = settings;
  const random = randomFrom(seed);
  const dealt = emptyPile();
  const givenAway = emptyPile();
  let lastGiveaway = -GIVEAWAY_SPACING;

  return takeTurns(suitsFor(settings, random), count, random).map((suit, place) => {
    const drawGiveaway =
      !settings.skills?.length &&
      place - lastGiveaway >= GIVEAWAY_SPACING &&
      random(1, GIVEAWAY_ODDS[level]) === 1 &&
      suit.drawGiveaway;
    const fact = drawGiveaway ? drawGiveaway(givenAway) : suit.drawFact(dealt);

    addToPile(dealt, fact);
    if (drawGiveaway) {
      addToPile(givenAway, fact);
      lastGiveaway = place;
    }

    const turned = suit.turns && random(0, 1) === 1;
    return toQuestion(turned ? { a: fact.b, op: fact.op, b: fact.a } : fact);
  });
}

function suitsFor({ operation, level, skills }: Topic, random: Random): Suit[] {
  if (skills?.length) return focusSkills(skills).map((skill) => skillSuit(skill, random));
  return (operation === 'mixed' ? OPS : [operation]).map((op) => levelSuit(op, level, random));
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

function checkSettings({ operation, level, count, skills }: DealSettings): void {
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
  if (!Array.isArray(skills ?? [])) {
    throw new RangeError(`The skills must be a list of ids, not ${skills}.`);
  }
}
