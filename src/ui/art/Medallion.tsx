import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius } from '../tokens';
import { heightAt, type Artwork } from './artwork';
import { Shapes } from './Shapes';

interface Props {
  artwork: Artwork;
  tint: string;
  size: number;
}

/** How much of a well's width its picture takes. */
export const PICTURE_SHARE = 0.7;

/** A picture in a round tinted well. */
export function Medallion({ artwork, tint, size }: Props): ReactElement {
  const width = Math.round(size * PICTURE_SHARE);
  return (
    <View aria-hidden style={[styles.well, { width: size, height: size, backgroundColor: tint }]}>
      <Shapes artwork={artwork} width={width} height={heightAt(width, artwork)} />
    </View>
  );
}

const styles = StyleSheet.create({
  well: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
});
