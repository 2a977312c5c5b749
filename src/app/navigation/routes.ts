import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { CHALLENGE_MS, type Operation } from '@/core';
import type { Joiner } from '@/features/family';
import type { HomeTab } from '@/features/home';
import { account, pinRecord } from '@/services/accounts';
import { deviceClock } from '@/services/clock';
import { countProfiles, players, type Outcome } from '@/services/players';
import type { ClassTask } from '@/services/server';
import type { BookletRecord } from '@/services/settings';

type OfPlayer<More = unknown> = { playerId: string } & More;
type OfClass<More = unknown> = { classId: string } & More;

export type Routes = {
  Welcome: undefined;
  Picker: undefined;
  NewPlayer: undefined;
  Join: Partial<OfPlayer>;
  Settings: undefined;

  Home: OfPlayer<{ tab?: HomeTab }>;
  Setup: OfPlayer<{ operation: Operation }>;
  FirstHop: OfPlayer;
  Pond: OfPlayer;
  Game: OfPlayer;
  Results: OfPlayer<{ outcome: Outcome }>;
  Statistics: OfPlayer;
  Challenge: OfPlayer;

  GrownUpSettings: undefined;
  RemoveProfile: OfPlayer;
  Worksheets: undefined;
  Preview: { booklet: BookletRecord };

  AdultHome: undefined;
  Family: undefined;
  AddChild: undefined;
  JoinChild: { child: Joiner | null };
  Report: { pupilId: string };
  Class: OfClass;
  Board: OfClass;
  AddPupils: OfClass;
  TaskEditor: OfClass<{ task: ClassTask | null }>;
};

export type RouteProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
export type Place = { [Name in keyof Routes]: { name: Name; params?: Routes[Name] } }[keyof Routes];
type Navigation = Pick<
  RouteProps<keyof Routes>['navigation'],
  'reset' | 'goBack' | 'canGoBack' | 'isFocused'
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
