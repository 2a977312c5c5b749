import { LOBBY_HEARTBEAT_MS } from '@/core';
import type { Clock } from '../clock';
import { reasonOf, type FailureReason } from '../errors';
import type { PupilServer } from '../server/pupilServer';

const RETRY_MS = 5000;

// Leaving and coming straight back must reach the server in that order.
const writes = new WeakMap<PupilServer, Promise<unknown>>();

function setOnline(server: PupilServer, online: boolean): Promise<FailureReason | void> {
  const earlier = writes.get(server) ?? Promise.resolve();
  const write = earlier.then(() => server.setOnline(online)).catch(reasonOf);
  writes.set(server, write);
  return write;
}

/** Shows the pupil in their classmates' lobbies until the returned function is called. */
export function stayOnline(server: PupilServer, clock: Clock): () => void {
  let present = true;
  void (async () => {
    while (present) {
      const failure = await setOnline(server, true);
      await clock.sleep(failure === 'offline' ? RETRY_MS : LOBBY_HEARTBEAT_MS);
    }
  })();
  return () => {
    present = false;
    // If this is missed it needs no retry: the lobby hides anyone who has gone silent.
    void setOnline(server, false);
  };
}
