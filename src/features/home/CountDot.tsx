import type { ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { Column, hues, radius, space, Txt } from '@/ui';

/** How many things wait behind a control. `style` places it. */
export function CountDot({ count, style }: { count: number; style: ViewStyle }): ReactNode {
  if (count === 0) return null;
  return (
    <Column center style={[styles.dot, style]}>
      <Txt look="tag" zoom={1}>
        {count}
      </Txt>
    </Column>
  );
}

const styles = StyleSheet.create({
  dot: {
    position: 'absolute',
    minWidth: 22,
    height: 22,
    paddingHorizontal: space.xs,
    borderRadius: radius.round,
    backgroundColor: hues.gold.face,
  },
});
