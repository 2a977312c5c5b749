import { useMemo } from 'react';
import { byNickname, type Summary } from '@/core';
import { useAdultLive } from '@/services/accounts';
import type { Live, Pupil } from '@/services/server';

export type SummedPupil = Pupil & { summary: Summary };

/** These pupils by name, each with their summary, live. It rests while there is no list. */
export function useSummaries(pupils: Pupil[] | undefined): Live<SummedPupil[]> {
  const ids = pupils?.map(({ id }) => id).sort();
  const live = useAdultLive(ids?.join() ?? null, (server) => server.watchSummaries(ids!));
  const summaries = live.value;
  const value = useMemo(
    () =>
      pupils &&
      summaries &&
      byNickname(pupils).map((pupil) => ({ ...pupil, summary: summaries.get(pupil.id)! })),
    [pupils, summaries],
  );
  return { ...live, value };
}
