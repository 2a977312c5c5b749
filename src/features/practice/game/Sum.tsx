import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { equationText, factText, shownAnswer, type Question } from '@/core';
import {
  Column,
  fitFigures,
  OPERATION_HUES,
  radius,
  Row,
  styleForEachHue,
  textLooks,
  Txt,
  type Hue,
} from '@/ui';
import { t } from '../strings';
import type { RunningLoop } from './useLoop';

interface Props extends Pick<RunningLoop, 'store'> {
  question: Question;
  missed: boolean;
  /** The room that it has to fit. */
  width: number;
  height: number;
}

const LINE = textLooks.giant.lineHeight;
/** The box is as wide as this whatever the answer, so that it gives nothing away. */
const BOX = '000 ';
const BOX_WIDTH = 1 / fitFigures(BOX, 'giant', 1);
/** Anything longer goes above its box, where there is the height for it. */
const LONGEST_LINE = '000 + 00'.length;

/** The question with its answer box: after it, in its gap, or under a sum too long for one line. */
export const Sum = memo(function Sum({ question, missed, store, width, height }: Props): ReactNode {
  const text = factText(question);
  const largest = Math.min(1.7, width / 330);
  const fit = (line: string, lines: number): number =>
    Math.min(largest, fitFigures(line, 'giant', width), height / (LINE * lines * 1.08));
  const lined = fit(equationText(question, BOX), 1);
  const inLine = question.gap || text.length <= LONGEST_LINE || lined > fit(text, 2);
  const zoom = inLine ? lined : fit(text, 2);

  const [before, after] = question.gap ? text.split('?') : [text];
  const figures = { look: 'giant', zoom, style: styles.figures } as const;
  return (
    <Column
      center
      gap="none"
      testID={missed ? 'correction' : after ? 'question' : undefined}
      style={inLine && styles.line}
    >
      <Txt role="heading" testID={missed || after ? undefined : 'question'} {...figures}>
        {before}
      </Txt>
      <Row gap="none">
        {!after && <Txt {...figures}>{' = '}</Txt>}
        <AnswerBox store={store} asks={!!after} hue={OPERATION_HUES[question.op]} zoom={zoom} />
      </Row>
      {after && <Txt {...figures}>{after}</Txt>}
    </Column>
  );
});

interface BoxProps extends Pick<Props, 'store'> {
  hue: Hue;
  /** Shows a question mark while it is empty. */
  asks: boolean;
  zoom: number;
}

/** Once there is an answer, it turns green and holds the right one. */
function AnswerBox({ store, asks, hue, zoom }: BoxProps): ReactNode {
  const filled = useStore(store, (loop) => shownAnswer(loop)?.expected);
  const entry = useStore(store, (loop) => filled?.toString() ?? loop.entry);
  const width = BOX_WIDTH * zoom;
  const label = filled === undefined ? (entry === '' ? 'noEntry' : 'entry') : 'rightAnswer';
  return (
    <Column
      center
      gap="none"
      accessible
      role="img"
      aria-label={t(`game.${label}`, { entry })}
      style={[
        styles.line,
        {
          width,
          height: LINE * zoom,
          borderRadius: radius.md * zoom,
        },
        tints[filled === undefined ? hue : 'green'],
      ]}
    >
      <Txt
        testID="entry"
        look="giant"
        zoom={Math.min(zoom * 0.92, fitFigures(entry, 'giant', width * 0.88))}
      >
        {entry}
      </Txt>
      {asks && entry === '' && (
        <Txt soft look="giant" zoom={zoom * 0.7}>
          ?
        </Txt>
      )}
    </Column>
  );
}

const tints = styleForEachHue(({ tint, face }) => ({
  backgroundColor: tint,
  boxShadow: `0 4px 0 ${face}`,
}));
const styles = StyleSheet.create({
  line: { flexDirection: 'row' },
  figures: { flexShrink: 0 },
});
