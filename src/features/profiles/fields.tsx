import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { readJoinCode, readNickname, type NicknameProblem } from '@/core';
import { Field } from '@/ui';
import { t } from './strings';

interface Props {
  value: string;
  onChangeText: (text: string) => void;
  /** The form has been sent once, so it is now fair to point out what is wrong. */
  checked: boolean;
  /** What the server had against this field. */
  refusal?: string | null;
  onSubmitEditing?: () => void;
  autoFocus?: boolean;
}

export function nicknameProblemText(problem: NicknameProblem): string {
  return t(`nickname.${problem}`);
}

export function NicknameField({
  checked,
  refusal,
  onLayout,
  ...field
}: Props & Pick<ViewProps, 'onLayout'>): ReactNode {
  const reading = readNickname(field.value);
  const problem = checked && !reading.ok ? nicknameProblemText(reading.reason) : refusal;
  return (
    <View onLayout={onLayout}>
      <Field
        label={t('form.nickname')}
        problem={problem}
        autoCapitalize="words"
        enterKeyHint="done"
        {...field}
      />
    </View>
  );
}

export function CodeField({ checked, refusal, ...field }: Props): ReactNode {
  const reading = readJoinCode(field.value);
  const problem = checked && !reading.ok ? t(`code.${reading.reason}`) : refusal;
  return (
    <Field
      code
      label={t('form.code')}
      hint={t('form.codeHint')}
      problem={problem}
      autoCapitalize="characters"
      {...field}
    />
  );
}
