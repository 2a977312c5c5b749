import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAdultLive } from '@/services/accounts';
import { Choice, Section, space, Tiles, Txt, useViewport } from '@/ui';
import { t } from './strings';

interface Props {
  classId: string;
  onChange: (classId: string) => void;
}

/** Draws nothing for a teacher with one class. */
export function ClassPicker({ classId, onChange }: Props): ReactNode {
  const { largeText } = useViewport();
  const classes = useAdultLive('classes', (server) => server.watchClasses).value ?? [];
  if (classes.length < 2) return null;

  return (
    <Section title={t('whichClass')}>
      <Tiles columns={largeText ? 1 : 2} gap="sm" role="radiogroup" aria-label={t('whichClass')}>
        {[...classes]
          .sort((one, other) => one.createdAt - other.createdAt)
          .map(({ id, name }) => (
            <Choice
              key={id}
              label={name}
              chosen={id === classId}
              onChoose={() => id !== classId && onChange(id)}
              style={styles.choice}
            >
              <Txt look="strong" center>
                {name}
              </Txt>
            </Choice>
          ))}
      </Tiles>
    </Section>
  );
}

const styles = StyleSheet.create({ choice: { paddingHorizontal: space.sm } });
