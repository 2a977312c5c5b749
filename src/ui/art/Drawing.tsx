import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { heightAt, type Artwork } from './artwork';
import { Shapes } from './Shapes';

interface Props {
  artwork: Artwork;
  width: number;
  style?: ViewStyle;
}

export function Drawing({ artwork, width, style }: Props): ReactElement {
  const box = { width, height: heightAt(width, artwork) };
  const marginTop = -heightAt(width, { ...artwork, height: artwork.overhang ?? 0 });
  // On a phone, it is View that turns aria-hidden into the native accessibility props.
  return (
    <View aria-hidden style={[box, { marginTop }, style]}>
      <Shapes artwork={artwork} {...box} />
    </View>
  );
}
