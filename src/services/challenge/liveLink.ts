import { CHALLENGE_HEARTBEAT_MS, CHALLENGE_QUESTIONS, opponentOf, type Tally } from '@/core';
import type { Clock } from '../clock';
import { reasonOf } from '../errors';
import type { Duel } from '../server/types';
import type { ChallengeDesk } from './desk';

export interface LiveLink {
  report(tally: Tally): void;
  stop(): void;
}

interface Needs {
  desk: ChallengeDesk;
  duel: Duel;
  clock: Clock;
  /** The server refused a write although the challenge goes on. */
  onRefused: () => void;
}

const RETRY_MS = 700;

/** Sends this pupil's progress and heartbeat through a live challenge, and follows the opponent's. */
export function openLiveLink({ desk, duel, clock, onRefused }: Needs, starting: Tally): LiveLink {
  const { server, pupilId } = desk;
  let tally = starting;
  let stopped = false;
  let refusals = 0;
  let wake = (): void => {};

  // The challenge may just have ended, and then the desk has the result and nothing is wrong.
  async function explainRefusal(): Promise<void> {
    while (!stopped) {
      const failure = await desk.answer('settleChallenge', duel.id).catch(reasonOf);
      if (failure !== 'offline') {
        const latest = desk.getState().duel;
        const unexplained = latest?.id === duel.id ? latest.state === 'live' : Boolean(failure);
        if (unexplained && !stopped) onRefused();
        return;
      }
      await clock.sleep(RETRY_MS);
    }
  }

  const follow = (playerId: string): (() => void) =>
    server.watchProgress(duel.id, playerId)(
      (progress) => progress && desk.noteProgress(duel.id, playerId, progress),
      () => void explainRefusal(),
    );
  const stops = [follow(opponentOf(duel, pupilId))];

  /** Resolves to how long to wait before sending again, or null when there is no more to send. */
  async function send(sending: Tally): Promise<number | null> {
    const finished = sending.answered === CHALLENGE_QUESTIONS;
    try {
      await server.sendProgress(duel.id, sending);
      refusals = 0;
    } catch (error) {
      const reason = reasonOf(error);
      if (reason !== 'denied' && reason !== 'signedOut') return RETRY_MS;
      // The rules also deny a good write when a look-up fails, so one refusal proves nothing.
      if (++refusals === 1) return RETRY_MS;
      // A finish can be written only once, so that refusal may be of a write whose reply was lost.
      if (!finished || reason === 'signedOut') await explainRefusal();
      return null;
    }
    return finished ? null : CHALLENGE_HEARTBEAT_MS;
  }

  // One write at a time, each with the latest totals, so a slow network skips rather than queues.
  async function keepSending(): Promise<void> {
    while (!stopped) {
      const sending = tally;
      const waitMs = await send(sending);
      if (waitMs === null) break;
      if (sending === tally)
        await Promise.race([clock.sleep(waitMs), new Promise<void>((resolve) => (wake = resolve))]);
    }
    // The desk settles as soon as the server holds both finishes.
    if (!stopped) stops.push(follow(pupilId));
  }

  void keepSending();
  return {
    report(latest) {
      if (latest.answered === tally.answered) return;
      tally = latest;
      wake();
    },
    stop() {
      stopped = true;
      stops.forEach((stop) => stop());
    },
  };
}
