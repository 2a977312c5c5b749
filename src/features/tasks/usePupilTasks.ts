import { useStore } from 'zustand';
import { taskReaches, taskState, type TaskState } from '@/core';
import { classTasks, type Player } from '@/services/players';
import type { ClassTask } from '@/services/server';
import { useNow } from '@/ui';
import { dueText, type Standing } from './labels';

export interface PupilTask extends ClassTask, Standing {
  due: string;
}

const PLACE: Record<TaskState, number> = { assigned: 0, missed: 1, done: 2, late: 2 };

/** A pupil's tasks from the device's copy: open ones soonest first, then the rest latest first. */
export function usePupilTasks({ profile: { enrolment }, ledger }: Player): PupilTask[] {
  const { byClass } = useStore(classTasks);
  const now = useNow(60_000);
  if (!enrolment?.classId) return [];

  return (byClass[enrolment.classId] ?? [])
    .filter((task) => taskReaches(task, { ...enrolment, id: enrolment.pupilId }))
    .map((task) => {
      const result = ledger.taskResults[task.id];
      const state = taskState(task, result?.finishedAt ?? null, now);
      return { ...task, ...result, state, due: dueText(task.dueDate, now) };
    })
    .sort(
      (one, other) =>
        PLACE[one.state] - PLACE[other.state] ||
        (one.dueAt - other.dueAt) * (one.state === 'assigned' ? 1 : -1),
    );
}
