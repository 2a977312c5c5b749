import {
  factKey,
  foldRecall,
  HOP_LENGTH,
  hopQuestion,
  isPassed,
  NO_RECALL,
  pathFrom,
  SKILLS,
} from '../..';
import { dayAt } from '../../recall/__tests__/answers';

/**
 * Plays a hop a day. `answer` is handed each question, the day's number and the question's place.
 * Returns each day's answers with the record after them.
 */
export function playHops(
  answer,
  { days, skills = pathFrom(null), recall = NO_RECALL, firstDay = 0, seed = 1 },
) {
  return Array.from({ length: days }, (_, played) => {
    const number = firstDay + played;
    const start = { recall, skills, day: dayAt(number), seed: seed * 1000 + number };
    const answers = [];
    while (answers.length < HOP_LENGTH) {
      answers.push(answer(hopQuestion({ ...start, answers }), number, answers.length));
    }
    recall = foldRecall(recall, { day: start.day, answers });
    return { answers, recall };
  });
}

export const factsMet = (hops) => new Set(hops.flatMap(({ answers }) => answers.map(factKey))).size;

export const skillsPassed = (hops) =>
  SKILLS.filter(({ id }) => isPassed(hops.at(-1).recall, id)).length;
