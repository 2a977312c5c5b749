import { useWindowDimensions } from 'react-native';
import { MOST_TEXT_GROWTH } from '../tokens';

export interface Viewport {
  width: number;
  height: number;
  sideways: boolean;
  /** Room for a bar's controls, or two fitted panes, side by side. */
  wide: boolean;
  /** Room for two columns of text, at the system's text size. */
  twoColumns: boolean;
  tablet: boolean;
  /** A phone on its side. */
  low: boolean;
  /** A narrow column, or large text: rows hold less. */
  tight: boolean;
  largeText: boolean;
  /** A line across the screen holds only two or three words. */
  hugeText: boolean;
}

export function useViewport(): Viewport {
  const { width, height, fontScale } = useWindowDimensions();
  const growth = Math.min(fontScale, MOST_TEXT_GROWTH);
  const wide = width >= (width > height ? 560 : 700);
  return {
    width,
    height,
    sideways: width > height,
    wide,
    twoColumns: wide && width / growth >= 480,
    tablet: Math.min(width, height) >= 600,
    low: height < 500,
    tight: width / (wide ? 2 : 1) / fontScale < 360,
    // Android's 1.3 is a 32-bit float, and arrives as 1.29999….
    largeText: fontScale > 1.25,
    hugeText: width / growth < 240,
  };
}
