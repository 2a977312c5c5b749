import fc from 'fast-check';
import { DAY_MS, dealQuestions, localDay, markAnswer, scoreAnswers } from '../../src/core';
import { randomFrom } from '../../src/core/dealing/random';
import { sampleGame } from './samples';

const START = Date.UTC(2024, 0, 8, 12);

/**
 * A pupil's games in the order played, three or so a day, of every kind. Some end at the same moment,
 * and some were begun two days before.
 */
export function sampleHistory(count, seed = 1, mostAnswers = 12) {
  const random = randomFrom(seed);
  const pick = (...choices) => choices[random(0, choices.length - 1)];
  return Array.from({ length: count }, (_, place) => {
    const finishedAt = START + ((place - (place % 7 === 6 ? 1 : 0)) * DAY_MS) / 3;
    const topic = { operation: pick('add', 'mul', 'mixed'), level: pick(1, 1, 3) };
    const carriedOn = random(0, 5) === 0;
    const answers = dealQuestions({ ...topic, count: mostAnswers, seed: random(0, 20) })
      .slice(random(0, mostAnswers))
      .map((question, index) => {
        const day = localDay(finishedAt - (carriedOn && index < 3 ? 2 * DAY_MS : 0));
        return markAnswer(question, random(0, 4) ? question.expected : null, pick(900, 9000), day);
      });
    const task = { type: 'task', taskId: `task${random(1, 12)}`, taskTitle: 'Bonds' };
    return sampleGame('', {
      ...topic,
      ...pick({}, { format: 'hop' }, { format: 'review' }, task),
      ...scoreAnswers(answers),
      id: `game${String(place).padStart(4, '0')}`,
      status: answers.length > 0 && random(0, 4) ? 'finished' : 'abandoned',
      questionCount: answers.length,
      finishedAt,
      answers,
    });
  });
}

/** Every game in a seeded order, a quarter of them twice. */
export function arrivalsOf(games, seed) {
  const all = [...games, ...games.filter((_, place) => (place + seed) % 4 === 0)];
  return fc.sample(fc.noBias(fc.shuffledSubarray(all, { minLength: all.length })), {
    seed,
    numRuns: 1,
  })[0];
}
