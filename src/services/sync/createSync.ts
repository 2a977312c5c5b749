import { createStore, type StoreApi } from 'zustand/vanilla';
import { adoptSummary, pickChoices, type PupilPass } from '@/core';
import type { CorrectedClock } from '../clock';
import { logAs, logError, reasonOf } from '../errors';
import { unsentAfter } from '../players/choices';
import type { Players } from '../players/createPlayers';
import type { Player } from '../players/player';
import { isLeaving } from '../players/profile';
import { keepTrying } from '../retry';
import type { Server } from '../server/server';
import { createEnrolments, type Enrolments } from './enrolments';
import { offerAgain, readStamps, sendGames, takeSummary } from './sendQueue';

interface Needs {
  players: Players;
  clock: CorrectedClock;
  reachServer: () => Promise<Server>;
}

export interface Sync extends Pick<Enrolments, 'forget' | 'departures'> {
  /** Sends every profile's queue now, and keeps trying with backoff. Resolves after the one try. */
  run(): Promise<void>;
  /** In one request, sets the clock and finds the pupils who have changed. Their profiles follow. */
  checkPupils(): Promise<void>;
  /** Signs the pupil in here, as the given profile, the one that they have already, or a new one. */
  redeem(pass: PupilPass, playerId?: string): Promise<string>;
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
  if (!profile.enrolment) return false;
  return profile.enrolment.ended || ledger.stamped < ledger.games || profile.unsent.length > 0;
}

export function createSync({ players, clock, reachServer }: Needs): Sync {
  const signedOut = createStore<Record<string, boolean>>(() => ({}));
  const enrolments = createEnrolments(players, reachServer);
  const { forget, departures, profilesOf } = enrolments;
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

  async function redeem(pass: PupilPass, playerId?: string): Promise<string> {
    const id = await enrolments.redeem(pass, playerId);
    signedOut.setState({ [id]: false });
    await takeSummary(players, id, pass.summary);
    void run();
    return id;
  }

  async function checkPupils(): Promise<void> {
    const server = await reachServer();
    const pupils = players
      .getState()
      .flatMap(({ profile }) => profile.enrolment ?? [])
      .map(({ pupilId, version }) => ({ pupilId, version }));
    const { changes } = await clock.setBy(server.callSignedOut('checkPupils', { pupils }));
    // Whatever fails here is reported again by the next check.
    await Promise.all(
      changes.map(async (change) => {
        const affected = profilesOf(change.pupilId);
        const outcome = await enrolments.follow(change).catch(logAs('following a pupil'));
        if (outcome === 'merged') for (const { id } of affected) unfinished.add(id);
        if (outcome === 'merged' || outcome === 'ended') void run();
      }),
    );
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
    const channel = { players, playerId, server };

    unfinished.add(playerId);
    if (isLeaving(profile)) players.endRound(playerId, 'abandoned');
    for (const slot of toOffer(player)) {
      await offerAgain(channel, slot);
      offered.add(`${playerId}/${slot}`);
    }
    await sendGames(channel);
    if (profile.enrolment.ended) return enrolments.release(playerId, pupilId);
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

  // A merge can make a profile into a pupil whom this device holds already. Once the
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
    if (!player.profile.enrolment) return false;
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

  return { run, checkPupils, redeem, forget, turnedAway, signedOut, departures };
}
