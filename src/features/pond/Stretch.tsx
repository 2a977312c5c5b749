import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  friendsOf,
  LEVELS,
  skillStars,
  STRETCHES,
  type FrogOutfitId,
  type Recall,
  type Skill,
} from '@/core';
import {
  Flotsam,
  Friend,
  Frog,
  hues,
  Motion,
  moves,
  palette,
  radius,
  River,
  space,
  Trail,
  Txt,
} from '@/ui';
import { Pad } from './Pad';
import type { PathLayout, Point, StretchLayout } from './pathLayout';
import { t } from './strings';

export interface PathProps {
  recall: Recall;
  /** The skill that the frog sits on. */
  current: Skill;
  outfit: FrogOutfitId | null;
  onOpen: (skill: Skill) => void;
}

interface Props extends PathProps {
  path: PathLayout;
  stretch: StretchLayout;
  /** The part that is in view, for a first paint that leaves out the rest. */
  only?: { top: number; height: number };
}

const FROG = 84;
const FRIEND = 84;
const FLOTSAM = 64;
/** Nothing is drawn further than this from its point. */
const REACH = 120;

/** One stretch of the path: its name, its pads and, at the top, its friend. */
export const Stretch = memo(function Stretch({
  path,
  stretch,
  only,
  recall,
  current,
  outfit,
  onOpen,
}: Props): ReactNode {
  const { level, top, height, sign, pads, friend, clearings } = stretch;
  const { width, bankWidth } = path;
  const { name, friend: animal } = STRETCHES[level];
  const met = friendsOf(recall).includes(level);
  const seat = pads.find(({ skill }) => skill === current);
  const seen = ({ y }: Point): boolean =>
    !only || (y > only.top - REACH && y < only.top + only.height + REACH);
  return (
    <View style={[styles.across, { top, height }]}>
      <River
        level={level}
        above={LEVELS.find((other) => other > level)}
        width={width}
        height={height}
        bankWidth={bankWidth}
      />
      {[...pads, friend].map(
        (to, place) => seen(to) && <Trail key={to.y} from={pads[place - 1] ?? sign} to={to} />,
      )}
      {clearings.filter(seen).map(({ x, y }) => (
        <View key={y} style={[styles.art, { left: x - FLOTSAM / 2, top: y - 10 }]}>
          <Flotsam level={level} width={FLOTSAM} />
        </View>
      ))}
      <View style={[styles.across, { top: sign.y - 18 }]}>
        <View style={styles.sign}>
          <Txt role="heading" aria-level={2} look="heading" maxFontSizeMultiplier={1.3}>
            {name}
          </Txt>
        </View>
      </View>
      {pads.filter(seen).map((pad) => (
        <Pad
          key={pad.skill.id}
          {...pad}
          stars={skillStars(recall, pad.skill.id)}
          current={pad === seat}
          onOpen={onOpen}
        />
      ))}
      <View style={[styles.across, { top: friend.y - FRIEND - 2 * space.gap }]}>
        <View style={styles.pool}>
          <Friend level={level} size={FRIEND} shadow={!met} />
        </View>
        <View style={styles.sign}>
          <Txt look="small" center maxFontSizeMultiplier={1.15}>
            {t(met ? 'stretch.come' : 'stretch.waiting', { friend: animal })}
          </Txt>
        </View>
      </View>
      {seat && (
        <Motion
          move={moves.hop}
          style={[styles.art, { left: seat.x - FROG / 2, top: seat.y - FROG - 8 }]}
        >
          <Frog size={FROG} outfit={outfit} />
        </Motion>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  across: { position: 'absolute', left: 0, right: 0, alignItems: 'center' },
  art: { position: 'absolute', pointerEvents: 'none' },
  pool: {
    padding: space.md,
    marginBottom: -space.sm,
    borderRadius: radius.round,
    backgroundColor: hues.blue.tint,
  },
  sign: {
    paddingHorizontal: space.gap + 2,
    paddingVertical: 6,
    borderRadius: radius.md,
    backgroundColor: palette.card,
  },
});
