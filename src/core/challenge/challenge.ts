import type { AvatarId } from '../avatars';
import type { Tally } from '../practice';
import type { Topic } from '../topic';

export const CHALLENGE_QUESTIONS = 10;
export const ACTIVE_CHALLENGE_STATES = ['invited', 'live'] as const;

export type ChallengeState = 'invited' | 'declined' | 'expired' | 'live' | 'finished' | 'cancelled';

export type ChallengeReason =
  // Finished. With equal scores, `quicker` also covers finishing against not finishing.
  | 'higherScore'
  | 'quicker'
  | 'draw'
  | 'disconnect'
  | 'forfeit'
  // Cancelled: nobody was left, the inviter took the invite back, or a player left the class.
  | 'bothSilent'
  | 'withdrawn'
  | 'leftClass';

export interface ChallengeScore<Time = number> extends Tally {
  /** When the last question was answered. */
  doneAt: Time | null;
}

export interface ChallengeProgress<Time = number> extends ChallengeScore<Time> {
  heartbeatAt: Time;
}

/** Every time is on the server's clock. */
export interface Challenge extends Topic {
  classId: string;
  fromPupil: string;
  toPupil: string;
  /** Both ids again, so that one query finds a pupil's challenges. */
  players: [string, string];
  faces: Record<string, { nickname: string; avatarId: AvatarId }>;
  state: ChallengeState;
  createdAt: number;
  /** When the invite lapses. */
  expiresAt: number;
  /** These three are set on accepting. The countdown runs until `startsAt`. */
  seed: number | null;
  startsAt: number | null;
  endsAt: number | null;
  /** Each player's final score. Empty until a live challenge ends. */
  progress: Record<string, ChallengeScore>;
  winnerId: string | null;
  /** Set when finished or cancelled. */
  reason: ChallengeReason | null;
}

export function isChallengeActive({ state }: Pick<Challenge, 'state'>): boolean {
  return ACTIVE_CHALLENGE_STATES.some((active) => active === state);
}

export function opponentOf({ players }: Pick<Challenge, 'players'>, pupilId: string): string {
  return players[0] === pupilId ? players[1] : players[0];
}
