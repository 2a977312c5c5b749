/** What became of typed text: a clean value, or the reason that it was refused. */
export type Reading<Reason extends string, Value = string> =
  { ok: true; value: Value } | { ok: false; reason: Reason };

// Pasting brings these along unseen: soft hyphens, zero-width spaces and direction marks.
const UNSEEN = /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069]/g;
// Normalising sorts a run of accents in quadratic time. What is kept is still too long for any line.
const HEAP_OF_MARKS = /(\p{M}{100})\p{M}+/gu;

export function tidyText(text: string): string {
  return text
    .replace(UNSEEN, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .replace(HEAP_OF_MARKS, '$1')
    .trim()
    .normalize('NFC');
}

/** Reads a one-line name or title of 1 to `most` characters. */
export function readLine(text: string, most: number): Reading<'empty' | 'tooLong'> {
  const value = tidyText(text);
  if (value === '') return { ok: false, reason: 'empty' };
  if ([...value].length > most) return { ok: false, reason: 'tooLong' };
  return { ok: true, value };
}
