import { localDay, type Day } from '@/core';
import type { Pupil } from '@/services/server';
import { dayText } from '@/ui';
import { t } from '../strings';

export function lastActiveText({ lastActiveAt }: Pupil, today: Day): string {
  return lastActiveAt === null ? t('report.never') : dayText(localDay(lastActiveAt), today);
}
