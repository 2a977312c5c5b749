import type { Fact } from '../arithmetic';
import { gapTo } from './places';
import { copies, derived, minus, over, plus, times, worked, type Strategy } from './writing';

const MOST_FIVES_COUNTED = 6;

/** A product as equal groups, for its words and its picture: a few large ones, or else fives. */
export function productGroups({ a, b }: Fact): { rows: number; each: number } {
  const [smaller, larger] = [Math.min(a, b), Math.max(a, b)];
  const inFives = smaller === 5 && larger <= MOST_FIVES_COUNTED;
  return inFives ? { rows: larger, each: smaller } : { rows: smaller, each: larger };
}

export function multiplying(fact: Fact): Strategy {
  const { rows, each } = productGroups(fact);

  if (rows === 0) return worked('timesZero', fact);
  if (rows === 1) return worked('byOne', fact);
  if (rows === 2 && each <= 12) return worked('double', fact, plus(each, each));
  if (each === 5 || (rows === 3 && each <= 10)) {
    return worked('addGroups', fact, plus(...copies(rows, each)));
  }
  if (each === 10 || rows === 10) {
    return derived('timesTen', fact, fact.b === 10 ? { b: 1 } : { a: 1 });
  }
  if (each === 11 || each === 12) {
    // Eleven lots are one step from ten, where twelve are two.
    return worked('fromTen', fact, ...(rows === 11 ? lots(11, each, 10) : lots(each, rows, 10)));
  }
  if (each % 10 === 0) {
    return derived('easierFact', fact, fact.b === each ? { b: each / 10 } : { a: each / 10 });
  }
  if (each > 10) {
    const tens = handyTens(each);
    return worked(tens > each ? 'roundAndAdjust' : 'partition', fact, ...lots(each, rows, tens));
  }
  return fromTables(fact, rows, each);
}

/** Both numbers are from 4 to 9. */
function fromTables(fact: Fact, rows: number, each: number): Strategy {
  if (each === 9) return worked('fromTen', fact, ...lots(9, rows, 10));
  if (rows === 4) return worked('doubleTwice', fact, ...lots(4, each, 2));
  if (rows === 5) return worked('halfOfTen', fact, over(times(10, each), 2), over(10 * each, 2));
  return worked('fromFive', fact, ...lots(rows, each, 5));
}

/** The multiple of ten to work from: the one above for 49 or 98, and otherwise the one below. */
export function handyTens(n: number): number {
  return n % 10 === 9 || n === 98 ? n + gapTo(n, 10) : n - (n % 10);
}

/** `count` lots of `size`, reached from an `easy` number of lots: as products, then as their values. */
export function lots(count: number, size: number, easy: number): [string, string] {
  const adjust = easy < count ? plus : minus;
  const extra = Math.abs(count - easy);
  return [
    adjust(times(easy, size), extra === 1 ? size : times(extra, size)),
    adjust(easy * size, extra * size),
  ];
}
