import { daysBetween, type Day, type Level, type Operation } from '@/core';
import { addStrings } from './strings';

/** The words that several features share. */
export const words = addStrings('common', {
  back: 'Back',
  close: 'Close',
  save: 'Save',
  start: 'Start',
  home: 'Home',
  settings: 'Settings',
  retry: 'Try again',
  loading: 'Loading',
  holdHint: 'Press and hold',
  keepHolding: 'Keep holding…',
  operationHeading: 'Operation',
  levelHeading: 'Level',
  level: 'Level {{level}}',
  topic: '{{operation}}, level {{level}}',
  questions_one: '{{count}} question',
  questions_other: '{{count}} questions',
  outOf: '{{part}} of {{whole}}',
  today: 'Today',
  yesterday: 'Yesterday',
  operation: { add: 'Add', sub: 'Subtract', mul: 'Multiply', div: 'Divide', mixed: 'Mixed' },
  band: { high: 'High', medium: 'Medium', low: 'Low', none: 'Not enough data' },
  rank: { Beginner: 'Beginner', Explorer: 'Explorer', Pro: 'Pro', Genius: 'Genius' },
  levelName: {
    add: {
      1: 'Up to 10',
      2: 'Up to 20',
      3: 'Up to 100',
      4: 'Up to 1000',
      5: 'Hundreds',
      6: 'Toughest',
    },
    sub: {
      1: 'Up to 10',
      2: 'Up to 20',
      3: 'Up to 100',
      4: 'Up to 1000',
      5: 'Hundreds',
      6: 'Toughest',
    },
    mul: {
      1: 'Up to 20',
      2: 'Up to 30',
      3: 'Tables 2–5',
      4: 'Tables 2–10',
      5: 'Two digits',
      6: 'Toughest',
    },
    div: {
      1: 'Up to 10',
      2: 'Up to 20',
      3: 'Tables 2–5',
      4: 'Tables 2–10',
      5: 'Big shares',
      6: 'Toughest',
    },
    mixed: {
      1: 'First hops',
      2: 'Warming up',
      3: 'Getting on',
      4: 'Big hops',
      5: 'Giant leaps',
      6: 'Toughest',
    },
  },
});

export function topicText({ operation, level }: { operation: Operation; level: Level }): string {
  return words('topic', { operation: words(`operation.${operation}`), level });
}

export function formatDay(day: Day, parts: Intl.DateTimeFormatOptions): string {
  return new Date(day).toLocaleDateString('en-GB', { ...parts, timeZone: 'UTC' });
}

/** "Today", "Yesterday" or a short date, with the year when it is not this one. */
export function dayText(day: Day, today: Day): string {
  const ago = daysBetween(day, today);
  if (ago === 0) return words('today');
  if (ago === 1) return words('yesterday');
  const year = day.slice(0, 4) === today.slice(0, 4) ? undefined : 'numeric';
  return formatDay(day, { day: 'numeric', month: 'short', year });
}

export function clockText(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
