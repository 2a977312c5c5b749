import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { FrogOnPad, type FrogMood } from '../art';
import { clamp } from '../layout/clamp';
import { Column } from '../layout/stacks';
import { useViewport } from '../layout/useViewport';
import { Txt } from '../text/Txt';
import { words } from '../text/words';
import { hues, measure, space } from '../tokens';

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

export function Loading(): ReactNode {
  return (
    <Column
      center
      accessible
      role="progressbar"
      aria-label={words('loading')}
      style={styles.notice}
    >
      <ActivityIndicator aria-hidden size="large" color={hues.green.edge} />
      <Txt soft aria-hidden>
        {words('loading')}…
      </Txt>
    </Column>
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
  broad: { maxWidth: measure.broadColumn },
});
