import * as v from 'valibot';
import {
  CHECKPOINT_SLOTS,
  comesLast,
  EMPTY_SUMMARY,
  foldGames,
  joinSummaries,
  readSummary,
  rewind,
  type Game,
  type Summary,
} from '@/core';
import type { RecordFormat } from '../storage/format';
import type { RecordStore } from '../storage/recordStore';
import { PAGE_GAMES, type GameStore } from './gameStore';
import type { Counted, Ledger } from './ledger';
import { keys, type Player } from './player';

const checkpointFormat: RecordFormat<Summary> = {
  schema: v.pipe(v.unknown(), v.transform(readSummary)),
};

const AFTER_ALL = { finishedAt: Infinity, id: '' };

export function saveCheckpoints(storage: RecordStore, id: string, { checkpoints }: Counted): void {
  for (const [slot, summary] of checkpoints)
    storage.write(keys.checkpoint(id, slot), checkpointFormat, summary);
}

/**
 * Counts a summary again, in the order of the games' dates, from the newest checkpoint before any
 * late game. Ranks, badges and stars stay, and so do totals from other devices.
 */
export async function recount(
  storage: RecordStore,
  games: GameStore,
  { id, ledger }: Player,
): Promise<Counted> {
  const stored = await Promise.all(
    CHECKPOINT_SLOTS.map((slot) => storage.read(keys.checkpoint(id, slot), checkpointFormat)),
  );
  const { from, spoilt } = rewind(
    stored.map(({ value }) => value),
    ledger.lateGame ?? AFTER_ALL,
  );
  const { read, complete } = await readBackTo(from, games, id, ledger);
  const { summary, checkpoints } = foldGames(complete ? from : EMPTY_SUMMARY, read);
  return {
    ledger: { ...ledger, summary: joinSummaries(summary, ledger.summary), lateGame: null },
    checkpoints: new Map([...spoilt.map((slot) => [slot, EMPTY_SUMMARY] as const), ...checkpoints]),
  };
}

/** Reads pages, newest first, until it has every game that a checkpoint lacks, or else all games. */
async function readBackTo(checkpoint: Summary, games: GameStore, id: string, ledger: Ledger) {
  const read: Game[] = [];
  let lacking = ledger.games - checkpoint.games;
  for (let end = ledger.games; end > 0 && lacking !== 0;) {
    const slots = Array.from({ length: end % PAGE_GAMES || PAGE_GAMES }, () => --end);
    const found = await Promise.all(slots.map((slot) => games.read(id, slot)));
    const page = found.flatMap(({ value }) => value ?? []);
    read.push(...page);
    lacking -= page.filter((game) => comesLast(checkpoint, game)).length;
  }
  return { read, complete: lacking === 0 };
}
