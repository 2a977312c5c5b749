import { addDays, foldRecall, NO_RECALL, toQuestion } from '../..';

export const dayAt = (place) => addDays('2026-09-07', place);
export const fact = (a, op, b) => toQuestion({ a, op, b });

export const quick = (question) => ({
  ...question,
  given: question.expected,
  correct: true,
  ms: 1500,
});
export const slow = (question) => ({ ...quick(question), ms: 14_000 });
export const miss = (question) => ({
  ...quick(question),
  given: question.expected + 1,
  correct: false,
});

/** The record after some days in a row, each a list of answers. */
export function recallOf(...days) {
  return days.reduce(
    (recall, answers, place) => foldRecall(recall, { day: dayAt(place), answers }),
    NO_RECALL,
  );
}

/** As it comes back from the disk or the server. */
export const stored = (recall) => JSON.parse(JSON.stringify(recall));
