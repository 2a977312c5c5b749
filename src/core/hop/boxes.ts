import {
  isSecure,
  lastSeen,
  wasMissed,
  wasQuick,
  wasSure,
  type History,
  type Visit,
} from '../recall/history';

/** The days that a fact waits in each box. */
const WAITS = [0, 1, 2, 5, 14, 40];
/** How long after a stumble each box is reached, when every wait is kept. */
const DAYS_TO_CLIMB = [0, 1, 2, 4, 9, 23];
const FIRST_SIGHT_BOX = 4;

/**
 * A fact sits one box above the longest wait that it has outlasted. One that is asked when it is due
 * climbs a box each time, and one that other games ask daily can't hurry to the top.
 */
export function boxOf({ visits, credit }: History): number {
  const [last, previous] = [visits.at(-1), visits.at(-2)];
  if (!last || wasMissed(last)) return 0;
  if (!previous) return wasQuick(last) ? FIRST_SIGHT_BOX : 1;
  const above = ({ day }: Visit): number =>
    Math.min(WAITS.length - 1, 1 + WAITS.findLastIndex((wait) => wait <= last.day - day));

  if (!wasQuick(last)) {
    // A child who counts it out rightly day after day must not be asked it for ever.
    const counts = !wasQuick(previous) && !wasMissed(previous);
    return counts && isSecure({ visits: visits.slice(0, -1), credit }) ? above(previous) : 1;
  }
  const stumble = visits.findLast((visit) => !wasSure(visit));
  if (!stumble) return Math.max(FIRST_SIGHT_BOX, above(previous));
  if (stumble === previous) return 1;
  return DAYS_TO_CLIMB.findLastIndex((days) => days <= last.day - stumble.day);
}

export function isDue(history: History, today: number): boolean {
  return today - lastSeen(history) >= WAITS[boxOf(history)]!;
}
