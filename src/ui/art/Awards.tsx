import { memo } from 'react';
import type { BadgeId, Rank } from '@/core';
import { hues, type Hue } from '../tokens';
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

const BADGE_PICTURES: Record<BadgeId, [PictureName, Hue]> = {
  firstGame: ['hatchling', 'green'],
  streak10: ['fire', 'orange'],
  allFour: ['abacus', 'gold'],
  fixer: ['puzzle', 'purple'],
  right100: ['hundred', 'pink'],
  perfectRound: ['target', 'blue'],
  days7: ['calendar', 'coral'],
  streak25: ['comet', 'blue'],
  firstWin: ['trophy', 'purple'],
  tasks10: ['clipboard', 'gold'],
  games50: ['medal', 'green'],
  streak50: ['volcano', 'coral'],
  summit: ['mountain', 'blue'],
  days30: ['tree', 'gold'],
  right2000: ['gem', 'pink'],
};

const LOCKED_TINT = '#F2F1EF';

interface BadgeProps {
  id: BadgeId;
  size: number;
  locked?: boolean;
}

export const BadgePicture = memo(function BadgePicture({ id, size, locked }: BadgeProps) {
  const [name, hue] = BADGE_PICTURES[id];
  return locked ? (
    <Medallion artwork={faded(PICTURES[name])} tint={LOCKED_TINT} size={size} />
  ) : (
    <Medallion artwork={PICTURES[name]} tint={hues[hue].tint} size={size} />
  );
});
