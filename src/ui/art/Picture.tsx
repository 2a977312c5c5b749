import { memo } from 'react';
import { Drawing } from './Drawing';
import { PICTURES, type PictureName } from './pictures';

export const Picture = memo(function Picture({ name, size }: { name: PictureName; size: number }) {
  return <Drawing artwork={PICTURES[name]} width={size} />;
});
