import { nicknameKey } from '../input';
import { isInitial, nameCase, type Name } from './names';

export interface Naming {
  nickname: string;
  /** A pupil of the class whom this name and another in the list both fit. */
  couldBe?: string;
}

const MOST_SURNAME_LETTERS = 3;

/** A nickname for each name: the one that the child has in the class already, or else a new one. */
export function chooseNicknames(names: Name[], taken: readonly string[]): Map<Name, Naming> {
  const matched = new Map<Name, string>();
  const doubts = new Map<Name, string>();

  // Longest first, so that "Mia S" has found Mia Stone before "Mia" looks among the rest.
  for (const nickname of [...taken].sort((one, other) => other.length - one.length)) {
    const fitting = names.filter((name) => !matched.has(name) && fits(nickname, name));
    const exact = fitting.find((name) => same([name.given, ...name.rest].join(' '), nickname));
    const only = exact ?? (fitting.length === 1 ? fitting[0] : undefined);
    if (only) matched.set(only, nickname);
    else for (const name of fitting) doubts.set(name, nickname);
  }

  function naming(name: Name): Naming {
    const known = matched.get(name);
    if (known) return { nickname: known };

    const namesakes = names.filter(({ given }) => same(given, name.given));
    const inClass = taken.filter((nickname) => after(name.given, nickname) !== null);
    // Two plain Mias in the list, and two in the class whom the teacher has told apart.
    const plain = namesakes.filter((other) => !other.family && !matched.has(other));
    const unclaimed = inClass.filter((nickname) => ![...matched.values()].includes(nickname));
    if (!name.family && plain.length > 1 && plain.length === unclaimed.length)
      return { nickname: unclaimed[plain.indexOf(name)]! };

    const rivals = namesakes.map(({ family }) => family).filter((one) => !same(one, name.family));
    const shared = rivals.length > 0 || inClass.length > 0 || isInitial(name.family);
    const nickname = name.family && shared ? withInitial(name, rivals) : name.given;
    return { nickname, ...(doubts.has(name) && { couldBe: doubts.get(name) }) };
  }
  return new Map(names.map((name) => [name, name.given ? naming(name) : { nickname: '' }]));
}

const same = (one: string, other: string): boolean => nicknameKey(one) === nicknameKey(other);
const lettersOf = (text: string): string[] => text.match(/\p{L}\p{M}*/gu) ?? [];

function startsWith(surname: string, start: string): boolean {
  const [whole, part] = [surname, start].map((text) => lettersOf(nicknameKey(text)).join(''));
  return whole!.startsWith(part!);
}

/** What follows the first name in a nickname. Null if it is another first name. */
function after(given: string, nickname: string): string | null {
  const [start, whole] = [`${nicknameKey(given)} `, `${nicknameKey(nickname)} `];
  return whole.startsWith(start) ? whole.slice(start.length) : null;
}

function fits(nickname: string, { given, family, rest }: Name): boolean {
  const ending = after(given, nickname);
  // The class may know Ava Rose as Ava.
  if (ending === null) return after(nickname, given) !== null;
  // Whoever types "Mia T" for a class that has a Mia means another child.
  if (ending === '') return !isInitial(family);
  return rest.some((_, from) => startsWith(rest.slice(from).join(''), ending));
}

/** The fewest letters that tell a surname from the others, and never all of it. */
function withInitial({ given, family }: Name, rivals: string[]): string {
  const letters = lettersOf(family);
  const starts = letters
    .slice(0, Math.min(MOST_SURNAME_LETTERS, letters.length - 1))
    .map((_, last) => letters.slice(0, last + 1).join(''));
  const telling = starts.find((start) => !rivals.some((rival) => startsWith(rival, start)));
  return `${given} ${nameCase((telling ?? letters[0] ?? '').toLowerCase())}`.trim();
}
