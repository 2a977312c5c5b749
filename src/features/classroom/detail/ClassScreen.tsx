import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { byNickname } from '@/core';
import { useAdultLive } from '@/services/accounts';
import { useOnline, type ClassTask, type Pupil, type SchoolClass } from '@/services/server';
import {
  Button,
  Column,
  InfoCard,
  RoundButton,
  Screen,
  TitleBar,
  useViewport,
  Waiting,
} from '@/ui';
import { t } from '../strings';
import { ClassMenu } from './ClassMenu';
import { CodeCard } from './CodeCard';
import { LinkRequests } from './LinkRequests';
import { Roster } from './Roster';
import { TaskList } from './TaskList';
import { useStandings } from './useStandings';

interface Actions {
  onBoard: () => void;
  onAddPupils: () => void;
  onWorksheets: () => void;
  /** Null for a new task. */
  onTask: (task: ClassTask | null) => void;
  onReport: (pupilId: string) => void;
  onBack: () => void;
}

// Older tasks are read only when asked for, so a class opens as cheaply in July as in September.
const LATEST_TASKS = 5;

export function ClassScreen({ classId, ...go }: Actions & { classId: string }): ReactNode {
  const schoolClass = useAdultLive(classId, (server) => server.watchClass(classId));
  const pupils = useAdultLive(classId, (server) => server.watchRoster(classId));
  const tasks = useAdultLive(classId, (server) => server.watchTasks(classId, LATEST_TASKS));
  const [allTasks, setAllTasks] = useState(false);
  const everyTask = useAdultLive(allTasks ? classId : null, (server) => server.watchTasks(classId));

  return schoolClass.value && pupils.value && tasks.value ? (
    <ClassDetail
      schoolClass={schoolClass.value}
      pupils={byNickname(pupils.value)}
      tasks={everyTask.value ?? tasks.value}
      allTasks={allTasks}
      onAllTasks={setAllTasks}
      go={go}
    />
  ) : (
    <Screen header={<TitleBar title={t('detail.title')} onBack={go.onBack} />}>
      <Waiting on={[schoolClass, pupils, tasks]} />
    </Screen>
  );
}

interface DetailProps {
  schoolClass: SchoolClass;
  pupils: Pupil[];
  /** Newest first. */
  tasks: ClassTask[];
  allTasks: boolean;
  onAllTasks: (all: boolean) => void;
  go: Actions;
}

function ClassDetail({
  schoolClass,
  pupils,
  tasks,
  allTasks,
  onAllTasks,
  go,
}: DetailProps): ReactNode {
  const { width, wide, largeText } = useViewport();
  const online = useOnline();
  const [menuOpen, setMenuOpen] = useState(false);
  // A choice lasts until there is a newer task, which is then the one that the teacher wants to see.
  const [choice, setChoice] = useState<{ taskId: string; newestId?: string }>();
  const [newest] = tasks;
  const task =
    tasks.find(({ id }) => id === choice?.taskId && choice.newestId === newest?.id) ?? newest;
  const standings = useStandings(task, pupils);

  const roomy = width >= 960 && !largeText;
  const newTask = <Button icon="add" label={t('detail.newTask')} onPress={() => go.onTask(null)} />;

  return (
    <Screen
      header={
        <TitleBar
          title={schoolClass.name}
          subtitle={t('pupils', { count: pupils.length })}
          onBack={go.onBack}
        >
          {roomy && (
            <Button
              hue="white"
              icon="person-add"
              label={t('detail.addPupils')}
              onPress={go.onAddPupils}
            />
          )}
          {roomy && (
            <Button
              hue="white"
              icon="print"
              label={t('detail.worksheets')}
              onPress={go.onWorksheets}
            />
          )}
          {wide && newTask}
          <RoundButton
            icon="ellipsis-horizontal"
            label={t('detail.more')}
            onPress={() => setMenuOpen(true)}
          />
        </TitleBar>
      }
      footer={!wide && newTask}
    >
      {!online && <InfoCard icon="cloud-offline" text={t('detail.offline')} />}
      <LinkRequests classId={schoolClass.id} />
      <Column gap="md" style={wide && styles.beside}>
        <Column style={wide && styles.side}>
          <CodeCard schoolClass={schoolClass} onBoard={go.onBoard} />
          <TaskList
            tasks={tasks}
            pupils={pupils}
            all={allTasks}
            onAll={onAllTasks}
            chosen={task}
            standings={standings}
            onChoose={(taskId) => setChoice({ taskId, newestId: newest?.id })}
            onEdit={go.onTask}
          />
        </Column>
        <Column grow={wide}>
          <Roster
            table={roomy}
            pupils={pupils}
            task={task}
            standings={standings}
            onReport={go.onReport}
            onAddPupils={go.onAddPupils}
          />
        </Column>
      </Column>
      {menuOpen && (
        <ClassMenu
          schoolClass={schoolClass}
          hasPupils={pupils.length > 0}
          onClose={() => setMenuOpen(false)}
          {...go}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  beside: { flexGrow: 1, flexDirection: 'row' },
  side: { width: 280 },
});
