import { StyleSheet, View, type ViewStyle } from 'react-native';

// A browser runs CSS animations itself, so Reanimated's 800 kB stay out of the web build.

type Frames = Record<string, { opacity?: number; transform?: Record<string, number | string>[] }>;

export const MovingView = View;

function toCss({ transform, ...frame }: Frames[string]): object {
  const steps = transform
    ?.flatMap(Object.entries)
    .map(([name, amount]) => `${name}(${amount}${name.startsWith('translate') ? 'px' : ''})`);
  return { ...frame, transform: steps?.join(' ') };
}

const compiled = new WeakMap<Frames, object>();

/** React Native for Web makes keyframes only from a style sheet. */
export function keyframeStyle(frames: Frames): object {
  if (!compiled.has(frames)) {
    const steps = Object.entries(frames).map(([at, frame]) => [at, toCss(frame)]);
    const moving = { animationKeyframes: [Object.fromEntries(steps)] } as ViewStyle;
    compiled.set(frames, StyleSheet.create({ moving }).moving);
  }
  return compiled.get(frames)!;
}
