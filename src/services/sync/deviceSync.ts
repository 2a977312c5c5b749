import { AppState } from 'react-native';
import { account } from '../accounts/account';
import { deviceClock } from '../clock';
import { players } from '../players/devicePlayers';
import { keepTrying } from '../retry';
import { followNetwork, useOnline } from '../server/online';
import { hasBackend, reachServer, reconnectServer } from '../server/setup';
import { createSync, waitingGames } from './createSync';

export const sync = createSync({ players, clock: deviceClock, reachServer });

const CHECK_EVERY_MS = 60 * 60_000;
const POLL_EVERY_MS = 40_000;
const RECENT_CHECK_MS = 10_000;
let checkedAt = -Infinity;
let latestCheck = 0;
let checking: Promise<unknown> | null = null;

/** A device with only its own profiles never contacts the server, not even for the time. */
const usesServer = (): boolean =>
  hasBackend() &&
  (account.getState().adult !== null ||
    players.getState().some(({ profile }) => profile.enrolment));

// A device with nothing to send would otherwise never learn the time, or that a pupil was deleted.
function checkIfDue(everyMs = CHECK_EVERY_MS): void {
  const mine = ++latestCheck;
  const isFresh = (): boolean => deviceClock.isSure() && deviceClock.now() - checkedAt < everyMs;
  const check = () =>
    (checking ??= sync
      .checkPupils()
      .then(() => (checkedAt = deviceClock.now()))
      .then(deviceClock.isSure)
      .finally(() => (checking = null)));
  void keepTrying(check, {
    during: 'checking pupils',
    pace: 'background',
    sleep: deviceClock.sleep,
    wanted: () => mine === latestCheck && useOnline.getState() && usesServer() && !isFresh(),
  });
}

/** Keeps every profile within a minute of the server, until the returned function is called. */
export function pollPupils(): () => void {
  const poll = (): void => {
    if (AppState.currentState !== 'background') checkIfDue(RECENT_CHECK_MS);
  };
  const timer = setInterval(poll, POLL_EVERY_MS);
  poll();
  return () => clearInterval(timer);
}

function catchUp(): void {
  reconnectServer();
  checkIfDue();
  void sync.run();
}

/** Sends games at start, on reconnecting, on returning to the foreground and after each game. */
export function startSync(): void {
  const unsent = (all = players.getState()): number =>
    all.reduce((sum, player) => sum + waitingGames(player) + player.profile.unsent.length, 0);

  followNetwork();
  useOnline.subscribe((online) => online && catchUp());
  AppState.addEventListener('change', (state) => state === 'active' && catchUp());
  players.subscribe((now, before) => unsent(now) > unsent(before) && void sync.run());

  let used = usesServer();
  const noteFirstUse = (): void => {
    if (used === usesServer()) return;
    used = !used;
    checkIfDue();
  };
  players.subscribe(noteFirstUse);
  account.subscribe(noteFirstUse);
  deviceClock.correction.subscribe(() => deviceClock.isSure() || checkIfDue());
  catchUp();
}
