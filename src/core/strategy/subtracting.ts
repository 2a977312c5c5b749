import type { Fact } from '../arithmetic';
import { borrows, digitAt, gapTo, leadingUnit, placeParts, roundingGap } from './places';
import { copies, derived, minus, plus, undone, worked, type Strategy } from './writing';

export function subtracting(fact: Fact): Strategy {
  const { a, b } = fact;
  const left = a - b;

  if (b === 0) return worked('noChange', fact);
  if (left === 0) return worked('takeAll', fact);
  if (b === 1) return derived('oneLess', fact, { b: 0 });
  if (left === b && b <= 10) return undone('double', fact, plus(b, b));
  if (b < 10) return takingOnes(fact);
  // Within 20 the counters show a ten and some ones going, so only a tiny gap is counted up.
  if (left < 10 && (a > 20 || left <= 3 || b === 10)) return countingUp(fact, 10);
  return placeParts(b).length === 1 ? takingRound(fact) : takingInParts(fact);
}

function takingOnes(fact: Fact): Strategy {
  const { a, b } = fact;
  const ones = a % 10;
  if (ones > 0 && ones < b) return worked('backToTen', fact, minus(a, ones, b - ones));
  if (b <= 3 && a - b >= b) return worked('countBack', fact, minus(a, ...copies(b, 1)));
  if (a <= 10) return countingUp(fact, 10);
  return derived('useOnes', fact, { a: ones === 0 ? 10 : ones });
}

/** The number taken away is whole tens or whole hundreds. */
function takingRound(fact: Fact): Strategy {
  const { a, b } = fact;
  const tens = digitAt(a, 10) * 10;
  if (tens > 0 && borrows(a, b)) return worked('crossHundred', fact, minus(a, tens, b - tens));
  const unit = leadingUnit(b);
  const loose = a % unit;
  if (loose === 0) return derived('easierFact', fact, { a: a / unit, b: b / unit });
  if (a - loose === b) return countingUp(fact, unit);
  return worked('partition', fact, plus(minus(a - loose, b), loose));
}

function takingInParts(fact: Fact): Strategy {
  const { a, b } = fact;
  const shared = sharedPart(a, b);
  if (a > 20 && shared > 0) return derived('easierFact', fact, { a: a - shared, b: b - shared });

  // Rounding and counting up are worth their extra step only where they save a borrow.
  if (a > 20 && borrows(a, b)) {
    const gap = roundingGap(b);
    if (gap > 0 && b + gap < a) return worked('roundAndAdjust', fact, plus(minus(a, b + gap), gap));
    const close = a - b < (b % 10 === 0 ? 100 : 50);
    if (close && b + gapTo(b, 100) <= a) return countingUp(fact, 100);
  }
  return worked('partition', fact, minus(a, ...placeParts(b)));
}

/** The digits at either end that both numbers have, which cancel: the 38 of 838 − 638. */
function sharedPart(a: number, b: number): number {
  if (digitAt(a, 100) === digitAt(b, 100) && b > 100) return b - (b % 100);
  if (a % 100 === b % 100 && b > 100) return b % 100;
  return a < 100 && a % 10 === b % 10 ? b % 10 : 0;
}

/** Hops from the smaller number to the larger, resting at a multiple of `unit` on the way. */
export function countingUp(fact: Fact, unit: number): Strategy {
  const gap = fact.a - fact.b;
  const firstHop = gapTo(fact.b, unit);
  const hops = firstHop > 0 && firstHop < gap ? [firstHop, gap - firstHop] : [gap];
  return undone('countUp', fact, plus(fact.b, ...hops));
}
