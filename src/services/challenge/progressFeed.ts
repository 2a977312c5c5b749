import { CHALLENGE_HEARTBEAT_MS, CHALLENGE_QUESTIONS, opponentOf, type Tally } from '@/core';
import type { Clock } from '../clock';
import { isTemporary, reasonOf } from '../errors';
import { keepTrying } from '../retry';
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

/** Sends this pupil's progress and heartbeat through a live challenge, and follows the opponent's. */
export function openProgressFeed(
  { client, challenge, clock, onRefused }: Needs,
  starting: Tally,
): ProgressFeed {
  const { server, pupilId } = client;
  let tally = starting;
  let stopped = false;
  let wake = (): void => {};
  const trying = { during: 'a challenge', pace: 'live', wanted: () => !stopped } as const;

  // The challenge may just have ended, and then the client has the result and nothing is wrong.
  async function askWhyRefused(): Promise<boolean> {
    const failure = await client.answer('settleChallenge', challenge.id).catch(reasonOf);
    if (isTemporary(failure)) return false;
    const latest = client.getState().challenge;
    const unexplained = latest?.id === challenge.id ? latest.state === 'live' : Boolean(failure);
    if (unexplained && !stopped) onRefused();
    return true;
  }
  const explainRefusal = () => keepTrying(askWhyRefused, { ...trying, sleep: clock.sleep });

  const follow = (playerId: string): (() => void) =>
    server.watchProgress(challenge.id, playerId)(
      (progress) => progress && client.noteProgress(challenge.id, playerId, progress),
      () => void explainRefusal(),
    );
  const stops = [follow(opponentOf(challenge, pupilId))];

  let sending = tally;
  let refusals = 0;
  let moreToSend = true;

  /** Waits, unless there is a new answer to send. */
  async function rest(ms: number): Promise<void> {
    if (sending !== tally) return;
    await Promise.race([clock.sleep(ms), new Promise<void>((resolve) => (wake = resolve))]);
  }

  async function send(): Promise<void> {
    sending = tally;
    const finished = sending.answered === CHALLENGE_QUESTIONS;
    try {
      await server.sendProgress(challenge.id, sending);
      refusals = 0;
      moreToSend = !finished;
    } catch (error) {
      const reason = reasonOf(error);
      // The rules also deny a good write when a look-up fails, so one refusal proves nothing.
      if ((reason !== 'denied' && reason !== 'signedOut') || ++refusals === 1) throw error;
      // A finish can be written only once, so that refusal may be of a write whose reply was lost.
      if (!finished || reason === 'signedOut') await explainRefusal();
      moreToSend = false;
    }
  }

  // One write at a time, each with the latest totals, so a slow network skips rather than queues.
  async function keepSending(): Promise<void> {
    while (!stopped && moreToSend) {
      await keepTrying(send, { ...trying, sleep: rest });
      if (moreToSend) await rest(CHALLENGE_HEARTBEAT_MS);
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
