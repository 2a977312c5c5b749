import { topicLabel } from '../topic';
import type { Booklet } from './sheets';

/** None that looks like a digit. */
const MARK_LETTERS = 'BCDFGHJKLMNPRSTVWXYZ';
const MARKS_A_LETTER = 900;

export function bookletLabel(booklet: Booklet): string {
  if (!booklet.mix) return topicLabel(booklet);
  return booklet.skills ? `${topicLabel(booklet)}, among easier facts` : 'Facts picked for you';
}

/** Such as "Set K482". It is on every page, to match a loose sheet to its key and its row in a list. */
export function bookletMark({ seed }: Booklet): string {
  const letter = MARK_LETTERS[Math.floor(seed / MARKS_A_LETTER) % MARK_LETTERS.length];
  return `Set\u00A0${letter}${100 + (seed % MARKS_A_LETTER)}`;
}
