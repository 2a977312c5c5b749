import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import type { HardwareKeysProps } from './HardwareKeys';

export function HardwareKeys({ onKey, onEscape }: HardwareKeysProps): ReactNode {
  // Someone who has tabbed to a button means Enter to press that button.
  const tabbing = useRef(false);
  const escaping = useRef(false);

  const keyDown = useEffectEvent((event: KeyboardEvent) => {
    if (event.ctrlKey || event.metaKey || event.altKey) return;
    escaping.current = event.key === 'Escape';
    if (event.key === 'Tab') tabbing.current = true;
    if (event.key === 'Backspace') onKey({ type: 'delete' });
    if (/^\d$/.test(event.key) && !event.repeat) {
      tabbing.current = false;
      onKey({ type: 'digit', digit: Number(event.key) });
    }
    if (event.key === 'Enter' && !tabbing.current) {
      event.preventDefault();
      event.stopPropagation();
      if (!event.repeat) onKey({ type: 'submit' });
    }
  });
  // Dialogs close when Escape comes up, so opening one as it goes down would close it again.
  const keyUp = useEffectEvent(() => escaping.current && onEscape?.());

  useEffect(() => {
    const listening = new AbortController();
    const options = { capture: true, signal: listening.signal };
    window.addEventListener('keydown', keyDown, options);
    window.addEventListener('keyup', keyUp, { signal: listening.signal });
    window.addEventListener('pointerdown', () => (tabbing.current = false), options);
    return () => listening.abort();
  }, []);

  return null;
}
