import type { Game } from '@/core';
import type { Found } from '../storage/format';
import type { RecordStore } from '../storage/recordStore';
import { gameFormat, pageFormat } from './gameRecords';
import { keys, readKey } from './player';

/** Twenty of the longest games make about 300 kB, and Android can read a record of up to 2 MB. */
export const PAGE_GAMES = 20;

type Page = (Game | null)[];

/**
 * Ended games, in numbered slots. Each is written alone, and packed into a page once that page is
 * full, so a game costs the same to save whatever the history, and years of them need few keys.
 */
export interface GameStore {
  write(id: string, slot: number, game: Game): void;
  read(id: string, slot: number): Promise<Found<Game>>;
  /** Safe to repeat, wherever it was cut short. A game that can't be read stays where it is. */
  pack(id: string, page: number, stillHere: () => boolean): Promise<void>;
  /** How many slots have been used, going by the keys. */
  countSlots(id: string): Promise<number>;
}

export function createGameStore(storage: RecordStore): GameStore {
  // Games are read in runs, so the last page is kept. A page never changes once it is whole.
  let kept: { key: string; page: Promise<Found<Page>> } | null = null;

  async function readPage(key: string): Promise<Found<Page>> {
    const reading = kept?.key === key ? kept : { key, page: storage.read(key, pageFormat) };
    kept = reading;
    let found: Found<Page> | undefined;
    try {
      return (found = await reading.page);
    } finally {
      if (!found?.value && kept === reading) kept = null;
    }
  }

  return {
    write: (id, slot, game) => storage.write(keys.game(id, slot), gameFormat, game),

    // Packing writes the page before it removes the games, so in this order none can be missed.
    async read(id, slot) {
      const alone = await storage.read(keys.game(id, slot), gameFormat);
      if (alone.value || alone.flaw) return alone;
      const { value, flaw } = await readPage(keys.page(id, Math.floor(slot / PAGE_GAMES)));
      return { value: value?.[slot % PAGE_GAMES] ?? null, flaw };
    },

    async pack(id, page, stillHere) {
      const gameKeys = Array.from({ length: PAGE_GAMES }, (_, place) =>
        keys.game(id, page * PAGE_GAMES + place),
      );
      const [packed, alone] = await Promise.all([
        storage.read(keys.page(id, page), pageFormat),
        Promise.all(gameKeys.map((key) => storage.read(key, gameFormat))),
      ]);
      const moving = gameKeys.filter((_, place) => alone[place]!.value);
      if (moving.length === 0 || !stillHere()) return;
      const games = alone.map(({ value }, place) => value ?? packed.value?.[place] ?? null);
      storage.write(keys.page(id, page), pageFormat, games);
      storage.remove(moving);
    },

    async countSlots(id) {
      const ends = (await storage.keysUnder(keys.folder(id)))
        .map(readKey)
        .map(({ name, number }) => ({ game: number + 1, page: (number + 1) * PAGE_GAMES })[name]);
      return ends.reduce((most: number, end = 0) => Math.max(most, end), 0);
    },
  };
}
