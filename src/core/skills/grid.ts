import { solve, type Fact, type Op } from '../arithmetic';

export type Span = readonly [least: number, most: number];
export type CellTest = (x: number, y: number) => boolean;

/**
 * A set of one operation's facts, as a grid in which each fact has exactly one cell. For + and × a
 * cell is the two operands. For − and ÷, `x` is the second operand and `y` the answer, so no answer
 * can be negative or a fraction.
 */
export interface Grid {
  x: Span;
  y: Span;
  /** Which cells belong to the set, where not all do. */
  holds?: CellTest;
  /** Whether the operands come either way round. */
  turns?: boolean;
}

export function factAt(op: Op, x: number, y: number): Fact {
  if (op === 'sub') return { a: x + y, op, b: x };
  if (op === 'div') return { a: x * y, op, b: x };
  return { a: x, op, b: y };
}

export function holdsFact(grid: Grid, fact: Fact): boolean {
  const { a, op, b } = fact;
  return op === 'sub' || op === 'div'
    ? holdsCell(grid, b, solve(fact))
    : holdsCell(grid, a, b) || holdsCell(grid, b, a);
}

function holdsCell(grid: Grid, x: number, y: number): boolean {
  return isWithin(x, grid.x) && isWithin(y, grid.y) && (grid.holds?.(x, y) ?? true);
}

function isWithin(number: number, [least, most]: Span): boolean {
  return Number.isInteger(number) && number >= least && number <= most;
}

export function countCells({ x, y }: Grid): number {
  return (x[1] - x[0] + 1) * (y[1] - y[0] + 1);
}

export function listFacts(op: Op, grid: Grid): Fact[] {
  const facts: Fact[] = [];
  for (let x = grid.x[0]; x <= grid.x[1]; x++) {
    for (let y = grid.y[0]; y <= grid.y[1]; y++) {
      if (!grid.holds || grid.holds(x, y)) facts.push(factAt(op, x, y));
    }
  }
  return facts;
}

/** The part of a grid that is worth practising. */
export function withoutGiveaways(op: Op, grid: Grid): Grid {
  return { ...grid, x: splitSpan(op, grid.x).hard, y: splitSpan(op, grid.y).hard };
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

/** A cell is a giveaway when either of its numbers is 0, or for × and ÷ is 1. */
function splitSpan(op: Op, [least, most]: Span): { easy: Span; hard: Span } {
  const lastEasy = op === 'add' || op === 'sub' ? 0 : 1;
  return { easy: [least, lastEasy], hard: [Math.max(least, lastEasy + 1), most] };
}
