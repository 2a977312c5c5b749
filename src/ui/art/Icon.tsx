import { memo } from 'react';
import type glyphs from '../../../assets/fonts/icons.json';
import { palette } from '../tokens';
import { Glyph } from './Glyph';

export type IconName = keyof typeof glyphs;

interface Props {
  name: IconName;
  size: number;
  color?: string;
}

export const Icon = memo(function Icon({ name, size, color = palette.ink }: Props) {
  return <Glyph aria-hidden name={name} size={size} color={color} />;
});
