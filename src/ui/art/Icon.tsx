import createIconSet from '@expo/vector-icons/createIconSet';
import { memo } from 'react';
import glyphs from '../../../assets/fonts/icons.json';
import { palette } from '../tokens';

export type IconName = keyof typeof glyphs;

// Ionicons, cut down to the glyphs listed in dev/art/iconFont.mjs.
const Glyph = createIconSet(glyphs, 'tallyhop-icons', require('../../../assets/fonts/icons.ttf'));

/** For expo-font's useFonts, so that icons appear with the first screen. */
export const iconFont = Glyph.font;

interface Props {
  name: IconName;
  size: number;
  color?: string;
}

export const Icon = memo(function Icon({ name, size, color = palette.ink }: Props) {
  return <Glyph aria-hidden name={name} size={size} color={color} />;
});
