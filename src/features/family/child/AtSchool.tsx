import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { byUrgency, MOST_OWED_TASKS, taskState, type OwedTask } from '@/core';
import { dueText } from '@/features/tasks';
import { useAdultLive } from '@/services/accounts';
import { watchSchoolwork, type Pupil } from '@/services/server';
import {
  Column,
  failureText,
  palette,
  PictureWell,
  PillButton,
  RoundButton,
  Row,
  space,
  Tag,
  Txt,
  useNow,
  words,
} from '@/ui';
import { t } from '../strings';

const MOST_LISTED = 3;

/** A child's class and the tasks that they owe, or the way into a class. */
export function AtSchool({ child, onJoin }: { child: Pupil; onJoin: () => void }): ReactNode {
  const { id, classId, nickname: name } = child;
  const { value, failure, retry } = useAdultLive(classId && `${id} ${classId}`, (server) =>
    watchSchoolwork(server, id),
  );

  if (!classId) {
    return (
      <PillButton
        icon="school"
        label={t('join.title')}
        spoken={t('joinWith', { name })}
        onPress={onJoin}
      />
    );
  }
  const count = value?.tasks.length ?? 0;
  const owed = t(count < MOST_OWED_TASKS ? 'school.owed' : 'school.owedMany', { count });
  const waiting = failure ? failureText(failure) : `${words('loading')}…`;
  return (
    <Column testID="school" gap="sm">
      <Row gap="gap">
        <PictureWell name="school" hue="blue" size={48} />
        <Column grow gap="none">
          <Txt look="strong">{value?.className ?? t('school.unnamed')}</Txt>
          <Txt look="small" soft>
            {value ? owed : waiting}
          </Txt>
        </Column>
        {failure && (
          <RoundButton hue="sand" icon="refresh" label={words('retry')} onPress={retry} />
        )}
      </Row>
      {value && <OwedList tasks={value.tasks} />}
    </Column>
  );
}

function OwedList({ tasks }: { tasks: OwedTask[] }): ReactNode {
  const now = useNow(60_000);
  return byUrgency(tasks, now)
    .slice(0, MOST_LISTED)
    .map((task) => {
      const missed = taskState(task, null, now) === 'missed';
      return (
        <Row key={task.id} testID="owed-task" wrap gap="xs" style={styles.task}>
          <Txt style={styles.title}>{task.title}</Txt>
          <Tag
            hue={missed ? 'coral' : 'sand'}
            icon={missed ? 'alert-circle' : 'time'}
            label={dueText(task.dueDate, now)}
          />
        </Row>
      );
    });
}

const styles = StyleSheet.create({
  task: { paddingTop: space.sm, borderTopWidth: 1, borderTopColor: palette.sand },
  title: { flexGrow: 1, flexShrink: 1 },
});
