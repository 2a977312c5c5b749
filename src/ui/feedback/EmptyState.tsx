import { useEffect, useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { FrogOnPad, type FrogMood } from '../art';
import { clamp } from '../layout/clamp';
import { Column, Row } from '../layout/stacks';
import { useViewport } from '../layout/useViewport';
import { Txt } from '../text/Txt';
import { words } from '../text/words';
import { hues, measure, palette, radius, space } from '../tokens';

interface Props {
  mood: FrogMood;
  title: string;
  detail?: string;
  /** What to do next. */
  children?: ReactNode;
}

/** An empty, offline or error state. */
export function EmptyState({ mood, title, detail, children }: Props): ReactNode {
  const { height, largeText } = useViewport();
  return (
    <Column center style={[styles.notice, largeText && styles.broad]}>
      <FrogOnPad mood={mood} size={clamp(56, height * 0.24 - 30, 200)} />
      <Column gap="xs">
        <Txt role="heading" look="title" center>
          {title}
        </Txt>
        {detail !== undefined && (
          <Txt soft center>
            {detail}
          </Txt>
        )}
      </Column>
      {children}
    </Column>
  );
}

/** `bare` leaves the picture out, where there is a frog already or only a row's room. */
export function Loading({ bare }: { bare?: boolean }): ReactNode {
  return (
    <Column
      center
      accessible
      role="progressbar"
      aria-label={words('loading')}
      style={styles.notice}
    >
      {!bare && <Porthole />}
      <Row aria-hidden>
        <ActivityIndicator color={hues.green.edge} />
        <Txt soft look="heading">
          {words('loading')}…
        </Txt>
      </Row>
    </Column>
  );
}

const FROG_AFTER_MS = 500;

/** A round view of the frog. It comes only to a long wait, so a short one draws no artwork. */
function Porthole(): ReactNode {
  const side = clamp(96, useViewport().height * 0.28, 190);
  const [long, setLong] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setLong(true), FROG_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!long) return null;
  return (
    <View style={[styles.porthole, { width: side, height: side }]}>
      <View style={styles.water} />
      <FrogOnPad mood="thinking" size={side * 0.68} />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexGrow: 1,
    width: '100%',
    maxWidth: measure.dialog,
    alignSelf: 'center',
    padding: space.gap,
  },
  porthole: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 3,
    borderColor: palette.water,
    backgroundColor: palette.card,
    overflow: 'hidden',
  },
  water: {
    position: 'absolute',
    top: '58%',
    left: 0,
    right: 0,
    bottom: 0,
    backgroundColor: palette.water,
  },
  broad: { maxWidth: measure.broadColumn },
});
