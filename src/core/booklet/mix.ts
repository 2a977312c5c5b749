import { toQuestion, type Fact, type Question } from '../arithmetic';
import { randomFrom, type Random } from '../dealing/random';

export const QUESTIONS_PER_SHEET = 20;
export const HALF_A_SHEET = QUESTIONS_PER_SHEET / 2;
const ON_EVERY_SHEET = 5;

/** No fact is in both lists, and together they fill a sheet. */
export interface FactMix {
  /** The neediest first. */
  toLearn: Fact[];
  easy: Fact[];
}

function drawn(facts: readonly Fact[], count: number, random: Random): Fact[] {
  const left = [...facts];
  return facts.slice(0, count).map(() => left.splice(random(0, left.length - 1), 1)[0]!);
}

/** One sheet: an easy fact, then one to learn, in turn, and none twice. */
export function dealMix({ toLearn, easy }: FactMix, seed: number): Question[] {
  const random = randomFrom(seed);
  const others = drawn(toLearn.slice(ON_EVERY_SHEET), HALF_A_SHEET - ON_EVERY_SHEET, random);
  const hard = drawn([...toLearn.slice(0, ON_EVERY_SHEET), ...others], HALF_A_SHEET, random);
  return drawn(easy, QUESTIONS_PER_SHEET - hard.length, random)
    .flatMap((fact, place) => [fact, ...hard.slice(place, place + 1)])
    .map((fact) => {
      const turned = (fact.op === 'add' || fact.op === 'mul') && random(0, 1) === 1;
      return toQuestion(turned ? { ...fact, a: fact.b, b: fact.a } : fact);
    });
}
