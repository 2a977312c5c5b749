import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  View,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { hues, radius, size, space, type Hue } from '../tokens';

export interface ButtonBodyProps extends Omit<PressableProps, 'style' | 'children'> {
  hue: Hue;
  style?: StyleProp<ViewStyle>;
  faceStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The body of every button and key: a face that sinks onto its edge when pressed. */
export function ButtonBody({
  hue,
  style,
  faceStyle,
  children,
  ...pressable
}: ButtonBodyProps): ReactNode {
  return (
    <Pressable role="button" style={[styles.whole, style]} {...pressable}>
      {({ pressed }) => (
        <EdgeAndFace hue={hue} faceStyle={[faceStyle, pressed && styles.sunk]}>
          {children}
        </EdgeAndFace>
      )}
    </Pressable>
  );
}

export function EdgeAndFace({ hue, faceStyle, children }: ButtonBodyProps): ReactNode {
  return (
    <>
      <View style={[styles.edge, { backgroundColor: hues[hue].edge }]} />
      <View
        collapsable={false}
        style={[styles.face, { backgroundColor: hues[hue].face }, faceStyle]}
      >
        {children}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  whole: { paddingBottom: size.edge, borderRadius: radius.md, userSelect: 'none' },
  edge: {
    position: 'absolute',
    top: size.edge,
    right: 0,
    bottom: 0,
    left: 0,
    borderRadius: radius.md,
  },
  face: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    borderRadius: radius.md,
  },
  sunk: { transform: [{ translateY: size.edge }] },
});

export const buttonOutline = styles.whole;
