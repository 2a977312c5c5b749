import { authenticateAsync } from 'expo-local-authentication';

/**
 * Android signs in any of the device's accounts at a tap, and its token does not say when a
 * password was last given. The screen lock is all that guards those accounts, so it is asked for.
 */
export async function wasRemembered(): Promise<boolean> {
  return !(await authenticateAsync({ promptMessage: 'Confirm that it’s you' })).success;
}
