import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Column,
  HardwareKeys,
  Keypad,
  palette,
  PictureWell,
  Pinned,
  Problem,
  radius,
  Row,
  Screen,
  shadow,
  Shore,
  TitleBar,
  Txt,
  useViewport,
  type KeyPress,
} from '@/ui';
import { t } from '../strings';

interface Props {
  title: string;
  prompt: string;
  note?: string;
  problem: string | null;
  secret: boolean;
  onEntered: (digits: string) => void;
  onBack: () => void;
  children?: ReactNode;
}

const PLACES = [0, 1, 2, 3];

/** Asks for four digits: a PIN, or a year. */
export function DigitsScreen({
  title,
  prompt,
  note,
  problem,
  secret,
  onEntered,
  onBack,
  children,
}: Props): ReactNode {
  const { low, tablet, height } = useViewport();
  const [digits, setDigits] = useState('');
  const roomy = height >= 740;

  function press(key: KeyPress): void {
    if (key.type === 'delete') setDigits(digits.slice(0, -1));
    if (key.type !== 'digit') return;
    const typed = `${digits}${key.digit}`;
    setDigits(typed.length < PLACES.length ? typed : '');
    if (typed.length === PLACES.length) onEntered(typed);
  }

  return (
    <Screen
      column={!low}
      backdrop={tablet && <Shore height="30%" />}
      header={<TitleBar title={title} onBack={onBack} />}
    >
      <Pinned>
        <Column style={[styles.room, low && styles.beside]}>
          <Column center gap={roomy ? 'gap' : 'sm'} grow={low} style={styles.room}>
            {roomy && <PictureWell name="lock" hue="gold" size={72} />}
            <Txt look="title" center>
              {prompt}
            </Txt>
            <Row accessible role="img" aria-label={t('check.digits', { count: digits.length })}>
              {PLACES.map((place) => (
                <Column
                  key={place}
                  center
                  style={[styles.place, place === digits.length && styles.next]}
                >
                  {place < digits.length &&
                    (secret ? (
                      <View style={styles.dot} />
                    ) : (
                      <Txt look="figure" zoom={1}>
                        {digits[place]}
                      </Txt>
                    ))}
                </Column>
              ))}
            </Row>
            <Problem text={problem} />
            {!problem && note !== undefined && (
              <Txt look="small" soft center>
                {note}
              </Txt>
            )}
            {children}
          </Column>
          <Column grow={low} style={{ height: roomy || low ? Math.min(296, height - 88) : 232 }}>
            <Keypad digitsOnly onKey={press} />
          </Column>
        </Column>
      </Pinned>
      <HardwareKeys onKey={press} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  room: { flexGrow: 1 },
  beside: { flexDirection: 'row' },
  place: {
    width: 52,
    height: 58,
    borderRadius: radius.sm,
    borderWidth: 2,
    borderColor: palette.card,
    backgroundColor: palette.card,
    ...shadow.card,
  },
  next: { borderColor: palette.outline },
  dot: { width: 16, height: 16, borderRadius: radius.round, backgroundColor: palette.ink },
});
