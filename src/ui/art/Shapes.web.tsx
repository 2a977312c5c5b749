import type { ReactNode } from 'react';
import { viewBoxOf } from './artwork';
import type { ShapesProps } from './Shapes';

/** A browser parses SVG far faster than React can build it. Artwork never holds a user's text. */
export function Shapes({ artwork, ...box }: ShapesProps): ReactNode {
  return (
    <svg viewBox={viewBoxOf(artwork)} dangerouslySetInnerHTML={{ __html: artwork.body }} {...box} />
  );
}
