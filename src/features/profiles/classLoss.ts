import { byNickname } from '@/core';
import type { Pupil } from '@/services/server';
import { namesText } from '@/ui';
import { t } from './strings';

/** What a parent must hear before deleting children who are in a class. Empty if none is. */
export function classLossText(children: Pupil[]): string {
  const lost = byNickname(children).filter(({ classId, guardianId }) => classId && guardianId);
  const count = new Set(lost.map(({ classId }) => classId)).size;
  return count > 0 ? t('remove.classLoses', { names: namesText(lost), count }) : '';
}
