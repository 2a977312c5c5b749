import * as v from 'valibot';
import { MOST_OWED_TASKS, taskReaches } from '@/core';
import { ADULTS, refuse, type Handler } from '../platform/call';
import { id } from '../platform/fields';
import { classes, db, pupils, read, readAll, tasks } from '../platform/store';

// Rules give a document whole or not at all. A class holds its code, and a task lists other pupils.
export const readSchoolwork: Handler<'readSchoolwork'> = {
  callers: ADULTS,
  input: v.strictObject({
    pupilId: id,
    taskIds: v.pipe(v.array(id), v.maxLength(MOST_OWED_TASKS)),
  }),
  async run({ pupilId, taskIds }, { uid }) {
    const pupil = await read(pupils.doc(pupilId));
    if (pupil?.guardianId !== uid) refuse('notAllowed');
    if (!pupil.classId) return null;

    const [schoolClass, found] = await Promise.all([
      read(classes.doc(pupil.classId)),
      readAll(db, ...taskIds.map((taskId) => tasks.doc(taskId))),
    ]);
    const theirs = found.flatMap((task, place) =>
      task && taskReaches(task, { ...pupil, id: pupilId })
        ? { id: taskIds[place]!, title: task.title, dueDate: task.dueDate, dueAt: task.dueAt }
        : [],
    );
    return schoolClass ? { className: schoolClass.name, tasks: theirs } : null;
  },
};
