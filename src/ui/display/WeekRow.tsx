import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Day } from '@/core';
import { Lily } from '../art';
import { Column, Row } from '../layout/stacks';
import { Txt } from '../text/Txt';
import { formatDay } from '../text/words';
import { hues, palette, radius } from '../tokens';
import { t } from './strings';

interface Props {
  week: readonly { day: Day; hopped: boolean }[];
  today: Day;
}

const DOT = 34;

/** This week's hops. A day with one has a lily, and a day without is only an empty dot. */
export function WeekRow({ week, today }: Props): ReactNode {
  const days = week
    .filter(({ hopped }) => hopped)
    .map(({ day }) => formatDay(day, { weekday: 'long' }));
  return (
    <Row
      accessible
      role="img"
      aria-label={days.length > 0 ? t('week.hopped', { days: days.join(', ') }) : t('week.none')}
      gap="none"
      style={styles.week}
    >
      {week.map(({ day, hopped }, place) => (
        <Column key={day} gap="none" style={styles.day}>
          <Column
            center
            style={[styles.dot, hopped && styles.hopped, day === today && styles.today]}
          >
            {hopped && <Lily size={DOT * 0.72} />}
          </Column>
          <Txt look="tag" soft={day !== today} center zoom={1}>
            {t('week.initials').charAt(place)}
          </Txt>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  week: { justifyContent: 'space-between', columnGap: 2 },
  day: { width: DOT, flexShrink: 1 },
  dot: { aspectRatio: 1, borderRadius: radius.round, backgroundColor: palette.sand },
  hopped: { backgroundColor: hues.pink.tint },
  today: { borderWidth: 3, borderColor: hues.green.edge },
});
