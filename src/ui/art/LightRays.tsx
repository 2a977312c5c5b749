import { memo } from 'react';
import { moved, shape, type Artwork } from './artwork';
import { Drawing } from './Drawing';

const RAYS = 14;
const RAY = shape('M0 0L-11-100H11z', 'rgba(255,255,255,0.26)');
const rays = Array.from({ length: RAYS }, (_, ray) => moved(`rotate(${(ray * 360) / RAYS})`, RAY));

const LIGHT_RAYS: Artwork = {
  width: 200,
  height: 200,
  body: moved('translate(100 100)', rays.join('')),
};

export const LightRays = memo(function LightRays({ size }: { size: number }) {
  // Android keeps a bitmap of each drawing, which at this size would be tens of megabytes.
  return <Drawing artwork={LIGHT_RAYS} width={size / 3} style={{ transform: [{ scale: 3 }] }} />;
});
