import { useMemo, type ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { classFacts, factKey, factText, type FactCount } from '@/core';
import { Card, Column, FactMap, hues, radius, Section, space, Txt } from '@/ui';
import { t } from './strings';

const MOST_NAMED = 2;

export function ClassMap({ facts, style }: { facts: string[]; style: ViewStyle }): ReactNode {
  const { opening, stateOf, trickiest } = useMemo(() => classFacts(facts), [facts]);
  return (
    <Card style={style}>
      <Section title={t('map.title')}>
        <FactMap opening={opening} stateOf={stateOf} wordFor={(state) => t(`map.${state}`)}>
          {(op) => <Trickiest counts={trickiest.filter(({ fact }) => fact.op === op)} />}
        </FactMap>
      </Section>
    </Card>
  );
}

function Trickiest({ counts }: { counts: FactCount[] }): ReactNode {
  if (counts.length === 0) return null;
  return (
    <Column testID="trickiest" gap="none" style={styles.note}>
      {counts.slice(0, MOST_NAMED).map(({ fact, tricky }) => (
        <Txt key={factKey(fact)}>
          <Txt look="strong">{factText(fact)}</Txt> {t('map.trickyFor', { count: tricky })}
        </Txt>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  note: { padding: space.gap, borderRadius: radius.sm, backgroundColor: hues.coral.tint },
});
