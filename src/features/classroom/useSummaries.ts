import { useMemo, useState } from 'react';
import { byNickname, type Summary } from '@/core';
import { useAdultLive } from '@/services/accounts';
import {
  classSummaries,
  summaryKey,
  type Live,
  type Pupil,
  type SummariesRead,
} from '@/services/server';

export type SummedPupil = Pupil & { summary: Summary };

/** These pupils by name, each with their summary, as live as their list. It rests while there is none. */
export function useSummaries(pupils: Pupil[] | undefined): Live<SummedPupil[]> {
  const [read] = useState<SummariesRead>(() => new Map());
  const live = useAdultLive(pupils?.map(summaryKey).join() ?? null, (server) =>
    classSummaries(server, pupils!, read),
  );
  // The last answer stays on screen while a newer summary is read.
  const [summaries, setSummaries] = useState(live.value);
  if (live.value && live.value !== summaries) setSummaries(live.value);

  const value = useMemo(
    () =>
      pupils &&
      summaries &&
      byNickname(pupils)
        .filter(({ id }) => summaries.has(id))
        .map((pupil) => ({ ...pupil, summary: summaries.get(pupil.id)! })),
    [pupils, summaries],
  );
  return { ...live, value: live.failure && live.failure !== 'offline' ? undefined : value };
}
