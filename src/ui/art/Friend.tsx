import duck from '@iconify-icons/fluent-emoji-flat/duck';
import flamingo from '@iconify-icons/fluent-emoji-flat/flamingo';
import otter from '@iconify-icons/fluent-emoji-flat/otter';
import snail from '@iconify-icons/fluent-emoji-flat/snail';
import swan from '@iconify-icons/fluent-emoji-flat/swan';
import fish from '@iconify-icons/fluent-emoji-flat/tropical-fish';
import { memo } from 'react';
import { STRETCHES, type Level } from '@/core';
import { silhouette } from './artwork';
import { Drawing } from './Drawing';

const FRIENDS = { snail, duck, fish, swan, otter, flamingo };
const SHADOW = '#7FA3C2';

interface Props {
  level: Level;
  size: number;
  /** Still to be met, so only a shadow on the water. */
  shadow?: boolean;
}

/** The animal who comes to the pond when its stretch is passed. */
export const Friend = memo(function Friend({ level, size, shadow }: Props) {
  const artwork = FRIENDS[STRETCHES[level].friend];
  return <Drawing artwork={shadow ? silhouette(artwork, SHADOW) : artwork} width={size} />;
});
