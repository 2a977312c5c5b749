import { Children, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '../tokens';
import { useViewport } from './useViewport';

export interface StackProps extends ViewProps {
  gap?: keyof typeof space | 'none';
  grow?: boolean;
  center?: boolean;
}

export function Column({ gap = 'gap', grow, center, style, ...view }: StackProps): ReactNode {
  return (
    <View style={[gaps[gap], grow && styles.grow, center && styles.center, style]} {...view} />
  );
}

export function Row({ wrap, style, ...stack }: StackProps & { wrap?: boolean }): ReactNode {
  return <Column gap="sm" style={[styles.row, wrap && styles.wrap, style]} {...stack} />;
}

/** Equal cells. The rows share any height that the whole is given. */
export function Tiles({
  columns,
  children,
  ...stack
}: StackProps & { columns: number }): ReactNode {
  const cells = Children.toArray(children);
  return (
    <Column {...stack}>
      {Array.from({ length: Math.ceil(cells.length / columns) }, (_, row) => (
        <Column key={row} gap={stack.gap} style={styles.tileRow}>
          {Array.from({ length: columns }, (_, column) => (
            <View key={column} style={styles.grow}>
              {cells[row * columns + column]}
            </View>
          ))}
        </Column>
      ))}
    </Column>
  );
}

interface SpreadProps {
  /** Short content, which an upright tablet has the height to show in one column. */
  short?: boolean;
  children: ReactNode;
}

/** Its children stand side by side on a wide screen, and one under the other on a narrow one. */
export function Spread({ short, children }: SpreadProps): ReactNode {
  const viewport = useViewport();
  const wide = viewport.twoColumns && (viewport.sideways || !short);
  return (
    <Column gap={wide ? 'lg' : 'gap'} style={wide && styles.spread}>
      {Children.map(children, (child) => child && <View style={wide && styles.grow}>{child}</View>)}
    </Column>
  );
}

const gaps = StyleSheet.create(
  Object.fromEntries(Object.entries(space).map(([name, gap]) => [name, { gap }])),
);
const styles = StyleSheet.create({
  grow: { flex: 1 },
  center: { alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  tileRow: { flexGrow: 1, flexDirection: 'row' },
  spread: { flexDirection: 'row' },
});
