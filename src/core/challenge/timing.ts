export const INVITE_MS = 30_000;
export const CHALLENGE_COUNTDOWN_MS = 3_000;
export const CHALLENGE_MS = 120_000;
export const CHALLENGE_CORRECTION_MS = 1_000;

export const CHALLENGE_HEARTBEAT_MS = 3_500;
/** A write that has not been acknowledged by then is sent again, without waiting for it to fail. */
export const CHALLENGE_RESEND_MS = 750;
const TRAVEL_MS = 750;
/** A cut can begin just as a heartbeat falls due, and end just after a try. */
const ALLOWANCE_MS = CHALLENGE_HEARTBEAT_MS + CHALLENGE_RESEND_MS + TRAVEL_MS;
/** A longer silence proves that a player was away for more than 15 s. */
export const AWAY_SILENCE_MS = 15_000 + ALLOWANCE_MS;
/** A longer silence proves a cut, rather than a lost message or two. */
export const CUT_SILENCE_MS = 3_000 + ALLOWANCE_MS;

export const LOBBY_HEARTBEAT_MS = 60_000;
const LOBBY_SILENCE_MS = LOBBY_HEARTBEAT_MS + 15_000;

/** A closed app can't leave the lobby, so the heartbeat has to be recent. */
export function isInLobby(seenAt: number, now: number): boolean {
  return now - seenAt < LOBBY_SILENCE_MS;
}
