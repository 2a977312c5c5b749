import { addDays, type Day } from '../days';
import type { Tally } from '../practice';
import type { Summary } from './summary';

export interface TrendDay {
  day: Day;
  /** Null on a day with no play, which is a gap and not 0%. */
  tally: Tally | null;
}

const TREND_DAYS = 14;

/** The last 14 days, oldest first. */
export function accuracyTrend(summary: Summary, today: Day): TrendDay[] {
  return Array.from({ length: TREND_DAYS }, (_, index) => {
    const day = addDays(today, index + 1 - TREND_DAYS);
    return { day, tally: summary.perDay[day] ?? null };
  });
}
