import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { factKey, factText, type Fact, type FactState } from '@/core';
import { Row, Tiles } from '../layout/stacks';
import { useViewport } from '../layout/useViewport';
import { Txt } from '../text/Txt';
import { radius, space } from '../tokens';
import { STATE_COLORS, StateMark, stateText } from './factMarks';

/** A fact, with its state as a colour, a mark and a spoken word. */
export function FactChip({ fact, state }: { fact: Fact; state: FactState }): ReactNode {
  const { width } = useViewport();
  const text = factText(fact);
  return (
    <Row
      accessible
      role="img"
      aria-label={`${text}, ${stateText(state)}`}
      gap="none"
      center
      style={[styles.chip, { backgroundColor: STATE_COLORS[state] }]}
    >
      <Txt look={width < 360 ? 'small' : 'strong'} maxFontSizeMultiplier={1.3}>
        {text}
      </Txt>
      {state !== 'new' && <StateMark state={state} size={22} />}
    </Row>
  );
}

/** The most characters that fit a chip when three share a phone's row, as in `96 ÷ 12`. */
const SHORT_FACT = 8;

interface Props {
  facts: readonly Fact[];
  stateOf: (fact: Fact) => FactState;
}

export function FactChips({ facts, stateOf }: Props): ReactNode {
  const { tight, largeText } = useViewport();
  const longest = Math.max(...facts.map((fact) => factText(fact).length));
  return (
    <Tiles columns={largeText || longest > SHORT_FACT - (tight ? 2 : 0) ? 2 : 3} gap="sm">
      {facts.map((fact) => (
        <FactChip key={factKey(fact)} fact={fact} state={stateOf(fact)} />
      ))}
    </Tiles>
  );
}

const styles = StyleSheet.create({
  chip: { minHeight: 42, paddingHorizontal: space.xs, borderRadius: radius.sm },
});
