import { DAY_MS, type Round } from '@/core';
import type { Ledger } from './ledger';
import type { Profile } from './profile';

/** Everything about one child that the device holds in memory. Ended games stay on disk. */
export interface Player {
  id: string;
  profile: Profile;
  ledger: Ledger;
  round: Round | null;
}

export const MOST_PLAYERS = 60;
export const DAYS_KEPT = 30;

/**
 * For how much longer, at least, a removed profile can be brought back. Anyone can change the date,
 * so a day counts only if the app was opened on it.
 */
export function daysLeft({ profile }: Player, now: number): number {
  const byDate = Math.floor(Math.abs(now - (profile.removedAt ?? now)) / DAY_MS);
  return DAYS_KEPT - Math.min(byDate, profile.daysAside.length);
}

export const keys = {
  list: 'players',
  everyone: 'player/',
  folder: (id: string): string => `player/${id}/`,
  profile: (id: string): string => `player/${id}/profile`,
  ledger: (id: string): string => `player/${id}/ledger`,
  round: (id: string): string => `player/${id}/round`,
  hop: (id: string): string => `player/${id}/hop`,
  game: (id: string, slot: number): string => `player/${id}/game/${slot}`,
  checkpoint: (id: string, slot: number): string => `player/${id}/checkpoint/${slot}`,
  page: (id: string, page: number): string => `player/${id}/page/${page}`,
};

/** What a key holds and, in a player's folder, whose it is and its slot or page. */
export function readKey(key: string): { name: string; playerId?: string; number: number } {
  const [, playerId, name = '', number] = /^(?:player\/([^/]+)\/)?(\w+)\/?(\d*)/.exec(key) ?? [];
  return { name, playerId, number: Number(number) };
}
