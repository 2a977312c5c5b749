import * as v from 'valibot';
import { topicFields } from '@/core';
import type { ClassTask } from '../server/types';
import { storage } from '../storage/deviceStorage';
import * as field from '../storage/fields';
import type { RecordSchema } from '../storage/recordStore';
import { storedValue } from '../storage/storedValue';
import { players } from './devicePlayers';
import type { GameSource } from './history';

const MOST_DELETED_KEPT = 500;

const taskSchema: RecordSchema<ClassTask> = v.object({
  ...v.entriesFromList(['id', 'ownerId', 'classId', 'title'], v.string()),
  ...topicFields,
  questionCount: field.count,
  dueDate: field.day,
  dueAt: field.time,
  assignees: v.union([v.literal('all'), v.array(v.string())]),
  createdAt: field.time,
});

/** Each class's tasks as last fetched, shared by its pupils on this device and playable offline. */
export const classTasks = storedValue(
  storage,
  'tasks',
  v.object({
    byClass: v.record(v.string(), v.array(taskSchema)),
    /** The ids of tasks that are known to have been deleted, so that History says so offline. */
    deleted: v.optional(v.array(v.string())),
  }),
  { byClass: {} },
);

function deletedWith(taskIds: string[]): string[] {
  const { deleted = [] } = classTasks.getState();
  return [...new Set([...deleted, ...taskIds])].slice(-MOST_DELETED_KEPT);
}

/** Stores a class's open tasks and its latest `pastCount`. One missing from that span was deleted. */
export function noteClassTasks(classId: string, tasks: ClassTask[], pastCount: number): void {
  const { byClass } = classTasks.getState();
  // Any of them may have counted as past, by the clock as it stood when they were asked for.
  const since = tasks.length < pastCount ? -Infinity : Math.min(...tasks.map(({ dueAt }) => dueAt));
  const expected = (byClass[classId] ?? []).filter(({ dueAt }) => dueAt > since);
  classTasks.change({
    byClass: { ...byClass, [classId]: tasks },
    deleted: deletedWith(expected.map(({ id }) => id)).filter((taskId) =>
      tasks.every(({ id }) => id !== taskId),
    ),
  });
}

/** Remembers the deleted tasks that a source tells of, and marks the games of all that are known. */
export function markingDeletedTasks(source: GameSource): GameSource {
  return async (count) => {
    const lines = await source(count);
    const told = lines.flatMap(({ taskId, taskDeleted }) => (taskId && taskDeleted ? taskId : []));
    const deleted = deletedWith(told);
    if (told.length > 0) classTasks.change({ deleted });
    return lines.map((line) =>
      line.taskId && deleted.includes(line.taskId) ? { ...line, taskDeleted: true } : line,
    );
  };
}

// A class's tasks leave the device with the last of its pupils.
players.subscribe((all) => {
  const stored = Object.entries(classTasks.getState().byClass);
  const needed = stored.filter(([classId]) =>
    all.some(({ profile }) => profile.enrolment?.classId === classId),
  );
  if (needed.length < stored.length) classTasks.change({ byClass: Object.fromEntries(needed) });
});
