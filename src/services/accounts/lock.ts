import { create } from 'zustand';
import { Failure, logAs } from '../errors';
import type { Adult } from '../server/server';
import { reachServer } from '../server/setup';
import { account } from './account';
import { askForGoogleToken, signOutAdult } from './adult';
import { claimPin, hasPin, mayResetPin, ownsPin } from './pin';
import { wasRemembered } from './wasRemembered';

const LOCKED = { passed: false, freshSignIn: false };

/**
 * `freshSignIn` lasts from a Google sign-in until the PIN step that it allows is over. `unproven`
 * marks a sign-in that still has to give the PIN.
 */
export const useLock = create(() => ({ ...LOCKED, unproven: false }));

export function lockGrownUps(): void {
  useLock.setState(LOCKED);
}

/** Locks because children have the device. Whoever signed in without giving the PIN is signed out. */
export function handToChildren(): void {
  if (useLock.getState().unproven) signOutAdult().catch(logAs('signing out'));
  useLock.setState({ ...LOCKED, unproven: false });
}

/** A PIN whose owner is unknown goes to the first who signs in and gives it. */
export function passCheck(): void {
  if (useLock.getState().unproven && account.getState().pinOwnerId === null) claimPin();
  useLock.setState({ passed: true, unproven: false });
}

function admit(adult: Adult, proven: boolean): void {
  useLock.setState(({ passed }) => ({
    passed: passed || proven,
    freshSignIn: proven,
    unproven: !passed && !proven,
  }));
  account.change({ adult });
}

/** Anyone may sign in, but that takes the place of a PIN only for the account that set it. */
export async function signInWithGoogle(): Promise<void> {
  const idToken = await askForGoogleToken();
  const remembered = hasPin() && (await wasRemembered(idToken));
  const adult = await (await reachServer()).signInAdult(idToken);
  admit(adult, !hasPin() || (ownsPin(adult) && !remembered));
}

/** Lets the PIN's own account in, to choose a new one. Any other changes nothing. */
export async function recoverPin(): Promise<void> {
  const idToken = await askForGoogleToken();
  if (await wasRemembered(idToken)) throw new Failure('signInRemembered');
  const server = await reachServer();
  const adult = await server.signInAdult(idToken, (applicant) => {
    if (!mayResetPin(applicant)) throw new Failure('notPinOwner');
  });
  admit(adult, true);
}
