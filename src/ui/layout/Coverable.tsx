import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

export interface CoverableProps extends ViewProps {
  covered: boolean;
}

/** Keeps what is out of sight mounted, because a long list is slow to take down and to build again. */
export function Coverable({ covered, style, ...view }: CoverableProps): ReactNode {
  return <View collapsable={false} style={[style, covered && styles.covered]} {...view} />;
}

const styles = StyleSheet.create({ covered: { display: 'none' } });
