import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { weekOfPlay, type Summary } from '@/core';
import { lastActiveText } from '@/features/progress';
import type { Pupil } from '@/services/server';
import { Column, formatDay, hues, palette, Row, space, Txt, useToday, useViewport } from '@/ui';
import { t } from '../strings';

interface Props {
  child: Pupil;
  summary: Summary;
  large?: boolean;
}

/** A bar is full at no fewer minutes than this, so that a one-minute week does not look busy. */
const FULL_MINUTES = 5;
const STUB = 7;

/** The days and minutes that a child has played since Monday. */
export function WeekChart({ child, summary, large }: Props): ReactNode {
  const { hugeText } = useViewport();
  const today = useToday();
  const { days, daysPlayed, minutes } = weekOfPlay(summary, today);
  const most = Math.max(FULL_MINUTES, ...days.map((each) => each.minutes));
  const height = large ? 60 : 36;
  const spoken = days
    .filter((each) => each.minutes > 0)
    .map(({ day, minutes: count }) =>
      t('week.day', { day: formatDay(day, { weekday: 'long' }), count }),
    );
  const lastDay = lastActiveText(child, today);

  return (
    <Column testID="week" style={!hugeText && styles.beside}>
      <Column gap="none" style={!hugeText && styles.totals}>
        <Txt look="small" soft>
          {t('week.title')}
        </Txt>
        <Txt look={large ? 'figure' : 'name'}>{t('week.days', { count: daysPlayed })}</Txt>
        {daysPlayed > 0 ? (
          <Txt look="strong">{t('week.minutes', { count: minutes })}</Txt>
        ) : (
          <Txt look="small" soft>
            {child.lastActiveAt === null ? lastDay : t('lastPlayed', { day: lastDay })}
          </Txt>
        )}
      </Column>
      <Row
        accessible
        role="img"
        aria-label={spoken.join('. ') || t('week.none')}
        gap="xs"
        style={[styles.days, !hugeText && styles.chart]}
      >
        {days.map(({ day, minutes: count }) => (
          <Column key={day} gap="none" grow>
            {count > 0 && (
              <Txt look="fine" center zoom={1} numberOfLines={1}>
                {count}
              </Txt>
            )}
            <View style={[styles.track, { height }]}>
              {count > 0 && (
                <View style={[styles.bar, { height: Math.max(STUB, (height * count) / most) }]} />
              )}
            </View>
            <Txt look="tag" soft={day !== today} center zoom={1}>
              {formatDay(day, { weekday: 'long' }).charAt(0)}
            </Txt>
            <View style={[styles.marker, day === today && styles.today]} />
          </Column>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  beside: { flexDirection: 'row' },
  totals: { flex: 2, justifyContent: 'center' },
  chart: { flex: 3 },
  days: { alignItems: 'flex-end' },
  track: {
    justifyContent: 'flex-end',
    overflow: 'hidden',
    width: '100%',
    maxWidth: 22,
    alignSelf: 'center',
    borderRadius: STUB,
    backgroundColor: palette.sand,
  },
  bar: { backgroundColor: hues.green.face },
  marker: { width: space.gap, height: 3, borderRadius: 2, alignSelf: 'center' },
  today: { backgroundColor: palette.ink },
});
