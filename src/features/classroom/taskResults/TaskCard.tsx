import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { shownOperation, taskReaches } from '@/core';
import { aboutTask, dueText } from '@/features/tasks';
import { useAdultLive } from '@/services/accounts';
import { once, type ClassTask, type Pupil } from '@/services/server';
import {
  Captioned,
  Choice,
  Meter,
  OPERATION_HUES,
  OperationWell,
  palette,
  PillButton,
  radius,
  Row,
  shadow,
  space,
  Txt,
  useNow,
  words,
} from '@/ui';
import type { Standings } from '../detail/useStandings';
import { t } from './strings';

export interface TaskActions {
  onChoose: (taskId: string) => void;
  onEdit: (task: ClassTask) => void;
  onSetAgain: (task: ClassTask) => void;
}

interface Props extends TaskActions {
  task: ClassTask;
  chosen: boolean;
  pupils: Pupil[];
  standings: Standings | undefined;
}

/** Only the chosen task is followed pupil by pupil. The others are counted, once a minute. */
function useFinishedCount({ task: { id }, chosen, standings }: Props): number | undefined {
  const minute = Math.floor(useNow(60_000) / 60_000);
  const recount = useAdultLive(chosen ? null : `${id}@${minute}`, (server) =>
    once(server.countFinished(id)),
  ).value;
  const latest = standings ? [...standings.values()].filter(({ outOf }) => outOf).length : recount;
  const [finished, setFinished] = useState(latest);
  if (latest !== undefined && latest !== finished) setFinished(latest);
  return finished;
}

export function TaskCard(props: Props): ReactNode {
  const { task, chosen, pupils, standings, onChoose, onEdit, onSetAgain } = props;
  const { id, title } = task;
  const finished = useFinishedCount(props);
  const reached = pupils.filter((pupil) => taskReaches(task, pupil)).length;
  const whole = Math.max(finished ?? 0, standings?.size ?? reached);

  const due = dueText(task.dueDate, useNow(60_000));
  const tally = whole > 0 && finished !== undefined && words('outOf', { part: finished, whole });
  const forWhom = task.assignees !== 'all' && reached > 0 && t('selected', { count: reached });
  const about = [aboutTask(task), forWhom].filter(Boolean).join(' · ');
  const operation = shownOperation(task);
  const hue = OPERATION_HUES[operation];

  return (
    <View testID="task-card" style={styles.card}>
      <Choice
        label={[title, due, whole > 0 ? tally : t('nobody'), about].filter(Boolean).join(', ')}
        hue={hue}
        chosen={chosen}
        onChoose={() => onChoose(id)}
        style={styles.face}
      >
        <Captioned
          picture={<OperationWell operation={operation} size={44} />}
          title={
            <Txt look="strong" maxFontSizeMultiplier={1.7}>
              {title}
            </Txt>
          }
        >
          <Txt look="small" soft>
            {about}
          </Txt>
        </Captioned>
        <Row>
          <Txt look="small" soft grow>
            {due}
          </Txt>
          <Txt look="small" soft>
            {tally}
          </Txt>
        </Row>
        {whole > 0 ? (
          <Meter hue={hue} label={t('finished', { title })} value={finished ?? 0} most={whole} />
        ) : (
          <Txt look="small">{t('nobody')}</Txt>
        )}
      </Choice>
      <Row wrap style={styles.actions}>
        <PillButton
          icon="refresh"
          label={t('again.label')}
          spoken={t('again.spoken', { title })}
          onPress={() => onSetAgain(task)}
        />
        <PillButton
          icon="pencil"
          label={t('edit.label')}
          spoken={t('edit.spoken', { title })}
          onPress={() => onEdit(task)}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.md, backgroundColor: palette.card, ...shadow.card },
  face: {
    alignItems: 'stretch',
    gap: space.xs,
    paddingBottom: space.gap,
    paddingHorizontal: space.gap,
    boxShadow: 'none',
  },
  actions: { padding: space.sm, justifyContent: 'flex-end' },
});
