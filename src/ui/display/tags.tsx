import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { accuracyBand, type Band, type Rank, type Tally } from '@/core';
import { Icon, Picture, RankPicture, type IconName, type PictureName } from '../art';
import { Row } from '../layout/stacks';
import { Txt } from '../text/Txt';
import { words } from '../text/words';
import { hues, radius, shadow, size, space, type Hue } from '../tokens';

export interface TagLook {
  hue: Hue;
  icon?: IconName;
}

/** A state, told by an icon and a word as well as a colour. */
export function Tag({
  label,
  hue,
  icon,
  large,
}: TagLook & { label: string; large?: boolean }): ReactNode {
  return (
    <Row gap="xs" style={[styles.tag, large && styles.large, { backgroundColor: hues[hue].tint }]}>
      {icon && <Icon name={icon} size={large ? 19 : 15} />}
      <Txt look={large ? 'strong' : 'tag'}>{label}</Txt>
    </Row>
  );
}

export const BAND_LOOKS: Record<Band | 'none', TagLook> = {
  high: { hue: 'green', icon: 'arrow-up-circle' },
  medium: { hue: 'gold', icon: 'remove-circle' },
  low: { hue: 'coral', icon: 'arrow-down-circle' },
  none: { hue: 'sand' },
};

export function BandTag({ correct, answered, large }: Tally & { large?: boolean }): ReactNode {
  const band = accuracyBand(correct, answered) ?? 'none';
  return <Tag label={words(`band.${band}`)} large={large} {...BAND_LOOKS[band]} />;
}

export function RankTag({ rank }: { rank: Rank }): ReactNode {
  return (
    <Row gap="xs">
      <RankPicture rank={rank} size={18} />
      <Txt look="small" soft numberOfLines={1}>
        {words(`rank.${rank}`)}
      </Txt>
    </Row>
  );
}

interface ReadoutProps {
  text: string;
  /** What a screen reader says in place of the picture and text. */
  spoken?: string;
  picture?: PictureName;
  hue?: Hue;
}

/** A figure in a pill, as tall as the round buttons beside it. */
export const Readout = memo(function Readout({
  text,
  spoken,
  picture,
  hue = 'white',
}: ReadoutProps): ReactNode {
  return (
    <Row
      accessible
      role="img"
      aria-label={spoken ?? text}
      gap="xs"
      center
      style={[styles.readout, { backgroundColor: hues[hue].tint }]}
    >
      {picture && <Picture name={picture} size={22} />}
      <Txt look="strong" maxFontSizeMultiplier={1.3} numberOfLines={1}>
        {text}
      </Txt>
    </Row>
  );
});

const styles = StyleSheet.create({
  tag: {
    flexShrink: 1,
    paddingHorizontal: space.sm + 2,
    paddingVertical: 3,
    borderRadius: radius.sm,
  },
  large: { paddingHorizontal: space.gap, paddingVertical: 6, borderRadius: radius.md },
  readout: {
    minHeight: size.touch,
    minWidth: 64,
    paddingHorizontal: space.gap,
    borderRadius: radius.round,
    ...shadow.card,
  },
});
