import * as v from 'valibot';
import { setHapticsOn } from '../haptics';
import { setSoundOn } from '../sound';
import { storedValue } from '../storage';
import { shelf } from './shelf';

export const preferences = storedValue(
  shelf,
  'preferences',
  v.object({ sound: v.boolean(), haptics: v.boolean() }),
  { sound: true, haptics: true },
);

preferences.subscribe(({ sound, haptics }) => {
  setSoundOn(sound);
  setHapticsOn(haptics);
});
