import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius } from '../tokens';
import type { Artwork } from './artwork';
import { Drawing } from './Drawing';

interface Props {
  artwork: Artwork;
  tint: string;
  size: number;
}

/** A picture in a round tinted well. */
export function Medallion({ artwork, tint, size }: Props): ReactElement {
  return (
    <View aria-hidden style={[styles.well, { width: size, height: size, backgroundColor: tint }]}>
      <Drawing artwork={artwork} width={Math.round(size * 0.7)} />
    </View>
  );
}

const styles = StyleSheet.create({
  well: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
});
