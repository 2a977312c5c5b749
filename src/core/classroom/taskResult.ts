import { scoreAnswers, type Game } from '../practice';

type TaskGame = Pick<Game, 'type' | 'taskId' | 'status' | 'finishedAt' | 'answers'>;

/** The score is `score` out of `outOf`. */
export interface TaskResult {
  finishedAt: number;
  score: number;
  outOf: number;
}

/** The id of the task that a game finished, or null. */
export function finishedTask({ type, taskId, status, answers }: TaskGame): string | null {
  return type === 'task' && status === 'finished' && answers.length > 0 ? taskId : null;
}

/** A task's result is that of its earliest finish. Null unless this game is the earliest so far. */
export function firstFinish(
  soFar: { finishedAt: number | null } | undefined,
  game: TaskGame,
): TaskResult | null {
  const { finishedAt } = game;
  if (finishedTask(game) === null || finishedAt >= (soFar?.finishedAt ?? Infinity)) return null;
  const { correct, answered } = scoreAnswers(game.answers);
  return { finishedAt, score: correct, outOf: answered };
}
