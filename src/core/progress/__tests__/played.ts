import { EMPTY_SUMMARY, foldSummary } from '..';
import { sampleGame } from '../../../../test/support/samples';
import { solve } from '../../arithmetic';
import { markAnswer } from '../../practice';

export { sampleGame };

export const marks = (right, wrong = 0) => '1'.repeat(right) + '0'.repeat(wrong);
export const hit = (fact) => markAnswer(fact, solve(fact), 1000);
export const miss = (fact) => markAnswer(fact, null, 1000);

/** A game of these answers. One with no day of its own takes the game's. */
export function gameOf(answers, changes = {}) {
  const game = sampleGame('', changes);
  return {
    ...game,
    answers: answers.map((answer) => ({ ...answer, day: answer.day ?? game.day })),
  };
}

/** Different facts: 100 + 1, 101 + 1 and so on. */
export const facts = (count, first = 100) =>
  Array.from({ length: count }, (_, index) => ({ a: first + index, op: 'add', b: 1 }));

export const summaryOf = (games, start = EMPTY_SUMMARY) =>
  games.reduce((summary, game) => foldSummary(summary, { kind: 'game', game }), start);
