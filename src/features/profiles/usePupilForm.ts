import { useEffect, useEffectEvent, useRef, useState, type ComponentProps } from 'react';
import type { ScrollView } from 'react-native';
import { readJoinCode, readNickname } from '@/core';
import type { FailureReason } from '@/services/errors';
import { useAction, type Action } from '@/ui';
import type { NicknameField } from './fields';

type FieldName = 'code' | 'nickname';

export interface PupilForm extends Record<FieldName, ComponentProps<typeof NicknameField>> {
  action: Action;
  /** Give this to the form's `Screen`, and a field at fault is scrolled into view. */
  scroller: (view: ScrollView | null) => void;
  /** Something has been typed, which going back would lose. */
  edited: boolean;
  /** A failure that concerns neither field. */
  problem: string | null;
  /** Why the nickname needs a second thought. Sending the form again goes ahead. */
  warning: string | null;
  /** Runs the work with clean values, or shows what is wrong with them. */
  send: (work: (clean: Record<FieldName, string>) => Promise<unknown>) => void;
}

const FIELD_AT_FAULT: Partial<Record<FailureReason, FieldName>> = {
  codeNotFound: 'code',
  classFull: 'code',
  tooManyTries: 'code',
  nicknameTaken: 'nickname',
  nicknameNotFound: 'nickname',
  badNickname: 'nickname',
};

/** A nickname, perhaps with a class code. Each error lands beside the field that it concerns. */
export function usePupilForm(
  withCode: boolean,
  startingNickname = '',
  warnOf?: (nickname: string) => string | null,
): PupilForm {
  const [typed, setTyped] = useState({ code: '', nickname: startingNickname });
  const [checked, setChecked] = useState(false);
  const [warning, setWarning] = useState<string | null>(null);
  const action = useAction();
  const atFault = action.failure && FIELD_AT_FAULT[action.failure];

  const scrollView = useRef<ScrollView>(null);
  const nicknameTop = useRef(0);
  const show = (name: FieldName): void =>
    scrollView.current?.scrollTo({ y: name === 'code' ? 0 : nicknameTop.current });
  const showRefused = useEffectEvent(show);
  useEffect(() => {
    if (atFault) showRefused(atFault);
  }, [atFault]);

  const field = (name: FieldName): PupilForm[FieldName] => ({
    value: typed[name],
    checked,
    refusal: atFault === name ? action.problem : null,
    onChangeText(text) {
      setTyped({ ...typed, [name]: text });
      setWarning(null);
      action.clear();
    },
  });

  return {
    action,
    edited: typed.code.trim() !== '' || typed.nickname.trim() !== startingNickname,
    code: field('code'),
    nickname: {
      ...field('nickname'),
      onLayout: ({ nativeEvent }) => void (nicknameTop.current = nativeEvent.layout.y),
    },
    scroller: (view) => void (scrollView.current = view),
    problem: atFault ? null : action.problem,
    warning,
    send(work) {
      setChecked(true);
      const nickname = readNickname(typed.nickname);
      const code = withCode ? readJoinCode(typed.code) : { ok: true, value: '' };
      if (!nickname.ok || !code.ok) return show(code.ok ? 'nickname' : 'code');
      const unheard = !warning && warnOf?.(nickname.value);
      if (unheard) setWarning(unheard);
      else action.run(() => work({ nickname: nickname.value, code: code.value }));
    },
  };
}
