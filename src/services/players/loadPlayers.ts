import * as v from 'valibot';
import type { RecordStore } from '../storage/recordStore';
import { roundFormat } from './gameRecords';
import type { GameStore } from './gameStore';
import { withHop } from './hopRecord';
import { EMPTY_LEDGER, ledgerFormat } from './ledger';
import { mendLedger } from './mendLedger';
import { keys, readKey, type Player } from './player';
import { profileFormat } from './profile';
import { recount, saveCheckpoints } from './recount';

export const listFormat = {
  schema: v.object({ ids: v.array(v.string()), erasing: v.array(v.string()) }),
};
type PlayerList = v.InferOutput<typeof listFormat.schema>;

interface Loaded {
  players: Player[];
  unopened: string[];
}

/** Reads every player, and completes whatever a crash cut short. */
export async function loadPlayers(storage: RecordStore, games: GameStore): Promise<Loaded> {
  const { value, flaw } = await storage.read(keys.list, listFormat);
  const list = value ?? { ids: flaw ? await idsFromKeys(storage) : [], erasing: [] };
  const found = await Promise.all(list.ids.map((id) => loadPlayer(storage, games, id)));

  const ids = list.ids.filter((_, place) => found[place] !== 'erased');
  if (flaw || list.erasing.length > 0 || ids.length < list.ids.length)
    eraseFolders(storage, { ...list, ids });

  const players = found.filter((player) => typeof player === 'object');
  // One at a time, so that only one history is in memory, and a start that is cut short resumes.
  for (const player of players.filter(({ ledger }) => ledger.summary.partial)) {
    const counted = await recount(storage, games, player);
    saveCheckpoints(storage, player.id, counted);
    player.ledger = counted.ledger;
    storage.write(keys.ledger(player.id), ledgerFormat, player.ledger);
  }
  return {
    players,
    unopened: list.ids.filter((_, place) => found[place] === 'unopened'),
  };
}

/** The list names a folder as being erased until it is gone, so a crash leaves nothing behind. */
export function eraseFolders(storage: RecordStore, list: PlayerList): void {
  storage.write(keys.list, listFormat, list);
  for (const id of list.erasing) storage.erase(keys.folder(id));
  storage.write(keys.list, listFormat, { ...list, erasing: [] });
}

async function idsFromKeys(storage: RecordStore): Promise<string[]> {
  const ids = (await storage.keysUnder(keys.everyone)).flatMap(
    (key) => readKey(key).playerId ?? [],
  );
  return [...new Set(ids)];
}

async function loadPlayer(
  storage: RecordStore,
  games: GameStore,
  id: string,
): Promise<Player | 'unopened' | 'erased'> {
  const [profile, stored, round] = await Promise.all([
    storage.read(keys.profile(id), profileFormat),
    storage.read(keys.ledger(id), ledgerFormat),
    storage.read(keys.round(id), roundFormat),
  ]);
  // Playing on would write over what a newer release can still read.
  if (stored.flaw === 'newer' || round.flaw === 'newer') return 'unopened';
  if (!profile.value)
    return (await storage.keysUnder(keys.folder(id))).length > 0 ? 'unopened' : 'erased';

  const ledger = await mendLedger(games, id, stored);
  if (stored.flaw || ledger !== (stored.value ?? EMPTY_LEDGER))
    storage.write(keys.ledger(id), ledgerFormat, ledger);
  return withHop(storage, {
    id,
    profile: profile.value,
    ledger,
    // A round that is also the last game has ended; only its removal was lost.
    round: round.value?.id === ledger.lastGameId ? null : round.value,
  });
}
