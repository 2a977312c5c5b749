import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, Picture, radius } from '@/ui';

/** A chequered flag on its pole. `size` is its width. */
export function FinishFlag({ size }: { size: number }): ReactNode {
  return (
    <View style={styles.flag}>
      <View style={[styles.pole, { width: size * 0.1, height: size * 1.4 }]} />
      <Picture name="flag" size={size * 0.9} />
    </View>
  );
}

const styles = StyleSheet.create({
  flag: { flexDirection: 'row', alignItems: 'flex-start', transform: [{ rotate: '6deg' }] },
  pole: { marginRight: -1, borderRadius: radius.round, backgroundColor: palette.softInk },
});
