import * as Haptics from 'expo-haptics';
import { logAs } from '../errors';

const FEEDBACK = {
  tap: () => Haptics.selectionAsync(),
  right: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  // Two soft pulses. The error pattern feels like a telling-off.
  wrong: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  reward: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

type HapticCue = keyof typeof FEEDBACK;

let hapticsOn = true;

export function buzz(cue: HapticCue): void {
  // Many tablets cannot vibrate, and nothing depends on it.
  if (hapticsOn) FEEDBACK[cue]().catch(logAs('haptics'));
}

export function setHapticsOn(on: boolean): void {
  hapticsOn = on;
}
