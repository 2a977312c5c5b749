import { memo } from 'react';
import { Drawing } from './Drawing';
import { PICTURES } from './pictures';
import { GREEN_PAD, PALE_PAD, REEDS } from './pondArtwork';

/** A pad in its ring of ripples, 0.45 as high as it is wide. A pale one is still to be reached. */
export const LilyPad = memo(function LilyPad({ width, pale }: { width: number; pale?: boolean }) {
  return <Drawing artwork={pale ? PALE_PAD : GREEN_PAD} width={width} />;
});

/** The flower alone, in a square. */
export const Lily = memo(function Lily({ size }: { size: number }) {
  return <Drawing artwork={PICTURES.lily} width={size} />;
});

/** Half as high again as they are wide. */
export const Reeds = memo(function Reeds({ width }: { width: number }) {
  return <Drawing artwork={REEDS} width={width} />;
});
