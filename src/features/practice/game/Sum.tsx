import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { factText, type Fact } from '@/core';
import { Column, fitFigures, palette, radius, textLooks, Txt } from '@/ui';
import { t } from '../strings';

interface Props {
  question: Fact;
  entry: string;
  edgeColor: string;
  /** The room that it has to fit. */
  width: number;
  height: number;
}

const TYPICAL_SUM = '00 + 00';
const EM = textLooks.giant.fontSize;
const LINE = textLooks.giant.lineHeight;

/** The question and the answer box: one above the other, or in a line if that makes them larger. */
export function Sum({ question, entry, edgeColor, width, height }: Props): ReactNode {
  const text = factText(question);
  const largest = Math.min(1.8, width / 300);
  const stacked = (sum: string): number =>
    Math.min(largest, fitFigures(sum, 'giant', width), height / (LINE * 2.2));
  const lined = (sum: string): number =>
    Math.min(largest, fitFigures(`${sum} = 00000`, 'giant', width), height / (LINE * 1.1));
  // Judged on one typical sum, so that the answer box does not jump about between questions.
  const inLine = lined(TYPICAL_SUM) > stacked(TYPICAL_SUM);
  const zoom = inLine ? lined(text) : stacked(text);

  return (
    <Column
      grow
      center
      style={[{ gap: EM * zoom * 0.12 }, inLine && { flexDirection: 'row', gap: EM * zoom * 0.26 }]}
    >
      <Txt role="heading" testID="question" look="giant" zoom={zoom}>
        {text}
      </Txt>
      {inLine && (
        <Txt aria-hidden look="giant" zoom={zoom}>
          =
        </Txt>
      )}
      <Column
        center
        accessible
        role="img"
        aria-label={entry === '' ? t('game.noEntry') : t('game.entry', { entry })}
        style={[
          styles.entry,
          { width: EM * zoom * 2.6, height: LINE * zoom, boxShadow: `0 4px 0 ${edgeColor}` },
        ]}
      >
        <Txt testID="entry" look="giant" zoom={zoom * 0.88}>
          {entry}
        </Txt>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  entry: { borderRadius: radius.md, backgroundColor: palette.card },
});
