// The skills as a teacher would state them, in path order. Nothing here comes from the catalogue or
// the dealer, which are held to it.
import { belongs, isGiveaway, nameOf } from './curriculum';

const within = (n, least, most) => n >= least && n <= most && n % 1 === 0;
const columns = (n) => [...String(n).padStart(4, '0')].map(Number);

/** Written in columns, the first carry or borrow comes where one column's own digits call for it. */
function regroups(op, a, b) {
  const under = columns(b);
  return columns(a).some((digit, at) => (op === 'add' ? digit + under[at] > 9 : digit < under[at]));
}

const add = (rule) => ({ op: 'add', rule });
const sub = (rule) => ({ op: 'sub', rule: (a, b) => a >= b && rule(a, b) });
const make = (total) => ({ ...sub((a) => a === total), gap: true });
const product = (least, most) => ({
  op: 'mul',
  rule: (a, b) => within(Math.max(a, b), least, most) && within(Math.min(a, b), 2, 9),
});
const quotient = (least, most) => ({
  op: 'div',
  rule: (a, b) => within(b, 2, 9) && within(a / b, least, most),
});
const all = (level, op) => ({ op, rule: (a, b) => belongs(level, { a, op, b }) });

const table = (n) => ({
  [`times-${n}`]: {
    op: 'mul',
    rule: (a, b) => (a === n && within(b, 2, 12)) || (b === n && within(a, 2, 12)),
  },
  [`divide-${n}`]: { op: 'div', rule: (a, b) => b === n && within(a / b, 2, 12) },
});

/** A level's sums and differences. `digits` is the length of the smaller or subtracted number. */
const inColumns = (name, level, digits = 0) =>
  Object.fromEntries(
    ['add', 'sub'].map((op) => [
      `${op}-${name}`,
      {
        op,
        rule: (a, b) =>
          belongs(level, { a, op, b }) &&
          (digits === 0 || String(Math.min(a, b)).length === digits) &&
          regroups(op, a, b) === name.endsWith('-regroup'),
      },
    ]),
  );

const BY_LEVEL = [
  {
    'add-to-5': add((a, b) => a + b <= 5),
    'sub-from-5': sub((a) => a <= 5),
    'add-to-10': add((a, b) => within(a + b, 6, 10)),
    'make-10': make(10),
    'sub-from-10': sub((a) => within(a, 6, 10)),
    doubles: add((a, b) => a === b && a <= 10),
    'add-past-10': add((a, b) => a <= 10 && b <= 10 && a + b > 10),
  },
  {
    'add-teens': add((a, b) => within(Math.max(a, b), 11, 18) && a + b < 20),
    'sub-teens': sub((a, b) => within(a, 11, 19) && a - b >= 10),
    'make-20': make(20),
    'sub-past-10': sub((a, b) => within(a, 11, 20) && b <= 10 && a - b <= 10),
    'add-teens-regroup': add((a, b) => within(Math.max(a, b), 11, 19) && regroups('add', a, b)),
  },
  {
    ...table(2),
    ...inColumns('ones', 3, 1),
    ...table(5),
    ...inColumns('ones-regroup', 3, 1),
    ...table(3),
    ...inColumns('tens', 3, 2),
    ...table(4),
    ...inColumns('tens-regroup', 3, 2),
    'make-100': make(100),
  },
  {
    ...table(10),
    ...inColumns('hundreds', 4),
    ...table(8),
    ...table(6),
    ...inColumns('hundreds-regroup', 4),
    ...table(9),
    ...table(7),
    ...table(11),
    ...table(12),
  },
  {
    ...inColumns('round', 5),
    ...inColumns('round-regroup', 5),
    'times-teens': product(11, 19),
    'divide-teens': quotient(11, 19),
    'times-big': product(20, 99),
    'divide-big': quotient(20, 99),
  },
  {
    ...inColumns('big', 6),
    ...inColumns('big-regroup', 6),
    'times-toughest': all(6, 'mul'),
    'divide-toughest': all(6, 'div'),
  },
];

export const LESSONS = Object.fromEntries(
  BY_LEVEL.flatMap((lessons, index) =>
    Object.entries(lessons).map(([id, lesson]) => [id, { ...lesson, level: index + 1 }]),
  ),
);

export function teaches(id, { a, op, b }) {
  return LESSONS[id].op === op && LESSONS[id].rule(a, b) && !isGiveaway({ a, op, b });
}

/** The names of a skill's facts, found by trying pairs of operands until a deal can't use them up. */
export function factsTaught(id) {
  const { op, level } = LESSONS[id];
  const last = level <= 3 ? 100 : 1000;
  const names = new Set();
  for (let a = 1; a <= last && names.size <= 400; a++) {
    for (let b = 1; b <= (op === 'add' || op === 'sub' ? a : 99); b++) {
      if (teaches(id, { a, op, b })) names.add(nameOf({ a, op, b }));
    }
  }
  return names;
}
