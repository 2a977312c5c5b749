import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, type StackProps } from '../layout/stacks';
import { hues, palette, radius, shadow, space, type Hue } from '../tokens';

export function Card({ hue, style, ...stack }: StackProps & { hue?: Hue }): ReactNode {
  return (
    <Column style={[surfaces.card, hue && { backgroundColor: hues[hue].tint }, style]} {...stack} />
  );
}

export const surfaces = StyleSheet.create({
  card: {
    padding: space.md,
    borderRadius: radius.lg,
    backgroundColor: palette.card,
    ...shadow.card,
  },
});
