import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { byNickname } from '@/core';
import { useAdultLive } from '@/services/accounts';
import type { ClassTask, Pupil, SchoolClass } from '@/services/server';
import { Column, SparePond, useViewport } from '@/ui';
import { CodeCard } from './CodeCard';
import { LinkRequests } from './LinkRequests';
import { Roster } from './Roster';
import { TaskList } from './TaskList';
import { useStandings } from './useStandings';

export interface OverviewActions {
  onBoard: () => void;
  onAddPupils: () => void;
  /** Null for a new task. */
  onTask: (task: ClassTask | null) => void;
  onSetAgain: (task: ClassTask) => void;
  onReport: (pupilId: string) => void;
}

interface Props {
  schoolClass: SchoolClass;
  roster: Pupil[];
  /** Newest first. */
  latestTasks: ClassTask[];
  go: OverviewActions;
}

/** So few that a tablet shows them all without scrolling. */
const FEW_PUPILS = 8;

/** A class's code, tasks and pupils. */
export function Overview({ schoolClass, roster, latestTasks, go }: Props): ReactNode {
  const { width, twoColumns, tablet, largeText } = useViewport();
  const classId = schoolClass.id;
  const pupils = byNickname(roster);
  const [allTasks, setAllTasks] = useState(false);
  const everyTask = useAdultLive(allTasks ? classId : null, (server) => server.watchTasks(classId));
  const tasks = everyTask.value ?? latestTasks;

  // A choice lasts until there is a newer task, which is then the one that the teacher wants to see.
  const [choice, setChoice] = useState<{ taskId: string; newestId?: string }>();
  const [newest] = tasks;
  const task =
    tasks.find(({ id }) => id === choice?.taskId && choice.newestId === newest?.id) ?? newest;
  const standings = useStandings(task, pupils);

  return (
    <>
      <LinkRequests classId={classId} pupils={roster} />
      <Column gap="md" style={twoColumns && styles.beside}>
        <Column style={twoColumns && { width: largeText ? 360 : 280 }}>
          <CodeCard schoolClass={schoolClass} onBoard={go.onBoard} />
          <TaskList
            tasks={tasks}
            pupils={pupils}
            all={allTasks}
            onAll={setAllTasks}
            chosen={task}
            standings={standings}
            onChoose={(taskId) => setChoice({ taskId, newestId: newest?.id })}
            onEdit={go.onTask}
            onSetAgain={go.onSetAgain}
          />
          {tablet && pupils.length <= FEW_PUPILS && <SparePond mood={null} />}
        </Column>
        <Column grow={twoColumns}>
          <Roster
            table={width >= 960 && !largeText}
            pupils={pupils}
            task={task}
            standings={standings}
            onReport={go.onReport}
            onAddPupils={go.onAddPupils}
          />
          {tablet && pupils.length > 0 && <SparePond />}
        </Column>
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  beside: { flexGrow: 1, flexDirection: 'row' },
});
