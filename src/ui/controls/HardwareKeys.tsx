import { useRef, type ReactNode } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { deviceClock } from '@/services/clock';
import type { KeyPress } from './Keypad';

export interface HardwareKeysProps {
  onKey: (key: KeyPress) => void;
  /** Browsers only. Android turns Escape into Back, and iOS does not pass it on. */
  onEscape?: () => void;
}

// Longer than a keyboard's delay before a held key starts to repeat.
const HELD_KEY_GAP_MS = 700;
// An empty field reports no Backspace, so digits tapped on the keypad could not be deleted by key.
const FILLER = '_'.repeat(500);

const digitsIn = (text: string): string => text.replace(/\D/g, '');

/** A phone reports a hardware keyboard only to a focused text field, so this is an unseen one. */
export function HardwareKeys({ onKey }: HardwareKeysProps): ReactNode {
  const typed = useRef(FILLER);
  const lastEnter = useRef(-Infinity);

  return (
    <TextInput
      aria-hidden
      autoFocus
      caretHidden
      disableFullscreenUI
      disableKeyboardShortcuts
      autoCorrect={false}
      defaultValue={FILLER}
      showSoftInputOnFocus={false}
      submitBehavior="submit"
      style={styles.unseen}
      onChangeText={(text) => {
        if (text.length < typed.current.length) onKey({ type: 'delete' });
        for (const digit of digitsIn(text).slice(digitsIn(typed.current).length)) {
          onKey({ type: 'digit', digit: Number(digit) });
        }
        typed.current = text;
        lastEnter.current = -Infinity;
      }}
      onSubmitEditing={() => {
        if (deviceClock.monotonic() - lastEnter.current > HELD_KEY_GAP_MS)
          onKey({ type: 'submit' });
        lastEnter.current = deviceClock.monotonic();
      }}
    />
  );
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, opacity: 0 },
});
