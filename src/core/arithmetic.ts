export const OPS = ['add', 'sub', 'mul', 'div'] as const;
export const OPERATIONS = [...OPS, 'mixed'] as const;
export const LEVELS = [1, 2, 3, 4, 5, 6] as const;

/** The sign in one question. */
export type Op = (typeof OPS)[number];
/** What a game, task or booklet is about: one sign, or all four. */
export type Operation = (typeof OPERATIONS)[number];
export type Level = (typeof LEVELS)[number];

export interface Fact {
  a: number;
  op: Op;
  b: number;
}

export interface Question extends Fact {
  expected: number;
}

export const SIGNS: Record<Op, string> = { add: '+', sub: '−', mul: '×', div: '÷' };

export function solve({ a, op, b }: Fact): number {
  switch (op) {
    case 'add':
      return a + b;
    case 'sub':
      return a - b;
    case 'mul':
      return a * b;
    case 'div':
      return a / b;
  }
}

export function toQuestion({ a, op, b }: Fact): Question {
  return { a, op, b, expected: solve({ a, op, b }) };
}

export function factText({ a, op, b }: Fact): string {
  return `${a} ${SIGNS[op]} ${b}`;
}

/** Names a fact, so that 3 × 4 and 4 × 3 (and likewise for +) share one name. */
export function factKey({ a, op, b }: Fact): string {
  const turned = (op === 'add' || op === 'mul') && a > b;
  return turned ? `${b}${op}${a}` : `${a}${op}${b}`;
}
