import { memo } from 'react';
import { Drawing } from './Drawing';
import { frog, frogOnPad, type FrogMood } from './frogArtwork';

interface Props {
  mood?: FrogMood;
  /** The width. The height is a little less. */
  size: number;
}

export const Frog = memo(function Frog({ mood = 'happy', size }: Props) {
  return <Drawing artwork={frog(mood)} width={size} />;
});

export const FrogOnPad = memo(function FrogOnPad({ mood = 'happy', size }: Props) {
  return <Drawing artwork={frogOnPad(mood)} width={size} />;
});
