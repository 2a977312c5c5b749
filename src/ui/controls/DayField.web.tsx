import type { ReactNode } from 'react';
import type { DayFieldProps } from './DayField';
import { fieldBox, FieldFrame } from './Field';

export function DayField({ label, problem, day, earliest, onChange }: DayFieldProps): ReactNode {
  return (
    <FieldFrame label={label} problem={problem}>
      <input
        type="date"
        aria-label={label}
        value={day}
        min={earliest}
        max="9999-01-01"
        onChange={(event) => onChange(event.target.value)}
        style={{ ...fieldBox, boxSizing: 'border-box', width: '100%' }}
      />
    </FieldFrame>
  );
}
