import type { Question } from '../arithmetic';
import type { Day } from '../days';

/** What the recall record needs to know of an answer. */
export interface Attempt extends Question {
  correct: boolean;
  ms: number;
  /** "Show me" was used. */
  helped?: boolean;
  day?: Day;
  /** It counts on the day after this one, whatever its own. */
  after?: Day;
}

export type FactState = 'new' | 'tricky' | 'growing' | 'known';

/**
 * One day's tries at a fact, cut down to what the rules read: `q` is a quick first try, `r` any other
 * right answer, and `x` a miss. Each row says what one more try makes of it.
 */
export const TRIES = {
  q: { right: 'qr', miss: 'qx' },
  qr: { right: 'qr', miss: 'qx' },
  qx: { right: 'qxr', miss: 'qx' },
  qxr: { right: 'qxrr', miss: 'qx' },
  qxrr: { right: 'qxrr', miss: 'qx' },
  r: { right: 'rr', miss: 'rx' },
  rr: { right: 'rr', miss: 'rx' },
  rx: { right: 'xr', miss: 'rx' },
  x: { right: 'xr', miss: 'x' },
  xr: { right: 'xrr', miss: 'rx' },
  xrr: { right: 'xrr', miss: 'rx' },
} as const;

export type Tries = keyof typeof TRIES;

export interface Visit {
  /** A `dayNumber`. */
  day: number;
  tries: Tries;
}

/**
 * A fact's telling days, oldest first. Its state is read from these and never stored, which is what
 * lets a late answer slip into its own day.
 */
export interface History {
  visits: readonly Visit[];
  /** What its other days added towards being secure. */
  credit: number;
}

export const NO_HISTORY: History = { visits: [], credit: 0 };

const QUICK_MS = 3000;
const QUICK_MS_PER_DIGIT = 1000;
const RIGHT_TO_FIX = 2;
const QUICK_DAYS_TO_KNOW = 2;
const SECURE_CREDIT = 3;

export function isQuick({ expected, correct, ms, helped }: Attempt): boolean {
  return correct && !helped && ms <= QUICK_MS + QUICK_MS_PER_DIGIT * String(expected).length;
}

export const wasQuick = ({ tries }: Visit): boolean => tries.startsWith('q');
export const wasMissed = ({ tries }: Visit): boolean => tries.includes('x');
export const wasSure = (visit: Visit): boolean => wasQuick(visit) && !wasMissed(visit);

export function withTry({ visits, credit }: History, day: number, attempt: Attempt): History {
  const soFar = visits.find((visit) => visit.day === day)?.tries;
  const tries = soFar ? TRIES[soFar][attempt.correct ? 'right' : 'miss'] : firstTry(attempt);
  const otherDays = visits.filter((visit) => visit.day !== day);
  return { visits: withVisit(otherDays, { day, tries }), credit };
}

export function withVisit(visits: readonly Visit[], added: Visit): Visit[] {
  return [
    ...visits.filter(({ day }) => day <= added.day),
    added,
    ...visits.filter(({ day }) => day > added.day),
  ];
}

/**
 * Keeps the days that the rules can need, which come to five at most: the last two, the last two that
 * were quick, the last that wasn't, and the last miss.
 */
export function trimmed({ visits, credit }: History): History {
  const needed = [
    ...visits.slice(-RIGHT_TO_FIX),
    ...visits.filter(wasQuick).slice(-QUICK_DAYS_TO_KNOW),
    visits.findLast(wasMissed),
    visits.findLast((visit) => !wasQuick(visit)),
  ];
  return {
    visits: visits.filter((visit) => needed.includes(visit)),
    credit: creditOf({ visits: visits.filter((visit) => !needed.includes(visit)), credit }),
  };
}

function firstTry(attempt: Attempt): Tries {
  if (!attempt.correct) return 'x';
  return isQuick(attempt) ? 'q' : 'r';
}

/** A quick first try makes a fact secure at once, and a day with a right answer goes a third of the way. */
function creditOf({ visits, credit }: History): number {
  if (visits.some(wasQuick)) return SECURE_CREDIT;
  return Math.min(SECURE_CREDIT, credit + visits.filter(({ tries }) => tries !== 'x').length);
}

export const isSecure = (history: History): boolean => creditOf(history) === SECURE_CREDIT;

/** How many right answers a fact still needs after its last miss. */
export function rightToFix({ visits }: History): number {
  const tries = (visits.at(-2)?.tries ?? '') + (visits.at(-1)?.tries ?? '');
  const lastMiss = tries.lastIndexOf('x');
  return lastMiss < 0 ? 0 : Math.max(0, RIGHT_TO_FIX - (tries.length - 1 - lastMiss));
}

export const isTricky = (history: History): boolean => rightToFix(history) > 0;

/** On how many more days a fact must be quick. A first try on the day of a miss came before it. */
function quickDaysToKnow({ visits }: History): number {
  const sinceMiss = visits.slice(visits.findLastIndex(wasMissed) + 1);
  return Math.max(0, QUICK_DAYS_TO_KNOW - sinceMiss.filter(wasQuick).length);
}

export function stateOf(history: History): FactState {
  if (history.visits.length === 0) return 'new';
  if (isTricky(history)) return 'tricky';
  return quickDaysToKnow(history) === 0 ? 'known' : 'growing';
}

export const lastSeen = ({ visits }: History): number => visits.at(-1)?.day ?? 0;
export const lastMissed = ({ visits }: History): number => visits.findLast(wasMissed)?.day ?? 0;
