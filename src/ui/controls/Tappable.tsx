import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { spaceBarPresses } from './spaceBar';
import { shieldTap } from './TapShield';

export interface TappableProps extends Omit<PressableProps, 'style' | 'onPress' | 'children'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Anything flat that can be pressed: it dips and dims under the finger. */
export function Tappable({
  role = 'button',
  onPress,
  style,
  ...pressable
}: TappableProps): ReactNode {
  return (
    <Pressable
      role={role}
      onPress={(press) => {
        shieldTap(press);
        onPress();
      }}
      style={({ pressed }) => [styles.plain, style, pressed && styles.pressed]}
      {...(role !== 'button' && spaceBarPresses(onPress))}
      {...pressable}
    />
  );
}

const styles = StyleSheet.create({
  plain: { userSelect: 'none' },
  pressed: { opacity: 0.8, transform: [{ scale: 0.97 }] },
});
