import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Rewards } from '@/core';
import { badgeTitle } from '@/features/progress';
import {
  BadgePicture,
  Column,
  Motion,
  moves,
  RankPicture,
  Row,
  space,
  surfaces,
  Txt,
  Well,
  words,
} from '@/ui';
import { t } from '../strings';

export function RewardTiles({ rewards: { rank, badges } }: { rewards: Rewards }): ReactNode {
  if (!rank && badges.length === 0) return null;
  return (
    <Row wrap>
      {rank && (
        <Reward kind={t('results.newRank')} name={words(`rank.${rank}`)}>
          <Well hue="blue" size={48}>
            <RankPicture rank={rank} size={34} />
          </Well>
        </Reward>
      )}
      {badges.map((id) => (
        <Reward key={id} kind={t('results.newBadge')} name={badgeTitle(id)}>
          <BadgePicture id={id} size={48} locked={false} />
        </Reward>
      ))}
    </Row>
  );
}

function Reward({
  kind,
  name,
  children,
}: {
  kind: string;
  name: string;
  children: ReactNode;
}): ReactNode {
  return (
    <Motion
      move={moves.pop}
      accessible
      role="img"
      aria-label={`${kind}: ${name}`}
      style={[surfaces.card, styles.reward]}
    >
      {children}
      <Column gap="none" style={styles.words}>
        <Txt look="small" soft>
          {kind}
        </Txt>
        <Txt look="heading">{name}</Txt>
      </Column>
    </Motion>
  );
}

const styles = StyleSheet.create({
  reward: {
    flexGrow: 1,
    flexBasis: 165,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.gap,
  },
  words: { flexShrink: 1 },
});
