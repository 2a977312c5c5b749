import * as v from 'valibot';
import { topicFields } from '@/core';
import { storage } from '../storage/deviceStorage';
import * as field from '../storage/fields';
import { storedValue } from '../storage/storedValue';

const facts = v.array(
  v.object({ a: field.count, op: field.op, b: field.count, gap: v.optional(v.literal(true)) }),
);

const bookletSchema = v.object({
  id: v.string(),
  /** The adult who was signed in, if one was. */
  ownerId: field.textOrNull,
  /** The child whom the title names. */
  pupilId: v.optional(v.string()),
  title: v.string(),
  ...topicFields,
  withAnswers: v.boolean(),
  seed: field.count,
  mix: v.optional(v.object({ toLearn: facts, easy: facts })),
  createdAt: field.time,
});

export type BookletRecord = v.InferOutput<typeof bookletSchema>;

/** Recent booklets, newest first. Their pages are rebuilt from the seed, and from any facts of their own. */
export const booklets = storedValue(
  storage,
  'booklets',
  v.object({ recent: v.array(bookletSchema) }),
  { recent: [] },
);
