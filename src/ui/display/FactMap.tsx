import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { factChart, factText, OPS, SIGNS, type Fact, type FactState, type Op } from '@/core';
import { OPERATION_HUES, OperationSign } from '../art';
import { Choice } from '../controls/Choice';
import { Column, Row, Tiles } from '../layout/stacks';
import { Txt } from '../text/Txt';
import { words } from '../text/words';
import { hues, size } from '../tokens';
import { FACT_STATES, StateLegend, StateSquares, stateText } from './factMarks';
import { t } from './strings';

interface Props {
  stateOf: (fact: Fact) => FactState;
  /** What each state is called, where the map is not of one pupil. */
  wordFor?: (state: FactState) => string;
  /** The operation that it opens on. */
  opening: Op;
  /** A note under the map, about the operation that is showing. */
  children?: (op: Op) => ReactNode;
}

/** Every fact that is learnt by heart, as a grid for each operation. */
export function FactMap({ stateOf, wordFor = stateText, opening, children }: Props): ReactNode {
  const [op, setOp] = useState(opening);
  const { numbers, rows } = factChart(op);
  const byAnswer = op === 'sub' || op === 'div';
  return (
    <Column>
      <OpTabs op={op} onChange={setOp} />
      <View testID="fact-map" style={styles.grid}>
        <Row aria-hidden gap="none">
          <Edge text={byAnswer ? '=' : SIGNS[op]} />
          <Row grow gap="none">
            {numbers.map((number) => (
              <Txt key={number} look="tag" soft center grow zoom={1}>
                {number}
              </Txt>
            ))}
          </Row>
        </Row>
        {rows.map(({ number, facts }) => (
          <Row
            key={number}
            accessible
            role="img"
            aria-label={`${t(`map.row.${op}`, { number })}. ${rowText(facts, stateOf, wordFor)}`}
            gap="none"
          >
            <Edge text={`${byAnswer ? SIGNS[op] : ''}${number}`} />
            <Column grow>
              <StateSquares states={facts.map(stateOf)} />
            </Column>
          </Row>
        ))}
      </View>
      <StateLegend wordFor={wordFor} />
      {byAnswer && (
        <Txt aria-hidden look="fine" soft>
          {t('map.answers')}
        </Txt>
      )}
      {children?.(op)}
    </Column>
  );
}

/** A row in few words: the exceptions by name, and the commonest state as "the rest". */
function rowText(
  facts: Fact[],
  stateOf: Props['stateOf'],
  wordFor: (state: FactState) => string,
): string {
  const groups = FACT_STATES.map((state) => ({
    state: wordFor(state),
    names: facts.filter((fact) => stateOf(fact) === state).map(factText),
  }))
    .filter(({ names }) => names.length > 0)
    .sort((one, other) => one.names.length - other.names.length);
  const { state: commonest } = groups.pop()!;
  return [
    ...groups.map(({ state, names }) => `${state}: ${names.join(', ')}`),
    t(groups.length > 0 ? 'map.rest' : 'map.all', { state: commonest }),
  ].join('. ');
}

function Edge({ text }: { text: string }): ReactNode {
  return (
    <Txt look="tag" soft center zoom={1} style={styles.edge}>
      {text}
    </Txt>
  );
}

function OpTabs({ op, onChange }: { op: Op; onChange: (op: Op) => void }): ReactNode {
  return (
    <Tiles columns={OPS.length} gap="sm" role="radiogroup" aria-label={words('operationHeading')}>
      {OPS.map((each) => {
        const { tint } = hues[OPERATION_HUES[each]];
        return (
          <Choice
            key={each}
            label={t('map.tab', { operation: words(`operation.${each}`) })}
            hue={OPERATION_HUES[each]}
            chosen={each === op}
            onChoose={() => onChange(each)}
            style={[styles.tab, { backgroundColor: tint, borderColor: tint }]}
          >
            <OperationSign operation={each} size={28} />
          </Choice>
        );
      })}
    </Tiles>
  );
}

const styles = StyleSheet.create({
  grid: { gap: 3 },
  edge: { width: 30, marginLeft: -3, flexShrink: 0 },
  tab: { minHeight: size.touch, paddingVertical: 0, boxShadow: 'none' },
});
