import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { rewardKey, type Reward } from '@/core';
import { players } from '@/services/players';
import {
  Button,
  Column,
  Confetti,
  hues,
  LightRays,
  Motion,
  moves,
  palette,
  Pinned,
  radius,
  Row,
  shadow,
  space,
  Stars,
  Txt,
  useSystemBack,
  useViewport,
  Wash,
  type Hue,
} from '@/ui';
import { t } from '../strings';
import { useVoice } from '../useVoice';
import { rewardName, RewardPicture } from './RewardPicture';

interface Props {
  playerId: string;
  rewards: Reward[];
  onDone: () => void;
}

const HUES: Record<Reward['kind'], Hue> = {
  star: 'blue',
  friend: 'green',
  badge: 'gold',
  rank: 'purple',
  outfit: 'pink',
};

/** The whole screen, for something just won. A tap anywhere moves on, and so does Back. */
export function RewardMoment({ playerId, rewards, onDone }: Props): ReactNode {
  const { width, height, low, sideways, tablet } = useViewport();
  const { kind } = rewards.at(-1)!;
  const alike = rewards.every((reward) => reward.kind === kind);
  const title = alike ? t(`moment.${kind}`, { count: rewards.length }) : t('moment.several');
  useVoice(playerId, `${title} ${rewards.map(rewardName).join(', ')}`);
  useSystemBack(onDone);

  // The last are the greatest. A hat needs the width of its button.
  const shown = rewards.slice(kind === 'outfit' ? -2 : -3);
  // Upright, three make a podium, with the greatest on top.
  const podium = !sideways && shown.length === 3;
  const cell = Math.min((width - space.xxl) / (podium ? 2 : shown.length), 340);
  const tallest = low ? height * 0.75 - 130 : height * (podium ? 0.16 : 0.38);
  const zoom = tablet ? 1.5 : low ? 0.85 : Math.min(1.15, width / 330);

  return (
    <View testID="moment" role="alertdialog" aria-label={title} style={styles.moment}>
      <Wash from={hues[HUES[kind]].tint} to={hues[HUES[kind]].face} />
      <Motion move={moves.wheel} style={styles.behind}>
        <LightRays size={Math.hypot(width, height)} />
      </Motion>
      <Confetti drop={height * 0.8} />
      <Pressable
        role="button"
        aria-label={t('moment.moveOn')}
        style={StyleSheet.absoluteFill}
        onPress={onDone}
      />
      <View style={styles.still}>
        <Txt look="hero" center zoom={zoom}>
          {title}
        </Txt>
      </View>
      <Row gap="none" style={styles.prizes}>
        {shown.map((reward, place) => (
          <Column
            key={rewardKey(reward)}
            gap={low ? 'xs' : 'md'}
            style={[styles.prize, { width: podium && place === 2 ? 2 * cell : cell }]}
          >
            <Prize
              reward={reward}
              size={Math.min(cell * 0.9, tallest) * (podium && place === 2 ? 1.4 : 1)}
              zoom={zoom * Math.min(1.1, cell / 190)}
            />
            {reward.kind === 'outfit' && (
              <Pinned>
                <Button
                  label={t('moment.wear')}
                  style={styles.wear}
                  onPress={() => {
                    players.choose(playerId, { outfitId: reward.id });
                    onDone();
                  }}
                />
              </Pinned>
            )}
          </Column>
        ))}
      </Row>
      {rewards.length > shown.length && (
        <View style={styles.still}>
          <Txt look="heading" zoom={zoom}>
            {t('results.more', { count: rewards.length - shown.length })}
          </Txt>
        </View>
      )}
    </View>
  );
}

function Prize({ reward, size, zoom }: { reward: Reward; size: number; zoom: number }): ReactNode {
  return (
    <Column center style={[styles.still, { gap: size / 24 }]}>
      <Motion move={moves.pop} style={[styles.disc, { width: size, height: size }]}>
        <RewardPicture reward={reward} size={size} />
      </Motion>
      {reward.kind === 'star' && <Stars count={reward.stars} size={size / 5 + 6} />}
      <Txt look="name" center zoom={zoom}>
        {rewardName(reward)}
      </Txt>
    </Column>
  );
}

const styles = StyleSheet.create({
  moment: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    overflow: 'hidden',
    backgroundColor: palette.page,
  },
  behind: { position: 'absolute' },
  still: { pointerEvents: 'none' },
  prizes: {
    flexWrap: 'wrap-reverse',
    alignItems: 'stretch',
    justifyContent: 'center',
    rowGap: space.gap,
    pointerEvents: 'box-none',
  },
  prize: { alignItems: 'center', paddingHorizontal: space.xs, pointerEvents: 'box-none' },
  wear: { width: '100%', maxWidth: 220 },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: palette.card,
    ...shadow.floating,
  },
});
