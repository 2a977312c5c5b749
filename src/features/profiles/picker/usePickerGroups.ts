import { useStore } from 'zustand';
import { classNames } from '@/services/accounts';
import { usePlayers } from '@/services/players';
import { groupPlayers, isClassDevice, type PickerGroup } from './groups';
import { t } from './strings';

export function usePickerGroups(): { groups: PickerGroup[]; headed: boolean } {
  const everyone = usePlayers();
  const { names } = useStore(classNames);
  const groups = groupPlayers(everyone, (classId) =>
    classId ? (names[classId] ?? t('unnamed')) : t('classless'),
  );
  return { groups, headed: isClassDevice(everyone, groups) };
}
