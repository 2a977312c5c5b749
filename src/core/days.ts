/** A calendar day as `YYYY-MM-DD`. Days sort as text. */
export type Day = string;

export const DAY_MS = 86_400_000;

const utcDay = (time: number): Day => new Date(time).toISOString().slice(0, 10);

/** The day on this device's calendar at a moment in time. */
export function localDay(time: number): Day {
  const date = new Date(time);
  return utcDay(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()));
}

// Days are counted in UTC, where no clock change makes one longer than another.
export function addDays(day: Day, count: number): Day {
  return utcDay(Date.parse(day) + count * DAY_MS);
}

export function daysBetween(from: Day, to: Day): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** The last millisecond of a day on this device's calendar. */
export function endOfLocalDay(day: Day): number {
  const next = new Date(Date.parse(day) + DAY_MS);
  return new Date(next.getUTCFullYear(), next.getUTCMonth(), next.getUTCDate()).getTime() - 1;
}

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

/** A span in the largest unit that it holds two of, so that rounding never promises much too much. */
export function timeLeft(ms: number): { unit: 'days' | 'hours' | 'minutes'; count: number } {
  if (ms >= 2 * DAY_MS) return { unit: 'days', count: Math.round(ms / DAY_MS) };
  if (ms >= 2 * HOUR_MS) return { unit: 'hours', count: Math.round(ms / HOUR_MS) };
  return { unit: 'minutes', count: Math.ceil(ms / MINUTE_MS) };
}
