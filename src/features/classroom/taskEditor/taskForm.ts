import {
  dueDateAgain,
  FEWEST_TASK_QUESTIONS,
  focusOn,
  isSkillId,
  LONGEST_TASK_TITLE,
  MOST_TASK_QUESTIONS,
  topicLabel,
  type Day,
  type TaskDraft,
  type TaskProblems,
} from '@/core';
import type { ClassTask } from '@/services/server';
import { t } from './strings';

/** Until the teacher types a title, it follows the topic. */
export type TaskForm = Omit<TaskDraft, 'title'> & { title: string | null; classId: string };

/** What a new task starts from. */
export interface Outline {
  copy?: ClassTask;
  skillId?: string;
  pupilIds?: string[];
}

export const LIMITS = {
  fewest: FEWEST_TASK_QUESTIONS,
  most: MOST_TASK_QUESTIONS,
  longest: LONGEST_TASK_TITLE,
};

export function formOf(task: ClassTask): TaskForm {
  const title = task.title === topicLabel(task) ? null : task.title;
  return { ...task, title, questionCount: String(task.questionCount) };
}

export function newForm(
  classId: string,
  today: Day,
  { copy, skillId, pupilIds }: Outline = {},
): TaskForm {
  if (copy) return { ...formOf(copy), dueDate: dueDateAgain(copy, today) };
  return {
    classId,
    title: null,
    ...(isSkillId(skillId) ? focusOn([skillId]) : { operation: 'add', level: 1 }),
    questionCount: '10',
    dueDate: today,
    assignees: pupilIds ?? 'all',
  };
}

export function problemSentences({
  title,
  questionCount,
  dueDate,
  assignees,
}: TaskProblems): Partial<Record<keyof TaskProblems, string>> {
  return {
    title: title && t(`problems.title.${title}`, LIMITS),
    questionCount: questionCount && t(`problems.questionCount.${questionCount}`, LIMITS),
    dueDate: dueDate && t(`problems.dueDate.${dueDate}`),
    assignees: assignees && t(`problems.assignees.${assignees}`),
  };
}
