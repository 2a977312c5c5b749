import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Outcome } from '@/services/players';
import {
  BandTag,
  Card,
  clockText,
  Column,
  Picture,
  Pinned,
  Row,
  space,
  Txt,
  useViewport,
} from '@/ui';
import { t } from '../strings';
import { RecordTag } from './RecordTag';

interface Props {
  headline: string;
  subject: string;
  outcome: Outcome;
}

export function ScoreCard({ headline, subject, outcome }: Props): ReactNode {
  const { tablet, tight, width } = useViewport();
  const { correct, answered, longestStreak, durationMs } = outcome.game;
  // A narrow card gives the score a line of its own, so that the band's word stays whole.
  const score = (
    <Txt testID="score" look="giant" zoom={tablet ? 1 : tight || width < 385 ? 0.6 : 0.72}>
      {correct}/{answered}
    </Txt>
  );
  return (
    <Card center gap="xs" style={styles.card}>
      <Column center gap="none">
        <Txt role="heading" look="name" center>
          {headline}
        </Txt>
        <Txt look="small" soft center>
          {subject}
        </Txt>
      </Column>
      {tight && score}
      <Row gap="sm" style={styles.figures}>
        <Figure label={t('results.accuracy')}>
          <BandTag correct={correct} answered={answered} large={tablet} />
        </Figure>
        {!tight && score}
        <Figure label={t('results.longestStreak')}>
          <Picture name="fire" size={24} />
          <Txt testID="longest-streak" look="name">
            {longestStreak}
          </Txt>
        </Figure>
      </Row>
      {outcome.timer && (
        <Row gap="xs">
          <Picture name="stopwatch" size={22} />
          <Txt look="strong">
            {t('game.time', { time: clockText(Math.floor(durationMs / 1000)) })}
          </Txt>
        </Row>
      )}
      {outcome.record && <RecordTag />}
    </Card>
  );
}

function Figure({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <Column grow center gap="none">
      <Txt look="small" soft center maxFontSizeMultiplier={1.3}>
        {label}
      </Txt>
      <Row gap="xs" style={styles.figure}>
        <Pinned>{children}</Pinned>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.gap, paddingHorizontal: space.sm },
  figures: { alignSelf: 'stretch' },
  figure: { minHeight: 30, maxWidth: '100%' },
});
