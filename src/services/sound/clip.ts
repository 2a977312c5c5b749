import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { logAs } from '../errors';
import type { Clip } from './types';

let audioMode: Promise<void> | undefined;

/** Nothing plays until this succeeds, or it would ignore the silent switch or stop other audio. */
function shareTheSpeaker(): Promise<void> {
  audioMode ??= setAudioModeAsync({
    playsInSilentMode: false,
    interruptionMode: 'mixWithOthers',
  }).catch((error: unknown) => {
    audioMode = undefined;
    throw error;
  });
  return audioMode;
}

export function loadClip(source: number): Clip {
  // Asked for now so that the first sound does not wait. A failure is retried on rewinding.
  shareTheSpeaker().catch(logAs('sound'));
  // By default iOS closes the audio session after each sound, and reopening it delays the next.
  const player = createAudioPlayer(source, { keepAudioSessionActive: true });
  return {
    rewind: async () => {
      // A finished Android player restarts on a seek, skipping play()'s check for silent mode.
      player.pause();
      // Unless its tolerances are zero, iOS may seek to anywhere near the start.
      await Promise.all([player.seekTo(0, 0, 0), shareTheSpeaker()]);
    },
    play: () => player.play(),
    pause: () => player.pause(),
  };
}
