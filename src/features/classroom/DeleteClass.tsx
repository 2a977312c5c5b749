import type { ReactNode } from 'react';
import { LetPupilsGo } from '@/features/profiles';
import { deleteClass, useAdultLive } from '@/services/accounts';
import type { SchoolClass } from '@/services/server';
import { showToast, Waiting } from '@/ui';
import { t } from './strings';

/** Offered both by the class itself and by Settings. */
export function DeleteClass({
  schoolClass: { id, name, ownerId },
  onDone,
}: {
  schoolClass: SchoolClass;
  onDone: () => void;
}): ReactNode {
  const roster = useAdultLive(id, (server) => server.watchRoster(id));
  if (!roster.value) return <Waiting on={[roster]} />;

  async function erase(deleteStranded: boolean): Promise<void> {
    await deleteClass(id, deleteStranded);
    showToast(t('deleteClass.done', { name }));
    onDone();
  }
  return (
    <LetPupilsGo
      teacherId={ownerId}
      pupils={roster.value}
      warning={t('deleteClass.warning')}
      label={t('deleteClass.label')}
      work={erase}
    />
  );
}
