import type { Fact } from '../arithmetic';
import { gapTo } from './places';
import { copies, derived, minus, over, plus, times, worked, type Strategy } from './writing';

/** Thinks of the smaller number as the rows, as the counters beside it do. */
export function multiplying(fact: Fact): Strategy {
  const rows = Math.min(fact.a, fact.b);
  const each = Math.max(fact.a, fact.b);

  if (rows === 0) return worked('timesZero', fact);
  if (rows === 1) return worked('byOne', fact);
  if (each <= 10 && rows <= 3) {
    return worked(rows === 2 ? 'double' : 'addGroups', fact, plus(...copies(rows, each)));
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
  if (each === 5 || (rows === 5 && each === 6)) {
    return worked('addGroups', fact, plus(...copies((rows * each) / 5, 5)));
  }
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
