import type { ReactNode } from 'react';
import { callAsAdult } from '@/services/accounts';
import type { SchoolClass } from '@/services/server';
import { Irreversible, showToast } from '@/ui';
import { t } from './strings';

/** Offered both by the class itself and by Settings. */
export function DeleteClass({
  schoolClass: { id, name },
  onDone,
}: {
  schoolClass: SchoolClass;
  onDone: () => void;
}): ReactNode {
  async function erase(): Promise<void> {
    await callAsAdult('deleteClass', { classId: id });
    showToast(t('deleteClass.done', { name }));
    onDone();
  }
  return (
    <Irreversible warning={t('deleteClass.warning')} label={t('deleteClass.label')} work={erase} />
  );
}
