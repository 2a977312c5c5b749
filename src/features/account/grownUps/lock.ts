import { create } from 'zustand';
import { signInAdult } from '@/services/backend';
import { account, usePlayers } from '@/services/device';

const LOCKED = { passed: false, freshSignIn: false };

/** `freshSignIn` lasts from a Google sign-in until the PIN step that it allows is over. */
export const useLock = create(() => LOCKED);

export function lockGrownUps(): void {
  useLock.setState(LOCKED);
}

/** The check stands only on a device that holds a pupil's profile. */
export function useNeedsCheck(): boolean {
  const passed = useLock((lock) => lock.passed);
  return usePlayers().length > 0 && !passed;
}

/** A Google sign-in proves more than the PIN does, so it passes the check and may set a new PIN. */
export async function signInWithGoogle(): Promise<void> {
  const adult = await signInAdult();
  useLock.setState({ passed: true, freshSignIn: true });
  account.change({ adult });
}
