import { logAs } from '../errors';
import { players } from '../players/devicePlayers';
import { findUnreadable, type Unreadable } from '../players/unreadable';
import { reachServer } from '../server/setup';
import { storage } from '../storage/deviceStorage';

export type { Unreadable };

export function listUnreadable(): Promise<Unreadable[]> {
  return findUnreadable(storage, players);
}

/** A whole profile takes its sign-in with it, as any other does. */
export function removeUnreadable({ keys, profile }: Unreadable): void {
  if (!profile) return storage.remove(keys);
  const { playerId, pupilId } = profile;
  players.remove(playerId);
  if (!pupilId || players.findPupil(pupilId)) return;
  reachServer()
    .then((server) => server.asPupil(pupilId).signOut())
    .catch(logAs('signing a removed profile out'));
}
