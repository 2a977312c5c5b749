import { nicknameKey } from '../input';
import type { FirstNameTest } from './firstNames';

export interface Name {
  given: string;
  /** Empty where the list has none. */
  family: string;
  /** The words after `given`. The first may be half of a first name such as Mary Jane. */
  rest: string[];
}

const ASIDE = / ?[(["“]([^)\]"”]*)[)\]"”]/g;
const EAST_ASIAN = /^[\u3040-\u30FF\u3400-\u9FFF\uAC00-\uD7AF\u3005 ]+$/;
/** Chinese and Korean names have no space. These are the commonest of their surnames. */
const UNSPACED =
  /^([王李张張刘劉陈陳杨楊黄黃赵趙吴吳周徐孙孫马馬朱胡郭何林김이박최정강조윤장임한오서신권황안송])(\S\S)$/;

const wordsOf = (text: string): string[] => text.split(/[ ."]+/).filter(Boolean);
const isCapitals = (word: string): boolean => /\p{Lu}.*\p{Lu}/u.test(word) && !/\p{Ll}/u.test(word);
/** As in AJ or TK. */
const isInitials = (word: string): boolean => /^(?:[A-Z]J|(?!NG)[B-DF-HJ-NP-TV-XZ]{2})$/.test(word);

export const isInitial = (word: string): boolean => /^[\p{Lu}\p{Ll}]\p{M}*\.?$/u.test(word);

/** Gives a word in capitals or small letters the case of a name. McKenzie stays as it is. */
export function nameCase(word: string): string {
  if (isInitials(word) || (/\p{Lu}/u.test(word) && /\p{Ll}/u.test(word))) return word;
  return (
    word
      .toLowerCase()
      .replace(/(?!^)i\u0307/g, 'i')
      // Georgian has capitals in Unicode, but names don't take them.
      .replace(/(?:^(?:[do]['’])?|-)(?![\u10D0-\u10FF])\p{L}/gu, (start) => start.toUpperCase())
      .normalize('NFC')
  );
}

/** Without brackets and what is in them. */
export function withoutAsides(text: string): string {
  return text.replace(ASIDE, '');
}

/** A name whose columns say which part is which, so a first name of two words stays whole. */
export function nameFromParts(given: string, family: string): Name {
  const rest = wordsOf(withoutAsides(family));
  const words = wordsOf(withoutAsides(given).replace(/,/g, ' '));
  // Some systems repeat the surname in the preferred name.
  const own = words.filter((word) => !rest.map(nicknameKey).includes(nicknameKey(word)));
  const kept = own.length > 0 ? own.slice(0, own.length > 2 ? 1 : 2) : words.slice(0, 1);
  return { given: kept.map(nameCase).join(' '), family: rest.join(' '), rest };
}

/** Reads "Ava Price", "Price, Ava", "PRICE Ava" and "Benjamin (Ben) Ng". */
export function splitName(text: string, surnameFirst = false): Name {
  const plain = withoutAsides(text)
    .replace(/^([A-Z])\.([A-Z])\b/, '$1$2')
    .replace(UNSPACED, '$1 $2');
  const [[first = '', ...middle], family] = divide(plain, surnameFirst || EAST_ASIAN.test(plain));
  const given = nameCase(shortForm(text, first) ?? first);
  return { given, family: family.join(' '), rest: [...middle, ...family] };
}

/** What is in brackets is a name if it stands mid-name or begins like part of the first name. */
function shortForm(text: string, given: string): string | undefined {
  const [found] = text.matchAll(ASIDE);
  const aside = found?.[1] ?? '';
  if (!found || !/^\p{L}{2,}$/u.test(aside)) return undefined;
  const midName = /^ \p{L}/u.test(text.slice(found.index + found[0].length));
  const alike = nicknameKey(given).includes(nicknameKey(aside).slice(0, 3));
  return midName || alike ? aside : undefined;
}

function divide(text: string, surnameFirst: boolean): [given: string[], family: string[]] {
  const [words = [], afterComma = []] = text.split(',').map(wordsOf);
  if (afterComma.length > 0)
    return afterComma.every(isInitial) ? [words, afterComma] : [afterComma, words];
  if (words.length < 2) return [words, []];
  if (words.slice(1).every(isInitial)) return [words.slice(0, 1), words.slice(-1)];

  const capitals = words.filter((word) => isCapitals(word) && !isInitials(word));
  const others = words.filter((word) => !capitals.includes(word));
  if (capitals.length > 0 && /\p{Ll}/u.test(others.join(''))) return [others, capitals];
  if (!surnameFirst) return [words.slice(0, -1), words.slice(-1)];

  const particles = words.findIndex(
    (word) => !/^(?:v[ao]n|de[rnl]?|d[aiu]|l[ae]|[ae]l)$/i.test(word),
  );
  const length = Math.min(Math.max(particles, 0) + 1, words.length - 1);
  return [words.slice(length), words.slice(0, length)];
}

/** Whether a list of whole names is plainly of the kind "Price Ava". */
export function startWithSurnames(names: string[], isFirstName: FirstNameTest): boolean {
  const pairs = names
    .filter((name) => !name.includes(','))
    .map(wordsOf)
    .filter((words) => words.length > 1);
  const known = (place: number) => pairs.filter((words) => isFirstName(words[place])).length;
  return pairs.length * 2 > names.length && known(1) >= 2 && known(1) > known(0) * 2;
}
