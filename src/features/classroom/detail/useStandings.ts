import { taskReaches, taskState } from '@/core';
import type { Standing } from '@/features/tasks';
import { useAdultLive } from '@/services/accounts';
import type { ClassTask, Pupil } from '@/services/server';
import { useNow } from '@/ui';

/** By pupil. Those whom the task was not set for are absent. */
export type Standings = Map<string, Standing>;

/** Where each pupil stands on one task, live. Undefined until that is known. */
export function useStandings(task: ClassTask | undefined, pupils: Pupil[]): Standings | undefined {
  const progress = useAdultLive(task?.id ?? null, (server) =>
    server.watchTaskProgress(task!.id),
  ).value;
  const now = useNow(60_000);
  if (!task || !progress) return undefined;

  const standings: Standings = new Map();
  for (const pupil of pupils) {
    const {
      finishedAt = null,
      score,
      outOf,
    } = progress.find(({ pupilId }) => pupilId === pupil.id) ?? {};
    if (finishedAt !== null || taskReaches(task, pupil)) {
      standings.set(pupil.id, { state: taskState(task, finishedAt, now), score, outOf });
    }
  }
  return standings;
}
