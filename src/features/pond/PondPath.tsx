import { memo, useLayoutEffect, useMemo, useRef, type ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet } from 'react-native';
import type { Level, Skill } from '@/core';
import { useFirstPaint, type Box } from '@/ui';
import { depthOf, layOutPath, levelAt } from './pathLayout';
import { Stretch, type PathProps } from './Stretch';

interface Props extends PathProps, Box {
  /** How much of each end lies under the screen's controls. */
  coverTop: number;
  coverBottom: number;
  /** The pad to bring into view. A new object brings it back. */
  sight: { skill: Skill };
  onReach: (level: Level) => void;
}

const FROG_ROOM = 124;

/** The whole path. It is drawn once, so that scrolling has nothing to do but move it. */
export const PondPath = memo(function PondPath({
  width,
  height,
  coverTop,
  coverBottom,
  sight,
  onReach,
  ...shared
}: Props): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const path = useMemo(
    () => layOutPath(width, { top: coverTop, bottom: coverBottom }),
    [width, coverTop, coverBottom],
  );
  // A little below the middle, which leaves room for the frog and shows more of the way ahead.
  const eyeLine = coverTop + Math.max(FROG_ROOM, (height - coverTop - coverBottom) * 0.6);
  const y = Math.min(path.height - height, depthOf(path, sight.skill) - eyeLine);
  useLayoutEffect(() => scroller.current?.scrollTo({ y, animated: false }), [y, sight]);
  const whole = !useFirstPaint();

  return (
    <ScrollView
      ref={scroller}
      testID="pond-path"
      style={styles.path}
      removeClippedSubviews
      showsVerticalScrollIndicator={false}
      contentOffset={{ x: 0, y }}
      contentContainerStyle={{ height: path.height }}
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => onReach(levelAt(path, nativeEvent.contentOffset.y + eyeLine))}
    >
      {path.stretches
        .filter(
          (stretch) => whole || (stretch.top < y + height && stretch.top + stretch.height > y),
        )
        .map((stretch) => (
          <Stretch
            key={stretch.level}
            path={path}
            stretch={stretch}
            only={whole ? undefined : { top: y - stretch.top, height }}
            {...shared}
          />
        ))}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  // Told this, a browser paints the path once rather than as it scrolls.
  path: { flex: 1, ...Platform.select({ web: { willChange: 'scroll-position' } }) },
});
