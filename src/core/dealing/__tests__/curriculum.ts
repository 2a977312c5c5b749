// The levels as a teacher would state them. Nothing here comes from the dealer, which is held to it.
const within = (n, least, most) => n >= least && n <= most && n % 1 === 0;
const upTo = (most, ...numbers) => numbers.every((n) => within(n, 0, most));
const threeDigit = (...numbers) => numbers.every((n) => within(n, 100, 999));
const tablesTo = (last) => (a, b) =>
  (within(a, 2, last) && within(b, 1, 10)) || (within(b, 2, last) && within(a, 1, 10));

const RULES = {
  1: {
    add: (a, b) => upTo(10, a, b),
    sub: (a, b) => upTo(10, a, b),
    mul: (a, b) => upTo(10, a, b) && a * b <= 20,
    div: (a, b) => upTo(10, a) && within(b, 1, 10),
  },
  2: {
    add: (a, b) => upTo(20, a, b),
    sub: (a, b) => upTo(20, a, b),
    mul: (a, b) => upTo(10, a, b) && a * b <= 30,
    div: (a, b) => upTo(20, a) && within(b, 1, 20),
  },
  3: {
    add: (a, b) => within(a + b, 21, 100),
    sub: (a) => within(a, 21, 100),
    mul: tablesTo(5),
    div: (a, b) => within(b, 2, 5) && within(a / b, 1, 10),
  },
  4: {
    add: (a, b) => within(a + b, 101, 1000) && within(a < b ? a : b, 10, 99),
    sub: (a, b) => within(a, 101, 1000) && within(b, 10, 99),
    mul: tablesTo(10),
    div: (a, b) => within(b, 2, 10) && within(a / b, 1, 10),
  },
  5: {
    add: (a, b) => threeDigit(a, b) && (a % 10 === 0 || b % 10 === 0) && a + b <= 1000,
    sub: (a, b) => threeDigit(a, b) && b % 10 === 0,
    mul: (a, b) => within(a, 10, 99) && within(b, 2, 9),
    div: (a, b) => within(b, 2, 9) && within(a / b, 10, 99),
  },
  6: {
    add: threeDigit,
    sub: threeDigit,
    mul: (a, b) => within(a, 26, 99) && within(b, 6, 9),
    div: (a, b) => within(b, 10, 99) && within(a / b, 2, 20) && a <= 999,
  },
};

export const answerTo = ({ a, op, b }) => ({ add: a + b, sub: a - b, mul: a * b, div: a / b })[op];

export function belongs(level, { a, op, b }) {
  return RULES[level][op](a, b) && upTo(9999, a, b, answerTo({ a, op, b }));
}

export function isGiveaway({ a, op, b }) {
  if (op === 'add') return a === 0 || b === 0;
  if (op === 'sub') return b === 0 || a === b;
  if (op === 'mul') return a <= 1 || b <= 1;
  return a === 0 || b === 1 || a === b;
}

export function nameOf({ a, op, b }) {
  const commutes = op === 'add' || op === 'mul';
  return commutes && b < a ? `${b} ${op} ${a}` : `${a} ${op} ${b}`;
}

const listed = new Map();

/** Every question that the level allows, found by trying all pairs of operands. */
export function everyQuestion(level, op) {
  const key = `${level} ${op}`;
  if (!listed.has(key)) {
    const found = [];
    const lastB = op === 'mul' || op === 'div' || level <= 3 ? 100 : 1000;
    for (let a = 0; a <= 1000; a++) {
      for (let b = 0; b <= lastB; b++) if (belongs(level, { a, op, b })) found.push({ a, op, b });
    }
    listed.set(key, found);
  }
  return listed.get(key);
}

/** The names of a level's facts, without the giveaways. */
export function poolOf(level, op) {
  const kept = everyQuestion(level, op).filter((question) => !isGiveaway(question));
  return new Set(kept.map(nameOf));
}
