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
  /** Asks a subtraction as an addition with a gap: 10 − 6 is shown as `6 + ? = 10`. */
  gap?: true;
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

export function toQuestion({ a, op, b, gap }: Fact): Question {
  const question = { a, op, b, expected: solve({ a, op, b }) };
  return gap ? { ...question, gap } : question;
}

/** `blank` is where the answer goes. */
export type QuestionPart = number | Op | 'equals' | 'blank';

/** A question from left to right, as it is shown, spoken and printed. */
export function questionParts({ a, op, b, gap }: Fact): QuestionPart[] {
  return gap ? [b, 'add', 'blank', 'equals', a] : [a, op, b, 'equals', 'blank'];
}

export function partText(part: QuestionPart, blank: number | string = '?'): string {
  if (part === 'blank') return String(blank);
  if (part === 'equals') return '=';
  return typeof part === 'number' ? String(part) : SIGNS[part];
}

/** The whole question with `blank` in the answer's place: `3 + 4 = 7`, `6 + 4 = 10`. */
export function equationText(fact: Fact, blank: number | string): string {
  return questionParts(fact)
    .map((part) => partText(part, blank))
    .join(' ');
}

/** The question at its shortest: `3 + 4`, or `6 + ? = 10`. */
export function factText(fact: Fact): string {
  return fact.gap ? equationText(fact, '?') : `${fact.a} ${SIGNS[fact.op]} ${fact.b}`;
}

/** Names a fact, so that 3 × 4 and 4 × 3 (and likewise for +) share one name. */
export function factKey({ a, op, b }: Fact): string {
  const turned = (op === 'add' || op === 'mul') && a > b;
  return turned ? `${b}${op}${a}` : `${a}${op}${b}`;
}
