import { wasMissed, wasQuick, wasSure, type History } from '../recall/history';

/** How boldly a hop goes on to new things. */
export interface Pace {
  /** Easy facts keep the hop's right answers above this share. */
  rightShare: number;
  /** New questions wait while this many are tricky. */
  mostTricky: number;
  /** Half-learnt facts come daily, before anything new. */
  thorough: boolean;
}

const BRISK = { rightShare: 0.6, mostTricky: 8 };
const GENTLE = { rightShare: 0.77, mostTricky: 3 };
const WORKS_OUT_SHARE = 0.3;
const THOROUGH_SHARES = { missed: 1 / 3, stumbled: 3 / 4 };

function shareOf<Item>(items: readonly Item[], holds: (item: Item) => boolean): number {
  return items.filter(holds).length / Math.max(1, items.length);
}

/**
 * A new fact costs little to a child who can work it out, and several misses to one who can't. A child
 * who is learning facts from nothing needs more tries at each than one who is brushing them up.
 */
export function paceFor(facts: readonly History[]): Pace {
  const unrecalled = facts.flatMap(({ visits }) => visits.filter((visit) => !wasQuick(visit)));
  const worksOut = shareOf(unrecalled, (visit) => !wasMissed(visit)) > WORKS_OUT_SHARE;
  const missed = shareOf(facts, ({ visits }) => visits.some(wasMissed));
  const stumbled = shareOf(facts, ({ visits }) => !visits.every(wasSure));
  return {
    ...(worksOut ? BRISK : GENTLE),
    thorough: missed > THOROUGH_SHARES.missed || stumbled > THOROUGH_SHARES.stumbled,
  };
}
