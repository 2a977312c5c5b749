import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { hasCounters, strategyFor, type Question } from '@/core';
import {
  Card,
  Column,
  fitFigures,
  hues,
  palette,
  Picture,
  radius,
  Row,
  space,
  Txt,
  useViewport,
} from '@/ui';
import { t } from '../strings';
import { Counters } from './Counters';
import { strategyName } from './strategyNames';

interface Props {
  question: Question;
  width: number;
}

// A long line breaks before an equals sign: never inside a sum, nor just before the answer.
const keepSumsWhole = (equation: string): string => equation.replace(/ (?!=.*=)/g, '\u00A0');

/** One way to work the question out in your head. */
export function WorkingOut({ question, width }: Props): ReactNode {
  const { tablet, sideways, height } = useViewport();
  const { kind, steps } = strategyFor(question);
  const zoom = tablet ? 1.15 : height < (sideways ? 360 : 700) ? 0.85 : 1;
  const working = steps.map(keepSumsWhole).join(t('game.so').replace(' ', '\n'));
  const fit = (pieces: string[], most: number, room: number): number =>
    Math.min(zoom * most, ...pieces.map((piece) => fitFigures(piece, 'figure', room)));
  // Each sum is a step, or else each side of the one sum is.
  const lines = working.split(steps.length > 1 ? '\n' : /\s(?==)/);
  const stepZoom = tablet ? 1.15 : lines.length > 3 ? 0.85 : 1;

  return (
    <Card grow center gap={zoom < 1 ? 'xs' : 'gap'} style={zoom < 1 && { padding: space.sm }}>
      <Row>
        <Picture name="bulb" size={28 * zoom} />
        <Txt look="title" zoom={zoom}>
          {strategyName(kind)}
        </Txt>
      </Row>
      {hasCounters(question) ? (
        <>
          <Counters question={question} zoom={tablet ? 1.5 : 1.15} />
          <Txt
            testID="strategy"
            look="figure"
            center
            zoom={fit(working.split(/[ \n]/), 0.8, width - space.xl)}
          >
            {working}
          </Txt>
        </>
      ) : (
        <Column testID="strategy" grow gap={tablet ? 'sm' : 'xs'} style={styles.steps}>
          {lines.map((line, place) => (
            <Column
              key={place}
              grow
              center
              style={[styles.step, place === lines.length - 1 && styles.answer]}
            >
              <Txt look="figure" zoom={fit(lines, stepZoom, width - space.xxl * zoom)}>
                {line}
              </Txt>
            </Column>
          ))}
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  steps: { alignSelf: 'stretch' },
  step: { borderRadius: radius.md, backgroundColor: palette.page },
  answer: { backgroundColor: hues.green.tint },
});
