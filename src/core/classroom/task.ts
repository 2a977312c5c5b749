import type { Day } from '../days';
import type { Topic } from '../topic';

/** What a teacher sets in the Task editor. */
export interface TaskFields extends Topic {
  title: string;
  questionCount: number;
  /** For display. */
  dueDate: Day;
  /** For judging: the last millisecond of `dueDate` on the teacher's device. */
  dueAt: number;
  assignees: 'all' | string[];
}

export interface Task extends TaskFields {
  ownerId: string;
  classId: string;
  createdAt: number;
  /** The server sets this at the first result. The topic and length can't change after it. */
  locked?: true;
}

/** A pupil's place in a class. */
export interface ClassMember {
  id: string;
  classId: string | null;
  joinedAt: number | null;
}

export type TaskState = 'assigned' | 'done' | 'late' | 'missed';

/** `finishedAt` is when the pupil first finished a game of the task, or null if they have not. */
export function taskState(
  { dueAt }: Pick<Task, 'dueAt'>,
  finishedAt: number | null,
  now: number,
): TaskState {
  if (finishedAt === null) return now > dueAt ? 'missed' : 'assigned';
  return finishedAt > dueAt ? 'late' : 'done';
}

/** A task for everyone passes over those who joined the class after it was due. */
export function taskReaches(
  task: Pick<Task, 'classId' | 'assignees' | 'dueAt'>,
  pupil: ClassMember,
): boolean {
  if (pupil.classId !== task.classId || pupil.joinedAt === null) return false;
  return task.assignees === 'all'
    ? pupil.joinedAt <= task.dueAt
    : task.assignees.includes(pupil.id);
}
