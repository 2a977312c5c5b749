import {
  daysBetween,
  type Day,
  OPERATION_NAMES,
  STRETCHES,
  type Level,
  type FrogOutfitId,
} from '@/core';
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
  focusHeading: 'Focus',
  focusHint: 'Pick one or more',
  everything: 'Everything',
  updateNeeded: 'This uses a skill from a newer Tallyhop. Update the app to see its questions.',
  questions_one: '{{count}} question',
  questions_other: '{{count}} questions',
  outOf: '{{part}} of {{whole}}',
  and: '{{most}} and {{last}}',
  others: '{{count}} others',
  today: 'Today',
  yesterday: 'Yesterday',
  operation: OPERATION_NAMES,
  band: { high: 'High', medium: 'Medium', low: 'Low', none: 'Not enough data' },
  rank: { Beginner: 'Beginner', Explorer: 'Explorer', Pro: 'Pro', Genius: 'Genius' },
  friend: {
    snail: 'Snail',
    duck: 'Duck',
    fish: 'Fish',
    swan: 'Swan',
    otter: 'Otter',
    flamingo: 'Flamingo',
  },
  outfit: {
    party: 'Party hat',
    cap: 'Cap',
    shades: 'Sunglasses',
    sunhat: 'Sun hat',
    specs: 'Round glasses',
    bow: 'Big bow',
    tophat: 'Top hat',
    goggles: 'Snorkel',
    wizard: 'Wizard hat',
    pirate: 'Pirate hat',
    graduate: 'Clever cap',
    crown: 'Crown',
  },
  levelName: {
    add: {
      1: 'Up to 10 + 10',
      2: 'Up to 20 + 20',
      3: 'Sums to 100',
      4: 'Sums to 1000',
      5: 'Hundreds',
      6: 'Toughest',
    },
    sub: {
      1: 'Within 10',
      2: 'Within 20',
      3: 'Within 100',
      4: 'Within 1000',
      5: 'Hundreds',
      6: 'Toughest',
    },
    mul: {
      1: 'Answers to 20',
      2: 'Answers to 30',
      3: 'Tables 2–5',
      4: 'Tables 2–10',
      5: 'Two digits',
      6: 'Toughest',
    },
    div: {
      1: 'Share up to 10',
      2: 'Share up to 20',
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

export function friendName(level: Level): string {
  return words(`friend.${STRETCHES[level].friend}`);
}

export function outfitName(id: FrogOutfitId): string {
  return words(`outfit.${id}`);
}

/** "Ava, Ben and Lia". Past `most` it is cut short: "Ava, Ben and 4 others". */
export function namesText(people: readonly { nickname: string }[], most = Infinity): string {
  const names = people.map(({ nickname }) => nickname);
  if (names.length > most) names.push(words('others', { count: names.splice(most - 1).length }));
  const last = names.pop() ?? '';
  return names.length > 0 ? words('and', { most: names.join(', '), last }) : last;
}

// Making a format takes far longer than using one.
const dayFormats: Record<string, Intl.DateTimeFormat> = {};

export function formatDay(day: Day, parts: Intl.DateTimeFormatOptions): string {
  const format = (dayFormats[JSON.stringify(parts)] ??= new Intl.DateTimeFormat('en-GB', {
    ...parts,
    timeZone: 'UTC',
  }));
  return format.format(new Date(day));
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
