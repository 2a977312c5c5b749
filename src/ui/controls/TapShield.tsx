import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { create } from 'zustand';

const DOUBLE_TAP_MS = 350;
const SLOW_DOUBLE_TAP_MS = 650;
const REACH = 28;

const useSpot = create<{ left: number; top: number } | null>(() => null);

/** Covers the spot that was pressed, so that a double tap can't land on whatever appears there next. */
export function shieldTap(press: GestureResponderEvent | undefined): void {
  const { pageX, pageY } = press?.nativeEvent ?? {};
  // A press by keyboard or screen reader has no spot.
  if (pageX && pageY) useSpot.setState({ left: pageX - REACH, top: pageY - REACH }, true);
}

/** Goes last in the app's root, and in each dialog. */
export function TapShield(): ReactNode {
  const spot = useSpot();
  useEffect(() => {
    if (!spot) return;
    const timer = setTimeout(() => useSpot.setState(null, true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [spot]);
  return spot && <View collapsable={false} style={[styles.shield, spot]} />;
}

/** Goes last in whatever has just taken the place of a button, and for a moment takes its taps. */
export function TapGuard(): ReactNode {
  const [guarding, setGuarding] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setGuarding(false), SLOW_DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return guarding && <View collapsable={false} style={styles.guard} />;
}

const styles = StyleSheet.create({
  guard: { position: 'absolute', inset: 0, userSelect: 'none' },
  shield: { position: 'absolute', width: 2 * REACH, height: 2 * REACH, userSelect: 'none' },
});
