import { useState, type ReactNode } from 'react';
import { byNickname, strandedBy } from '@/core';
import type { Pupil } from '@/services/server';
import { Irreversible, TickRow, type IconName } from '@/ui';
import { t } from './strings';

interface Props {
  teacherId: string;
  /** Those whom the teacher is about to lose. */
  pupils: Pupil[];
  warning: string;
  label: string;
  icon?: IconName;
  work: (deleteStranded: boolean) => Promise<unknown>;
}

const MOST_NAMED = 6;

/** The last step of losing pupils, with an unticked offer to delete those who have no other adult. */
export function LetPupilsGo({ teacherId, pupils, work, ...step }: Props): ReactNode {
  const [ticked, setTicked] = useState(false);
  const stranded = byNickname(strandedBy(teacherId, pupils));
  const count = stranded.length;
  const first = stranded
    .slice(0, MOST_NAMED)
    .map(({ nickname }) => nickname)
    .join(', ');
  const names =
    count > MOST_NAMED ? t('stranded.more', { first, count: count - MOST_NAMED }) : first;

  return (
    <Irreversible {...step} work={() => work(ticked)}>
      {count > 0 && (
        <TickRow
          label={t('stranded.offer', { count, names })}
          detail={t('stranded.detail', { count, names })}
          on={ticked}
          onChange={setTicked}
        />
      )}
    </Irreversible>
  );
}
