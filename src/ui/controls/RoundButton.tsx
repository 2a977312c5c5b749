import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, Picture, type IconName, type PictureName } from '../art';
import { Txt } from '../text/Txt';
import { hues, radius, shadow, size, space, type Hue } from '../tokens';
import { BusyMark } from './BusyMark';
import { Tappable } from './Tappable';

interface Props {
  label: string;
  onPress: () => void;
  hue?: Hue;
  busy?: boolean;
}

/** An icon alone. Its label is for screen readers. */
export function RoundButton({
  icon,
  label,
  busy,
  onPress,
  hue = 'white',
}: Props & { icon: IconName }): ReactNode {
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      onPress={() => !busy && onPress()}
      style={[styles.round, ...fill(hue)]}
    >
      {busy ? <BusyMark /> : <Icon name={icon} size={24} />}
    </Tappable>
  );
}

interface PillProps extends Props {
  icon?: IconName;
  picture?: PictureName;
  /** Its label keeps one size, for a row that has no room to grow. */
  fitted?: boolean;
  spoken?: string;
}

/** A quiet button, for whatever is not the main action. */
export function PillButton({
  icon,
  picture,
  fitted,
  label,
  spoken,
  busy,
  onPress,
  hue = 'sand',
}: PillProps): ReactNode {
  return (
    <Tappable
      aria-label={spoken ?? label}
      aria-busy={busy}
      onPress={() => !busy && onPress()}
      style={[styles.round, styles.pill, ...fill(hue)]}
    >
      {busy ? <BusyMark /> : icon && <Icon name={icon} size={18} />}
      {picture && <Picture name={picture} size={22} />}
      <Txt look="strong" center zoom={fitted ? 1 : undefined}>
        {label}
      </Txt>
    </Tappable>
  );
}

const fill = (hue: Hue) => [{ backgroundColor: hues[hue].face }, hue === 'white' && shadow.card];

const styles = StyleSheet.create({
  round: {
    minWidth: size.touch,
    minHeight: size.touch,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pill: {
    flexDirection: 'row',
    gap: space.xs + 2,
    paddingHorizontal: space.md,
    maxWidth: '100%',
    borderRadius: radius.xl,
  },
});
