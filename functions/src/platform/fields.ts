import * as v from 'valibot';
import { MOST_CLASS_PUPILS } from '@/core';

/** The same pattern as `isId` in the rules. It keeps a slash out of document paths. */
export const id = v.pipe(v.string(), v.regex(/^[A-Za-z0-9][\w-]{0,63}$/));
export const pupilIds = v.pipe(
  v.array(id),
  v.maxLength(MOST_CLASS_PUPILS),
  v.transform((ids) => [...new Set(ids)]),
);
export const requestId = v.pipe(v.string(), v.uuid());
export const deleteStranded = v.nullish(v.boolean());
/** Text as typed. Core's readers judge it; this only bounds their work. */
export const typed = v.pipe(v.string(), v.maxLength(500));
