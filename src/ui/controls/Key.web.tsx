import type { ReactNode } from 'react';
import { View } from 'react-native';
import { size } from '../tokens';
import { buttonOutline, EdgeAndFace, type ButtonBodyProps } from './ButtonBody';

const SINKING = `
  [data-key] { cursor: pointer; touch-action: manipulation }
  [data-key]:active > :last-child { transform: translateY(${size.edge}px) }`;

function leaveFocus(press: Event): void {
  press.preventDefault();
  // A caret that an earlier form left behind would be looked for again after every key.
  getSelection()?.removeAllRanges();
}

/**
 * A Pressable draws again for hover, focus and press, which takes longer than showing the digit. So
 * the browser sinks a key by itself, and a finger leaves the focus where it was.
 */
export function Key({
  hue,
  style,
  faceStyle,
  onPress,
  children,
  ...view
}: ButtonBodyProps): ReactNode {
  const inBrowser = {
    dataSet: { key: '' },
    onClick: onPress,
    onMouseDown: leaveFocus,
  };
  return (
    <View role="button" style={[buttonOutline, style]} {...inBrowser} {...view}>
      <style href="keys" precedence="default">
        {SINKING}
      </style>
      <EdgeAndFace hue={hue} faceStyle={faceStyle}>
        {children}
      </EdgeAndFace>
    </View>
  );
}
