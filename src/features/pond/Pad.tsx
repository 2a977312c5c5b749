import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { skillPadText, type Skill } from '@/core';
import { fitFigures, StarredPad, starsText, Tappable, Txt } from '@/ui';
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
      <StarredPad width={PAD.width} count={stars} pale={stars === 0 && !current} />
      <Txt look="name" center zoom={Math.min(1, fitFigures(text, 'name', 80))} style={styles.face}>
        {text}
      </Txt>
    </Tappable>
  );
});

const styles = StyleSheet.create({
  pad: { position: 'absolute', width: PAD.width, height: PAD.height },
  face: { position: 'absolute', top: 9, left: 0, right: 6, lineHeight: 28 },
});
