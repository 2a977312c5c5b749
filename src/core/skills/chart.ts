import type { Fact, Op } from '../arithmetic';
import { factAt } from './grid';

/** An operation's facts that are learnt by heart, laid out as a square. */
export interface FactChart {
  /** Along the top: the other number for + and ×, and the answer for − and ÷. */
  numbers: number[];
  rows: { number: number; facts: Fact[] }[];
}

export function factChart(op: Op): FactChart {
  const [least, most] = op === 'add' || op === 'sub' ? [1, 10] : [2, 12];
  const numbers = Array.from({ length: most - least + 1 }, (_, place) => least + place);
  return {
    numbers,
    rows: numbers.map((x) => ({ number: x, facts: numbers.map((y) => factAt(op, x, y)) })),
  };
}
