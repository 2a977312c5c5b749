import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import type { ClassNeeds } from '@/core';
import type { Pupil } from '@/services/server';
import { Card, Meter, namesText, Section, Txt, words } from '@/ui';
import { t } from './strings';

interface Props {
  needs: ClassNeeds<Pupil>;
  style: ViewStyle;
}

/** Who has finished a Daily hop today, and who has not. */
export function HopsCard({ needs: { counted, hopped }, style }: Props): ReactNode {
  const lists = { done: hopped, notYet: counted.filter((pupil) => !hopped.includes(pupil)) };
  return (
    <Card testID="hops" style={style}>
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
    </Card>
  );
}
