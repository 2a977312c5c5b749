import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Motion } from '../motion/Motion';
import { hues, palette, radius, type Hue } from '../tokens';

interface Props {
  label: string;
  value: number;
  most: number;
  hue: Hue;
}

export function Meter({ label, value, most, hue }: Props): ReactNode {
  const percent = most > 0 ? Math.min(100, Math.floor((value * 100) / most)) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <Motion
        glide={{ property: 'width', ms: 240 }}
        style={[styles.fill, { width: `${percent}%`, backgroundColor: hues[hue].face }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    alignSelf: 'stretch',
    borderRadius: radius.round,
    backgroundColor: palette.groove,
    overflow: 'hidden',
  },
  fill: { height: 10, borderRadius: radius.round },
});
