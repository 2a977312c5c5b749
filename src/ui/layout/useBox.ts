import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export interface Box {
  width: number;
  height: number;
}

/** The measured size of the view that is given the handler, for content that fits itself to it. */
export function useBox(): [Box | null, (event: LayoutChangeEvent) => void] {
  const [box, setBox] = useState<Box | null>(null);
  return [
    box,
    // A screen under another measures nothing; keeping its size spares a flash on coming back.
    ({ nativeEvent: { layout } }) => layout.width > 0 && setBox(layout),
  ];
}
