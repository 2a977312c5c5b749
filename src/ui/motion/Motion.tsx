import type { ReactNode } from 'react';
import { AccessibilityInfo, type ViewProps } from 'react-native';
import type { CSSAnimationKeyframes } from 'react-native-reanimated';
import { create } from 'zustand';
import { keyframeStyle, MovingView } from './animator';

export interface Move {
  frames: CSSAnimationKeyframes;
  ms: number;
  delayMs?: number;
}

interface Props extends ViewProps {
  /** Plays once, whenever it changes to a move. */
  move?: Move | false;
  /** Eases changes to one style property. */
  glide?: { property: 'width' | 'left' | 'transform'; ms: number; steady?: boolean };
}

const FADE: CSSAnimationKeyframes = { from: { opacity: 0.4 }, to: { opacity: 1 } };

export const useCalmMotion = create<boolean>(() => false);

/** Keeps `useCalmMotion` in step with the device's setting for reduced motion. */
export async function followCalmMotion(): Promise<void> {
  AccessibilityInfo.addEventListener('reduceMotionChanged', (calm) => useCalmMotion.setState(calm));
  useCalmMotion.setState(await AccessibilityInfo.isReduceMotionEnabled());
}

const time = (ms: number): string => `${Math.round(ms)}ms`;

/** A view that can move. With reduced motion, moves become fades and glides become steps. */
export function Motion({ move, glide, style, ...view }: Props): ReactNode {
  const calm = useCalmMotion();
  const frames = move && keyframeStyle(calm ? FADE : move.frames);
  const motion = {
    ...(move && {
      animationDuration: time(move.ms),
      animationDelay: time(move.delayMs ?? 0),
      animationFillMode: 'backwards',
      animationTimingFunction: 'ease-out',
    }),
    ...(glide && {
      transitionProperty: glide.property,
      // A steady glide measures time, so it is information rather than decoration.
      transitionDuration: time(calm && !glide.steady ? 0 : glide.ms),
      transitionTimingFunction: glide.steady ? 'linear' : 'ease-out',
    }),
  };
  return <MovingView collapsable={false} style={[style, frames, motion]} {...view} />;
}
