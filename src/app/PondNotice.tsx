import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  Card,
  clamp,
  Column,
  FrogOnPad,
  measure,
  PondBackdrop,
  Screen,
  space,
  Txt,
  useViewport,
  type FrogMood,
} from '@/ui';
import { hideSplash } from './splash';

interface Props {
  mood: FrogMood;
  title: string;
  detail: string;
  /** What to do next. */
  children?: ReactNode;
}

/** Stands in for the whole app, and takes over from the splash. A sleeping frog gets the night sky. */
export function PondNotice({ mood, title, detail, children }: Props): ReactNode {
  const { width, height, low } = useViewport();
  useEffect(() => void hideSplash(), []);
  return (
    <Screen
      backdrop={
        <PondBackdrop
          level={mood === 'asleep' ? 6 : 1}
          horizon={low ? '44%' : '58%'}
          zoom={clamp(0.8, Math.min(width, height) / 390, 1.6)}
        />
      }
    >
      <Column center gap={low ? 'md' : 'xl'} style={[styles.notice, low && styles.beside]}>
        <Card style={styles.card}>
          <Txt role="heading" look="title" center>
            {title}
          </Txt>
          <Txt soft center>
            {detail}
          </Txt>
          {children}
        </Card>
        <FrogOnPad mood={mood} size={clamp(170, height * 0.3, 320)} />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { flexGrow: 1 },
  beside: { flexDirection: 'row-reverse' },
  card: { flexShrink: 1, width: '100%', maxWidth: measure.dialog, padding: space.lg },
});
