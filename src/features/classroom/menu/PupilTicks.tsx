import type { ReactNode } from 'react';
import { byNickname } from '@/core';
import type { Pupil } from '@/services/server';
import { Column, PillButton, Row, TickRow } from '@/ui';
import { t } from './strings';

interface Props {
  pupils: Pupil[];
  ticked: string[];
  detailOf?: (pupil: Pupil) => string;
  onChange: (ticked: string[]) => void;
}

export function PupilTicks({ pupils, ticked, detailOf, onChange }: Props): ReactNode {
  const all = pupils.every(({ id }) => ticked.includes(id));
  return (
    <Column gap="sm" role="group" aria-label={t('ticks.label')}>
      <Row>
        <PillButton
          icon={all ? 'close' : 'checkmark'}
          label={t(all ? 'ticks.none' : 'ticks.all')}
          onPress={() => onChange(all ? [] : pupils.map(({ id }) => id))}
        />
      </Row>
      {byNickname(pupils).map((pupil) => (
        <TickRow
          key={pupil.id}
          label={pupil.nickname}
          detail={detailOf?.(pupil)}
          on={ticked.includes(pupil.id)}
          onChange={(on) =>
            onChange(on ? [...ticked, pupil.id] : ticked.filter((id) => id !== pupil.id))
          }
        />
      ))}
    </Column>
  );
}
