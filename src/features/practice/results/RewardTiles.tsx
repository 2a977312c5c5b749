import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { rewardKey, type Reward } from '@/core';
import { players, type Player } from '@/services/players';
import { Column, PillButton, Row, space, surfaces, Tag, Txt, useViewport } from '@/ui';
import { t } from '../strings';
import { rewardName, RewardPicture } from './RewardPicture';

const PICTURE = 52;

export function RewardTiles({ player, rewards }: { player: Player; rewards: Reward[] }): ReactNode {
  if (rewards.length === 0) return null;
  return (
    <Row wrap>
      {rewards.map((reward) => (
        <RewardTile key={rewardKey(reward)} player={player} reward={reward} />
      ))}
    </Row>
  );
}

function RewardTile({ player, reward }: { player: Player; reward: Reward }): ReactNode {
  const { largeText } = useViewport();
  const kind = t(`results.new.${reward.kind}`);
  const name = rewardName(reward);
  return (
    <Row
      wrap
      style={[surfaces.card, styles.tile, (largeText || reward.kind === 'outfit') && styles.whole]}
    >
      <Row accessible role="img" aria-label={`${kind}: ${name}`} style={styles.what}>
        <Column center style={styles.picture}>
          <RewardPicture reward={reward} size={PICTURE} />
        </Column>
        <Column grow gap="none">
          <Txt look="small" soft>
            {kind}
          </Txt>
          <Txt look="heading">{name}</Txt>
        </Column>
      </Row>
      {reward.kind === 'outfit' &&
        (player.profile.outfitId === reward.id ? (
          <Tag hue="green" icon="checkmark-circle" label={t('results.wearing')} />
        ) : (
          <PillButton
            hue="gold"
            label={t('moment.wear')}
            spoken={`${t('moment.wear')}: ${name}`}
            onPress={() => players.choose(player.id, { outfitId: reward.id })}
          />
        ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: 170, alignSelf: 'stretch', padding: space.sm + 2 },
  whole: { flexBasis: '100%' },
  what: { flexGrow: 1, flexBasis: 150 },
  picture: { width: PICTURE, height: PICTURE },
});
