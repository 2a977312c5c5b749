import { byNickname, byUrgency, localDay } from '@/core';
import { useAdultLive } from '@/services/accounts';
import type { ClassTask, Live, Pupil } from '@/services/server';
import { useStandings } from '../detail/useStandings';
import { useClassLists } from '../useClassLists';

export interface ClassDay {
  /** By name. */
  pupils: Pupil[];
  played: Pupil[];
  /** The open task that is due soonest. `tally` follows it by a moment. */
  task: ClassTask | undefined;
  tally: { part: number; whole: number } | undefined;
  requests: number;
}

/** How a class stands today, from its roster and one task. It reads no summary. */
export function useClassDay(classId: string, now: number): Omit<Live<ClassDay>, 'retry'> {
  const { roster, tasks } = useClassLists(classId);
  const requests = useAdultLive(classId, (server) => server.watchPendingRequests(classId)).value;
  const task = byUrgency(tasks.value ?? [], now).find(({ dueAt }) => dueAt >= now);
  const standings = useStandings(task, roster.value ?? []);
  if (!roster.value || !tasks.value)
    return { value: undefined, failure: roster.failure ?? tasks.failure };

  const pupils = byNickname(roster.value);
  const today = localDay(now);
  const value = {
    pupils,
    played: pupils.filter(({ lastActiveAt: at }) => at !== null && localDay(at) === today),
    task,
    tally: standings && {
      part: [...standings.values()].filter(({ outOf }) => outOf).length,
      whole: standings.size,
    },
    requests: requests?.length ?? 0,
  };
  return { value, failure: null };
}
