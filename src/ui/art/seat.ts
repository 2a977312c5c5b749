import type { AvatarId } from '@/core';
import { hues } from '../tokens';
import { dot, type Artwork } from './artwork';
import { AVATARS } from './Avatar';
import type { Piece } from './Collage';
import { PICTURE_SHARE } from './Medallion';
import { GREEN_PAD, PALE_PAD } from './pondArtwork';

const WELL_SHARE = 0.72;
const WELLS = Object.fromEntries(
  Object.entries(hues).map(([hue, { tint }]) => [hue, { body: dot(16, 16, 16, tint) }]),
);

/** A lily pad at the foot of a square, with a pupil's avatar on it, or pale and empty. */
export function seat(
  sitter: AvatarId | null,
  { left, top, width }: Omit<Piece, 'artwork'>,
): Piece[] {
  const centred = (artwork: Artwork, share: number, drop: number): Piece => ({
    artwork,
    left: left + (width * (1 - share)) / 2,
    top: top + width * drop,
    width: width * share,
  });
  const pad = centred(sitter ? GREEN_PAD : PALE_PAD, 1, 0.55);
  if (!sitter) return [pad];

  const [face, hue] = AVATARS[sitter];
  const sitting = (artwork: Artwork, share: number): Piece =>
    centred(artwork, share, 0.46 - share / 2);
  return [pad, sitting(WELLS[hue]!, WELL_SHARE), sitting(face, WELL_SHARE * PICTURE_SHARE)];
}
