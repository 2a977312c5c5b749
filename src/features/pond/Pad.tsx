import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MOST_STARS, skillPadText, STARS_TO_PASS, type Skill } from '@/core';
import { fitFigures, Lily, LilyPad, palette, radius, Stars, starsText, Tappable, Txt } from '@/ui';
import { PAD, type Point } from './pathLayout';
import { t } from './strings';

interface Props extends Point {
  skill: Skill;
  stars: number;
  /** The frog sits on it. */
  current: boolean;
  onOpen: (skill: Skill) => void;
}

/** One skill. It turns green with its first star, and a lily opens on it once it is passed. */
export const Pad = memo(function Pad({ skill, x, y, stars, current, onOpen }: Props): ReactNode {
  const text = skillPadText(skill.id);
  return (
    <Tappable
      testID={current ? 'frog-pad' : 'pad'}
      aria-label={[skill.name, starsText(stars), ...(current ? [t('frog.here')] : [])].join(', ')}
      onPress={() => onOpen(skill)}
      style={[styles.pad, { left: x - PAD.width / 2, top: y - PAD.face }]}
    >
      <LilyPad width={PAD.width} pale={stars === 0 && !current} />
      <View style={styles.face}>
        <Txt look="name" zoom={Math.min(1, fitFigures(text, 'name', 80))}>
          {text}
        </Txt>
      </View>
      {stars >= STARS_TO_PASS && (
        <View style={styles.lily}>
          <Lily size={stars === MOST_STARS ? 44 : 30} />
        </View>
      )}
      <View aria-hidden style={styles.stars}>
        <Stars count={stars} size={19} />
      </View>
    </Tappable>
  );
});

const styles = StyleSheet.create({
  pad: { position: 'absolute', width: PAD.width, height: PAD.height, alignItems: 'center' },
  face: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 6,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
  },
  lily: {
    position: 'absolute',
    right: 0,
    bottom: PAD.height - 22,
    width: 44,
    alignItems: 'center',
  },
  stars: {
    marginTop: -2,
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderRadius: radius.round,
    backgroundColor: palette.card,
  },
});
