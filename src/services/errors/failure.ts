import type { Refusal } from '@/core';

export type FailureReason =
  | Refusal
  /** The server could not be reached, so trying again can help. */
  | 'offline'
  /** The security rules said no. */
  | 'denied'
  /** The device no longer holds the sign-in that the request needs. */
  | 'signedOut'
  | 'notSetUp'
  | 'deviceFull'
  | 'signInCancelled'
  | 'signInRefused'
  | 'signInRemembered'
  | 'notPinOwner'
  | 'unknown';

/** Every way in which talking to the server goes wrong. Each reason has a sentence on screen. */
export class Failure extends Error {
  constructor(
    readonly reason: FailureReason,
    options?: ErrorOptions,
  ) {
    super(reason, options);
  }
}

export function reasonOf(error: unknown): FailureReason {
  return error instanceof Failure ? error.reason : 'unknown';
}

/** The network or the server failed, so the same request may work later. */
export function isTemporary(reason: FailureReason | void): boolean {
  return reason === 'offline' || reason === 'unknown';
}
