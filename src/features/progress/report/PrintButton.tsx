import { useState, type ReactNode } from 'react';
import type { Summary } from '@/core';
import type { Pupil } from '@/services/server';
import { MenuDialog, RoundButton } from '@/ui';
import { t } from './strings';

type Reported = Pupil & { summary: Summary };

export interface PaperActions {
  onPaperReport: () => void;
  onBooklet: (pupil: Reported) => void;
  onLetter: (classId: string) => void;
}

/** Offers all that can be printed for one pupil. */
export function PrintButton({ pupil, ...go }: PaperActions & { pupil: Reported }): ReactNode {
  const [open, setOpen] = useState(false);
  const { classId, guardianId, nickname: name } = pupil;
  return (
    <>
      <RoundButton icon="print" label={t('print')} onPress={() => setOpen(true)} />
      {open && (
        <MenuDialog
          title={t('print')}
          onClose={() => setOpen(false)}
          items={[
            { icon: 'stats-chart', label: t('onePage'), act: go.onPaperReport },
            {
              icon: 'document-text',
              label: t('booklet', { name }),
              act: () => go.onBooklet(pupil),
            },
            classId !== null &&
              guardianId === null && {
                icon: 'home',
                label: t('letter'),
                act: () => go.onLetter(classId),
              },
          ]}
        />
      )}
    </>
  );
}
