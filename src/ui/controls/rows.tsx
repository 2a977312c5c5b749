import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../art';
import { Captioned } from '../layout/Captioned';
import { useViewport } from '../layout/useViewport';
import { Motion } from '../motion/Motion';
import { Txt } from '../text/Txt';
import { hues, palette, radius, shadow, size, space, type Hue } from '../tokens';
import { Tappable, type TappableProps } from './Tappable';

interface RowProps {
  label: string;
  detail?: string;
  /** For screen readers, in place of the label and detail. */
  spoken?: string;
  /** A picture at the start of the row. */
  lead?: ReactNode;
  hue?: Hue;
}

function PressedRow({
  label,
  detail,
  spoken = detail ? `${label}, ${detail}` : label,
  lead,
  hue = 'white',
  children,
  ...tappable
}: RowProps & Omit<TappableProps, 'children'> & { children?: ReactNode }): ReactNode {
  return (
    <Tappable
      aria-label={spoken}
      style={[styles.row, { backgroundColor: hues[hue].tint }]}
      {...tappable}
    >
      <Captioned grow picture={lead} title={<Txt look="strong">{label}</Txt>} end={children}>
        {detail !== undefined && (
          <Txt look="small" soft>
            {detail}
          </Txt>
        )}
      </Captioned>
    </Tappable>
  );
}

/** A row that leads somewhere. */
export function MenuRow({
  children,
  ...row
}: RowProps & { onPress: () => void; children?: ReactNode }): ReactNode {
  const { hugeText } = useViewport();
  return (
    <PressedRow {...row}>
      {children}
      {!hugeText && <Icon name="chevron-forward" size={20} />}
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

/** A choice that takes effect only with the button that follows it. */
export function TickRow({
  on,
  onChange,
  ...row
}: RowProps & { on: boolean; onChange: (on: boolean) => void }): ReactNode {
  const box = (
    <View style={[styles.box, on && styles.ticked]}>
      {on && <Icon name="checkmark" size={20} />}
    </View>
  );
  return (
    <PressedRow
      role="checkbox"
      aria-checked={on}
      lead={box}
      onPress={() => onChange(!on)}
      {...row}
    />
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
  box: {
    width: 28,
    height: 28,
    borderRadius: space.sm,
    borderWidth: 2,
    borderColor: palette.outline,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ticked: { borderColor: hues.green.edge, backgroundColor: hues.green.face },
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
