import { OPS } from '../arithmetic';
import type { Summary } from './summary';

type Counter = { [Key in keyof Summary]: Summary[Key] extends number ? Key : never }[keyof Summary];

export const BADGE_IDS = [
  'firstGame',
  'streak10',
  'allFour',
  'fixer',
  'right100',
  'perfectRound',
  'days7',
  'streak25',
  'firstWin',
  'tasks10',
  'games50',
  'streak50',
  'summit',
  'days30',
  'right2000',
] as const;

export type BadgeId = (typeof BADGE_IDS)[number];

export interface Badge {
  /** The figure that has to reach the threshold. */
  rule: Counter | 'operationsPlayed';
  threshold: number;
}

export const BADGES: Record<BadgeId, Badge> = {
  firstGame: { rule: 'gamesFinished', threshold: 1 },
  streak10: { rule: 'bestStreak', threshold: 10 },
  allFour: { rule: 'operationsPlayed', threshold: 4 },
  fixer: { rule: 'factsFixed', threshold: 10 },
  right100: { rule: 'totalCorrect', threshold: 100 },
  perfectRound: { rule: 'longestPerfectRound', threshold: 20 },
  days7: { rule: 'daysPlayed', threshold: 7 },
  streak25: { rule: 'bestStreak', threshold: 25 },
  firstWin: { rule: 'challengesWon', threshold: 1 },
  tasks10: { rule: 'tasksCompleted', threshold: 10 },
  games50: { rule: 'gamesFinished', threshold: 50 },
  streak50: { rule: 'bestStreak', threshold: 50 },
  summit: { rule: 'topLevel', threshold: 6 },
  days30: { rule: 'daysPlayed', threshold: 30 },
  right2000: { rule: 'totalCorrect', threshold: 2000 },
};

/** How close a pupil is to a badge, from 0 up to its threshold. */
export function badgeProgress(summary: Summary, id: BadgeId): number {
  const { rule, threshold } = BADGES[id];
  const reached =
    rule === 'operationsPlayed'
      ? OPS.filter((op) => summary.perOp[op].answered > 0).length
      : summary[rule];
  return Math.min(reached, threshold);
}

/** The summary's badges with any that it now deserves. An earned badge keeps its date. */
export function awardBadges(summary: Summary, now: number): Summary['badges'] {
  const deserved = BADGE_IDS.filter((id) => badgeProgress(summary, id) === BADGES[id].threshold);
  return { ...Object.fromEntries(deserved.map((id) => [id, now])), ...summary.badges };
}
