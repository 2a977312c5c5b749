import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { taskReaches } from '@/core';
import { aboutTask, dueText } from '@/features/tasks';
import { useAdultLive } from '@/services/accounts';
import { once, type ClassTask, type Pupil } from '@/services/server';
import {
  Choice,
  Meter,
  OPERATION_HUES,
  PillButton,
  RoundButton,
  Row,
  Section,
  size,
  space,
  Txt,
  useNow,
  useViewport,
  words,
} from '@/ui';
import { t } from '../strings';
import type { Standings } from './useStandings';

interface Props {
  tasks: ClassTask[];
  /** Whether the older tasks show too. */
  all: boolean;
  onAll: (all: boolean) => void;
  pupils: Pupil[];
  chosen: ClassTask | undefined;
  standings: Standings | undefined;
  onChoose: (taskId: string) => void;
  onEdit: (task: ClassTask) => void;
}

export function TaskList({ tasks, all, onAll, chosen, standings, ...card }: Props): ReactNode {
  const few = useViewport().tablet ? 4 : 2;
  return (
    <Section title={t('detail.tasks')}>
      {tasks.length === 0 && (
        <Txt look="small" soft>
          {t('detail.noTasks')}
        </Txt>
      )}
      {tasks
        .filter((task, index) => all || index < few || task === chosen)
        .map((task) => (
          <TaskChoice
            key={task.id}
            task={task}
            chosen={task === chosen}
            standings={task === chosen ? standings : undefined}
            {...card}
          />
        ))}
      {tasks.length > few && (
        <PillButton
          label={t(all ? 'detail.fewerTasks' : 'detail.allTasks')}
          onPress={() => onAll(!all)}
        />
      )}
    </Section>
  );
}

interface ChoiceProps extends Omit<Props, 'tasks' | 'all' | 'onAll' | 'chosen'> {
  task: ClassTask;
  chosen: boolean;
}

function TaskChoice({ task, chosen, pupils, standings, onChoose, onEdit }: ChoiceProps): ReactNode {
  const { id, title } = task;
  const now = useNow(60_000);
  // Only the chosen task is followed pupil by pupil. The others are counted, once a minute.
  const recount = useAdultLive(chosen ? null : `${id}@${Math.floor(now / 60_000)}`, (server) =>
    once(server.countFinished(id)),
  ).value;
  const latest = standings ? [...standings.values()].filter(({ outOf }) => outOf).length : recount;
  const [finished, setFinished] = useState(latest);
  if (latest !== undefined && latest !== finished) setFinished(latest);

  const whole = Math.max(
    finished ?? 0,
    standings?.size ?? pupils.filter((pupil) => taskReaches(task, pupil)).length,
  );
  const due = dueText(task.dueDate, now);
  const tally = finished === undefined ? '' : words('outOf', { part: finished, whole });
  const hue = OPERATION_HUES[task.operation];

  return (
    <View style={styles.holder}>
      <Choice
        label={`${title}, ${due}, ${tally}`}
        hue={hue}
        chosen={chosen}
        onChoose={() => onChoose(id)}
        style={styles.card}
      >
        <Txt look="strong">{title}</Txt>
        <Txt look="small" soft>
          {aboutTask(task)}
        </Txt>
        <Row>
          <Txt look="small" soft grow>
            {due}
          </Txt>
          <Txt look="small" soft>
            {tally}
          </Txt>
        </Row>
        <Meter
          hue={hue}
          label={t('detail.finished', { title })}
          value={finished ?? 0}
          most={whole}
        />
      </Choice>
      <View style={styles.edit}>
        <RoundButton
          hue={chosen ? 'white' : 'sand'}
          icon="pencil"
          label={t('detail.edit', { title })}
          onPress={() => onEdit(task)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  holder: { justifyContent: 'center' },
  card: {
    alignItems: 'stretch',
    gap: space.xs,
    paddingBottom: space.gap,
    paddingLeft: space.gap,
    paddingRight: size.touch + space.md,
  },
  edit: { position: 'absolute', right: 10 },
});
