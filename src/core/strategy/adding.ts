import type { Fact } from '../arithmetic';
import { carries, digitAt, leadingUnit, placeParts, roundingGap } from './places';
import { copies, derived, minus, plus, worked, type Strategy } from './writing';

/** Doubles that children know by heart, besides those of round numbers. */
const KNOWN_DOUBLES = [5, 25, 35, 45, 75, 150, 250];

/** Starts from the larger number, as the ten-frames beside it do. */
export function adding(fact: Fact): Strategy {
  const big = Math.max(fact.a, fact.b);
  const small = Math.min(fact.a, fact.b);

  if (small === 0) return worked('noChange', fact);
  if (small === 1) return derived('oneMore', fact, fact.b === 1 ? { b: 0 } : { a: 0 });
  if (big === small && big > 2 && big < 10) return doubling(fact, big);
  if ((small < 10 || big < 20) && spillsOver(big, small, 1)) {
    return worked('makeTen', fact, bridge(big, small, 1));
  }

  const double = KNOWN_DOUBLES.find((known) => known === big || known === small);
  if (double && small > 3 && big > small && big - small <= 2) {
    const adjust = double === small ? plus : minus;
    return worked('double', fact, adjust(plus(double, double), big - small));
  }

  if (small <= 3 || big < 10) return worked('countOn', fact, plus(big, ...copies(small, 1)));
  if (small < 10) return derived('useOnes', fact, { a: fact.a % 10, b: fact.b % 10 });
  return placeParts(small).length === 1
    ? addingRound(fact, big, small)
    : addingInParts(fact, big, small);
}

function doubling(fact: Fact, half: number): Strategy {
  return half <= 5
    ? worked('countTwos', fact, plus(...copies(half, 2)))
    : worked('twoFives', fact, plus(5, 5, half - 5, half - 5));
}

/** `round` is whole tens or whole hundreds. */
function addingRound(fact: Fact, start: number, round: number): Strategy {
  const unit = leadingUnit(round);
  if (spillsOver(start, round, 10)) return worked('crossHundred', fact, bridge(start, round, 10));
  const loose = start % unit;
  return loose === 0
    ? derived('easierFact', fact, { a: fact.a / unit, b: fact.b / unit })
    : worked('partition', fact, plus(start - loose, round, loose));
}

function addingInParts(fact: Fact, big: number, small: number): Strategy {
  // Rounding is worth its extra step only where it saves a carry, and is small beside what is added.
  if (big > 20 && carries(big, small)) {
    const [nearest] = [small, big]
      .filter((n) => roundingGap(n) > 0 && roundingGap(n) * 4 < small)
      .sort((m, n) => roundingGap(m) / leadingUnit(m) - roundingGap(n) / leadingUnit(n));
    if (nearest) {
      const gap = roundingGap(nearest);
      const rounded = nearest === fact.b ? plus(fact.a, fact.b + gap) : plus(fact.a + gap, fact.b);
      return worked('roundAndAdjust', fact, minus(rounded, gap));
    }
  }
  if (small > 100 && big % 100 === 0) return addingRound(fact, small, big);
  const [kept, split] =
    small > 100 && placeParts(big).length < placeParts(small).length ? [small, big] : [big, small];
  return worked('partition', fact, plus(kept, ...placeParts(split)));
}

function spillsOver(start: number, added: number, unit: number): boolean {
  return digitAt(start, unit) + digitAt(added, unit) > 10;
}

/** Fills up to the next ten or hundred, then adds what is left. */
function bridge(start: number, added: number, unit: number): string {
  const fill = (10 - digitAt(start, unit)) * unit;
  return plus(start, fill, added - fill);
}
