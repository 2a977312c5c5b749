import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { buzz } from '@/services/haptics';
import { Icon } from '../art';
import { afterPaint } from '../layout/firstPaint';
import { Tiles } from '../layout/stacks';
import { useViewport } from '../layout/useViewport';
import { addStrings } from '../text/strings';
import { Txt } from '../text/Txt';
import { space, type Hue } from '../tokens';
import { Key } from './Key';
import { shieldTap } from './TapShield';

export type KeyPress = { type: 'digit'; digit: number } | { type: 'delete' | 'submit' };

interface Props {
  onKey: (key: KeyPress) => void;
  /** Without Submit, for entries of a fixed length. */
  digitsOnly?: boolean;
}

const t = addStrings('keypad', { delete: 'Delete', submit: 'Submit' });

/** Fills its parent. Memoised, so that typing a digit does not draw twelve keys again. */
export const Keypad = memo(function Keypad({ onKey, digitsOnly }: Props): ReactNode {
  const { tablet, tight, low } = useViewport();
  const zoom = tablet ? 1.35 : 1;
  const wordZoom = tablet ? 1.15 : tight || low ? 0.9 : 1;

  const key = (label: string, press: KeyPress, face: ReactNode, hue: Hue = 'white'): ReactNode => (
    <Key
      key={label}
      hue={hue}
      aria-label={label}
      style={styles.key}
      faceStyle={styles.face}
      onPress={(touch) => {
        onKey(press);
        if (press.type !== 'submit') return buzz('tap');
        // Nothing takes Submit's place until the verdict is painted. By then a phone has reused the event.
        const kept = { ...touch };
        afterPaint(() => shieldTap(kept));
      }}
    >
      {face}
    </Key>
  );
  const digitKey = (digit: number): ReactNode =>
    key(
      String(digit),
      { type: 'digit', digit },
      <Txt look="figure" zoom={zoom * 1.1}>
        {digit}
      </Txt>,
    );

  return (
    <Tiles columns={3} gap={tablet ? 'gap' : 'sm'} grow>
      {[1, 2, 3, 4, 5, 6, 7, 8, 9].map(digitKey)}
      {key(t('delete'), { type: 'delete' }, <Icon name="backspace-outline" size={30 * zoom} />)}
      {digitKey(0)}
      {digitsOnly ? (
        <View />
      ) : (
        key(
          t('submit'),
          { type: 'submit' },
          <>
            <Icon name="checkmark-circle" size={21 * wordZoom} />
            <Txt look="button" zoom={wordZoom}>
              {t('submit')}
            </Txt>
          </>,
          'green',
        )
      )}
    </Tiles>
  );
});

const styles = StyleSheet.create({
  key: { flex: 1 },
  face: { flexWrap: 'wrap', alignContent: 'center', rowGap: 0, columnGap: space.xs },
});
