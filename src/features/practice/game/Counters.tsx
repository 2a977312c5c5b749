import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { factText, type Question } from '@/core';
import { hues, palette } from '@/ui';
import { t } from '../strings';
import { layCounters, type CounterKind } from './counterLayout';

const CELL = 36;
const MARGIN = 6;

// The kinds differ in shape as well as in colour.
const SHAPES: Record<CounterKind, ReactNode> = {
  first: <Circle r={15} fill={hues.blue.face} />,
  second: <Rect x={-14} y={-14} width={28} height={28} rx={7} fill={hues.orange.face} />,
  empty: <Circle r={15} fill={palette.sand} />,
  takenAway: (
    <>
      <Circle r={15} fill={hues.coral.tint} />
      <Path d="M-8-8L8 8M8-8L-8 8" stroke={palette.alarm} strokeWidth={3.5} strokeLinecap="round" />
    </>
  ),
};

interface Props {
  question: Question;
  /** False before the answer is given, when a gap stays empty. */
  solved?: boolean;
  zoom: number;
}

/** The sum as counters, for children who can't read yet. It shrinks to the room that there is. */
export function Counters({ question, solved, zoom }: Props): ReactNode {
  const layout = layCounters(question, solved);
  const width = layout.width * CELL + 2 * MARGIN;
  const height = layout.height * CELL + 2 * MARGIN;
  return (
    <View
      accessible
      role="img"
      aria-label={t('game.counters', { sum: factText(question) })}
      style={[styles.room, { height: height * zoom }]}
    >
      <Svg width="100%" height="100%" viewBox={`${-MARGIN} ${-MARGIN} ${width} ${height}`}>
        {layout.frames.map((frame, index) => (
          <Rect
            key={index}
            x={frame.x * CELL - 3}
            y={frame.y * CELL - 3}
            width={frame.width * CELL + 6}
            height={frame.height * CELL + 6}
            rx={14}
            fill="none"
            stroke={palette.sandEdge}
            strokeWidth={2.5}
          />
        ))}
        {layout.counters.map(({ x, y, kind }, index) => (
          <G key={index} transform={`translate(${x * CELL} ${y * CELL})`}>
            {SHAPES[kind]}
          </G>
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ room: { alignSelf: 'stretch', flexShrink: 1 } });
