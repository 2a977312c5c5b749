import type { Level, Question } from '../arithmetic';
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

export function growthBetween(before: Recall, after: Recall): Growth {
  const gained = <Item>(list: (recall: Recall) => Item[]): Item[] => {
    const had = list(before);
    return list(after).filter((item) => !had.includes(item));
  };
  return {
    known: knownFacts(after).filter((fact) => factState(before, fact) !== 'known'),
    stars: SKILLS.map(({ id }) => ({
      skill: id,
      from: skillStars(before, id),
      to: skillStars(after, id),
    })).filter(({ from, to }) => to > from),
    friends: gained(friendsOf),
    outfits: gained(openOutfits),
  };
}
