import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { palette, textLooks, type TextLook } from '../tokens';

interface Props extends TextProps {
  look?: TextLook;
  soft?: boolean;
  center?: boolean;
  /** Takes the free width of a row. */
  grow?: boolean;
  /** Fits text to a box of known size. Such text does not also follow the system's text size. */
  zoom?: number;
}

const LARGE_TYPE = 28;

export function Txt({ look = 'body', soft, center, grow, zoom, style, ...text }: Props): ReactNode {
  const { fontSize, lineHeight } = textLooks[look];
  return (
    <Text
      aria-level={text.role === 'heading' ? 1 : undefined}
      allowFontScaling={zoom === undefined}
      maxFontSizeMultiplier={fontSize >= LARGE_TYPE ? 1.2 : 2}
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
