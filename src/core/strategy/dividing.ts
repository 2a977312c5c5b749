import type { Fact } from '../arithmetic';
import { handyTens, lots } from './multiplying';
import {
  copies,
  derived,
  minus,
  over,
  plus,
  times,
  undone,
  worked,
  type Strategy,
} from './writing';

/** Asks how many groups of the divisor there are, as the rows of counters beside it do. */
export function dividing(fact: Fact): Strategy {
  const { a, b } = fact;
  const groups = a / b;

  if (a === 0) return worked('shareNothing', fact);
  if (b === 1) return worked('byOne', fact);
  if (groups === 1) return worked('oneGroup', fact);
  if (b > 10 && b % 10 === 0) return derived('easierFact', fact, { a: a / 10, b: b / 10 });
  if ((a <= 20 && groups <= 5) || (b > 10 && groups <= 3)) {
    return undone('countGroups', fact, plus(...copies(groups, b)));
  }
  const inATable = (b <= 12 && groups <= 12) || (b === 25 && groups < 10);
  if (inATable || b === 10 || groups === 10) return undone('useTimes', fact, times(groups, b));
  if (groups < 10) {
    const [check] = lots(b, groups, handyTens(b));
    return undone('estimate', fact, check);
  }
  if (groups % 10 === 0) return derived('easierFact', fact, { a: a / 10 });
  return chunking(fact, groups);
}

function chunking(fact: Fact, groups: number): Strategy {
  const { b } = fact;
  // Eight lots of a two-digit number are hard to spot, where two lots short of twenty are not.
  const easy = b > 10 && groups === 18 ? 20 : handyTens(groups);
  const adjust = easy < groups ? plus : minus;
  const extra = Math.abs(groups - easy);
  return worked('chunk', fact, adjust(over(easy * b, b), over(extra * b, b)), adjust(easy, extra));
}
