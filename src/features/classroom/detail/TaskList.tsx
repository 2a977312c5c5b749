import type { ReactNode } from 'react';
import { byUrgency } from '@/core';
import type { ClassTask, Pupil } from '@/services/server';
import { PillButton, Section, Txt, useNow, useViewport } from '@/ui';
import { t } from '../taskResults/strings';
import { TaskCard, type TaskActions } from '../taskResults/TaskCard';
import type { Standings } from './useStandings';

interface Props extends TaskActions {
  tasks: ClassTask[];
  /** Whether the older tasks show too. */
  all: boolean;
  onAll: (all: boolean) => void;
  pupils: Pupil[];
  chosen: ClassTask | undefined;
  standings: Standings | undefined;
}

export function TaskList({ tasks, all, onAll, chosen, standings, ...card }: Props): ReactNode {
  const few = useViewport().tablet ? 3 : 2;
  const now = useNow(60_000);
  const inOrder = byUrgency(tasks, now);
  // The one that ended last always shows, since it is the one most often set again.
  const lastEnded = inOrder.find(({ dueAt }) => dueAt < now);
  const shown = inOrder.filter(
    (task, place) => all || place < few || task === chosen || task === lastEnded,
  );

  return (
    <Section title={t('tasks')}>
      {tasks.length === 0 && (
        <Txt look="small" soft>
          {t('none')}
        </Txt>
      )}
      {shown.map((task) => (
        <TaskCard
          key={task.id}
          task={task}
          chosen={task === chosen}
          standings={task === chosen ? standings : undefined}
          {...card}
        />
      ))}
      {(all || shown.length < tasks.length) && (
        <PillButton label={t(all ? 'fewer' : 'all')} onPress={() => onAll(!all)} />
      )}
    </Section>
  );
}
