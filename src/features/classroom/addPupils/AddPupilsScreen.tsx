import { useRef, useState, type ReactNode } from 'react';
import { Keyboard, type ScrollView } from 'react-native';
import { LONGEST_ROSTER, MOST_CLASS_PUPILS, type RosterDraft } from '@/core';
import { useAdultLive } from '@/services/accounts';
import { once, useLive } from '@/services/server';
import { Button, Field, Screen, SparePond, TitleBar, useLeaveQuestion, Waiting } from '@/ui';
import { CheckNames } from './CheckNames';
import { t } from './strings';

interface Props {
  classId: string;
  onBack: () => void;
}

const LIMITS = { most: MOST_CLASS_PUPILS, longest: LONGEST_ROSTER.toLocaleString('en') };

export function AddPupilsScreen({ classId, onBack }: Props): ReactNode {
  const [typed, setTyped] = useState('');
  // The teacher's corrections last until the list itself is changed.
  const [corrected, setCorrected] = useState<RosterDraft[] | null>(null);
  const [checking, setChecking] = useState(false);
  const scroller = useRef<ScrollView>(null);
  const { back, question } = useLeaveQuestion(typed.trim() !== '', onBack);
  const roster = useAdultLive(classId, (server) => server.watchRoster(classId));
  const removed = useAdultLive(classId, (server) => once(server.call('listRemoved', { classId })));
  const reader = useLive('reader', async () => once(import('@/core/roster/read')));
  const taken = roster.value?.map((pupil) => pupil.nickname);
  const reading = checking && taken && !corrected ? reader.value?.readRoster(typed, taken) : null;
  const drafts = reading?.ok ? reading.value : corrected;
  const refusal = reading?.ok === false ? reading.reason : null;

  function check(): void {
    Keyboard.dismiss();
    setChecking(true);
    // A refusal stands under the field.
    requestAnimationFrame(() => scroller.current?.scrollToEnd());
  }

  if (checking && drafts && taken && removed.value) {
    return (
      <CheckNames
        classId={classId}
        drafts={drafts}
        taken={taken}
        removed={removed.value}
        onChange={setCorrected}
        onBack={() => setChecking(false)}
        onDone={onBack}
      />
    );
  }
  return (
    <Screen
      column
      scroller={scroller}
      header={<TitleBar title={t('title')} onBack={back} />}
      footer={<Button icon="arrow-forward" label={t('check.title')} onPress={check} />}
    >
      <Field
        multiline
        autoCapitalize="words"
        label={t('list.label')}
        hint={t('list.hint')}
        problem={refusal && t(`refused.${refusal}`, LIMITS)}
        value={typed}
        onChangeText={(text) => {
          setTyped(text);
          setChecking(false);
          setCorrected(null);
        }}
      />
      {checking && !refusal ? <Waiting on={[roster, removed, reader]} /> : <SparePond />}
      {question}
    </Screen>
  );
}
