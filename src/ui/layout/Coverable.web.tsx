import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import type { CoverableProps } from './Coverable';

/** A browser throws away the layout of what has no `display`, but keeps that of hidden content. */
export function Coverable({ covered, style, ...view }: CoverableProps): ReactNode {
  const outOfReach = covered && { 'aria-hidden': true, inert: true };
  return <View style={[style, covered && styles.covered]} {...outOfReach} {...view} />;
}

const styles = StyleSheet.create({
  covered: {
    contentVisibility: 'hidden',
    position: 'absolute',
    inset: 0,
    // These hide it from Safari before version 18.
    opacity: 0,
    overflow: 'hidden',
  } as ViewStyle,
});
