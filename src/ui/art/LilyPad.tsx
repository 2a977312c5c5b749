import { memo } from 'react';
import { Drawing } from './Drawing';
import { lilyPad } from './pondArtwork';

/** One notched pad, 0.38 as high as it is wide. */
export const LilyPad = memo(function LilyPad({ width, color }: { width: number; color: string }) {
  return <Drawing artwork={lilyPad(color)} width={width} />;
});
