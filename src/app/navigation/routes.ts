import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { CHALLENGE_MS } from '@/core';
import { account, pinRecord } from '@/services/accounts';
import { deviceClock } from '@/services/clock';
import { countProfiles, players } from '@/services/players';
import { GROWN_UP_ADDRESSES, type Place, type Routes } from './addresses';

export type { Routes };

export type RouteProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
type Navigation = Pick<
  RouteProps<keyof Routes>['navigation'],
  'reset' | 'goBack' | 'canGoBack' | 'isFocused' | 'getState' | 'pop'
>;

export function homeOf(playerId: string): Place {
  return { name: 'Home', params: { playerId } };
}

/** Who is playing: the pupil whose Home lies at the bottom of the stack. */
export function playerIn(stack?: {
  routes: { name: string; params?: object }[];
}): string | undefined {
  const bottom = stack?.routes[0] as Place | undefined;
  return bottom?.name === 'Home' ? bottom.params?.playerId : undefined;
}

/** Where children choose who is playing. */
export function playersDoor(): Place {
  return { name: countProfiles() > 0 ? 'Picker' : 'Welcome' };
}

export function openingPlace(): Place {
  const everyone = players.getState();
  if (account.getState().adult && (countProfiles() === 0 || pinRecord.getState().hash === null)) {
    return { name: 'AdultHome' };
  }
  // A pupil cut off in a challenge has seconds to get back to it.
  const racing = everyone.find(
    ({ round }) => round?.challengeId && deviceClock.now() - round.startedAt < CHALLENGE_MS,
  );
  const only = countProfiles() === 1 ? everyone[0] : racing;
  return only ? homeOf(only.id) : playersDoor();
}

// Work that ends after its screen was left must not disturb whichever screen is now in front, so
// these two act only for the screen in front.

export function startAt(navigation: Navigation, place: Place): void {
  if (navigation.isFocused()) navigation.reset({ routes: [place] });
}

export function backFrom(navigation: Navigation): () => void {
  return () => void (navigation.isFocused() && navigation.goBack());
}

export function leave(navigation: Navigation): void {
  if (navigation.canGoBack() && countProfiles() > 0) navigation.goBack();
  else startAt(navigation, playersDoor());
}

/** Back from the check passes over any other screens that would only ask it again. */
export function leaveGrownUps(navigation: Navigation): void {
  const { routes } = navigation.getState();
  const first = routes.findIndex(({ name }) => name in GROWN_UP_ADDRESSES);
  if (first > 0) navigation.pop(routes.length - first);
  else startAt(navigation, playersDoor());
}
