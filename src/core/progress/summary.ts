import type { Level, Op, Operation } from '../arithmetic';
import type { Day } from '../days';
import type { Tally } from '../practice';
import type { BadgeId } from './badges';
import type { Rank } from './ranks';
import type { TrickyFact } from './tricky';

/** All that the screens need to know of a pupil's history, in a bounded size. */
export interface Summary {
  /** How many events have been folded in. */
  revision: number;
  rank: Rank;
  totalCorrect: number;
  totalAnswered: number;
  bestStreak: number;
  gamesFinished: number;
  /** The most answers in a finished game with no mistake. */
  longestPerfectRound: number;
  /** The highest level at which a finished game reached the High band, or 0. */
  topLevel: number;
  daysPlayed: number;
  factsFixed: number;
  tasksCompleted: number;
  challengesWon: number;
  /** When each badge was earned. */
  badges: Partial<Record<BadgeId, number>>;
  perOp: Record<Op, Tally>;
  /** The latest days of play. */
  perDay: Record<Day, Tally>;
  /** The latest answers under each `recentKey`, oldest first, as 1 for right and 0 for wrong. */
  recent: Record<string, string>;
  tricky: TrickyFact[];
}

export const NO_ANSWERS: Tally = { answered: 0, correct: 0 };
export const RECENT_ANSWERS = 20;

export const EMPTY_SUMMARY: Summary = {
  revision: 0,
  rank: 'Beginner',
  totalCorrect: 0,
  totalAnswered: 0,
  bestStreak: 0,
  gamesFinished: 0,
  longestPerfectRound: 0,
  topLevel: 0,
  daysPlayed: 0,
  factsFixed: 0,
  tasksCompleted: 0,
  challengesWon: 0,
  badges: {},
  perOp: { add: NO_ANSWERS, sub: NO_ANSWERS, mul: NO_ANSWERS, div: NO_ANSWERS },
  perDay: {},
  recent: {},
  tricky: [],
};

export function recentKey(operation: Operation, level: Level): string {
  return `${operation}${level}`;
}
