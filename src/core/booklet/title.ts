import { readLine, type Reading } from '../input';

export const MOST_BOOKLET_TITLE = 60;

export function readBookletTitle(text: string): Reading<'empty' | 'tooLong'> {
  return readLine(text, MOST_BOOKLET_TITLE);
}
