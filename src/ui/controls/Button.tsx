import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, Picture, type IconName, type PictureName } from '../art';
import { Txt } from '../text/Txt';
import { measure, size, space, type Hue } from '../tokens';
import { BusyMark } from './BusyMark';
import { ButtonBody } from './ButtonBody';
import { shieldTap } from './TapShield';

interface Props {
  label: string;
  /** For screen readers, where the label alone does not say what the button acts on. */
  spoken?: string;
  onPress: () => void;
  /** Green is for a screen's one main action. */
  hue?: Hue;
  icon?: IconName;
  picture?: PictureName;
  /** Keeps its label for screen readers alone. */
  iconOnly?: boolean;
  /** Shows that work is under way, and ignores presses until it is done. */
  busy?: boolean;
  /** Takes the free width of a row. */
  grow?: boolean;
  /** Stays a comfortable width on a wide screen. */
  centered?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  spoken,
  onPress,
  hue = 'green',
  icon,
  picture,
  iconOnly,
  busy,
  grow,
  centered,
  style,
}: Props): ReactNode {
  return (
    <ButtonBody
      hue={hue}
      aria-label={spoken ?? label}
      aria-busy={busy}
      onPress={(press) => {
        shieldTap(press);
        if (!busy) onPress();
      }}
      style={[grow && styles.grow, centered && styles.centered, style]}
      faceStyle={styles.face}
    >
      {busy && <BusyMark />}
      {!busy && icon && <Icon name={icon} size={21} />}
      {!busy && picture && <Picture name={picture} size={26} />}
      {!iconOnly && (
        <Txt look="button" center>
          {label}
        </Txt>
      )}
    </ButtonBody>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1, flexShrink: 1 },
  centered: { width: '100%', maxWidth: measure.dialog, alignSelf: 'center' },
  face: {
    flexGrow: 0,
    minHeight: size.button,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
});
