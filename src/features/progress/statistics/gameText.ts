import { topicLabel, type Day, type GameBasics } from '@/core';
import type { HistoryLine } from '@/services/server';
import { dayText } from '@/ui';
import { t } from '../strings';

/** A hop or a replay asks whatever the pupil needs, so no topic describes it. */
export function gameHeading(game: GameBasics): string {
  const { format } = game;
  return format === 'hop' || format === 'review' ? t(`history.${format}`) : topicLabel(game);
}

export function aboutGame(line: HistoryLine, today: Day): string {
  const { taskTitle: title, answered, questionCount, result } = line;
  const kind =
    title === null
      ? t(`history.${line.type}`)
      : t(line.taskDeleted ? 'history.deletedTask' : 'history.namedTask', { title });
  // Free play has no length to fall short of.
  const stopped = answered < questionCount && t('history.stopped', { answered, questionCount });
  const ending = result
    ? t(`history.race.${result.end}`, { name: result.rival.nickname })
    : stopped;
  return [dayText(line.day, today), kind, ending].filter(Boolean).join(' · ');
}

/** A challenge scores as its result did: what the server had when it judged, out of every question. */
export function gameScore(line: HistoryLine): { part: number; whole: number } {
  const { type, result, correct, answered, questionCount } = line;
  return {
    part: result?.own.correct ?? correct,
    whole: type === 'challenge' ? questionCount : answered,
  };
}
