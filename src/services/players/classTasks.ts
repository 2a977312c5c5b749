import * as v from 'valibot';
import { topicFields } from '@/core';
import type { ClassTask } from '../server/types';
import { storage } from '../storage/deviceStorage';
import * as field from '../storage/fields';
import type { RecordSchema } from '../storage/recordStore';
import { storedValue } from '../storage/storedValue';
import { players } from './devicePlayers';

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
  v.object({ byClass: v.record(v.string(), v.array(taskSchema)) }),
  { byClass: {} },
);

// A class's tasks leave the device with the last of its pupils.
players.subscribe((all) => {
  const stored = Object.entries(classTasks.getState().byClass);
  const needed = stored.filter(([classId]) =>
    all.some(({ profile }) => profile.enrolment?.classId === classId),
  );
  if (needed.length < stored.length) classTasks.change({ byClass: Object.fromEntries(needed) });
});
