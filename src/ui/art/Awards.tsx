import { memo } from 'react';
import { BADGES, type BadgeId, type Rank } from '@/core';
import { hues } from '../tokens';
import { faded } from './artwork';
import { Picture } from './Picture';
import { PICTURES, type PictureName } from './pictures';
import { Medallion } from './Medallion';

const RANK_PICTURES: Record<Rank, PictureName> = {
  Beginner: 'seedling',
  Explorer: 'compass',
  Pro: 'rocket',
  Genius: 'crown',
};

export const RankPicture = memo(function RankPicture({ rank, size }: { rank: Rank; size: number }) {
  return <Picture name={RANK_PICTURES[rank]} size={size} />;
});

const LOCKED_TINT = '#F2F1EF';

interface BadgeProps {
  id: BadgeId;
  size: number;
  locked?: boolean;
}

export const BadgePicture = memo(function BadgePicture({ id, size, locked }: BadgeProps) {
  const { picture: name, hue } = BADGES[id];
  return locked ? (
    <Medallion artwork={faded(PICTURES[name])} tint={LOCKED_TINT} size={size} />
  ) : (
    <Medallion artwork={PICTURES[name]} tint={hues[hue].tint} size={size} />
  );
});
