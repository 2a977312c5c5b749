import { tidyText, type Reading } from './reading';

export type JoinCodeProblem = 'empty' | 'wrongLength' | 'lookAlike' | 'badCharacter';

/** Leaves out 0, O, 1, I and L, which children mix up. */
export const JOIN_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const JOIN_CODE_LENGTH = 6;

export function readJoinCode(text: string): Reading<JoinCodeProblem> {
  const value = tidyText(text)
    .normalize('NFKC')
    .replace(/[ \p{Pd}]/gu, '')
    .toUpperCase();
  if (value === '') return { ok: false, reason: 'empty' };
  if (value.length !== JOIN_CODE_LENGTH) return { ok: false, reason: 'wrongLength' };
  if (/[0O1IL]/.test(value)) return { ok: false, reason: 'lookAlike' };
  if ([...value].some((character) => !JOIN_CODE_ALPHABET.includes(character))) {
    return { ok: false, reason: 'badCharacter' };
  }
  return { ok: true, value };
}
