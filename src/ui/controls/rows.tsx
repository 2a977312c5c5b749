import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../art';
import { Column } from '../layout/stacks';
import { Motion } from '../motion/Motion';
import { Txt } from '../text/Txt';
import { hues, palette, radius, shadow, size, space, type Hue } from '../tokens';
import { Tappable, type TappableProps } from './Tappable';

interface RowProps {
  label: string;
  detail?: string;
  /** A picture at the start of the row. */
  lead?: ReactNode;
  hue?: Hue;
}

function PressedRow({
  label,
  detail,
  lead,
  hue = 'white',
  children,
  ...tappable
}: RowProps & TappableProps): ReactNode {
  return (
    <Tappable
      aria-label={detail ? `${label}, ${detail}` : label}
      style={[styles.row, { backgroundColor: hues[hue].tint }]}
      {...tappable}
    >
      {lead}
      <Column gap="none" grow>
        <Txt look="strong">{label}</Txt>
        {detail !== undefined && (
          <Txt look="small" soft>
            {detail}
          </Txt>
        )}
      </Column>
      {children}
    </Tappable>
  );
}

/** A row that leads somewhere. */
export function MenuRow({
  children,
  ...row
}: RowProps & { onPress: () => void; children?: ReactNode }): ReactNode {
  return (
    <PressedRow {...row}>
      {children}
      <Icon name="chevron-forward" size={20} />
    </PressedRow>
  );
}

export function SwitchRow({
  on,
  onChange,
  ...row
}: RowProps & { on: boolean; onChange: (on: boolean) => void }): ReactNode {
  return (
    <PressedRow role="switch" aria-checked={on} onPress={() => onChange(!on)} {...row}>
      <View style={[styles.track, on && styles.trackOn]}>
        <Motion
          glide={{ property: 'transform', ms: 140 }}
          style={[styles.thumb, { transform: [{ translateX: on ? 22 : 0 }] }]}
        >
          {on && <Icon name="checkmark" size={16} />}
        </Motion>
      </View>
    </PressedRow>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    minHeight: size.button,
    paddingHorizontal: space.md,
    paddingVertical: space.sm + 2,
    borderRadius: radius.md,
    ...shadow.card,
  },
  track: { width: 54, padding: 3, borderRadius: radius.round, backgroundColor: palette.outline },
  trackOn: { backgroundColor: hues.green.edge },
  thumb: {
    width: 26,
    height: 26,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.card,
  },
});
