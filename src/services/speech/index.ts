import * as Speech from 'expo-speech';
import { logAs } from '../errors';

/** Reads the text aloud, in place of whatever was being read. */
export function speak(text: string): void {
  // Both calls join one native queue, so the stop always comes first.
  stopSpeaking();
  Speech.speak(text, {
    language: 'en-GB',
    rate: 0.85,
    // The sound effects' iOS session is muted by the silent switch, but this was asked for.
    useApplicationAudioSession: false,
  });
}

export function stopSpeaking(): void {
  // A device with no voice has nothing to stop.
  Speech.stop().catch(logAs('speech'));
}
