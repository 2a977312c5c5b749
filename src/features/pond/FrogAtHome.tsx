import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { currentSkill, friendsOf, type Choices, type Recall } from '@/core';
import { progressOf, type Player } from '@/services/players';
import {
  Friend,
  friendName,
  FrogOnPad,
  Motion,
  moves,
  outfitName,
  PondScenery,
  radius,
  useBox,
} from '@/ui';
import { t } from './strings';

/** Where each friend sits, in the order that they come: how far out from the frog, and how high. */
const SEATS = [
  { out: 0.26, up: 0.06 },
  { out: -0.26, up: 0.06 },
  { out: 0.72, up: 0.02 },
  { out: -0.72, up: 0.02 },
  { out: 0.56, up: 0.4 },
  { out: -0.56, up: 0.4 },
];

/** The player's own frog. */
export function FrogAtHome({
  player,
  minHeight,
}: {
  player: Player;
  minHeight: number;
}): ReactNode {
  const { recall } = progressOf(player);
  return (
    <FrogScene
      label={t('frog.yours')}
      recall={recall}
      choices={player.profile}
      minHeight={minHeight}
    />
  );
}

interface Props {
  /** Says whose frog it is. */
  label: string;
  recall: Recall;
  choices: Pick<Choices, 'outfitId' | 'startSkill'>;
  minHeight: number;
}

/** A child's frog in its outfit, in its stretch, with the friends who have come. It fills the room given. */
export function FrogScene({ label, recall, choices, minHeight }: Props): ReactNode {
  const [box, onLayout] = useBox();
  const { width, height } = box ?? { width: 320, height: minHeight };
  const friends = friendsOf(recall);
  const frog = Math.round(Math.min(height * 0.84, width * 0.52, 240));
  const beside = (width - frog * 0.8) / 2;
  const friend = Math.min(frog * 0.48, beside * 0.5);
  const spoken = [
    label,
    choices.outfitId && outfitName(choices.outfitId),
    friends.length > 0 && t('frog.friends', { friends: friends.map(friendName).join(', ') }),
  ];
  const floor = Math.max(0, (height - frog * 1.2) * 0.3);

  return (
    <View
      accessible
      role="img"
      aria-label={spoken.filter(Boolean).join('. ')}
      onLayout={onLayout}
      style={[styles.scene, { minHeight }]}
    >
      <PondScenery
        level={currentSkill(recall, choices.startSkill).level}
        horizon="60%"
        zoom={Math.min(1.1, height / 170)}
      />
      {friends.map((level, place) => {
        const { out, up } = SEATS[place]!;
        const left = width / 2 + Math.sign(out) * frog * 0.4 + out * beside - friend / 2;
        // The pictures face left, so those on the left are turned towards the frog.
        return (
          <View
            key={level}
            collapsable={false}
            style={[
              styles.placed,
              { left, bottom: floor + up * friend * 2 },
              out < 0 && styles.turned,
            ]}
          >
            <Friend level={level} size={friend} />
          </View>
        );
      })}
      <Motion key={choices.outfitId} move={moves.swell} style={[styles.placed, { bottom: floor }]}>
        <FrogOnPad size={frog} outfit={choices.outfitId} />
      </Motion>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { flexGrow: 1, alignItems: 'center', borderRadius: radius.md, overflow: 'hidden' },
  placed: { position: 'absolute' },
  turned: { transform: [{ scaleX: -1 }] },
});
