import {
  opponentOf,
  type Challenge,
  type ChallengeProgress,
  type ChallengeReason,
} from './challenge';
import {
  AWAY_SILENCE_MS,
  CHALLENGE_COUNTDOWN_MS,
  CHALLENGE_HEARTBEAT_MS,
  CHALLENGE_MS,
  CUT_SILENCE_MS,
} from './timing';

export type ChallengeVerdict = Pick<Challenge, 'state' | 'winnerId' | 'reason'>;
export type ProgressByPupil = Record<string, ChallengeProgress>;

type Judged = Pick<Challenge, 'state' | 'players' | 'expiresAt' | 'endsAt'>;

/** The time between two of a player's writes. It has no end while they are still silent. */
interface Silence {
  from: number;
  to: number;
}

/**
 * How the challenge ends at `now`, or null if it goes on or is already over. It reads the whole
 * record of heartbeats, so the verdict is the same whoever asks, and however late.
 */
export function judgeChallenge(
  challenge: Judged,
  progress: ProgressByPupil,
  now: number,
): ChallengeVerdict | null {
  const { state, players, expiresAt, endsAt } = challenge;
  if (state === 'invited' && now >= expiresAt)
    return { state: 'expired', winnerId: null, reason: null };
  if (state !== 'live' || endsAt === null) return null;

  const cuts = players
    .flatMap((id) => {
      const rivalId = opponentOf(challenge, id);
      const rivalCuts = cutsOf(progress[rivalId]!, endsAt);
      return cutsOf(progress[id]!, endsAt).map((cut) => ({
        ...cut,
        rivalId,
        shared: rivalCuts.some((other) => isDuring(other, cut)),
      }));
    })
    .sort((one, other) => one.from - other.from);

  const loss = cuts.find((cut) => !cut.shared && isTooLong(cut, endsAt) && limitOf(cut) < now);
  if (loss) return finished(loss.rivalId, 'disconnect');

  const missing = cuts.filter(({ to }) => to === Infinity);
  if (missing.length > 0 && now < closingTime(endsAt)) return null;
  // Their answers never arrived, so the scores would only say who was back first.
  if (missing.some(({ shared }) => shared))
    return { state: 'cancelled', winnerId: null, reason: 'bothSilent' };
  return byScore(players, progress);
}

/** Null for a pupil who has finished. They are only waiting, and give nothing up by going. */
export function judgeLeaving(
  challenge: Judged,
  progress: ProgressByPupil,
  pupilId: string,
): ChallengeVerdict | null {
  return isFinal(progress[pupilId]) ? null : finished(opponentOf(challenge, pupilId), 'forfeit');
}

/**
 * When a device should next ask the server to settle, unless newer progress arrives first; null once
 * the challenge is over. `progress` may lack a player. The server found nothing due at `judgedAt`.
 */
export function nextSettleAt(
  { state, players, expiresAt, endsAt }: Judged,
  progress: ProgressByPupil,
  judgedAt: number,
): number | null {
  if (state === 'invited') return expiresAt;
  if (state !== 'live' || endsAt === null) return null;
  if (players.every((id) => isFinal(progress[id]))) return 0;

  const times = [closingTime(endsAt)];
  for (const known of Object.values(progress)) {
    const limits = cutsOf(known, endsAt)
      .filter((cut) => isTooLong(cut, endsAt))
      .map(limitOf);
    for (const limit of limits) {
      if (judgedAt <= limit) times.push(limit + 1);
      // The rival's own heartbeat may have been late just then.
      else if (judgedAt < limit + CUT_SILENCE_MS) times.push(limit + CUT_SILENCE_MS);
    }
  }
  return Math.min(...times);
}

/** Answers that were given in time can arrive until then, so a short cut at the end costs none. */
export function closingTime(endsAt: number): number {
  return endsAt + AWAY_SILENCE_MS;
}

const isFinal = (progress?: ChallengeProgress): boolean => typeof progress?.tookMs === 'number';

const limitOf = ({ from }: Silence): number => from + AWAY_SILENCE_MS;

/** Silence after the end is no disconnect. */
const isTooLong = (cut: Silence, endsAt: number): boolean =>
  limitOf(cut) < cut.to && limitOf(cut) < endsAt;

/** Whether `other` falls in the first 15 s of `cut`. Each starts at the heartbeat that was due. */
const isDuring = (other: Silence, cut: Silence): boolean =>
  other.from + CHALLENGE_HEARTBEAT_MS < limitOf(cut) &&
  other.to > cut.from + CHALLENGE_HEARTBEAT_MS;

/** A player who has finished has nothing more to send, so their silence is no cut. */
function cutsOf(progress: ChallengeProgress, endsAt: number): Silence[] {
  const cuts: Silence[] = [];
  let from = endsAt - CHALLENGE_MS - CHALLENGE_COUNTDOWN_MS;
  for (const to of progress.beats) {
    if (to - from > CUT_SILENCE_MS) cuts.push({ from, to });
    from = to;
  }
  return isFinal(progress) ? cuts : [...cuts, { from, to: Infinity }];
}

function byScore([one, other]: Judged['players'], progress: ProgressByPupil): ChallengeVerdict {
  const lead = progress[one]!.correct - progress[other]!.correct;
  if (lead !== 0) return finished(lead > 0 ? one : other, 'higherScore');
  const timeOf = (id: string): number => progress[id]!.tookMs ?? CHALLENGE_MS;
  if (timeOf(one) === timeOf(other)) return finished(null, 'draw');
  return finished(timeOf(one) < timeOf(other) ? one : other, 'quicker');
}

function finished(winnerId: string | null, reason: ChallengeReason): ChallengeVerdict {
  return { state: 'finished', winnerId, reason };
}
