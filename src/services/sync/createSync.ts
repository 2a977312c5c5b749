import { createStore, type StoreApi } from 'zustand/vanilla';
import { adoptSummary, pickChoices } from '@/core';
import type { CorrectedClock } from '../clock';
import { logAs, logError, reasonOf } from '../errors';
import { unsentAfter } from '../players/choices';
import type { Players } from '../players/createPlayers';
import type { Player } from '../players/player';
import { keepTrying } from '../retry';
import type { Server } from '../server/server';
import { offerAgain, readStamps, sendGames, takeSummary } from './sendQueue';

interface Needs {
  players: Players;
  clock: CorrectedClock;
  reachServer: () => Promise<Server>;
}

export interface Sync {
  /** Sends every profile's queue now, and keeps trying with backoff. Resolves after the one try. */
  run(): Promise<void>;
  /** In one request, sets the clock and erases the profile of each pupil who was deleted. */
  checkPupils(): Promise<void>;
  /** Erases a profile and its sign-in from this device. */
  forget(playerId: string): Promise<void>;
  /** Call when the server turns a profile away. */
  turnedAway(playerId: string, error: unknown): Promise<void>;
  /** The profiles whose sign-in is lost, though their pupil still exists. */
  signedOut: StoreApi<Record<string, boolean>>;
}

/** How many of a profile's games have yet to reach the server. */
export function waitingGames({ profile, ledger }: Player): number {
  return profile.enrolment ? ledger.games - ledger.sent : 0;
}

function hasWork({ profile, ledger }: Player): boolean {
  return profile.enrolment !== null && (ledger.stamped < ledger.games || profile.unsent.length > 0);
}

export function createSync({ players, clock, reachServer }: Needs): Sync {
  const signedOut = createStore<Record<string, boolean>>(() => ({}));
  const pupilOf = (playerId: string) => players.find(playerId)?.profile.enrolment?.pupilId;
  const profilesOf = (pupilId: string) =>
    players.getState().filter(({ profile }) => profile.enrolment?.pupilId === pupilId);
  /** Profiles whose last try stopped short of reading the summary. */
  const unfinished = new Set<string>();
  /** A refused game gets one more try in each run of the app. */
  const offered = new Set<string>();
  const toOffer = ({ id, ledger }: Player) =>
    ledger.refused.filter((slot) => !offered.has(`${id}/${slot}`));
  let passes = Promise.resolve();
  let nextPass: Promise<void> | null = null;
  let latestRun = 0;
  let lastCutOff: string | undefined;

  async function forget(playerId: string): Promise<void> {
    const pupilId = pupilOf(playerId);
    players.remove(playerId);
    if (pupilId && !players.findPupil(pupilId))
      await (await reachServer()).asPupil(pupilId).signOut();
  }

  async function checkPupils(): Promise<void> {
    const server = await reachServer();
    const pupils = players
      .getState()
      .flatMap(({ profile }) => (profile.enrolment ? { pupilId: profile.enrolment.pupilId } : []));
    const { changes } = await clock.setBy(server.callSignedOut('checkPupils', { pupils }));
    for (const { pupilId, kind } of changes) {
      if (kind === 'deleted') for (const { id } of profilesOf(pupilId)) await forget(id);
    }
  }

  async function turnedAway(playerId: string, error: unknown): Promise<void> {
    const reason = reasonOf(error);
    if (reason === 'signedOut') signedOut.setState({ [playerId]: true });
    // No answer is no reason to erase anything. The question comes up again at the next start.
    if (reason === 'signedOut' || reason === 'denied')
      await checkPupils().catch(logAs('checking pupils'));
  }

  async function syncPlayer(playerId: string): Promise<void> {
    const player = players.find(playerId);
    const profile = player?.profile;
    if (!player || !profile?.enrolment) return;
    const { pupilId } = profile.enrolment;
    const server = (await reachServer()).asPupil(pupilId);
    const channel = { players, playerId, pupilId, server };

    unfinished.add(playerId);
    for (const slot of toOffer(player)) {
      await offerAgain(channel, slot);
      offered.add(`${playerId}/${slot}`);
    }
    await sendGames(channel);
    if (profile.unsent.length > 0) {
      const sent = pickChoices(profile, profile.unsent);
      await server.saveChoices(sent);
      const since = players.find(playerId)?.profile ?? profile;
      players.changeProfile(playerId, { unsent: unsentAfter(since, sent) });
    }
    if (!(await readStamps(channel))) return;
    const summary = await server.readSummary();
    if (summary) for (const { id } of profilesOf(pupilId)) await takeSummary(players, id, summary);
    unfinished.delete(playerId);
  }

  // An approved link can make a profile into a pupil whom this device holds already. Once the
  // server has the games of both, one that keeps nothing else goes.
  function dropDuplicates(): void {
    for (const { id, profile, ledger, round } of [...players.getState()].reverse()) {
      const same = profile.enrolment ? profilesOf(profile.enrolment.pupilId) : [];
      const kept = same.find((other) => other.id !== id);
      if (!kept || round || ledger.refused.length > 0 || same.some(isDue)) continue;
      players.changeLedger(kept.id, ({ summary }) => ({
        summary: adoptSummary(ledger.summary, summary, []),
      }));
      players.remove(id);
    }
  }

  function isDue(player: Player): boolean {
    return hasWork(player) || unfinished.has(player.id) || toOffer(player).length > 0;
  }

  async function syncEveryone(): Promise<void> {
    // On a dead network each profile would wait out a timeout of its own, so the first ends the
    // pass. It goes last in the next, in case the trouble was its alone.
    const due = players.getState().filter(isDue);
    due.sort((one, other) => Number(one.id === lastCutOff) - Number(other.id === lastCutOff));
    for (const { id } of due) {
      try {
        await syncPlayer(id);
        if (signedOut.getState()[id]) signedOut.setState({ [id]: false });
      } catch (error) {
        logError('sending games', error);
        await turnedAway(id, error);
        if (reasonOf(error) !== 'offline') continue;
        lastCutOff = id;
        break;
      }
    }
    dropDuplicates();
  }

  // Passes never overlap, and all who ask during one share the next.
  function pass(): Promise<void> {
    nextPass ??= passes = passes.then(() => {
      nextPass = null;
      return syncEveryone();
    });
    return nextPass;
  }

  // Only the latest call goes on retrying, and waiting does not bring a sign-in back.
  function run(): Promise<void> {
    const mine = ++latestRun;
    return new Promise((tried) => {
      const attempt = async (): Promise<boolean> => {
        await pass().finally(tried);
        return players
          .getState()
          .every((player) => !isDue(player) || signedOut.getState()[player.id]);
      };
      const wanted = (): boolean => mine === latestRun;
      void keepTrying(attempt, {
        during: 'sending games',
        pace: 'background',
        sleep: clock.sleep,
        wanted,
      });
    });
  }

  return { run, checkPupils, forget, turnedAway, signedOut };
}
