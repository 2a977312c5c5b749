import type { ReactNode } from 'react';
import type { ClassNeeds } from '@/core';
import type { Pupil } from '@/services/server';
import { Card, Meter, namesText, Section, Txt, words } from '@/ui';
import { ClassPond } from '../ClassPond';
import { t } from './strings';

interface Props {
  needs: ClassNeeds<Pupil>;
  /** It has spare height, which a pond then fills. */
  tall: boolean;
}

/** Who has finished a Daily hop today, and who has not. */
export function HopsCard({ needs: { counted, hopped }, tall }: Props): ReactNode {
  const lists = { done: hopped, notYet: counted.filter((pupil) => !hopped.includes(pupil)) };
  return (
    <Card testID="hops" style={tall && { flexGrow: 1 }}>
      <Section
        title={t('hops.title')}
        aside={words('outOf', { part: hopped.length, whole: counted.length })}
      >
        <Meter hue="green" label={t('hops.title')} value={hopped.length} most={counted.length} />
        {(['notYet', 'done'] as const).map(
          (list) =>
            lists[list].length > 0 && (
              <Txt key={list} look="small" soft>
                <Txt look="small">{t(`hops.${list}`)}</Txt> {namesText(lists[list])}
              </Txt>
            ),
        )}
      </Section>
      {tall && <ClassPond pupils={counted} seated={hopped} />}
    </Card>
  );
}
