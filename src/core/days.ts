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
