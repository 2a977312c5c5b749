import type { Game } from '../practice';
import type { AnswerDoc, GameDoc } from './documents';

/**
 * What one batch writes for a game: `games/{game.id}`, and each answer under its `index`.
 * Fields are named one by one, because the rules refuse a document with any other.
 */
export function gameDocuments(
  game: Game,
  pupilId: string,
): { game: GameDoc; answers: AnswerDoc[] } {
  return {
    game: {
      pupilId,
      type: game.type,
      format: game.format,
      operation: game.operation,
      level: game.level,
      taskId: game.taskId,
      taskTitle: game.taskTitle,
      challengeId: game.challengeId,
      status: game.status,
      questionCount: game.questionCount,
      answered: game.answered,
      correct: game.correct,
      longestStreak: game.longestStreak,
      durationMs: game.durationMs,
      startedAt: game.startedAt,
      finishedAt: game.finishedAt,
      day: game.day,
    },
    answers: game.answers.map(({ a, op, b, expected, given, correct, ms }, index) => {
      return { pupilId, gameId: game.id, index, a, op, b, expected, given, correct, ms };
    }),
  };
}
