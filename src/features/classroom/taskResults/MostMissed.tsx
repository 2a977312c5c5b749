import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { factKey, factText, mostMissed } from '@/core';
import { Column, hues, radius, Row, space, Txt } from '@/ui';
import type { Standings } from '../detail/useStandings';
import { t } from './strings';

const MOST_SHOWN = 5;

/** The facts that most pupils got wrong in a task. Draws nothing until one has been. */
export function MostMissed({
  title,
  standings,
}: {
  title: string;
  standings: Standings;
}): ReactNode {
  const worst = mostMissed([...standings.values()].map(({ missed = [] }) => missed));
  if (worst.length === 0) return null;

  return (
    <Column gap="sm" style={styles.block}>
      <Txt role="heading" aria-level={2} look="strong">
        {t('mostMissed', { title })}
      </Txt>
      <Row wrap gap="sm">
        {worst.slice(0, MOST_SHOWN).map(({ fact, pupils }) => (
          <Column
            key={factKey(fact)}
            accessible
            testID="missed-fact"
            gap="none"
            style={styles.fact}
          >
            <Txt look="strong">{factText(fact)}</Txt>
            <Txt look="small">{t('missedBy', { count: pupils })}</Txt>
          </Column>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  block: { paddingBottom: space.md },
  fact: {
    alignItems: 'center',
    minWidth: 80,
    paddingHorizontal: space.gap,
    paddingVertical: space.xs,
    borderRadius: radius.sm,
    backgroundColor: hues.coral.tint,
  },
});
