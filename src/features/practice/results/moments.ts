import type { Reward } from '@/core';

/** Rewards that share the screen, and for how long. */
export interface Moment {
  rewards: Reward[];
  ms: number;
}

type Kind = Reward['kind'];

const MOST_MOMENTS = 3;
const ALL_MS = 6000;
const LONGEST_MS = 2200;
/** A hat waits longer, for the child to put it on. */
const HAT_SHARE = 1.7;

// Each kind has a moment of its own, until there would be too many to take in.
const GROUPINGS: Kind[][][] = [
  [['star'], ['badge'], ['rank'], ['friend'], ['outfit']],
  [['star'], ['badge', 'rank'], ['friend'], ['outfit']],
  [['star', 'badge', 'rank'], ['friend'], ['outfit']],
];

export function momentsFor(rewards: readonly Reward[]): Moment[] {
  const ofKind = (wanted: Kind): Reward[] => rewards.filter(({ kind }) => kind === wanted);
  const groups = GROUPINGS.map((grouping) =>
    grouping.map((kinds) => kinds.flatMap(ofKind)).filter((group) => group.length > 0),
  ).find(({ length }) => length <= MOST_MOMENTS)!;

  const shareOf = ([first]: Reward[]): number => (first?.kind === 'outfit' ? HAT_SHARE : 1);
  const shares = groups.reduce((sum, group) => sum + shareOf(group), 0);
  const each = Math.min(LONGEST_MS, ALL_MS / shares);
  return groups.map((group) => ({ rewards: group, ms: Math.floor(each * shareOf(group)) }));
}
