import { useEffect, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Level, Question, SkillId } from '@/core';
import type { Player } from '@/services/players';
import { playSound } from '@/services/sound';
import {
  clamp,
  Column,
  Confetti,
  PondBackdrop,
  Screen,
  space,
  TapGuard,
  Unpinned,
  useBox,
  useViewport,
} from '@/ui';
import { GrowthCard } from './GrowthCard';
import { RewardMoment } from './RewardMoment';
import { RewardTiles } from './RewardTiles';
import { useUnseenRewards } from './useUnseenRewards';

interface Props {
  player: Player;
  level: Level;
  /** Who stands on the water, given the width of a frog. */
  frogs: (size: number) => ReactNode;
  /** A record or a win. */
  triumph: boolean;
  /** The facts that became known. */
  known: Question[];
  /** The skill to show the stars of, when none has gained any. */
  focus?: SkillId;
  /** Goes under what was won. */
  more?: ReactNode;
  actions: ReactNode;
  /** The score. */
  children: ReactNode;
}

/** How far the score's card rides up over the water. */
const OVERLAP = 44;

/** The end of any game: a moment for each reward, then the score, what grew, and where to go next. */
export function ResultsLayout(props: Props): ReactNode {
  const { player, level, frogs, triumph, known, focus, more, actions, children } = props;
  const { wide, twoColumns, sideways, tablet, width, height } = useViewport();
  const { top } = useSafeAreaInsets();
  const [above, onAbove] = useBox();
  const { won, moment, moveOn } = useUnseenRewards(player.id);

  useEffect(() => {
    if (won.length === 0) playSound(triumph ? 'reward' : 'finish');
  }, [won, triumph]);

  const starred = won.flatMap((reward) => (reward.kind === 'star' ? reward.id : []));
  const cards = (
    <>
      {children}
      <GrowthCard player={player} known={known} skills={focus && !starred[0] ? [focus] : starred} />
      <RewardTiles player={player} rewards={won.filter(({ kind }) => kind !== 'star')} />
      {more}
    </>
  );
  const buttons = <Column gap="sm">{actions}</Column>;
  // The scene takes whatever height the cards leave.
  const least = clamp(92, Math.round((height - top) * 0.52) - 204, 340);
  const scene = above ? Math.round(above.height) + space.lg : least;
  const frog = Math.min(scene * 0.56, width * 0.36);

  return (
    <>
      {wide && sideways ? (
        <Screen
          fixed
          backdrop={
            <PondBackdrop level={level} horizon="38%" zoom={clamp(0.6, height / 520, 1.5)} />
          }
        >
          <Column grow gap="lg" style={styles.sideways}>
            <Column grow gap={tablet ? 'xl' : 'sm'} style={styles.middle}>
              {frogs(Math.min(height * 0.46 - 52, width * 0.19, 220))}
              {buttons}
            </Column>
            <Column grow>
              <ScrollView tabIndex={0} contentContainerStyle={[styles.middle, styles.cards]}>
                {twoColumns ? <Unpinned>{cards}</Unpinned> : cards}
              </ScrollView>
            </Column>
          </Column>
        </Screen>
      ) : (
        <Screen
          column
          footer={buttons}
          backdrop={
            <View style={[styles.scene, { height: top + scene + OVERLAP }]}>
              <PondBackdrop level={level} horizon={top + scene * 0.66} zoom={frog / 134} />
              {frogs(frog)}
            </View>
          }
        >
          <View onLayout={onAbove} style={{ flexGrow: 1, minHeight: least - space.lg }} />
          {cards}
        </Screen>
      )}
      {triumph && !moment && <Confetti drop={height * 0.7} />}
      {/* A tap meant for the last Submit, or for a moment that has just passed, does nothing. */}
      <View key={moment?.rewards[0]?.kind} style={styles.over}>
        {moment && <RewardMoment playerId={player.id} rewards={moment.rewards} onDone={moveOn} />}
        <TapGuard />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  sideways: { flexDirection: 'row' },
  middle: { flexGrow: 1, justifyContent: 'center' },
  cards: { gap: space.gap },
  scene: {
    position: 'absolute',
    left: 0,
    right: 0,
    justifyContent: 'flex-end',
    paddingBottom: OVERLAP,
  },
  over: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
});
