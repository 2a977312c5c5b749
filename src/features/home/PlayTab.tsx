import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { isKnownTopic } from '@/core';
import type { PupilTask } from '@/features/tasks';
import { Column, MenuRow, Picture, space, Txt, useViewport } from '@/ui';
import type { PlayActions } from './playActions';
import { PracticeTiles } from './PracticeTiles';
import { t } from './strings';
import { UpNextCard } from './UpNextCard';

export function PlayTab({
  due,
  onTasks,
  ...actions
}: PlayActions & { due: PupilTask[]; onTasks: () => void }): ReactNode {
  const { wide, sideways } = useViewport();
  const upNext = <UpNextCard task={due.find(isKnownTopic) ?? null} {...actions} />;
  const tasks = due.length > 0 && (
    <MenuRow
      hue="gold"
      lead={<Picture name="clipboard" size={28} />}
      label={t('tasksDue', { count: due.length })}
      onPress={onTasks}
    />
  );

  if (wide && sideways) {
    return (
      <Column gap="md" style={styles.beside}>
        <Column style={styles.lead}>
          {upNext}
          {tasks}
        </Column>
        <Column grow>
          <PracticeTiles {...actions} />
        </Column>
      </Column>
    );
  }
  return (
    <>
      {upNext}
      {tasks}
      <Txt role="heading" aria-level={2} look="title" style={styles.heading}>
        {t('pick')}
      </Txt>
      <PracticeTiles {...actions} />
    </>
  );
}

const styles = StyleSheet.create({
  beside: { flexGrow: 1, flexDirection: 'row' },
  heading: { marginTop: space.xs, marginBottom: -space.xs },
  lead: { width: '44%' },
});
