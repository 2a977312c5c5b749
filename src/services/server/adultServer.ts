import type { AdultDoc, TaskFields, TaskProgressDoc } from '@/core';
import type { PupilRecords } from './pupilServer';
import type { Call, ClassTask, LinkRequest, Pupil, SchoolClass, Watch } from './types';

/** The server, as the signed-in teacher or parent sees it. */
export interface AdultServer {
  call: Call;
  watchSelf: Watch<AdultDoc | null>;
  recordsOf(pupilId: string): PupilRecords;

  watchChildren: Watch<Pupil[]>;
  watchOwnRequests: Watch<LinkRequest[]>;
  /** A child's unfinished tasks, up to `MOST_OWED_TASKS`. */
  watchUnfinished(pupilId: string): Watch<TaskProgressDoc[]>;

  watchClasses: Watch<SchoolClass[]>;
  watchClass(classId: string): Watch<SchoolClass | null>;
  renameClass(classId: string, name: string): Promise<void>;
  /** The pupils of all of this teacher's classes. */
  watchTaught: Watch<Pupil[]>;
  watchRoster(classId: string): Watch<Pupil[]>;
  watchPendingRequests(classId: string): Watch<LinkRequest[]>;

  /** Every open task and the `pastCount` whose due dates passed last, or else all. Newest first. */
  watchTasks(classId: string, pastCount?: number): Watch<ClassTask[]>;
  watchTask(taskId: string): Watch<ClassTask | null>;
  watchTaskProgress(taskId: string): Watch<TaskProgressDoc[]>;
  countFinished(taskId: string): Promise<number>;
  saveTask(task: Omit<ClassTask, 'ownerId'>): Promise<void>;
  /** Denied if the task has been deleted, or is locked against these changes. */
  editTask(taskId: string, changes: Partial<TaskFields>): Promise<void>;
  deleteTask(taskId: string): Promise<void>;
}
