import { useState, type ReactNode } from 'react';
import { LONGEST_CLASS_NAME, readClassName } from '@/core';
import { Button, Field, useAction } from '@/ui';
import { t } from './strings';

interface Props {
  starting?: string;
  submitLabel: string;
  onSubmit: (name: string) => Promise<unknown>;
}

export function ClassNameForm({ starting = '', submitLabel, onSubmit }: Props): ReactNode {
  const [typed, setTyped] = useState(starting);
  const [checked, setChecked] = useState(false);
  const action = useAction();
  const name = readClassName(typed);

  function submit(): void {
    setChecked(true);
    if (name.ok) action.run(() => onSubmit(name.value));
  }

  const problem =
    checked && !name.ok ? t(`name.${name.reason}`, { most: LONGEST_CLASS_NAME }) : action.problem;
  return (
    <>
      <Field
        autoFocus
        label={t('name.label')}
        problem={problem}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={submit}
      />
      <Button label={submitLabel} busy={action.busy} onPress={submit} />
    </>
  );
}
