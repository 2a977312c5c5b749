import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { isKnownTopic } from '@/core';
import type { PupilTask } from '@/features/tasks';
import { Column, MenuRow, Picture, space, Txt, useViewport } from '@/ui';
import type { PlayActions } from './playActions';
import { PracticeTiles } from './PracticeTiles';
import { t } from './strings';
import { UpNextCard } from './UpNextCard';

interface Props extends PlayActions {
  due: PupilTask[];
  missed: PupilTask[];
  onTasks: () => void;
}

/** A missed task stays in view, without keeping the Daily hop from the big card. */
function owedText(due: PupilTask[], missed: PupilTask[]): { label: string; detail?: string } {
  const catchUp = missed[0] && t('catchUp', { count: missed.length });
  if (catchUp && due.length === 0) return { label: catchUp, detail: missed[0]?.title };
  return { label: t('tasksDue', { count: due.length }), detail: catchUp };
}

export function PlayTab({ due, missed, onTasks, ...actions }: Props): ReactNode {
  const { twoColumns, sideways } = useViewport();
  const upNext = <UpNextCard task={due.find(isKnownTopic) ?? null} {...actions} />;
  const tasks = due.length + missed.length > 0 && (
    <MenuRow
      hue="gold"
      lead={<Picture name="clipboard" size={28} />}
      {...owedText(due, missed)}
      onPress={onTasks}
    />
  );

  if (twoColumns && sideways) {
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
