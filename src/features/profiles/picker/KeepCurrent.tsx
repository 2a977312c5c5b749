import { use, useEffect, type ReactNode } from 'react';
import { refreshClassName } from '@/services/accounts';
import { useOnline } from '@/services/server';
import { pollPupils } from '@/services/sync';
import { ScreenInUse } from '@/ui';
import type { PickerGroup } from './groups';

/**
 * Follows the picker's pupils and class names while it is in front. It stands apart, so that covering
 * the picker draws no tile again.
 */
export function KeepCurrent({
  groups,
  headed,
}: {
  groups: PickerGroup[];
  headed: boolean;
}): ReactNode {
  const [inUse, online] = [use(ScreenInUse), useOnline()];
  useEffect(() => (inUse ? pollPupils() : undefined), [inUse]);

  const shown = groups.filter(({ faces }) => headed || faces.some(({ note }) => note));
  const wanted = inUse && online ? shown.flatMap(({ classId }) => classId ?? []).join() : '';
  useEffect(() => {
    if (wanted) wanted.split(',').forEach(refreshClassName);
  }, [wanted]);
  return null;
}
