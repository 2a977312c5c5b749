import * as v from 'valibot';
import { LEVELS } from '../arithmetic';
import { OUTFIT_IDS } from '../outfits';
import { growthBetween } from '../recall';
import { isSkillId, type SkillId } from '../skills';
import { BADGE_IDS } from './badges';
import { RANKS } from './ranks';
import type { Summary } from './summary';

export const rewardSchema = v.variant('kind', [
  v.object({ kind: v.literal('star'), id: v.custom<SkillId>(isSkillId), stars: v.number() }),
  v.object({ kind: v.literal('friend'), id: v.picklist(LEVELS) }),
  v.object({ kind: v.literal('badge'), id: v.picklist(BADGE_IDS) }),
  v.object({ kind: v.literal('rank'), id: v.picklist(RANKS) }),
  v.object({ kind: v.literal('outfit'), id: v.picklist(OUTFIT_IDS) }),
]);

/** Something won. A star says how many its skill now has. */
export type Reward = v.InferOutput<typeof rewardSchema>;

/** What there is to celebrate between two summaries. */
export function rewardsBetween(before: Summary, after: Summary): Reward[] {
  const { stars, friends, outfits } = growthBetween(before.recall, after.recall);
  const badges = BADGE_IDS.filter((id) => id in after.badges && !(id in before.badges));
  const ranks = after.rank === before.rank ? [] : [after.rank];
  return [
    ...stars.map(({ skill, to }): Reward => ({ kind: 'star', id: skill, stars: to })),
    ...friends.map((id): Reward => ({ kind: 'friend', id })),
    ...badges.map((id): Reward => ({ kind: 'badge', id })),
    ...ranks.map((id): Reward => ({ kind: 'rank', id })),
    ...outfits.map((id): Reward => ({ kind: 'outfit', id })),
  ];
}

export function rewardKey({ kind, id }: Reward): string {
  return `${kind} ${id}`;
}

export function withoutRewards(rewards: readonly Reward[], gone: readonly Reward[]): Reward[] {
  const keys = gone.map(rewardKey);
  return rewards.filter((reward) => !keys.includes(rewardKey(reward)));
}
