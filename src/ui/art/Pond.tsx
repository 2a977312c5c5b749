import { memo } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { palette } from '../tokens';
import { shape, type Artwork } from './artwork';
import { Drawing } from './Drawing';
import { lilyPad, PAD_GREEN, REEDS, RIPPLES, WATER_LILY } from './pondArtwork';
import { Shapes } from './Shapes';

const HILLS: Artwork = {
  width: 390,
  height: 90,
  body:
    shape('M0 26C50-4 110-4 170 18S320 46 390 6V88H0z', '#DCEED5') +
    shape('M0 44C60 62 120 58 190 40S330 12 390 34V89H0z', '#BFE3BD') +
    shape('M0 86Q195 62 390 86V90H0z', palette.water),
};

// These keep their shape at any size, and stay near the sides to leave the middle to the frog.
const ON_THE_WATER: { artwork: Artwork; width: number; place: ViewStyle }[] = [
  { artwork: REEDS, width: 36, place: { left: '3%', top: -46 } },
  { artwork: REEDS, width: 27, place: { right: '4%', top: -37 } },
  { artwork: RIPPLES, width: 38, place: { left: '14%', top: '10%' } },
  { artwork: RIPPLES, width: 44, place: { right: '25%', top: '38%' } },
  { artwork: lilyPad(PAD_GREEN), width: 66, place: { left: '3%', top: '29%' } },
  { artwork: WATER_LILY, width: 60, place: { right: '3%', top: '21%' } },
  { artwork: lilyPad(PAD_GREEN), width: 42, place: { left: '21%', top: '68%' } },
  { artwork: lilyPad(PAD_GREEN), width: 50, place: { right: '14%', top: '70%' } },
];

/** Hills and water that fill the parent, behind its other children. The sky is left clear. */
export const Pond = memo(function Pond() {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.pond]}>
      <View style={styles.hills}>
        <Shapes artwork={HILLS} width="100%" height="100%" preserveAspectRatio="none" />
      </View>
      <View style={styles.water}>
        {ON_THE_WATER.map(({ artwork, width, place }, index) => (
          <Drawing
            key={index}
            artwork={artwork}
            width={width}
            style={{ position: 'absolute', ...place }}
          />
        ))}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  pond: { overflow: 'hidden', pointerEvents: 'none' },
  hills: { height: '45%', maxHeight: 90 },
  // The overlap hides the seam where the hills end between two pixels.
  water: { flex: 1, marginTop: -1, backgroundColor: palette.water },
});
