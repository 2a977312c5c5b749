import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { GameType } from '@/core';
import { clamp, measure, space, useViewport } from '@/ui';

export interface GameLayout {
  /** A small phone, where a correction needs the pond's room too. */
  cramped: boolean;
  gap: 'sm' | 'gap';
  keypad: { width: number; height?: number };
  /** The open water under the question, where the frog hops or races. */
  pond: { width: number; height: number };
  /** Where the water begins, from the top of the screen. */
  horizon: number;
  sceneryZoom: number;
}

/** Worked out rather than measured, so that the scenery is drawn once, in its place. */
export function useGameLayout(type?: GameType): GameLayout {
  const { width, height, sideways, tablet, low } = useViewport();
  const insets = useSafeAreaInsets();
  const rim = low ? space.gap : space.md;
  const foot = Math.max(insets.bottom, rim);
  const tall = height - Math.max(insets.top, rim) - foot;
  const broad =
    Math.min(width - insets.left - insets.right, measure.spread) -
    2 * (tablet ? space.lg : space.md);

  const gap = height < 700 ? 'sm' : 'gap';
  const keypad = sideways
    ? { width: clamp(220, broad * 0.4, 400) }
    : { width: broad, height: clamp(224, tall * 0.41, 400) };
  const pond = sideways
    ? { width: broad - keypad.width - space.md, height: clamp(56, tall * 0.44 - 72, 260) }
    : { width: broad, height: clamp(64, tall * 0.33 - 108, 220) };
  const underPond = foot + (keypad.height ? keypad.height + space[gap] : 0);

  return {
    cramped: !sideways && tall < 700,
    gap,
    keypad,
    pond,
    // A race needs water for two lanes.
    horizon: height - underPond - pond.height * (type === 'challenge' ? 0.82 : 0.62),
    sceneryZoom: clamp(0.5, pond.height / 170, 1.4),
  };
}
