import { memo, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type DimensionValue, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Level } from '@/core';
import type { Artwork } from './artwork';
import { Drawing } from './Drawing';
import { REEDS, RIPPLES } from './pondArtwork';
import { STRETCH_LOOKS } from './stretchLooks';
import { Wash } from './Wash';

interface Props {
  level: Level;
  /** How far down the water begins. */
  horizon?: DimensionValue;
  /** The size of the hills, reeds and clouds. At 1 the hills are 60 high. */
  zoom?: number;
}

/** A stretch's sky, hills and water. It fills its parent, and leaves the middle to the frog. */
export const PondScenery = memo(function PondScenery({ level, horizon = '55%', zoom = 1 }: Props) {
  const { sky, water, hills, overhead, behindHills, onBank, afloat } = STRETCH_LOOKS[level];
  const put = (artwork: Artwork, width: number, place: ViewStyle): ReactNode => (
    <Drawing artwork={artwork} width={width * zoom} style={{ position: 'absolute', ...place }} />
  );

  return (
    <View aria-hidden style={styles.scenery}>
      <View style={{ height: horizon }}>
        <Wash from={sky[0]} to={sky[1]} />
        {put(overhead, 62, { left: '19%', top: '5%' })}
        {put(overhead, 48, { right: '21%', top: '3%' })}
        {put(overhead, 40, { right: '7%', top: '27%' })}
        {put(behindHills, 92, { right: '9%', bottom: 16 * zoom })}
        <View style={[styles.hills, { height: 60 * zoom }]}>
          <Svg width="100%" height="100%" viewBox="0 0 390 60" preserveAspectRatio="none">
            <Path d="M0 12C50-6 100-2 160 18S320 36 390 6V58H0z" fill={hills[0]} />
            <Path d="M0 34C60 46 120 42 190 28S330 18 390 28V59H0z" fill={hills[1]} />
            <Path d="M0 57Q195 48 390 57V60H0z" fill={water[0]} />
          </Svg>
        </View>
        {put(onBank, 72, { left: '13%', bottom: 4 * zoom })}
      </View>
      <View style={styles.water}>
        <Wash from={water[0]} to={water[1]} />
        {put(REEDS, 46, { left: '0.5%', top: -52 * zoom })}
        {put(REEDS, 38, { right: '1%', top: -42 * zoom })}
        {put(afloat, 44, { right: '14%', top: 0 })}
        {put(RIPPLES, 36, { left: '24%', top: 8 * zoom })}
        {put(RIPPLES, 44, { right: '22%', top: 76 * zoom })}
        {put(RIPPLES, 40, { left: '9%', top: 92 * zoom })}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  scenery: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
    // A layer of its own, so that a browser never paints it again for a key in front.
    ...Platform.select({ web: { willChange: 'transform', contain: 'strict' } }),
  },
  hills: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  // The overlap hides the seam where the hills end between two pixels.
  water: { flex: 1, marginTop: -1 },
});
