import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  currentSkill,
  factCount,
  factState,
  knownCount,
  OPS,
  trickyFacts,
  type Op,
  type Recall,
} from '@/core';
import { Card, FactMap, hues, radius, Section, space, Txt } from '@/ui';
import { unbroken } from './HelpCard';
import type { Learner } from './learner';
import { t } from './strings';

const MOST_LISTED = 24;

/** The operation with the most tricky facts, or else the one that the pupil is learning. */
function mostTelling(recall: Recall, learner: Learner): Op {
  const tricky = trickyFacts(recall);
  const count = (op: Op): number => tricky.filter((fact) => fact.op === op).length;
  const learning = currentSkill(recall, learner.startSkill).operation;
  return OPS.reduce((most, op) => (count(op) > count(most) ? op : most), learning);
}

export function FactMapCard({ recall, learner }: { recall: Recall; learner: Learner }): ReactNode {
  return (
    <Card>
      <Section title={t('map.title')}>
        <FactMap opening={mostTelling(recall, learner)} stateOf={(fact) => factState(recall, fact)}>
          {(op) => <Notes recall={recall} op={op} />}
        </FactMap>
      </Section>
    </Card>
  );
}

function Notes({ recall, op }: { recall: Recall; op: Op }): ReactNode {
  const tricky = trickyFacts(recall).filter((fact) => fact.op === op);
  const facts = tricky.slice(0, MOST_LISTED).map(unbroken).join(', ');
  const count = tricky.length - MOST_LISTED;
  return (
    <>
      <Txt look="small" soft>
        {t('map.known', { known: knownCount(recall, op), all: factCount(op) })}
      </Txt>
      {tricky.length > 0 && (
        <Txt testID="tricky-facts" style={styles.tricky}>
          <Txt look="heading">{t('map.tricky')}</Txt>{' '}
          {count > 0 ? t('map.more', { facts, count }) : facts}
        </Txt>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tricky: {
    padding: space.gap,
    borderRadius: radius.sm,
    overflow: 'hidden',
    backgroundColor: hues.coral.tint,
  },
});
