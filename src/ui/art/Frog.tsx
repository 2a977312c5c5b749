import { memo } from 'react';
import { Drawing } from './Drawing';
import { frog, frogOnPad, type FrogLook } from './frogArtwork';
import { HEADROOM } from './outfitArtwork';

interface Props extends FrogLook {
  /** The width. The height is a little less. */
  size: number;
}

/** A hat takes no room of its own. The tallest rises above the frog by this much of its size. */
export const HAT_ROOM = HEADROOM / 120;

export const Frog = memo(function Frog({ size, ...look }: Props) {
  return <Drawing artwork={frog(look)} width={size} />;
});

export const FrogOnPad = memo(function FrogOnPad({ size, ...look }: Props) {
  return <Drawing artwork={frogOnPad(look)} width={size} />;
});
