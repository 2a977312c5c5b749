import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { buzz } from '@/services/haptics';
import { Icon, type IconName } from '../art';
import { Column } from '../layout/stacks';
import { Motion } from '../motion/Motion';
import { Txt } from '../text/Txt';
import { words } from '../text/words';
import { hues, size, space } from '../tokens';
import { BusyMark } from './BusyMark';
import { ButtonBody } from './ButtonBody';

const HOLD_MS = 1200;

interface Props {
  label: string;
  icon?: IconName;
  busy?: boolean;
  onHeld: () => void;
}

/** Confirms what can't be undone. It fills while held, and letting go early does nothing. */
export function HoldButton({ label, icon = 'trash', busy, onHeld }: Props): ReactNode {
  const [holding, setHolding] = useState(false);
  const confirm = (): void => {
    setHolding(false);
    if (busy) return;
    buzz('tap');
    onHeld();
  };
  const heldLongEnough = useEffectEvent(confirm);

  useEffect(() => {
    if (!holding) return;
    const timer = setTimeout(heldLongEnough, HOLD_MS);
    return () => clearTimeout(timer);
  }, [holding]);

  return (
    <Column gap="xs">
      <ButtonBody
        hue="coral"
        aria-label={label}
        aria-busy={busy}
        accessibilityHint={words('holdHint')}
        // Screen readers and switch controls can't hold, so they get a deliberate action instead.
        accessibilityActions={[{ name: 'longpress', label }]}
        onAccessibilityAction={confirm}
        onPressIn={() => setHolding(true)}
        onPressOut={() => setHolding(false)}
        onBlur={() => setHolding(false)}
        faceStyle={styles.face}
      >
        <Motion
          glide={{ property: 'width', ms: holding ? HOLD_MS : 120, steady: true }}
          style={[styles.fill, { width: holding ? '100%' : '0%' }]}
        />
        {busy ? <BusyMark /> : <Icon name={icon} size={20} />}
        <Txt look="button" center>
          {label}
        </Txt>
      </ButtonBody>
      <Txt look="small" soft center aria-hidden>
        {words(holding ? 'keepHolding' : 'holdHint')}
      </Txt>
    </Column>
  );
}

const styles = StyleSheet.create({
  face: { minHeight: size.button, paddingHorizontal: space.md, overflow: 'hidden' },
  fill: { position: 'absolute', top: 0, bottom: 0, left: 0, backgroundColor: hues.coral.tint },
});
