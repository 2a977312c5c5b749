import { OPS, type Level, type Question } from '../arithmetic';
import type { FrogOutfitId } from '../outfits';
import { SKILLS, type SkillId } from '../skills';
import { factState, knownFacts } from './facts';
import type { Recall } from './record';
import { friendsOf, openOutfits, skillStars } from './stars';

/** What is new in one recall record since an earlier one. */
export interface Growth {
  known: Question[];
  stars: { skill: SkillId; from: number; to: number }[];
  friends: Level[];
  outfits: FrogOutfitId[];
}

/** The number that a fact shares with the rest of its table: the 8 of 3 × 8 or 24 ÷ 8, and the 5 of 5 − 2. */
const tableOf = ({ a, op, b }: Question): number => (op === 'add' || op === 'sub' ? a : b);

const inTableOrder = (one: Question, other: Question): number =>
  OPS.indexOf(one.op) - OPS.indexOf(other.op) ||
  tableOf(one) - tableOf(other) ||
  one.a + one.b - (other.a + other.b);

export function growthBetween(before: Recall, after: Recall): Growth {
  const gained = <Item>(list: (recall: Recall) => Item[]): Item[] => {
    const had = list(before);
    return list(after).filter((item) => !had.includes(item));
  };
  return {
    known: knownFacts(after)
      .filter((fact) => factState(before, fact) !== 'known')
      .sort(inTableOrder),
    stars: SKILLS.map(({ id }) => ({
      skill: id,
      from: skillStars(before, id),
      to: skillStars(after, id),
    })).filter(({ from, to }) => to > from),
    friends: gained(friendsOf),
    outfits: gained(openOutfits),
  };
}
