import * as Speech from 'expo-speech';
import { Platform } from 'react-native';
import { createStore } from 'zustand/vanilla';
import { logAs } from '../errors';

/** True while a voice can be heard. On a device that has no voice it never is. */
export const speaking = createStore<boolean>(() => false);

let turn = 0;

/**
 * On Android expo-speech reads no region: it takes `en-GB` for an unknown language, and speaks the
 * device's own. So a device that is set to English keeps its accent, and any other gets plain `en`.
 */
function english(): string | undefined {
  if (Platform.OS !== 'android') return 'en-GB';
  return new Intl.DateTimeFormat().resolvedOptions().locale.startsWith('en') ? undefined : 'en';
}

/** Reads the text aloud, in place of whatever was being read. */
export function speak(text: string): void {
  // Both calls join one native queue, so the stop always comes first.
  stopSpeaking();
  const own = turn;
  const report = (heard: boolean) => (): void => {
    if (own === turn) speaking.setState(heard);
  };
  Speech.speak(text, {
    language: english(),
    rate: 0.85,
    // The sound effects' iOS session is muted by the silent switch, but this was asked for.
    useApplicationAudioSession: false,
    onStart: report(true),
    onDone: report(false),
    onStopped: report(false),
    onError: report(false),
  });
}

export function stopSpeaking(): void {
  turn += 1;
  speaking.setState(false);
  Speech.stop().catch(logAs('stopping the voice'));
}
