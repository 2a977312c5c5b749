import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { accuracyBand, accuracyPercent, OPS, type Op, type Summary, type Tally } from '@/core';
import {
  BandTag,
  Card,
  Column,
  FurtherDown,
  Meter,
  OPERATION_HUES,
  OperationWell,
  Row,
  Section,
  space,
  Spread,
  Tiles,
  Txt,
  useViewport,
  words,
} from '@/ui';
import { FactMapCard } from '../recall/FactMapCard';
import { HelpCard } from '../recall/HelpCard';
import { KnownCard } from '../recall/KnownCard';
import type { Learner } from '../recall/learner';
import { t } from '../strings';
import { HistoryCard, type HistoryProps } from './HistoryCard';
import { TrendCard } from './TrendCard';

interface Props extends HistoryProps {
  summary: Summary;
  learner: Learner;
  /** What an adult can do about the place on the path. */
  children?: ReactNode;
}

/** A pupil's progress, for the pupil and for their adults. */
export function StatisticsView({ summary, learner, children, ...history }: Props): ReactNode {
  const { tight, largeText } = useViewport();
  const { recall } = summary;
  const totals = {
    right: summary.totalCorrect,
    overall: `${accuracyPercent(summary.totalCorrect, summary.totalAnswered)}%`,
    bestStreak: summary.bestStreak,
  };
  return (
    <Spread>
      <Column>
        <KnownCard recall={recall} learner={learner}>
          {children}
        </KnownCard>
        <HelpCard recall={recall} learner={learner} />
        <FurtherDown>
          <FactMapCard recall={recall} learner={learner} />
        </FurtherDown>
      </Column>
      <FurtherDown>
        <Column>
          <Tiles columns={tight && largeText ? 1 : 3} gap="sm">
            {(['right', 'overall', 'bestStreak'] as const).map((name) => (
              <Card key={name} gap="none" style={styles.total}>
                <Txt testID={`total-${name}`} look="figure" center>
                  {totals[name]}
                </Txt>
                <Txt look="fine" soft center>
                  {t(`statistics.${name}`)}
                </Txt>
              </Card>
            ))}
          </Tiles>
          <Card>
            <Section title={t('statistics.accuracy')}>
              {OPS.map((op) => (
                <AccuracyRow key={op} op={op} {...summary.perOp[op]} />
              ))}
            </Section>
          </Card>
          <TrendCard summary={summary} />
          <HistoryCard {...history} />
        </Column>
      </FurtherDown>
    </Spread>
  );
}

function AccuracyRow({ op, correct, answered }: Tally & { op: Op }): ReactNode {
  const operation = words(`operation.${op}`);
  const known = accuracyBand(correct, answered) !== null;
  return (
    <Row testID={`accuracy-${op}`} gap="gap" style={styles.accuracy}>
      <OperationWell operation={op} size={44} />
      <Column grow gap="xs">
        <Row wrap gap="xs" style={styles.apart}>
          <Txt look="strong">
            {known ? `${operation} ${accuracyPercent(correct, answered)}%` : operation}
          </Txt>
          <BandTag correct={correct} answered={answered} />
        </Row>
        <Meter
          hue={OPERATION_HUES[op]}
          label={t('statistics.accuracyOf', { operation })}
          value={known ? correct : 0}
          most={answered}
        />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  total: { flexGrow: 1, paddingHorizontal: space.xs, paddingVertical: space.gap },
  accuracy: { paddingVertical: 2 },
  apart: { justifyContent: 'space-between' },
});
