import type { LinkingOptions } from '@react-navigation/native';
import { Platform } from 'react-native';
import { countProfiles } from '@/services/players';
import { addressOf, placesAt, type Place, type Routes } from './addresses';
import { openingPlace } from './routes';

function stackAt(address: string): Place[] {
  const places = placesAt(address);
  if (places.length === 0) return [openingPlace()];
  // A race is joined from Home, once the server has said that it is still on.
  if (places.at(-1)?.name === 'Challenge') return places.slice(0, -1);
  if (places[0]?.name !== 'Picker' || countProfiles() > 0) return places;
  return [{ name: 'Welcome' }, ...places.slice(1).filter(({ name }) => name !== 'Welcome')];
}

/** Ties the screens to a browser's address bar and history. No link opens a screen on a phone. */
export const linking: LinkingOptions<Routes> = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  // By its `path`, a Game knows that it was reopened and not just started.
  getStateFromPath: (path) => ({
    routes: stackAt(path).map((place) => (place.name === 'Game' ? { ...place, path } : place)),
  }),
  getPathFromState: ({ routes }) => addressOf(routes.at(-1) as Place),
  // An address stands for a whole stack, and is never pushed onto another.
  getActionFromState: () => undefined,
};
