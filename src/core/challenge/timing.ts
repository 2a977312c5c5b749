export const INVITE_MS = 30_000;
export const CHALLENGE_COUNTDOWN_MS = 3_000;
export const CHALLENGE_MS = 120_000;
export const CHALLENGE_CORRECTION_MS = 1_000;
export const CHALLENGE_HEARTBEAT_MS = 5_000;
/** A player who is silent for longer than this has disconnected. */
export const CHALLENGE_SILENCE_MS = 15_000;

export const LOBBY_HEARTBEAT_MS = 60_000;
const LOBBY_SILENCE_MS = 150_000;

/** A closed app can't leave the lobby, so the heartbeat has to be recent. */
export function isInLobby(seenAt: number, now: number): boolean {
  return now - seenAt < LOBBY_SILENCE_MS;
}
