import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from '../art';
import { hues, palette, radius, shadow, size, space, type Hue } from '../tokens';
import { Tappable } from './Tappable';

interface Props {
  label: string;
  chosen: boolean;
  onChoose: () => void;
  hue?: Hue;
  role?: 'radio' | 'checkbox';
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** One of a set of options. The chosen one is ringed and ticked, so colour is not the only sign. */
export function Choice({
  label,
  chosen,
  onChoose,
  hue = 'green',
  role = 'radio',
  style,
  children,
}: Props): ReactNode {
  return (
    <Tappable
      role={role}
      aria-label={label}
      aria-checked={chosen}
      onPress={onChoose}
      style={[
        styles.choice,
        style,
        chosen && { borderColor: hues[hue].edge, backgroundColor: hues[hue].tint },
      ]}
    >
      {children}
      {chosen && (
        <View style={[styles.tick, { backgroundColor: hues[hue].face }]}>
          <Icon name="checkmark" size={14} />
        </View>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  choice: {
    flexGrow: 1,
    minHeight: size.touch + space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: space.sm,
    borderRadius: radius.md,
    borderWidth: 3,
    borderColor: palette.card,
    backgroundColor: palette.card,
    ...shadow.card,
  },
  tick: {
    position: 'absolute',
    top: -6,
    right: -6,
    width: 20,
    height: 20,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
