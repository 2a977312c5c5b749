import * as v from 'valibot';
import { OPERATIONS } from '@/core';

export interface Address {
  page: string;
  /** All that the route carries. Ids only: an address outlives a name in the browser's history. */
  params: v.ObjectEntries;
  /** The screen that Back leads to, when this one was opened by its address. */
  under?: string;
}

const id = v.pipe(v.string(), v.regex(/^[\w-]{1,128}$/));
const maybeId = v.optional(id);
/** Joined by commas. */
const pupilIds = v.optional(v.pipe(v.string(), v.regex(/^[\w-]{1,128}(,[\w-]{1,128}){0,59}$/)));
const player = { playerId: id };
const schoolClass = { classId: id };
const tab = v.optional(v.picklist(['play', 'tasks', 'challenge', 'me']));

export const CHILDREN_ADDRESSES = {
  Picker: { page: 'players', params: {} },
  Welcome: { page: 'welcome', params: {}, under: 'Picker' },
  NewPlayer: { page: 'new-player', params: {}, under: 'Welcome' },
  Join: { page: 'join', params: { playerId: maybeId }, under: 'Picker' },
  Settings: { page: 'settings', params: { playerId: maybeId }, under: 'Home' },

  Home: { page: 'home', params: { ...player, tab } },
  Setup: { page: 'setup', params: { ...player, operation: v.picklist(OPERATIONS) }, under: 'Home' },
  FirstHop: { page: 'first-hop', params: player, under: 'Home' },
  Pond: { page: 'pond', params: player, under: 'Home' },
  Game: { page: 'game', params: player, under: 'Home' },
  Results: { page: 'results', params: { ...player, gameId: id }, under: 'Home' },
  Statistics: { page: 'statistics', params: player, under: 'Home' },
  Challenge: { page: 'challenge', params: player, under: 'Home' },
} as const satisfies Record<string, Address>;

/** Every one of these is behind the grown-ups check, and a browser test tries each. */
export const GROWN_UP_ADDRESSES = {
  GrownUpSettings: { page: 'grown-ups', params: {}, under: 'Picker' },
  Privacy: { page: 'privacy', params: {}, under: 'GrownUpSettings' },
  RemoveProfile: { page: 'remove-profile', params: player, under: 'Picker' },
  Worksheets: { page: 'worksheets', params: {}, under: 'GrownUpSettings' },
  Preview: { page: 'booklet', params: { bookletId: id }, under: 'Worksheets' },

  AdultHome: { page: 'account', params: {} },
  Family: { page: 'family', params: {}, under: 'AdultHome' },
  AddChild: { page: 'add-child', params: {}, under: 'AdultHome' },
  JoinChild: {
    page: 'join-child',
    params: { pupilId: maybeId, playerId: maybeId },
    under: 'AdultHome',
  },
  Report: { page: 'report', params: { pupilId: id }, under: 'AdultHome' },
  PaperReport: { page: 'paper-report', params: { pupilId: id }, under: 'Report' },
  Class: { page: 'class', params: schoolClass, under: 'AdultHome' },
  Board: { page: 'class-code', params: schoolClass, under: 'Class' },
  ClassReports: { page: 'class-reports', params: schoolClass, under: 'Class' },
  Letters: { page: 'letters', params: { ...schoolClass, pupilId: maybeId }, under: 'Class' },
  AddPupils: { page: 'add-pupils', params: schoolClass, under: 'Class' },
  /** `taskId` is the task to edit. The rest fill in a new one. */
  TaskEditor: {
    page: 'task',
    params: { ...schoolClass, taskId: maybeId, copyId: maybeId, skillId: maybeId, pupilIds },
    under: 'Class',
  },
} as const satisfies Record<string, Address>;

export const ADDRESSES = { ...CHILDREN_ADDRESSES, ...GROWN_UP_ADDRESSES };

type ParamsOf<Entries extends v.ObjectEntries> = keyof Entries extends never
  ? undefined
  : v.InferOutput<v.ObjectSchema<Entries, undefined>>;

export type Routes = {
  [Name in keyof typeof ADDRESSES]: ParamsOf<(typeof ADDRESSES)[Name]['params']>;
};
export type Place = { [Name in keyof Routes]: { name: Name; params?: Routes[Name] } }[keyof Routes];

/** Everything is in the query, so that a static host needs no rewrites: `/?page=class&classId=…` */
export function addressOf({ name, params }: Place): string {
  const given = Object.entries(params ?? {}).filter(([, value]) => value !== undefined);
  return `/?${new URLSearchParams({ page: ADDRESSES[name].page, ...Object.fromEntries(given) })}`;
}

/** The screen at an address, above those that Back leads through. Empty if there is none. */
export function placesAt(address: string): Place[] {
  const given = Object.fromEntries(new URLSearchParams(address.split('?')[1]));

  function stackUpTo(name: keyof Routes): Place[] {
    const { params, under }: Address = ADDRESSES[name];
    const read = v.safeParse(v.object(params), given);
    const below = under ? stackUpTo(under as keyof Routes) : [];
    if (read.success) return [...below, { name, params: read.output } as Place];
    return under ? below : [{ name: 'Picker' }];
  }

  const names = Object.keys(ADDRESSES) as (keyof Routes)[];
  const name = names.find((each) => ADDRESSES[each].page === given.page);
  return name ? stackUpTo(name) : [];
}
