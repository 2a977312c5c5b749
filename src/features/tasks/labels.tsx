import type { ReactNode } from 'react';
import {
  daysBetween,
  localDay,
  topicLabel,
  type Day,
  type TaskFields,
  type TaskState,
} from '@/core';
import { dayText, formatDay, Tag, words, type TagLook } from '@/ui';
import { t } from './strings';

export interface Standing {
  state: TaskState;
  score?: number | null;
  outOf?: number | null;
}

const LOOKS: Record<TaskState, TagLook> = {
  assigned: { hue: 'sand', icon: 'time' },
  done: { hue: 'green', icon: 'checkmark-circle' },
  late: { hue: 'gold', icon: 'flag' },
  missed: { hue: 'coral', icon: 'alert-circle' },
};

/** "7 and 8 times tables · 10 questions", without the topic where the title has said it. */
export function aboutTask(task: TaskFields): string {
  const [topic, count] = [topicLabel(task), words('questions', { count: task.questionCount })];
  return topic === task.title ? count : `${topic} · ${count}`;
}

export function standingText({ state, score, outOf }: Standing): string {
  return outOf ? `${t(`state.${state}`)} · ${score}/${outOf}` : t(`state.${state}`);
}

export function StandingTag(standing: Standing): ReactNode {
  return <Tag label={standingText(standing)} {...LOOKS[standing.state]} />;
}

export function dueText(dueDate: Day, now: number): string {
  const today = localDay(now);
  const daysLeft = daysBetween(today, dueDate);
  if (daysLeft === 0) return t('due.today');
  if (daysLeft === 1) return t('due.tomorrow');
  if (daysLeft === -1) return t('due.yesterday');
  const day =
    Math.abs(daysLeft) < 7 ? formatDay(dueDate, { weekday: 'long' }) : dayText(dueDate, today);
  return t(daysLeft > 0 ? 'due.later' : 'due.earlier', { day });
}
