import { resultFor } from '@/core';
import type { CorrectedClock } from '../clock';
import { entryOf } from '../players/challengeEntry';
import type { Players } from '../players/createPlayers';
import type { Player } from '../players/player';
import type { PupilServer } from '../server/pupilServer';
import type { ClassChallenge } from '../server/types';
import { openChallengeClient, type ChallengeClient } from './client';
import { createEntries, type Entries } from './entries';
import { openProgressFeed, type ProgressFeed } from './progressFeed';

export type Racing = ChallengeClient & Pick<Entries, 'play' | 'leave' | 'outcomeOf'>;

interface Needs extends Pick<ChallengeClient, 'pupilId' | 'profileId'> {
  server: PupilServer;
  players: Players;
  clock: CorrectedClock;
  /** The server would not take the pupil's answers, so their game has been put away. */
  onRefused: () => void;
}

/**
 * Keeps a profile and its challenges in step, whichever screen is open: it sends each answer as the
 * game is saved, and stores each result as the server gives it.
 */
export function openRacing({ server, players, clock, onRefused, ...who }: Needs): Racing {
  const { pupilId, profileId } = who;
  const client = openChallengeClient(server, who, clock);
  const entries = createEntries(players, profileId, client);
  const overtaken = new Map<string, () => void>();
  let running: { id: string; feed: ProgressFeed } | null = null;
  let busy = false;

  /** Each step changes the player, which would otherwise start the next in the middle of it. */
  function alone(step: () => void): void {
    if (busy) return;
    busy = true;
    try {
      step();
    } finally {
      busy = false;
    }
  }

  /** An invite counts, since it can become a race and be overtaken while the app is closed. */
  function mayBeRacedHere({ id, state, seed, profiles }: ClassChallenge, player: Player): boolean {
    const chosen = profiles?.[pupilId];
    if (state === 'invited') return (chosen ?? profileId) === profileId;
    return seed !== null && (chosen === profileId || player.round?.challengeId === id);
  }

  function record(challenge: ClassChallenge): void {
    const player = players.find(profileId);
    const entry = entryOf(player, challenge.id);
    if (!player?.profile.enrolment || entry?.result) return;
    if (!mayBeRacedHere(challenge, player)) return entry && entries.forget(challenge.id);
    if (!entry) entries.enter(challenge);
    const result = resultFor(challenge, pupilId);
    if (result) entries.conclude(challenge, result);
  }

  function feed(challenge: ClassChallenge): void {
    const { id } = challenge;
    const standing = challenge.state === 'live' ? entries.standingIn(challenge) : null;
    if (!standing || running?.id !== id) {
      running?.feed.stop();
      running = null;
    }
    if (!standing) return;

    const kept = entryOf(players.find(profileId), id)?.finish;
    if (standing !== 'left' && standing.tookMs !== null && !kept)
      entries.keepFinish(id, { ...standing, tookMs: standing.tookMs });
    const refused = (): void => {
      entries.leave(challenge);
      onRefused();
    };
    const needs = { client, challenge, clock, onRefused: refused };
    running ??= { id, feed: openProgressFeed(needs, standing) };
    running.feed.report(standing);
  }

  /** The client follows only the latest challenge, and an earlier one may still lack its result. */
  function followOvertaken(latestId: string): void {
    const player = players.find(profileId);
    const open = player?.ledger.challenges.filter(({ result }) => !result) ?? [];
    for (const id of [...open.map((entry) => entry.id), player?.round?.challengeId]) {
      if (!id || id === latestId || overtaken.has(id)) continue;
      const stop = server.watchChallenge(id)(
        (challenge) => challenge && alone(() => record(challenge)),
        ({ reason }) => reason === 'denied' && alone(() => entries.forget(id)),
      );
      overtaken.set(id, stop);
    }
  }

  function keepUp(): void {
    const { challenge } = client.getState();
    if (!challenge) return;
    record(challenge);
    feed(challenge);
    followOvertaken(challenge.id);
  }

  const stops = [client, players].map((store) => store.subscribe(() => alone(keepUp)));
  return {
    ...entries,
    ...client,
    close() {
      [...stops, ...overtaken.values()].forEach((stop) => stop());
      running?.feed.stop();
      client.close();
    },
  };
}
