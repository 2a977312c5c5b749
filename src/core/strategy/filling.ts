import type { Fact } from '../arithmetic';
import { countingUp } from './subtracting';
import { copies, derived, plus, undone, type Strategy } from './writing';

/** A gap question, such as `6 + ? = 10`, is always worked upwards from the number that is there. */
export function filling(fact: Fact): Strategy {
  const { a: total, b: start } = fact;
  const missing = total - start;

  if (total === 10) {
    if (missing === 1) return derived('oneLess', fact, { gap: undefined, b: 1 });
    // A few spaces of the ten-frame are counted one by one. More are what is left of its ten.
    return start < 5
      ? derived('fillTen', fact, { gap: undefined })
      : undone('fillTen', fact, plus(start, ...copies(missing, 1)));
  }
  if (start % 10 === 0) return derived('easierFact', fact, { a: total / 10, b: start / 10 });
  if (missing < 10) return derived('useOnes', fact, { a: 10, b: start % 10 });
  return countingUp(fact, 10);
}
