import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  accuracyBand,
  accuracyPercent,
  accuracyTrend,
  BAND_FLOORS,
  type Summary,
  type Tally,
} from '@/core';
import {
  BAND_LOOKS,
  Card,
  dayText,
  hues,
  palette,
  radius,
  Row,
  Section,
  Txt,
  useToday,
} from '@/ui';
import { t } from '../strings';

const PLOT_HEIGHT = 104;
const AXIS_WIDTH = 36;

const percentOf = ({ correct, answered }: Tally): number => accuracyPercent(correct, answered);

export function TrendCard({ summary }: { summary: Summary }): ReactNode {
  const today = useToday();
  const days = accuracyTrend(summary, today);
  const played = days.flatMap(({ day, tally }) =>
    tally
      ? [t('statistics.trendDay', { day: dayText(day, today), percent: percentOf(tally) })]
      : [],
  );

  return (
    <Card>
      <Section title={t('statistics.trend')} aside={played.at(-1)}>
        <Row
          testID="trend"
          accessible
          role="img"
          aria-label={played.join(', ') || t('statistics.trendEmpty')}
          gap="xs"
          style={styles.plot}
        >
          {Object.values(BAND_FLOORS).map((floor) => (
            <Row
              key={floor}
              gap="xs"
              style={[styles.guide, { bottom: (floor * PLOT_HEIGHT) / 100 - 9 }]}
            >
              <View style={styles.rule} />
              <Txt look="tag" soft zoom={1}>
                {floor}%
              </Txt>
            </Row>
          ))}
          {days.map(({ day, tally }) =>
            tally ? (
              <Bar key={day} tally={tally} />
            ) : (
              <Row key={day} grow center>
                <View style={styles.gap} />
              </Row>
            ),
          )}
        </Row>
        <Row aria-hidden style={styles.ends}>
          <Txt look="tag" soft maxFontSizeMultiplier={1.5}>
            {dayText(days[0]!.day, today)}
          </Txt>
          <Txt look="tag" soft maxFontSizeMultiplier={1.5}>
            {dayText(today, today)}
          </Txt>
        </Row>
      </Section>
    </Card>
  );
}

function Bar({ tally }: { tally: Tally }): ReactNode {
  const band = accuracyBand(tally.correct, tally.answered);
  const backgroundColor = band ? hues[BAND_LOOKS[band].hue].face : palette.sandEdge;
  // A day of 0% keeps a stub, which tells it from a day with no play.
  const height = Math.max(8, (percentOf(tally) * PLOT_HEIGHT) / 100);
  return <View style={[styles.bar, { height, backgroundColor }]} />;
}

const styles = StyleSheet.create({
  plot: { height: PLOT_HEIGHT, alignItems: 'flex-end', paddingRight: AXIS_WIDTH },
  guide: { position: 'absolute', left: 0, right: 0 },
  rule: { flex: 1, height: 1, backgroundColor: palette.sandEdge },
  bar: { flex: 1, borderRadius: 6 },
  gap: { width: 4, height: 4, borderRadius: radius.round, backgroundColor: palette.sandEdge },
  ends: { justifyContent: 'space-between', paddingRight: AXIS_WIDTH },
});
