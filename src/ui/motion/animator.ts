import type { ComponentType } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { type CSSAnimationKeyframes } from 'react-native-reanimated';

/** A view that takes CSS animations and transitions in its style. */
export const MovingView = Animated.View as ComponentType<
  Omit<ViewProps, 'style'> & { style: unknown }
>;

export function keyframeStyle(frames: CSSAnimationKeyframes): object {
  return { animationName: frames };
}
