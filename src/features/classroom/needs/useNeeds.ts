import { useDeferredValue, useMemo, useState } from 'react';
import { byNickname, classNeeds, evidenceOf, readEvidence, type ClassNeeds } from '@/core';
import type { ClassTask, Live, Pupil } from '@/services/server';
import { useToday } from '@/ui';
import { useSummaries } from '../useSummaries';

/** Who needs what, worked out just after each roster has been painted. It reads nothing until `shown`. */
export function useNeeds(
  pupils: Pupil[],
  tasks: ClassTask[],
  shown: boolean,
): Live<ClassNeeds<Pupil>> {
  const roster = useDeferredValue<Pupil[] | null>(pupils, null);
  const [wanted, setWanted] = useState(shown);
  if (shown && !wanted) setWanted(true);
  const today = useToday();
  const carried = useMemo(
    () => roster && new Map(byNickname(roster).map((pupil) => [pupil, readEvidence(pupil)])),
    [roster],
  );
  // A pupil whose last game was counted by another release has to have their summary read.
  const lacking = useMemo(() => roster?.filter((pupil) => !carried?.get(pupil)), [roster, carried]);
  const summed = useSummaries(wanted && lacking?.length ? lacking : undefined);

  const value = useMemo(() => {
    if (!carried || (lacking?.length && !summed.value)) return undefined;
    const all = new Map(carried);
    for (const pupil of lacking ?? []) {
      const summary = summed.value?.find(({ id }) => id === pupil.id)?.summary;
      // Half a history misleads.
      if (summary && !summary.partial) all.set(pupil, evidenceOf(summary, today));
    }
    return classNeeds(all, tasks, today);
  }, [carried, lacking, summed.value, tasks, today]);
  return { ...summed, value };
}
