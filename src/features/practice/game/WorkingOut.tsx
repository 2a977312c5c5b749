import type { ReactNode } from 'react';
import { hasCounters, strategyFor, type Question } from '@/core';
import { Card, fitFigures, Picture, Row, space, Txt, useViewport } from '@/ui';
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
  const drawn = hasCounters(question);
  const zoom = tablet ? 1.15 : height < (sideways ? 360 : 700) ? 0.85 : 1;
  const line = steps.map(keepSumsWhole).join(t('game.so').replace(' ', '\n'));
  const fitted = line.split(/[ \n]/).map((piece) => fitFigures(piece, 'figure', width - space.xl));

  return (
    <Card grow center gap={zoom < 1 ? 'xs' : 'gap'} style={zoom < 1 && { padding: space.sm }}>
      <Row>
        <Picture name="bulb" size={28 * zoom} />
        <Txt look="title" zoom={zoom}>
          {strategyName(kind)}
        </Txt>
      </Row>
      {drawn && <Counters question={question} zoom={tablet ? 1.5 : 1.15} />}
      <Txt
        testID="strategy"
        look="figure"
        center
        zoom={Math.min(zoom * (drawn ? 0.8 : tablet ? 1.25 : 0.92), ...fitted)}
      >
        {line}
      </Txt>
    </Card>
  );
}
