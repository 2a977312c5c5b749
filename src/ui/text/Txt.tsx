import { use, type ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { palette, textLooks, type TextLook } from '../tokens';
import { TextGrowth } from './Pinned';

interface Props extends TextProps {
  look?: TextLook;
  soft?: boolean;
  center?: boolean;
  /** Takes the free width of a row. */
  grow?: boolean;
  /** Fits text to a box of known size. Such text does not also follow the system's text size. */
  zoom?: number;
}

/** Body text doubles to this size. Larger type stops here too, or after a fifth, to keep words whole. */
const GROWN_SIZE = 32;

export function Txt({ look = 'body', soft, center, grow, zoom, style, ...text }: Props): ReactNode {
  const { fontSize, lineHeight } = textLooks[look];
  const growth = Math.min(use(TextGrowth), Math.max(1.2, GROWN_SIZE / fontSize));
  return (
    <Text
      aria-level={text.role === 'heading' ? 1 : undefined}
      allowFontScaling={zoom === undefined}
      maxFontSizeMultiplier={growth}
      style={[
        looks[look],
        soft ? styles.soft : styles.ink,
        center && styles.center,
        grow && styles.grow,
        zoom !== undefined && { fontSize: fontSize * zoom, lineHeight: lineHeight * zoom },
        style,
      ]}
      {...text}
    />
  );
}

const looks = StyleSheet.create(textLooks);
const styles = StyleSheet.create({
  ink: { color: palette.ink, flexShrink: 1, minWidth: 0 },
  soft: { color: palette.softInk, flexShrink: 1, minWidth: 0 },
  center: { textAlign: 'center' },
  grow: { flex: 1 },
});
