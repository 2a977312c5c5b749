import { isSecure, lastSeen, wasMissed, wasQuick, type History } from '../recall/history';

/** The days that a fact waits in each box. */
const WAITS = [0, 1, 2, 5, 14, 40];
const FIRST_SIGHT_BOX = 4;

/**
 * A fact sits one box above the longest wait that it has outlasted. One that is asked when it is due
 * climbs a box each time, and one that other games ask daily can't hurry to the top.
 */
export function boxOf({ visits, credit }: History): number {
  const last = visits.at(-1);
  if (!last || wasMissed(last)) return 0;

  const held = visits.slice(Math.max(0, visits.findLastIndex(wasMissed)));
  const from = held[0]!;
  const justMissed = wasMissed(from) && held.length === 2;
  const climbs = wasQuick(last) || isSecure({ visits: visits.slice(0, -1), credit });
  if (justMissed || !climbs) return 1;

  const outlasted = WAITS.findLastIndex((wait) => wait <= last.day - from.day);
  const alwaysQuick = !wasMissed(from) && visits.every(wasQuick);
  return Math.min(WAITS.length - 1, Math.max(outlasted + 1, alwaysQuick ? FIRST_SIGHT_BOX : 0));
}

export function isDue(history: History, today: number): boolean {
  return today - lastSeen(history) >= WAITS[boxOf(history)]!;
}
