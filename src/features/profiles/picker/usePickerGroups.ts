import { use, useEffect } from 'react';
import { useStore } from 'zustand';
import { classNames, refreshClassName } from '@/services/accounts';
import { usePlayers } from '@/services/players';
import { useOnline } from '@/services/server';
import { ScreenInUse } from '@/ui';
import { groupPlayers, isClassDevice, type PickerGroup } from './groups';
import { t } from './strings';

/** The picker's groups. The class names that it shows are kept current. */
export function usePickerGroups(): { groups: PickerGroup[]; headed: boolean } {
  const everyone = usePlayers();
  const { names } = useStore(classNames);
  const online = useOnline();
  const groups = groupPlayers(everyone, (classId) =>
    classId ? (names[classId] ?? t('unnamed')) : t('classless'),
  );
  const headed = isClassDevice(everyone, groups);

  const shown = groups.filter(({ faces }) => headed || faces.some(({ note }) => note));
  const wanted =
    use(ScreenInUse) && online ? shown.flatMap(({ classId }) => classId ?? []).join() : '';
  useEffect(() => {
    if (wanted) wanted.split(',').forEach(refreshClassName);
  }, [wanted]);

  return { groups, headed };
}
