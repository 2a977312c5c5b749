import type { Fact, Op } from '../arithmetic';
import { adding } from './adding';
import { dividing } from './dividing';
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
  return TEACHERS[fact.op](fact);
}
