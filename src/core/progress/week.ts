import type { Day } from '../days';
import type { Summary } from './summary';
import { hopWeek } from './upNext';

export interface WeekOfPlay {
  /** From Monday. A day with any play has at least one minute. */
  days: { day: Day; minutes: number }[];
  daysPlayed: number;
  /** The sum of the days' minutes, so that the figures on a screen add up. */
  minutes: number;
}

/** This week's thinking time, in games of every kind. */
export function weekOfPlay(summary: Summary, today: Day): WeekOfPlay {
  const days = hopWeek(summary, today).map(({ day }) => {
    const played = summary.perDay[day];
    return { day, minutes: played ? Math.max(1, Math.round(played.ms / 60_000)) : 0 };
  });
  return {
    days,
    daysPlayed: days.filter(({ minutes }) => minutes > 0).length,
    minutes: days.reduce((sum, { minutes }) => sum + minutes, 0),
  };
}
