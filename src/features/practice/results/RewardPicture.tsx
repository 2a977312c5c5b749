import type { ReactNode } from 'react';
import { View } from 'react-native';
import { skillName, type Reward } from '@/core';
import { badgeTitle } from '@/features/progress';
import {
  BadgePicture,
  Friend,
  friendName,
  Frog,
  HAT_ROOM,
  outfitName,
  RankPicture,
  GoldStar,
  words,
} from '@/ui';

export function rewardName({ kind, id }: Reward): string {
  switch (kind) {
    case 'star':
      return skillName(id);
    case 'friend':
      return friendName(id);
    case 'badge':
      return badgeTitle(id);
    case 'rank':
      return words(`rank.${id}`);
    case 'outfit':
      return outfitName(id);
  }
}

/** Fits a circle as wide as `size`. */
export function RewardPicture({ reward, size }: { reward: Reward; size: number }): ReactNode {
  const inner = size * 0.68;
  switch (reward.kind) {
    case 'star':
      return <GoldStar size={size * 0.8} />;
    case 'friend':
      return <Friend level={reward.id} size={inner} />;
    case 'badge':
      return <BadgePicture id={reward.id} size={size * 0.92} />;
    case 'rank':
      return <RankPicture rank={reward.id} size={inner} />;
    case 'outfit':
      return (
        <View style={{ paddingTop: inner * HAT_ROOM * 0.6 }}>
          <Frog outfit={reward.id} size={inner} />
        </View>
      );
  }
}
