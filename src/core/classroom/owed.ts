import type { TaskFields } from './task';

/** What a parent is told of a task. The whole of it would name other pupils. */
export type OwedTask = { id: string } & Pick<TaskFields, 'title' | 'dueDate' | 'dueAt'>;

/** How many of a child's unfinished tasks a parent's device follows: those that are due last. */
export const MOST_OWED_TASKS = 10;

/** Open tasks soonest first, then missed ones latest first. */
export function byUrgency<Owed extends Pick<TaskFields, 'dueAt'>>(
  tasks: readonly Owed[],
  now: number,
): Owed[] {
  const byDue = [...tasks].sort((one, other) => one.dueAt - other.dueAt);
  const missed = byDue.filter(({ dueAt }) => now > dueAt);
  return [...byDue.slice(missed.length), ...missed.reverse()];
}
