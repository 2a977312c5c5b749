import { CHALLENGE_HEARTBEAT_MS, CHALLENGE_QUESTIONS, opponentOf, type Tally } from '@/core';
import type { Clock } from '../clock';
import { reasonOf } from '../errors';
import type { ClassChallenge } from '../server/types';
import type { ChallengeClient } from './client';

export interface ProgressFeed {
  report(tally: Tally): void;
  stop(): void;
}

interface Needs {
  client: ChallengeClient;
  challenge: ClassChallenge;
  clock: Clock;
  /** The server refused a write although the challenge goes on. */
  onRefused: () => void;
}

const RETRY_MS = 700;

/** Sends this pupil's progress and heartbeat through a live challenge, and follows the opponent's. */
export function openProgressFeed(
  { client, challenge, clock, onRefused }: Needs,
  starting: Tally,
): ProgressFeed {
  const { server, pupilId } = client;
  let tally = starting;
  let stopped = false;
  let refusals = 0;
  let wake = (): void => {};

  // The challenge may just have ended, and then the client has the result and nothing is wrong.
  async function explainRefusal(): Promise<void> {
    while (!stopped) {
      const failure = await client.answer('settleChallenge', challenge.id).catch(reasonOf);
      if (failure !== 'offline') {
        const latest = client.getState().challenge;
        const unexplained =
          latest?.id === challenge.id ? latest.state === 'live' : Boolean(failure);
        if (unexplained && !stopped) onRefused();
        return;
      }
      await clock.sleep(RETRY_MS);
    }
  }

  const follow = (playerId: string): (() => void) =>
    server.watchProgress(challenge.id, playerId)(
      (progress) => progress && client.noteProgress(challenge.id, playerId, progress),
      () => void explainRefusal(),
    );
  const stops = [follow(opponentOf(challenge, pupilId))];

  /** Resolves to how long to wait before sending again, or null when there is no more to send. */
  async function send(sending: Tally): Promise<number | null> {
    const finished = sending.answered === CHALLENGE_QUESTIONS;
    try {
      await server.sendProgress(challenge.id, sending);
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
    // The client settles as soon as the server holds both finishes.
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
