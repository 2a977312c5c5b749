import * as v from 'valibot';
import type { Handler } from '../platform/call';
import { classes, pupils, read } from '../platform/store';

/** A pupil can't read the class's own document, which holds its code. */
export const nameMyClass: Handler<'nameMyClass'> = {
  callers: ['pupil'],
  input: v.null(),
  async run(_, { uid }) {
    const classId = (await read(pupils.doc(uid)))?.classId;
    const schoolClass = classId && (await read(classes.doc(classId)));
    return schoolClass ? { classId, name: schoolClass.name } : null;
  },
};
