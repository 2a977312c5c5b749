import type { AvatarId } from '../avatars';
import type { FrogOutfitId } from '../outfits';
import type { Tally } from '../practice';
import type { Topic } from '../topic';

export const CHALLENGE_QUESTIONS = 10;
export const ACTIVE_CHALLENGE_STATES = ['invited', 'live'] as const;

export type ChallengeState = 'invited' | 'declined' | 'expired' | 'live' | 'finished' | 'cancelled';

export const CHALLENGE_REASONS = [
  // Finished. With equal scores, `quicker` also covers finishing against not finishing.
  'higherScore',
  'quicker',
  'draw',
  'disconnect',
  'forfeit',
  // Cancelled: a cut took both players and one never came back, the inviter took the invite back,
  // or a player left the class.
  'bothSilent',
  'withdrawn',
  'leftClass',
] as const;

export type ChallengeReason = (typeof CHALLENGE_REASONS)[number];

export interface ChallengeScore extends Tally {
  /**
   * Null until the score is final: every question is answered, or the time is up. The device
   * measures it, so a finish that waited out a cut is no slower for that.
   */
  tookMs: number | null;
}

export interface ChallengeProgress extends ChallengeScore {
  /** When each of the player's writes reached the server, earliest first. */
  beats: number[];
}

export interface ChallengeFace {
  nickname: string;
  avatarId: AvatarId;
  /** Format 1 lacks it. */
  outfitId?: FrogOutfitId | null;
}

/** Every time is on the server's clock. */
export interface Challenge extends Topic {
  classId: string;
  fromPupil: string;
  toPupil: string;
  /** Both ids again, so that one query finds a pupil's challenges. */
  players: [string, string];
  faces: Record<string, ChallengeFace>;
  /** The profile that each pupil plays on, since they may be open on two devices. Not in format 1. */
  profiles?: Record<string, string>;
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
