import { toQuestion, type Fact, type Question } from '../arithmetic';
import type { Day } from '../days';

export interface Answer extends Question {
  /** Null for a skipped question, which counts as answered and wrong. */
  given: number | null;
  correct: boolean;
  ms: number;
  /** The day on which it was given. A game that is carried on later holds several. */
  day: Day;
  /** The pupil used "Show me" first. */
  helped?: true;
  /** The day that it follows in the recall record, when a wrong clock has dated its fact ahead. */
  after?: Day;
}

export interface Tally {
  answered: number;
  correct: number;
}

export interface Score extends Tally {
  longestStreak: number;
  durationMs: number;
}

export function markAnswer(
  fact: Fact,
  given: number | null,
  ms: number,
  day: Day,
  helped = false,
  after?: Day,
): Answer {
  const question = toQuestion(fact);
  const correct = given === question.expected;
  const marks = { ...(helped && { helped }), ...(after && { after }) };
  return { ...question, given, correct, ms: Math.round(ms), day, ...marks };
}

/** The right answers since the last wrong one. */
export function currentStreak(answers: readonly Answer[]): number {
  return answers.length - 1 - answers.findLastIndex((answer) => !answer.correct);
}

export function scoreAnswers(answers: readonly Answer[]): Score {
  const score: Score = { answered: answers.length, correct: 0, longestStreak: 0, durationMs: 0 };
  let streak = 0;
  for (const answer of answers) {
    streak = answer.correct ? streak + 1 : 0;
    score.correct += Number(answer.correct);
    score.longestStreak = Math.max(score.longestStreak, streak);
    score.durationMs += answer.ms;
  }
  return score;
}
