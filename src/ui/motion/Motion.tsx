import { useState, type ComponentType, type ReactNode } from 'react';
import { AccessibilityInfo, View, type ViewProps } from 'react-native';
import type { CSSAnimationKeyframes } from 'react-native-reanimated';
import { create } from 'zustand';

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

type MovingView = ComponentType<Omit<ViewProps, 'style'> & { style: unknown }>;

const FADE: CSSAnimationKeyframes = { from: { opacity: 0.4 }, to: { opacity: 1 } };

let movingView: MovingView | null = null;

export const useCalmMotion = create<boolean>(() => false);

/** Reanimated is a third of the app's code, so it loads after the first screen is up. */
export async function loadMotion(): Promise<void> {
  AccessibilityInfo.addEventListener('reduceMotionChanged', (calm) => useCalmMotion.setState(calm));
  useCalmMotion.setState(await AccessibilityInfo.isReduceMotionEnabled());
  movingView = (await import('react-native-reanimated')).default.View as MovingView;
}

/** A view that can move. With reduced motion, moves become fades and glides become steps. */
export function Motion({ move, glide, style, ...view }: Props): ReactNode {
  // Chosen once: changing the kind of view would remount its children.
  const [Moving] = useState(() => movingView);
  const calm = useCalmMotion();
  if (!Moving) return <View collapsable={false} style={style} {...view} />;

  const motion = {
    ...(move && {
      animationName: calm ? FADE : move.frames,
      animationDuration: move.ms,
      animationDelay: move.delayMs ?? 0,
      animationFillMode: 'backwards',
      animationTimingFunction: 'ease-out',
    }),
    ...(glide && {
      transitionProperty: glide.property,
      // A steady glide measures time, so it is information rather than decoration.
      transitionDuration: calm && !glide.steady ? 0 : glide.ms,
      transitionTimingFunction: glide.steady ? 'linear' : 'ease-out',
    }),
  };
  return <Moving style={[style, motion]} {...view} />;
}
