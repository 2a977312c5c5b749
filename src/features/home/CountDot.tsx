import type { ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { hues, Picture, radius, Row, space, Txt, type PictureName } from '@/ui';

interface Props {
  count: number;
  /** What is counted, where the control does not say. */
  picture?: PictureName;
  style: ViewStyle;
}

/** How many things wait behind a control. `style` places it. */
export function CountDot({ count, picture, style }: Props): ReactNode {
  if (count === 0) return null;
  return (
    <Row center gap="none" style={[styles.dot, picture && styles.plain, style]}>
      {picture && <Picture name={picture} size={15} />}
      <Txt look="tag" zoom={1}>
        {count}
      </Txt>
    </Row>
  );
}

const styles = StyleSheet.create({
  dot: {
    position: 'absolute',
    columnGap: 2,
    minWidth: 22,
    height: 22,
    paddingHorizontal: space.xs + 2,
    borderRadius: radius.round,
    backgroundColor: hues.gold.face,
  },
  plain: { backgroundColor: hues.white.face },
});
