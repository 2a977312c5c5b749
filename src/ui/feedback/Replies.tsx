import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column } from '../layout/stacks';
import { useViewport } from '../layout/useViewport';
import { Pinned } from '../text/Pinned';

/** The buttons that answer a dialog's question. On a phone on its side they share a row, to stay in view. */
export function Replies({ children }: { children: ReactNode }): ReactNode {
  const { low } = useViewport();
  return (
    <Pinned>
      <Column style={low && styles.row}>
        {Children.map(
          children,
          (reply) => reply && <View style={low && styles.share}>{reply}</View>,
        )}
      </Column>
    </Pinned>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  share: { flexGrow: 1, flexShrink: 1 },
});
