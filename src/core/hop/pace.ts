import { wasMissed, wasQuick, type History } from '../recall/history';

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
const GENTLE = { rightShare: 0.79, mostTricky: 3 };
const WORKS_OUT_SHARE = 0.3;
const THOROUGH_SHARES = { missed: 1 / 3, stumbled: 3 / 4 };

/**
 * A new fact costs little to a child who can work it out, and several misses to one who can't. A child
 * who is learning facts from nothing needs more tries at each than one who is brushing them up.
 */
export function paceFor(facts: ReadonlyMap<string, History>): Pace {
  let [unrecalled, workedOut, missed, stumbled] = [0, 0, 0, 0];
  for (const { visits } of facts.values()) {
    let [misses, slowDays] = [0, 0];
    for (const visit of visits) {
      const slow = Number(!wasQuick(visit));
      unrecalled += slow;
      if (wasMissed(visit)) misses += 1;
      else slowDays += slow;
    }
    workedOut += slowDays;
    missed += Number(misses > 0);
    stumbled += Number(misses + slowDays > 0);
  }
  return {
    ...(workedOut > WORKS_OUT_SHARE * unrecalled ? BRISK : GENTLE),
    thorough:
      missed > THOROUGH_SHARES.missed * facts.size ||
      stumbled > THOROUGH_SHARES.stumbled * facts.size,
  };
}
