import { AppState } from 'react-native';
import { deviceClock } from '../clock';
import { players } from '../players/devicePlayers';
import { followNetwork, useOnline } from '../server/online';
import { reachServer, reconnectServer } from '../server/setup';
import { createSync, waitingGames } from './createSync';

export const sync = createSync({ players, clock: deviceClock, reachServer });

const ROLL_CALL_EVERY_MS = 60 * 60_000;
let lastRollCall = -Infinity;

async function catchUp(): Promise<void> {
  reconnectServer();
  await sync.run();
  // A profile with nothing to send would otherwise never learn that its pupil was deleted.
  if (!useOnline.getState() || deviceClock.now() - lastRollCall < ROLL_CALL_EVERY_MS) return;
  lastRollCall = deviceClock.now();
  for (const { id } of players.getState()) await sync.eraseIfDeleted(id);
}

/** Sends games at start, on reconnecting, on returning to the foreground and after each game. */
export function startSync(): void {
  const unsent = (all = players.getState()): number =>
    all.reduce(
      (sum, player) => sum + waitingGames(player) + Number(player.profile.avatarUnsent),
      0,
    );

  followNetwork();
  useOnline.subscribe((online) => online && void catchUp());
  AppState.addEventListener('change', (state) => state === 'active' && void catchUp());
  players.subscribe((now, before) => unsent(now) > unsent(before) && void sync.run());
  void catchUp();
}
