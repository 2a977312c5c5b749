import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../art';
import { Row } from '../layout/stacks';
import { useViewport } from '../layout/useViewport';
import { Txt } from '../text/Txt';
import { hues, palette, radius, space } from '../tokens';
import { useAnnouncement } from './announce';

/** An error, beside what caused it. Draws nothing without one. */
export function Problem({ text }: { text: string | null | undefined }): ReactNode {
  const { low } = useViewport();
  useAnnouncement(text);
  if (!text) return null;
  return (
    <Row role="alert" style={[styles.problem, low && styles.slim]}>
      <Icon name="alert-circle" size={20} color={palette.alarm} />
      <Txt look="small" grow>
        {text}
      </Txt>
    </Row>
  );
}

const styles = StyleSheet.create({
  problem: {
    alignSelf: 'stretch',
    alignItems: 'flex-start',
    padding: space.gap,
    borderRadius: radius.sm,
    backgroundColor: hues.coral.tint,
  },
  slim: { paddingVertical: space.xs + 2 },
});
