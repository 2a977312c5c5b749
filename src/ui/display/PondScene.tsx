import type { ReactNode } from 'react';
import {
  StyleSheet,
  View,
  type DimensionValue,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { FrogOnPad, Pond, type FrogMood } from '../art';
import { hues, radius } from '../tokens';

/** The pond, along the bottom of its parent. */
export function Shore({ height = '20%' }: { height?: DimensionValue }): ReactNode {
  return (
    <View style={[styles.shore, { height }]}>
      <Pond />
    </View>
  );
}

interface Props {
  mood: FrogMood;
  frogSize: number;
  style: StyleProp<ViewStyle>;
}

/** The frog at home, as a framed picture for screens with room to spare. */
export function PondScene({ mood, frogSize, style }: Props): ReactNode {
  return (
    <View style={[styles.scene, style]}>
      <Shore height="66%" />
      <View style={{ marginTop: frogSize / 8 }}>
        <FrogOnPad mood={mood} size={frogSize} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  shore: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  scene: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    backgroundColor: hues.blue.tint,
    overflow: 'hidden',
  },
});
