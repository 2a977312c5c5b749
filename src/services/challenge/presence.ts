import { LOBBY_HEARTBEAT_MS } from '@/core';
import type { Clock } from '../clock';
import type { PupilServer } from '../firebase';

// Leaving and coming straight back must reach the server in that order.
const writes = new WeakMap<PupilServer, Promise<void>>();

function setOnline(server: PupilServer, online: boolean): void {
  const earlier = writes.get(server) ?? Promise.resolve();
  // A missed write needs no retry: the lobby hides anyone who has gone silent.
  writes.set(
    server,
    earlier.then(() => server.setOnline(online)).catch(() => {}),
  );
}

/** Shows the pupil in their classmates' lobbies until the returned function is called. */
export function stayOnline(server: PupilServer, clock: Clock): () => void {
  let present = true;
  void (async () => {
    while (present) {
      setOnline(server, true);
      await clock.sleep(LOBBY_HEARTBEAT_MS);
    }
  })();
  return () => {
    present = false;
    setOnline(server, false);
  };
}
