import { factKey, OPS, type Fact, type Op, type Question } from '../arithmetic';
import { byHeartFacts } from '../recall/facts';
import { NO_HISTORY, stateOf, type FactState } from '../recall/history';
import { unpack, type Recall } from '../recall/record';

/** For how many pupils a fact is in each state. */
export interface FactCount extends Record<FactState, number> {
  fact: Question;
}

/** A class's fact map. */
export interface ClassFacts {
  stateOf: (fact: Fact) => FactState;
  /** The facts that are tricky for anyone, those that the map marks first, and then by how many. */
  trickiest: FactCount[];
  /** The operation with most to show. */
  opening: Op;
}

/** "Many" is two or more pupils, who are at least this share of those who have met the fact. */
const MANY = 0.25;
const STATES: Record<string, FactState> = { k: 'known', g: 'growing', t: 'tricky' };

/** The first letter of each fact's state, for the facts learnt by heart. Empty if no fact was met. */
export function factLetters(recall: Recall): string {
  const { facts } = unpack(recall);
  if (facts.size === 0) return '';
  return [...byHeartFacts().keys()].map((key) => stateOf(facts.get(key) ?? NO_HISTORY)[0]).join('');
}

/** From each pupil's `factLetters`. */
export function classFacts(pupils: readonly string[]): ClassFacts {
  const played = pupils.filter((letters) => letters !== '');
  const counts = [...byHeartFacts().values()].map(({ fact, place }): FactCount => {
    const count = { fact, known: 0, growing: 0, tricky: 0, new: 0 };
    for (const letters of played) count[STATES[letters[place]!] ?? 'new'] += 1;
    return count;
  });
  const toLearn = (op: Op): number =>
    counts.reduce((sum, each) => sum + (each.fact.op === op ? each.tricky + each.growing : 0), 0);

  function classState(count: FactCount | undefined): FactState {
    if (!count || count.new === played.length) return 'new';
    const many = Math.max(Math.min(2, played.length), (played.length - count.new) * MANY);
    if (count.tricky >= many) return 'tricky';
    return count.known * 2 > played.length ? 'known' : 'growing';
  }
  const marked = (count: FactCount): number => Number(classState(count) === 'tricky');

  return {
    stateOf: (fact) => classState(counts[byHeartFacts().get(factKey(fact))?.place ?? -1]),
    trickiest: counts
      .filter(({ tricky }) => tricky > 0)
      .sort((one, other) => marked(other) - marked(one) || other.tricky - one.tricky),
    opening: OPS.reduce((most, op) => (toLearn(op) > toLearn(most) ? op : most)),
  };
}
