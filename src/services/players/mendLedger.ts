import type { Found } from '../storage/format';
import type { GameStore } from './gameStore';
import { EMPTY_LEDGER, enterGame, withRewards, type Ledger } from './ledger';

/**
 * Enters any games beyond the ledger's count: one after a crash, all of them if it was damaged.
 * Gives the stored ledger itself when that is whole.
 */
export async function mendLedger(
  games: GameStore,
  id: string,
  stored: Found<Ledger>,
): Promise<Ledger> {
  let ledger = stored.value ?? EMPTY_LEDGER;
  // An adult may have removed a damaged game, so an empty slot is not always the end.
  const used = stored.flaw ? await games.countSlots(id) : 0;
  for (;;) {
    const { value: game, flaw } = await games.read(id, ledger.games);
    if (!game && !flaw && ledger.games >= used) break;
    ledger = game ? enterGame(ledger, game).ledger : { ...ledger, games: ledger.games + 1 };
  }
  const before = stored.value ?? EMPTY_LEDGER;
  return stored.flaw || ledger === before ? ledger : withRewards(before, ledger);
}
