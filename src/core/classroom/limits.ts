import { DAY_MS } from '../days';
import { readLine, type Reading } from '../input';

export const MOST_CLASS_PUPILS = 60;
export const JOIN_CODE_LIFE_MS = 14 * DAY_MS;
export const LONGEST_CLASS_NAME = 40;
export const LONGEST_TASK_TITLE = 60;
export const FEWEST_TASK_QUESTIONS = 5;
export const MOST_TASK_QUESTIONS = 50;

export function readClassName(text: string): Reading<'empty' | 'tooLong'> {
  return readLine(text, LONGEST_CLASS_NAME);
}

export function readTaskTitle(text: string): Reading<'empty' | 'tooLong'> {
  return readLine(text, LONGEST_TASK_TITLE);
}
