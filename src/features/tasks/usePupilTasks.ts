import { useStore } from 'zustand';
import { isUnderWay, pupilTaskState, type TaskState } from '@/core';
import { classTasks, hasFinishedOnce, resultOf, type Player } from '@/services/players';
import type { ClassTask } from '@/services/server';
import { useNow } from '@/ui';
import type { Standing } from './labels';

export interface PupilTask extends ClassTask, Standing {
  begun: boolean;
  /** The teacher changed the work after this pupil had started on it. */
  changed: boolean;
}

const PLACE: Record<TaskState, number> = { assigned: 0, missed: 1, done: 2, late: 2 };

/** A pupil's tasks from the device's copy: open ones soonest first, then the rest latest first. */
export function usePupilTasks({ profile: { enrolment }, ledger, round }: Player): PupilTask[] {
  const { byClass } = useStore(classTasks);
  const now = useNow(60_000);
  if (!enrolment?.classId) return [];

  return (byClass[enrolment.classId] ?? [])
    .flatMap((task) => {
      const result = resultOf(ledger, task);
      const pupil = { ...enrolment, id: enrolment.pupilId };
      const state = pupilTaskState(task, pupil, result?.finishedAt ?? null, now);
      if (!state) return [];
      const begun = isUnderWay(task, round);
      const changed =
        !result && !begun && (round?.taskId === task.id || hasFinishedOnce(ledger, task.id));
      return { ...task, ...result, state, begun, changed };
    })
    .sort(
      (one, other) =>
        PLACE[one.state] - PLACE[other.state] ||
        (one.dueAt - other.dueAt) * (one.state === 'assigned' ? 1 : -1),
    );
}
