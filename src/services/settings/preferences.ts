import * as v from 'valibot';
import { setHapticsOn } from '../haptics';
import { setSoundOn } from '../sound';
import { storage } from '../storage/deviceStorage';
import { storedValue } from '../storage/storedValue';

export const preferences = storedValue(
  storage,
  'preferences',
  v.object({ sound: v.boolean(), haptics: v.boolean() }),
  { sound: true, haptics: true },
);

preferences.subscribe(({ sound, haptics }) => {
  setSoundOn(sound);
  setHapticsOn(haptics);
});
