import { hasTitleWord, isFootnote } from './clutter';
import type { FirstNameTest } from './firstNames';
import type { Name } from './names';

/** One thing found in a list: a child's name, or why it is not taken as one. */
export interface Listing {
  line: number;
  text: string;
  found: Name | 'heading' | 'notAName' | 'oneOrTwo';
}

/** A first name outweighs a title's word, since List and Grade are surnames too. */
export function isTitle(text: string, isFirstName: FirstNameTest): boolean {
  return isFootnote(text) || (hasTitleWord(text) && !text.split(' ').some(isFirstName));
}
