import { StyleSheet, type ViewStyle } from 'react-native';
import { hues, type Hue } from './tokens';

/** A browser works an inline style out again on every draw, but a style sheet only once. */
export function styleForEachHue(
  style: (colours: (typeof hues)[Hue]) => ViewStyle,
): Record<Hue, ViewStyle> {
  const styles = Object.entries(hues).map(([hue, colours]) => [hue, style(colours)]);
  return StyleSheet.create(Object.fromEntries(styles));
}
