import { create, useStore } from 'zustand';
import { Failure } from '../errors';
import { usePlayers, useUnopenedCount } from '../players/devicePlayers';
import { reachServer } from '../server/setup';
import { account } from './account';
import { signInAdult } from './adult';
import { isPinLost, pinRecord } from './pin';

const LOCKED = { passed: false, freshSignIn: false };

/** `freshSignIn` lasts from a Google sign-in until the PIN step that it allows is over. */
export const useLock = create(() => LOCKED);

export function lockGrownUps(): void {
  useLock.setState(LOCKED);
}

/** Locks because children have the device, which is remembered through a restart. */
export function handToChildren(): void {
  lockGrownUps();
  const { adult, handedOver } = account.getState();
  if (adult && !handedOver) account.change({ handedOver: true });
}

export function passCheck(): void {
  useLock.setState({ passed: true });
  if (account.getState().handedOver) account.change({ handedOver: false });
}

/** The check stands on a device that holds a pupil's profile, or was handed over to make one. */
export function useNeedsCheck(): boolean {
  const passed = useLock((lock) => lock.passed);
  const { handedOver } = useStore(account);
  const profiles = usePlayers().length + useUnopenedCount();
  const pinLost = useStore(pinRecord, isPinLost);
  return (profiles > 0 || handedOver || pinLost) && !passed;
}

/** A Google sign-in proves more than the PIN does, so it passes the check and may set a new PIN. */
export async function signInWithGoogle(): Promise<void> {
  const { pinOwnerId, adult: before } = account.getState();
  const adult = await signInAdult();
  if (isPinLost() && adult.uid !== (pinOwnerId ?? before?.uid ?? adult.uid)) {
    await (await reachServer()).signOutAdult();
    throw new Failure('denied');
  }
  useLock.setState({ passed: true, freshSignIn: true });
  account.change({ adult });
}
