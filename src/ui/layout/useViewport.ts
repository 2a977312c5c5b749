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
  /** A small phone, or large text: rows hold less. */
  tight: boolean;
  largeText: boolean;
}

export function useViewport(): Viewport {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    width,
    height,
    sideways: width > height,
    wide: width >= (width > height ? 560 : 700),
    tablet: Math.min(width, height) >= 600,
    low: height < 500,
    tight: width / fontScale < 360,
    largeText: fontScale >= 1.3,
  };
}
