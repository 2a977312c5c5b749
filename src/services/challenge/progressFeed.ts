import {
  CHALLENGE_COUNTDOWN_MS,
  CHALLENGE_HEARTBEAT_MS,
  CHALLENGE_MS,
  CHALLENGE_RESEND_MS,
  closingTime,
  CUT_SILENCE_MS,
  opponentOf,
  type ChallengeScore,
} from '@/core';
import type { Clock } from '../clock';
import { isTemporary, logAs, reasonOf } from '../errors';
import { keepTrying } from '../retry';
import type { ClassChallenge } from '../server/types';
import { URGENTLY, type ChallengeClient } from './client';

/** Where a pupil stands in a live challenge. */
export type Standing = ChallengeScore | 'left';

export interface ProgressFeed {
  report(standing: Standing): void;
  /** A finish or a forfeit that the server has yet to hear is still sent. */
  stop(): void;
}

interface Needs {
  client: ChallengeClient;
  challenge: ClassChallenge;
  clock: Pick<Clock, 'sleep'>;
  /** The server refused a write although the challenge goes on. */
  onRefused: () => void;
}

const isLastWord = (standing: Standing): boolean => standing === 'left' || standing.tookMs !== null;

/** Sends this pupil's progress and heartbeat through a live challenge, and follows the opponent's. */
export function openProgressFeed(
  { client, challenge, clock, onRefused }: Needs,
  starting: Standing,
): ProgressFeed {
  const { server, pupilId, now } = client;
  const { id, startsAt, endsAt } = challenge;
  const trying = { during: 'a challenge', ...URGENTLY, sleep: clock.sleep };
  const following = new Map<string, () => void>();
  let standing = starting;
  let stopped = false;
  let saidAll = false;
  let refusals = 0;
  let latestSend = 0;
  const writes = { begun: 0, ended: 0 };
  let heardAt = startsAt! - CHALLENGE_COUNTDOWN_MS;

  const hasMoreToSay = (): boolean =>
    !saidAll && (!stopped || isLastWord(standing)) && now() < closingTime(endsAt!);

  // The challenge may just have ended, and then the client has the result and nothing is wrong.
  async function askWhyRefused(): Promise<boolean> {
    const failure = await client.answer('settleChallenge', id).catch(reasonOf);
    if (isTemporary(failure)) return false;
    const latest = client.getState().challenge;
    const unexplained = latest?.id === id ? latest.state === 'live' : Boolean(failure);
    if (unexplained && !stopped) onRefused();
    return true;
  }

  function follow(playerId: string): void {
    if (stopped || following.has(playerId)) return;
    const stop = server.watchProgress(id, playerId)(
      (progress) => progress && client.noteProgress(id, playerId, progress),
      () => void followAgain(playerId),
    );
    following.set(playerId, stop);
  }

  // The challenge has gone, which the server will say, or a look-up in the listener's rule failed.
  async function followAgain(playerId: string): Promise<void> {
    following.get(playerId)?.();
    following.delete(playerId);
    client.answer('settleChallenge', id).catch(logAs(trying.during));
    await clock.sleep(CHALLENGE_HEARTBEAT_MS);
    if (now() < closingTime(endsAt!)) follow(playerId);
  }

  function noteTaken(score: ChallengeScore): void {
    // The client needs the pupil's own record only to see a verdict coming.
    if (isLastWord(score) || now() - heardAt > CUT_SILENCE_MS) follow(pupilId);
    heardAt = now();
    refusals = 0;
    saidAll ||= isLastWord(score);
  }

  function noteFailure(score: ChallengeScore, error: unknown, wasAlone: boolean): void {
    const reason = reasonOf(error);
    // After a stall the waiting writes arrive together, and the rules take one a millisecond.
    const refused = (reason === 'denied' && wasAlone) || reason === 'signedOut';
    // The rules also deny a good write when a look-up fails, so one refusal proves nothing.
    if (!refused || saidAll || score !== standing || ++refusals === 1) return;
    // A finish can be written only once, so that refusal may be of a write whose reply was lost.
    if (isLastWord(score) && reason === 'denied') return noteTaken(score);
    saidAll = true;
    void keepTrying(askWhyRefused, { ...trying, wanted: () => !stopped });
  }

  /** Resolves to whether the server took it. */
  async function write(score: ChallengeScore): Promise<boolean> {
    const endedBefore = writes.ended;
    writes.begun += 1;
    try {
      await server.sendProgress(id, score);
      noteTaken(score);
      return true;
    } catch (error) {
      noteFailure(score, error, writes.begun === endedBefore + 1);
      return false;
    } finally {
      writes.ended += 1;
    }
  }

  // A request can hang for long after a cut has ended, so the next never waits for it.
  async function send(): Promise<void> {
    const mine = ++latestSend;
    while (mine === latestSend && hasMoreToSay()) {
      if (standing === 'left') {
        client.answer('leaveChallenge', id).then(() => (saidAll = true), logAs(trying.during));
        await clock.sleep(CHALLENGE_RESEND_MS);
        continue;
      }
      if (!isLastWord(standing) && now() >= endsAt!)
        standing = { ...standing, tookMs: CHALLENGE_MS };

      let taken = false;
      void write(standing).then((wasTaken) => (taken = wasTaken));
      await clock.sleep(CHALLENGE_RESEND_MS);
      const restMs = Math.min(CHALLENGE_HEARTBEAT_MS - CHALLENGE_RESEND_MS, endsAt! - now());
      if (taken && mine === latestSend && restMs > 0) await clock.sleep(restMs);
    }
  }

  follow(opponentOf(challenge, pupilId));
  void send();
  return {
    report(latest) {
      if (standing === 'left' || isLastWord(standing)) return;
      // Going once the time is up is no forfeit.
      if (latest === 'left' ? now() >= endsAt! : latest.answered === standing.answered) return;
      standing = latest;
      void send();
    },
    stop() {
      stopped = true;
      following.forEach((stop) => stop());
    },
  };
}
