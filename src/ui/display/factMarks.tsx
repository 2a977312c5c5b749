import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, type PathProps } from 'react-native-svg';
import type { FactState } from '@/core';
import { Row } from '../layout/stacks';
import { Txt } from '../text/Txt';
import { hues, palette, space } from '../tokens';
import { t } from './strings';

export const FACT_STATES = ['known', 'growing', 'tricky', 'new'] as const;

export const STATE_COLORS: Record<FactState, string> = {
  known: hues.green.face,
  growing: '#FBE49E',
  tricky: hues.coral.face,
  new: palette.sand,
};

const BOX = 24;
const PITCH = 27;
// Shapes are relative to a square's corner, so that one path can draw a whole row of them.
const SQUARE = 'm7 0h10q7 0 7 7v10q0 7-7 7h-10q-7 0-7-7v-10q0-7 7-7z';
const MARKS: Partial<Record<FactState, PathProps>> = {
  known: { d: 'm6.8 12.6l3.6 3.6l6.9-8', strokeWidth: 2.4, fill: 'none' },
  growing: {
    d: 'm12 18.5v-6.5q0-5.3 5.4-5.3q0 5.3-5.4 5.3m0 2.4q-5.2 0-5.2-4.6q5.2 0 5.2 4.6',
    strokeWidth: 1.5,
    fill: palette.ink,
  },
  tricky: { d: 'm12 6.4v6.6m0 4.5v0.1', strokeWidth: 2.9, fill: 'none' },
};

export function stateText(state: FactState): string {
  return t(`state.${state}`);
}

/** A line of squares, each with the colour and the mark of a state. It fills the width it is given. */
export function StateSquares({ states }: { states: readonly FactState[] }): ReactNode {
  const width = (states.length - 1) * PITCH + BOX;
  const shown = FACT_STATES.filter((state) => states.includes(state));
  const repeated = (shape: string | undefined, state: FactState): string =>
    states.map((each, place) => (each === state ? `M${place * PITCH} 0${shape}` : '')).join('');
  return (
    <View aria-hidden style={{ aspectRatio: width / BOX }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${BOX}`}>
        {shown.map((state) => (
          <Path key={state} d={repeated(SQUARE, state)} fill={STATE_COLORS[state]} />
        ))}
        {shown.map(
          (state) =>
            MARKS[state] && (
              <Path
                key={state}
                {...MARKS[state]}
                d={repeated(MARKS[state].d, state)}
                stroke={palette.ink}
                strokeLinecap="round"
                strokeLinejoin="round"
              />
            ),
        )}
      </Svg>
    </View>
  );
}

export function StateMark({ state, size }: { state: FactState; size: number }): ReactNode {
  return (
    <View style={{ width: size }}>
      <StateSquares states={[state]} />
    </View>
  );
}

/** Says what each mark means. A screen reader hears the words with the facts, and skips this. */
export function StateLegend({
  wordFor = stateText,
}: {
  wordFor?: (state: FactState) => string;
}): ReactNode {
  return (
    <Row aria-hidden wrap gap="none" style={styles.legend}>
      {FACT_STATES.map((state) => (
        <Row key={state} gap="xs">
          <StateMark state={state} size={19} />
          <Txt look="fine">{wordFor(state)}</Txt>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ legend: { columnGap: space.sm + 2, rowGap: space.xs } });
