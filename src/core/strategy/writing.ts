import { equationText, factText, SIGNS, solve, type Fact, type Op } from '../arithmetic';
import type { StrategyKind } from './kinds';

export interface Strategy {
  kind: StrategyKind;
  /** One chain from the question to its answer, or two equations to be joined with "so". */
  steps: string[];
}

type Term = number | string;

function joinedBy(op: Op): (...terms: Term[]) => string {
  return (...terms) => terms.join(` ${SIGNS[op]} `);
}

export const plus = joinedBy('add');
export const minus = joinedBy('sub');
export const times = joinedBy('mul');
export const over = joinedBy('div');

export function copies(count: number, value: number): number[] {
  return Array.from({ length: count }, () => value);
}

function equation(fact: Fact, ...working: string[]): string {
  if (fact.gap) return equationText(fact, solve(fact));
  return [factText(fact), ...working, solve(fact)].join(' = ');
}

/** The question, rewritten step by step into its answer. */
export function worked(kind: StrategyKind, fact: Fact, ...working: string[]): Strategy {
  return { kind, steps: [equation(fact, ...working)] };
}

/** An easier fact, from which the answer follows. */
export function derived(kind: StrategyKind, fact: Fact, easier: Partial<Fact>): Strategy {
  return { kind, steps: [equation({ ...fact, ...easier }), equation(fact)] };
}

/** A − or ÷ question, answered by building its first number back up. */
export function undone(kind: StrategyKind, fact: Fact, building: string): Strategy {
  return { kind, steps: [`${building} = ${fact.a}`, equation(fact)] };
}
