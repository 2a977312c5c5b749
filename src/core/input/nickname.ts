import { readLine, tidyText, type Reading } from './reading';

export type NicknameProblem = 'empty' | 'tooShort' | 'tooLong' | 'notLetters' | 'strayPunctuation';

const FEWEST_LETTERS = 2;
const MOST_LETTERS = 16;
const MOST_CODE_POINTS = 48;

const FOREIGN = /[^\p{L}\p{M} '‘’\u2010\u2011\u200C\u200D-]/u;
// Unicode calls the Hangul fillers letters, but they draw nothing.
const BLANK_LETTER = /[\u115F\u1160\u3164\uFFA0]/;
// Bengali and Kannada also put a joiner between a letter and its mark.
const WELL_FORMED = /^\p{L}(?:(?:\u200C|\u200D)?\p{M}|[^\p{L}\p{M}]?\p{L})*$/u;

export function readNickname(text: string): Reading<NicknameProblem> {
  const line = readLine(text, MOST_CODE_POINTS);
  if (!line.ok) return line;
  if (FOREIGN.test(line.value) || BLANK_LETTER.test(line.value)) {
    return { ok: false, reason: 'notLetters' };
  }

  const letters = line.value.match(/\p{L}/gu)?.length ?? 0;
  if (letters < FEWEST_LETTERS) return { ok: false, reason: 'tooShort' };
  if (letters > MOST_LETTERS) return { ok: false, reason: 'tooLong' };
  return WELL_FORMED.test(line.value) ? line : { ok: false, reason: 'strayPunctuation' };
}

/** Equal for nicknames that differ only in case, or in which keyboard typed their punctuation. */
export function nicknameKey(nickname: string): string {
  return (
    tidyText(nickname)
      // Through upper case and back, so that ß meets SS and Turkish ı meets I.
      .toLowerCase()
      .toUpperCase()
      .toLowerCase()
      .replace(/i\u0307/g, 'i')
      .replace(/[‘’\u02BC]/g, "'")
      .replace(/[\u2010\u2011]/g, '-')
      .replace(/\u200C|\u200D/g, '')
      .normalize('NFC')
  );
}

/** A copy of the list, in the order of a class register. */
export function byNickname<Named extends { nickname: string }>(list: readonly Named[]): Named[] {
  const alphabet = new Intl.Collator('en');
  return [...list].sort((one, other) => alphabet.compare(one.nickname, other.nickname));
}
