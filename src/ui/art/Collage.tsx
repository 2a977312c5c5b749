import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Artwork } from './artwork';
import { Drawing } from './Drawing';

export interface Piece {
  artwork: Artwork;
  left: number;
  top: number;
  width: number;
}

export interface CollageProps {
  /** From back to front. */
  pieces: Piece[];
  width: number;
  height: number;
}

/** Many small pictures, each at its place in one box. */
export function Collage({ pieces, ...box }: CollageProps): ReactNode {
  return (
    <View style={box}>
      {pieces.map(({ artwork, width, ...place }, order) => (
        <Drawing
          key={order}
          artwork={artwork}
          width={width}
          style={{ position: 'absolute', ...place }}
        />
      ))}
    </View>
  );
}
