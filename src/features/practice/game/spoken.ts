import type { Answer, Question } from '@/core';
import { t } from '../strings';

/** "6 plus 4", or for a gap "6 plus what makes 10?" */
export function spokenQuestion({ a, op, b, gap }: Question): string {
  return t(gap ? 'spoken.gap' : `spoken.${op}`, { a, b });
}

export function spokenVerdict(answer: Answer): string {
  if (answer.correct) return t('game.right');
  const { a, b, expected, gap, given } = answer;
  const fact = gap
    ? { question: t('spoken.add', { a: b, b: expected }), expected: a }
    : { question: spokenQuestion(answer), expected };
  return `${t(given === null ? 'game.skipped' : 'game.wrong')}. ${t('spoken.correction', fact)}`;
}
