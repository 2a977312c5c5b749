import { OPS } from '../arithmetic';
import type { Summary } from './summary';

type Counter = {
  [Key in keyof Summary]-?: Summary[Key] extends number ? Key : never;
}[keyof Summary];

interface Badge {
  /** The figure that has to reach the threshold. */
  rule: Counter | 'operationsPlayed';
  threshold: number;
  /** The names of its drawing and its colour. */
  picture: string;
  hue: string;
}

/** Every badge, in the order shown. The ids are stored, so they never change. */
export const BADGES = {
  firstGame: { rule: 'gamesFinished', threshold: 1, picture: 'hatchling', hue: 'green' },
  streak10: { rule: 'bestStreak', threshold: 10, picture: 'fire', hue: 'orange' },
  allFour: { rule: 'operationsPlayed', threshold: 4, picture: 'abacus', hue: 'gold' },
  fixer: { rule: 'factsFixed', threshold: 10, picture: 'puzzle', hue: 'purple' },
  right100: { rule: 'totalCorrect', threshold: 100, picture: 'hundred', hue: 'pink' },
  perfectRound: { rule: 'longestPerfectRound', threshold: 20, picture: 'target', hue: 'blue' },
  days7: { rule: 'daysPlayed', threshold: 7, picture: 'calendar', hue: 'coral' },
  streak25: { rule: 'bestStreak', threshold: 25, picture: 'comet', hue: 'blue' },
  firstWin: { rule: 'challengesWon', threshold: 1, picture: 'trophy', hue: 'purple' },
  tasks10: { rule: 'tasksCompleted', threshold: 10, picture: 'clipboard', hue: 'gold' },
  games50: { rule: 'gamesFinished', threshold: 50, picture: 'medal', hue: 'green' },
  streak50: { rule: 'bestStreak', threshold: 50, picture: 'volcano', hue: 'coral' },
  summit: { rule: 'topLevel', threshold: 6, picture: 'mountain', hue: 'blue' },
  days30: { rule: 'daysPlayed', threshold: 30, picture: 'tree', hue: 'gold' },
  right2000: { rule: 'totalCorrect', threshold: 2000, picture: 'gem', hue: 'pink' },
} as const satisfies Record<string, Badge>;

export type BadgeId = keyof typeof BADGES;

export const BADGE_IDS = Object.keys(BADGES) as BadgeId[];

/** How close a pupil is to a badge, from 0 up to its threshold. */
export function badgeProgress(summary: Summary, id: BadgeId): number {
  const { rule, threshold } = BADGES[id];
  const reached =
    rule === 'operationsPlayed'
      ? OPS.filter((op) => summary.perOp[op].answered > 0).length
      : summary[rule];
  return Math.min(reached, threshold);
}

/** The summary's badges with any that it deserves at this moment. */
export function awardBadges(summary: Summary, at: number): Summary['badges'] {
  const deserved = BADGE_IDS.filter((id) => badgeProgress(summary, id) === BADGES[id].threshold);
  return { ...Object.fromEntries(deserved.map((id) => [id, at])), ...summary.badges };
}

/** The badges of both, each with its earlier date. */
export function joinBadges(one: Summary['badges'], other: Summary['badges']): Summary['badges'] {
  const earliest = Object.entries(other).map(([id, at]) => [id, Math.min(at, one[id] ?? at)]);
  return { ...one, ...Object.fromEntries(earliest) };
}
