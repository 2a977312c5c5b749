import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { classTasks, type Player } from '@/services/players';
import { followOlderTasks, usePastTaskCount } from '@/services/sync';
import { PillButton, useNow } from '@/ui';
import { t } from './strings';

/** Offers the tasks beyond the latest few, which are read only when asked for. */
export function OlderTasks({ player }: { player: Player }): ReactNode {
  const classId = player.profile.enrolment?.classId ?? '';
  const tasks = useStore(classTasks).byClass[classId] ?? [];
  const asked = usePastTaskCount();
  const now = useNow(60_000);

  const past = tasks.filter(({ dueAt }) => dueAt < now);
  if (past.length < asked) return null;
  return <PillButton label={t('older')} onPress={followOlderTasks} />;
}
