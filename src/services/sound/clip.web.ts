import { Asset } from 'expo-asset';
import type { Clip } from './types';

// expo-audio's web player drops the promise from play(), so a browser's refusal to play before
// the first tap would be an unhandled rejection that no caller can catch.
export function loadClip(source: number): Clip {
  const audio = new Audio(Asset.fromModule(source).uri);
  return {
    rewind: async () => {
      audio.currentTime = 0;
    },
    play: () => audio.play(),
    pause: () => audio.pause(),
  };
}
