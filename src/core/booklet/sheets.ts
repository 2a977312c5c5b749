import type { Question } from '../arithmetic';
import { dealQuestions } from '../dealing';
import { LAST_SEED, randomFrom } from '../dealing/random';
import type { Topic } from '../topic';
import { dealMix, QUESTIONS_PER_SHEET, type FactMix } from './mix';

export const SHEET_COUNT = 10;
export const KEY_PAGE_COUNT = 2;

/** All that is needed to build a booklet, or to build the same one again. */
export interface Booklet extends Topic {
  title: string;
  withAnswers: boolean;
  /** An unsigned 32-bit integer. */
  seed: number;
  /** A child's or a group's own facts, which are dealt in place of the topic's. */
  mix?: FactMix;
}

export interface Sheet {
  number: number;
  questions: Question[];
}

export function bookletPageCount(withAnswers: boolean): number {
  return SHEET_COUNT + (withAnswers ? KEY_PAGE_COUNT : 0);
}

export function dealSheets(booklet: Booklet): Sheet[] {
  // Counting on from the booklet's own seed would give neighbouring booklets nine sheets in common.
  const first = randomFrom(booklet.seed)(0, LAST_SEED - SHEET_COUNT);
  return Array.from({ length: SHEET_COUNT }, (_, index) => ({
    number: index + 1,
    questions: booklet.mix
      ? dealMix(booklet.mix, first + index)
      : dealQuestions({ ...booklet, count: QUESTIONS_PER_SHEET, seed: first + index }),
  }));
}
