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
import { isTemporary, reasonOf } from '../errors';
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
  const explainRefusal = (): void =>
    void keepTrying(askWhyRefused, { ...trying, wanted: () => !stopped });

  function follow(playerId: string): void {
    if (stopped || following.has(playerId)) return;
    const stop = server.watchProgress(id, playerId)(
      (progress) => progress && client.noteProgress(id, playerId, progress),
      explainRefusal,
    );
    following.set(playerId, stop);
  }

  function noteTaken(score: ChallengeScore): void {
    // The client needs the pupil's own record only to see a verdict coming.
    if (isLastWord(score) || now() - heardAt > CUT_SILENCE_MS) follow(pupilId);
    heardAt = now();
    refusals = 0;
    saidAll ||= isLastWord(score);
  }

  function noteFailure(score: ChallengeScore, error: unknown): void {
    const reason = reasonOf(error);
    const refused = reason === 'denied' || reason === 'signedOut';
    // The rules also deny a good write when a look-up fails, so one refusal proves nothing.
    if (!refused || saidAll || score !== standing || ++refusals === 1) return;
    // A finish can be written only once, so that refusal may be of a write whose reply was lost.
    if (isLastWord(score) && reason === 'denied') return noteTaken(score);
    saidAll = true;
    explainRefusal();
  }

  // A request can hang for long after a cut has ended, so the next never waits for it.
  async function send(): Promise<void> {
    const mine = ++latestSend;
    while (mine === latestSend && hasMoreToSay()) {
      if (standing === 'left') {
        const leave = () => client.answer('leaveChallenge', id);
        return keepTrying(leave, { ...trying, wanted: hasMoreToSay });
      }
      if (!isLastWord(standing) && now() >= endsAt!)
        standing = { ...standing, tookMs: CHALLENGE_MS };

      const score = standing;
      let taken = false;
      server.sendProgress(id, score).then(
        () => {
          taken = true;
          noteTaken(score);
        },
        (error: unknown) => noteFailure(score, error),
      );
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
