import { addDays, daysBetween, endOfLocalDay, localDay, type Day } from '../days';
import { tidyText, type Reading } from '../input';
import { topicOf } from '../topic';
import { FEWEST_TASK_QUESTIONS, MOST_TASK_QUESTIONS, readTaskTitle } from './limits';
import type { Task, TaskFields } from './task';
import { isSameWork } from './taskResult';

/** The Task editor's fields, as typed. */
export interface TaskDraft extends Omit<TaskFields, 'questionCount' | 'dueAt'> {
  questionCount: string;
}

type CountProblem = 'empty' | 'notWhole' | 'tooFew' | 'tooMany';
type DueProblem = 'notADate' | 'past';
type Due = Pick<TaskFields, 'dueDate' | 'dueAt'>;

export interface TaskProblems {
  title?: 'empty' | 'tooLong';
  questionCount?: CountProblem;
  dueDate?: DueProblem;
  assignees?: 'nobody';
}

/** Checks every field at once. When editing, pass the task as `saved`: it may keep a past date. */
export function readTaskDraft(
  draft: TaskDraft,
  now: number,
  saved?: Due,
): { ok: true; value: TaskFields } | { ok: false; problems: TaskProblems } {
  const title = readTaskTitle(draft.title);
  const count = readQuestionCount(draft.questionCount);
  const due = readDueAt(draft.dueDate, now, saved);
  const assignees = draft.assignees === 'all' ? 'all' : [...new Set(draft.assignees)];
  const nobody = assignees !== 'all' && assignees.length === 0;

  if (title.ok && count.ok && due.ok && !nobody) {
    const typed = { title: title.value, questionCount: count.value, dueAt: due.value };
    return { ok: true, value: { ...typed, ...topicOf(draft), dueDate: draft.dueDate, assignees } };
  }
  const problems: TaskProblems = {};
  if (!title.ok) problems.title = title.reason;
  if (!count.ok) problems.questionCount = count.reason;
  if (!due.ok) problems.dueDate = due.reason;
  if (nobody) problems.assignees = 'nobody';
  return { ok: false, problems };
}

function readQuestionCount(text: string): Reading<CountProblem, number> {
  const digits = tidyText(text).normalize('NFKC').replace('−', '-');
  if (digits === '') return { ok: false, reason: 'empty' };
  if (!/^-?\d+$/.test(digits)) return { ok: false, reason: 'notWhole' };
  const value = Number(digits);
  if (value < FEWEST_TASK_QUESTIONS) return { ok: false, reason: 'tooFew' };
  return value > MOST_TASK_QUESTIONS ? { ok: false, reason: 'tooMany' } : { ok: true, value };
}

function readDueAt(day: Day, now: number, saved?: Due): Reading<DueProblem, number> {
  // An unchanged date keeps its moment, even when the edit is made in another time zone.
  if (day === saved?.dueDate) return { ok: true, value: saved.dueAt };
  if (Number.isNaN(Date.parse(day)) || addDays(day, 0) !== day) {
    return { ok: false, reason: 'notADate' };
  }
  if (day < localDay(now)) return { ok: false, reason: 'past' };
  return { ok: true, value: endOfLocalDay(day) };
}

/** A task that is set again allows as many days as it did the first time. */
export function dueDateAgain(task: Pick<Task, 'createdAt' | 'dueDate'>, today: Day): Day {
  return addDays(today, Math.max(0, daysBetween(localDay(task.createdAt), task.dueDate)));
}

/** Only what an edit changed, so that it undoes nothing that another device changed meanwhile. */
export function taskChanges(before: TaskFields, after: TaskFields): Partial<TaskFields> {
  const { title, questionCount, dueDate, dueAt, assignees } = after;
  return {
    ...(title !== before.title && { title }),
    ...(!isSameWork(before, after) && { ...topicOf(after), questionCount, title }),
    ...(dueAt !== before.dueAt && { dueDate, dueAt }),
    ...(String(assignees) !== String(before.assignees) && { assignees }),
  };
}
