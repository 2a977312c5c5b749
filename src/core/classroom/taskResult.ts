// The one rule for where a pupil stands on a task. Devices and the server all apply it to games.
import { factKey, type Fact } from '../arithmetic';
import { roundLength, scoreAnswers, type Answer, type Game, type Round } from '../practice';
import { topicOf, type Topic } from '../topic';
import { taskReaches, taskState, type ClassMember, type Task, type TaskState } from './task';

/** What a task asks for, or what a game was dealt: a topic and a length. */
export type Work = Topic & { questionCount: number };

type TaskGame = Pick<Game, 'type' | 'taskId' | 'status' | 'finishedAt' | 'answers'>;

/** The score is `score` out of `outOf`. */
export interface TaskResult {
  finishedAt: number;
  score: number;
  outOf: number;
}

/** Equal for any two that ask for the same work. */
export function workKey(work: Work): string {
  const { operation, level, skills } = topicOf(work);
  return `${work.questionCount} ${skills?.join() ?? operation + level}`;
}

export function isSameWork(one: Work, other: Work): boolean {
  return workKey(one) === workKey(other);
}

/** The id of the task that a game finished, or null. */
export function finishedTask({ type, taskId, status, answers }: TaskGame): string | null {
  return type === 'task' && status === 'finished' && answers.length > 0 ? taskId : null;
}

/**
 * Whether a game of this task completes it: a pupil of its class finished the work that it now asks
 * for. Who is ticked plays no part, so work that was under way when that changed is not lost.
 */
export function completesTask(
  game: TaskGame & Work,
  task: Work & Pick<Task, 'classId'>,
  pupil: Pick<ClassMember, 'classId'>,
): boolean {
  return finishedTask(game) !== null && pupil.classId === task.classId && isSameWork(game, task);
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

/** Null if the task is not this pupil's: they have no result, and it does not reach them. */
export function pupilTaskState(
  task: Pick<Task, 'classId' | 'assignees' | 'dueAt'>,
  pupil: ClassMember,
  finishedAt: number | null,
  now: number,
): TaskState | null {
  return finishedAt !== null || taskReaches(task, pupil) ? taskState(task, finishedAt, now) : null;
}

/** The facts that were got wrong or skipped, once each. */
export function missedFacts(answers: readonly Answer[]): Fact[] {
  const missed = answers
    .filter(({ correct }) => !correct)
    .map(({ a, op, b, gap }): Fact => ({ a, op, b, ...(gap && { gap }) }));
  return [...new Map(missed.map((fact) => [factKey(fact), fact])).values()];
}

/** Each fact that pupils missed, with how many of them did, the most first. */
export function mostMissed(byPupil: readonly Fact[][]): { fact: Fact; pupils: number }[] {
  const tally = new Map<string, { fact: Fact; pupils: number }>();
  for (const fact of byPupil.flat()) {
    tally.set(factKey(fact), { fact, pupils: (tally.get(factKey(fact))?.pupils ?? 0) + 1 });
  }
  return [...tally.values()].sort((one, other) => other.pupils - one.pupils);
}

/** Whether a saved game is this task as it now stands, so that finishing it would count. */
export function isUnderWay(task: Work & { id: string }, round: Round | null | undefined): boolean {
  return (
    round?.taskId === task.id && isSameWork(task, { ...round, questionCount: roundLength(round) })
  );
}
