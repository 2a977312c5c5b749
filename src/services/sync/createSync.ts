import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Clock } from '../clock';
import { reasonOf } from '../failure';
import type { Server } from '../firebase';
import type { Player, Players } from '../players';
import { readStamps, sendGames, takeSummary } from './sendQueue';

interface Needs {
  players: Players;
  clock: Clock;
  reachServer: () => Promise<Server>;
}

export interface Sync {
  /** Sends every profile's queue now, and keeps trying with backoff. Resolves after the one try. */
  run(): Promise<void>;
  /** Asks the server whether a pupil was deleted, and if so erases their profile. */
  eraseIfDeleted(playerId: string): Promise<void>;
  /** Erases a profile and its sign-in from this device. */
  forget(playerId: string): Promise<void>;
  /** Call when the server turns a profile away. */
  turnedAway(playerId: string, error: unknown): Promise<void>;
  /** The profiles whose sign-in is lost, though their pupil still exists. */
  signedOut: StoreApi<Record<string, boolean>>;
}

const FIRST_RETRY_MS = 400;
const LONGEST_RETRY_MS = 5 * 60_000;

/** How many of a profile's games have yet to reach the server. */
export function waitingGames({ profile, ledger }: Player): number {
  return profile.link ? ledger.games - ledger.sent : 0;
}

function hasWork({ profile, ledger }: Player): boolean {
  return profile.link !== null && (ledger.stamped < ledger.games || profile.avatarUnsent);
}

export function createSync({ players, clock, reachServer }: Needs): Sync {
  const signedOut = createStore<Record<string, boolean>>(() => ({}));
  const pupilOf = (playerId: string) => players.find(playerId)?.profile.link?.pupilId;
  let passes = Promise.resolve();
  let latestRun = 0;

  async function forget(playerId: string): Promise<void> {
    const pupilId = pupilOf(playerId);
    players.remove(playerId);
    if (pupilId && !players.findPupil(pupilId))
      await (await reachServer()).asPupil(pupilId).signOut();
  }

  async function eraseIfDeleted(playerId: string): Promise<void> {
    const pupilId = pupilOf(playerId);
    if (!pupilId) return;
    try {
      const { fate } = await (await reachServer()).callSignedOut('askFate', { pupilId });
      if (fate === 'deleted') await forget(playerId);
    } catch {
      // No answer is no reason to erase anything. The question comes up again at the next start.
    }
  }

  async function turnedAway(playerId: string, error: unknown): Promise<void> {
    const reason = reasonOf(error);
    if (reason === 'signedOut') signedOut.setState({ [playerId]: true });
    if (reason === 'signedOut' || reason === 'denied') await eraseIfDeleted(playerId);
  }

  async function syncPlayer(playerId: string): Promise<void> {
    const profile = players.find(playerId)?.profile;
    if (!profile?.link) return;
    const { pupilId } = profile.link;
    const server = (await reachServer()).asPupil(pupilId);
    const channel = { players, playerId, pupilId, server };

    await sendGames(channel);
    if (profile.avatarUnsent) {
      await server.saveAvatar(profile.avatarId);
      const changedAgain = players.find(playerId)?.profile.avatarId !== profile.avatarId;
      players.changeProfile(playerId, { avatarUnsent: changedAgain });
    }
    const summary = (await readStamps(channel)) && (await server.readSummary());
    if (summary) await takeSummary(players, playerId, summary);
  }

  // Passes never overlap, and only the latest call of `run` goes on retrying.
  function pass(run: number, retryMs: number): Promise<void> {
    passes = passes.then(async () => {
      for (const { id } of players.getState().filter(hasWork)) {
        await syncPlayer(id).catch((error: unknown) => turnedAway(id, error));
      }
      if (!players.getState().some(hasWork)) return;
      void clock.sleep(retryMs).then(() => {
        if (run === latestRun) void pass(run, Math.min(retryMs * 2, LONGEST_RETRY_MS));
      });
    });
    return passes;
  }

  return {
    run: () => pass(++latestRun, FIRST_RETRY_MS),
    eraseIfDeleted,
    forget,
    turnedAway,
    signedOut,
  };
}
