import { factKey, OPS, type Fact, type Op, type Question } from '../arithmetic';
import { isByHeart } from '../recall/facts';
import { stateOf, type FactState } from '../recall/history';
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

/** By `factKey`, for every question that any of these pupils has met. */
export function countFacts(recalls: readonly Recall[]): Map<string, FactCount> {
  const counts = new Map<string, FactCount>();
  for (const recall of recalls) {
    for (const entry of unpack(recall).facts.values()) {
      let count = counts.get(entry.key);
      if (!count) {
        count = { fact: entry.question, known: 0, growing: 0, tricky: 0, new: recalls.length };
        counts.set(entry.key, count);
      }
      count.new -= 1;
      count[stateOf(entry)] += 1;
    }
  }
  return counts;
}

export function classFacts(recalls: readonly Recall[]): ClassFacts {
  const played = recalls.filter(({ facts }) => facts !== '');
  const counts = new Map([...countFacts(played)].filter(([key]) => isByHeart(key)));
  const met = [...counts.values()];
  const toLearn = (op: Op): number =>
    met.reduce((sum, each) => sum + (each.fact.op === op ? each.tricky + each.growing : 0), 0);

  function classState(count: FactCount | undefined): FactState {
    if (!count) return 'new';
    const many = Math.max(Math.min(2, played.length), (played.length - count.new) * MANY);
    if (count.tricky >= many) return 'tricky';
    return count.known * 2 > played.length ? 'known' : 'growing';
  }
  const marked = (count: FactCount): number => Number(classState(count) === 'tricky');

  return {
    stateOf: (fact) => classState(counts.get(factKey(fact))),
    trickiest: met
      .filter(({ tricky }) => tricky > 0)
      .sort((one, other) => marked(other) - marked(one) || other.tricky - one.tricky),
    opening: OPS.reduce((most, op) => (toLearn(op) > toLearn(most) ? op : most)),
  };
}
