import {
  addDays,
  dealQuestions,
  factsOf,
  focusOn,
  foldRecall,
  NO_RECALL,
  SKILLS,
  toQuestion,
} from '../..';

export const dayAt = (place) => addDays('2026-09-07', place);
export const fact = (a, op, b) => toQuestion({ a, op, b });
export const deal = (skills, count, seed = 1) =>
  dealQuestions({ ...focusOn([skills].flat()), count, seed });

/** Every fact, and ten questions of every method. */
export const everything = () =>
  SKILLS.flatMap(({ id, kind }) => (kind === 'fact' ? factsOf(id) : deal(id, 10)));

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

/** Eleven years of play that leave five days for each fact, and the longest tricky questions there are. */
export function fullestRecall() {
  const longest = deal('add-big-regroup', 400);
  return [
    ...[miss, quick, quick, slow, slow, slow].map((mark, year) => [
      year * 365,
      everything().map(mark),
    ]),
    [4000, longest.map(miss)],
    [4001, longest.map(slow)],
    [4002, deal('sub-big', 400).map(slow)],
  ].reduce((recall, [day, answers]) => foldRecall(recall, { day: dayAt(day), answers }), NO_RECALL);
}
