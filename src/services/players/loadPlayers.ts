import * as v from 'valibot';
import type { RecordStore } from '../storage/recordStore';
import { gameSchema, roundSchema } from './gameRecords';
import { EMPTY_LEDGER, enterGame, ledgerSchema, type Ledger } from './ledger';
import { keys, type Player } from './player';
import { newProfile, profileSchema, type Identity } from './profile';

const listSchema = v.object({ ids: v.array(v.string()), erasing: v.array(v.string()) });
type PlayerList = v.InferOutput<typeof listSchema>;

/** Stands in for a profile that can't be read, so that the child's games can still be reached. */
const NAMELESS: Identity = { nickname: 'Player', avatarId: 'robot' };

/** Reads every player, and completes whatever a crash cut short. */
export async function loadPlayers(storage: RecordStore, newId: () => string): Promise<Player[]> {
  const stored = await storage.read(keys.list, listSchema);
  if (!stored.exists) return [];

  const { ids, erasing } = stored.value ?? (await listFromKeys(storage));
  if (erasing.length > 0) eraseFolders(storage, { ids, erasing });
  return Promise.all(ids.map((id) => loadPlayer(storage, id, newId)));
}

/** The list names a folder as being erased until it is gone, so a crash leaves nothing behind. */
export function eraseFolders(storage: RecordStore, list: PlayerList): void {
  storage.write(keys.list, list);
  for (const id of list.erasing) storage.removeUnder(keys.folder(id));
  storage.write(keys.list, { ...list, erasing: [] });
}

async function listFromKeys(storage: RecordStore): Promise<PlayerList> {
  const ids = (await storage.keysUnder(keys.everyone)).map((key) => key.split('/')[1]!);
  return { ids: [...new Set(ids)], erasing: [] };
}

async function loadPlayer(storage: RecordStore, id: string, newId: () => string): Promise<Player> {
  const [profile, ledger, round] = await Promise.all([
    storage.read(keys.profile(id), profileSchema),
    loadLedger(storage, id),
    storage.read(keys.round(id), roundSchema),
  ]);
  return {
    id,
    profile: profile.value ?? newProfile(NAMELESS, newId()),
    ledger,
    // A round that is also the last game has ended; only its removal was lost.
    round: round.value?.id === ledger.lastGameId ? null : round.value,
  };
}

/** Enters any games beyond the ledger's count: one after a crash, all of them if it was damaged. */
async function loadLedger(storage: RecordStore, id: string): Promise<Ledger> {
  let ledger = (await storage.read(keys.ledger(id), ledgerSchema)).value ?? EMPTY_LEDGER;
  for (;;) {
    const game = await storage.read(keys.game(id, ledger.games), gameSchema);
    if (!game.exists) return ledger;
    ledger = game.value ? enterGame(ledger, game.value) : { ...ledger, games: ledger.games + 1 };
  }
}
