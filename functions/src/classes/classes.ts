import type { Transaction } from 'firebase-admin/firestore';
import * as v from 'valibot';
import { readClassName } from '@/core';
import { refuse, type Handler } from '../platform/call';
import { digest } from '../platform/digest';
import { deleteStranded, id, requestId, typed } from '../platform/fields';
import { classes, db, readAll, retryOnClash } from '../platform/store';
import { claimCode, releaseCode, type Code } from './codes';
import { closeClass } from './leaving';
import { ownClass } from './places';

const aboutClass = { callers: ['teacher'], input: v.strictObject({ classId: id }) } as const;

export const createClass: Handler<'createClass'> = {
  callers: ['teacher'],
  input: v.strictObject({ requestId, name: typed }),
  async run(input, { uid, clock }) {
    const name = readClassName(input.name);
    if (!name.ok) refuse('badClassName');
    const classId = digest('class', uid, input.requestId);

    return retryOnClash(() =>
      db.runTransaction(async (tx) => {
        const now = clock();
        const [known] = await readAll(tx, classes.doc(classId));
        const made = known ?? { ownerId: uid, createdAt: now, ...claimCode(tx, classId, now) };
        const schoolClass = { ...made, name: name.value };
        tx.set(classes.doc(classId), schoolClass);
        return { classId, schoolClass };
      }),
    );
  },
};

function replacingCode(
  nextCode: (tx: Transaction, classId: string, now: number) => Code,
): Handler<'renewCode' | 'endCode'> {
  return {
    ...aboutClass,
    run: ({ classId }, { uid, clock }) =>
      retryOnClash(() =>
        db.runTransaction(async (tx) => {
          const before = await ownClass(tx, classId, uid);
          const schoolClass = { ...before, ...nextCode(tx, classId, clock()) };
          releaseCode(tx, before);
          tx.set(classes.doc(classId), schoolClass);
          return { classId, schoolClass };
        }),
      ),
  };
}

export const renewCode = replacingCode(claimCode);
export const endCode = replacingCode(() => ({ joinCode: null, codeExpiresAt: null }));

export const deleteClass: Handler<'deleteClass'> = {
  callers: ['teacher'],
  input: v.strictObject({ classId: id, deleteStranded }),
  async run(input, context) {
    await closeClass(input.classId, input.deleteStranded ?? false, context);
    return null;
  },
};
