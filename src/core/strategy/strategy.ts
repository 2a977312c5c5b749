import type { Fact, Op } from '../arithmetic';
import { holdsFact } from '../skills/grid';
import { LEVEL_GRIDS } from '../skills/levels';
import { adding } from './adding';
import { dividing } from './dividing';
import { filling } from './filling';
import { multiplying } from './multiplying';
import { subtracting } from './subtracting';
import type { Strategy } from './writing';

const TEACHERS: Record<Op, (fact: Fact) => Strategy> = {
  add: adding,
  sub: subtracting,
  mul: multiplying,
  div: dividing,
};

/** A way to work a question out in the head, chosen to suit its numbers. */
export function strategyFor(fact: Fact): Strategy {
  return fact.gap ? filling(fact) : TEACHERS[fact.op](fact);
}

/** The questions of levels 1 and 2 are small enough to draw, in whichever game they come up. */
export function hasCounters(fact: Fact): boolean {
  return holdsFact(LEVEL_GRIDS[fact.op][2], fact);
}
