import type { Round } from './game';
import { scoreAnswers, type Answer } from './marking';

export function beatsRecord(answers: readonly Answer[], bestStreak: number): boolean {
  return scoreAnswers(answers).longestStreak > bestStreak;
}

/** True on the answer that first beats a record. Beating none at all is no news until Results. */
export function justBeatRecord({ answers, recordToBeat }: Round): boolean {
  return (
    recordToBeat > 0 &&
    beatsRecord(answers, recordToBeat) &&
    !beatsRecord(answers.slice(0, -1), recordToBeat)
  );
}
