import { pupilTaskState, type Fact } from '@/core';
import type { Standing } from '@/features/tasks';
import { useAdultLive } from '@/services/accounts';
import type { ClassTask, Pupil } from '@/services/server';
import { useNow } from '@/ui';

/** By pupil. Those whom the task was not set for are absent. */
export type Standings = Map<string, Standing & { missed?: Fact[] }>;

/** Where each pupil stands on one task, live. Undefined until that is known. */
export function useStandings(task: ClassTask | undefined, pupils: Pupil[]): Standings | undefined {
  const progress = useAdultLive(task?.id ?? null, (server) =>
    server.watchTaskProgress(task!.id),
  ).value;
  const now = useNow(60_000);
  if (!task || !progress) return undefined;

  const standings: Standings = new Map();
  for (const pupil of pupils) {
    const result = progress.find(({ pupilId }) => pupilId === pupil.id);
    const state = pupilTaskState(task, pupil, result?.finishedAt ?? null, now);
    if (state) standings.set(pupil.id, { ...result, state });
  }
  return standings;
}
