import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import glyphs from '../../../assets/fonts/icons.json';

interface Props extends TextProps {
  name: keyof typeof glyphs;
  size: number;
  color: string;
}

/** Expo's icon sets draw nothing until they have fetched the font, which the page has already done. */
export function Glyph({ name, size, color, ...text }: Props): ReactNode {
  return (
    <Text style={[styles.glyph, { fontSize: size, color }]} {...text}>
      {String.fromCodePoint(glyphs[name])}
    </Text>
  );
}

const styles = StyleSheet.create({ glyph: { fontFamily: 'tallyhop-icons', userSelect: 'none' } });
