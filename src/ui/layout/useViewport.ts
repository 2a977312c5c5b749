import { useWindowDimensions } from 'react-native';

export interface Viewport {
  width: number;
  height: number;
  sideways: boolean;
  /** Room for two columns. */
  wide: boolean;
  tablet: boolean;
  /** A phone on its side. */
  low: boolean;
  /** A narrow column, or large text: rows hold less. */
  tight: boolean;
  largeText: boolean;
}

export function useViewport(): Viewport {
  const { width, height, fontScale } = useWindowDimensions();
  const wide = width >= (width > height ? 560 : 700);
  return {
    width,
    height,
    sideways: width > height,
    wide,
    tablet: Math.min(width, height) >= 600,
    low: height < 500,
    tight: width / (wide ? 2 : 1) / fontScale < 360,
    largeText: fontScale >= 1.3,
  };
}
