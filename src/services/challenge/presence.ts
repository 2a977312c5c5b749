import { LOBBY_HEARTBEAT_MS } from '@/core';
import type { Clock } from '../clock';
import { isTemporary, reasonOf, type FailureReason } from '../errors';
import { keepTrying } from '../retry';
import type { PupilServer } from '../server/pupilServer';
import type { LobbyFace } from '../server/types';

// Leaving and coming straight back must reach the server in that order.
const writes = new WeakMap<PupilServer, Promise<unknown>>();
// One screen can take over from another before that one has closed.
const latestStay = new WeakMap<PupilServer, () => void>();

function show(server: PupilServer, face: LobbyFace | null): Promise<FailureReason | void> {
  const earlier = writes.get(server) ?? Promise.resolve();
  const write = earlier.then(() => server.showInLobby(face)).catch(reasonOf);
  writes.set(server, write);
  return write;
}

/** Shows the pupil in their classmates' lobbies until the returned function is called. */
export function stayOnline(server: PupilServer, face: LobbyFace, clock: Clock): () => void {
  let present = true;
  void (async () => {
    while (present) {
      await keepTrying(async () => !isTemporary(await show(server, face)), {
        during: 'showing as online',
        pace: 'lobby',
        sleep: clock.sleep,
        wanted: () => present,
      });
      await clock.sleep(LOBBY_HEARTBEAT_MS);
    }
  })();
  function leave(): void {
    present = false;
    // If this is missed it needs no retry: the lobby hides anyone who has gone silent.
    if (latestStay.get(server) === leave) void show(server, null);
  }
  latestStay.set(server, leave);
  return leave;
}
