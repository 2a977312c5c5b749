import { useRef, useState, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';
import { readRoster, type RosterProblem, type RosterReading } from '@/core';
import { nicknameProblemText } from '@/features/profiles';
import { callAsAdult, useAdultLive } from '@/services/accounts';
import { randomId } from '@/services/random';
import { Button, Field, Problem, Screen, TitleBar, useAction, useLeaveQuestion } from '@/ui';
import { t } from './strings';

const MOST_LINES_NAMED = 6;
const LONGEST_QUOTE = 24;

function lineText({ line, text, reason }: RosterProblem): string {
  const ofTheList =
    reason === 'heading' || reason === 'repeated' || reason === 'taken' || reason === 'overLimit';
  const quote = [...text].slice(0, LONGEST_QUOTE).join('');
  return t('add.line', {
    line,
    text: quote === text ? text : `${quote}…`,
    problem: ofTheList ? t(`add.${reason}`) : nicknameProblemText(reason),
  });
}

function problemText(reading: RosterReading): string | null {
  if (reading.ok) return null;
  if (reading.reason !== 'badLines') return t(`add.${reading.reason}`);
  const count = reading.problems.length - MOST_LINES_NAMED;
  const named = reading.problems.slice(0, MOST_LINES_NAMED).map(lineText);
  return [...named, ...(count > 0 ? [t('add.moreLines', { count })] : [])].join('\n');
}

export function AddPupilsScreen({
  classId,
  onBack,
}: {
  classId: string;
  onBack: () => void;
}): ReactNode {
  const [typed, setTyped] = useState('');
  const [checked, setChecked] = useState(false);
  const [requestId, setRequestId] = useState(randomId);
  const scroller = useRef<ScrollView>(null);
  const action = useAction();
  const { back, question } = useLeaveQuestion(typed.trim() !== '', onBack);
  const roster = useAdultLive(classId, (server) => server.watchRoster(classId)).value ?? [];
  const reading = readRoster(
    typed,
    roster.map((pupil) => pupil.nickname),
  );

  function add(): void {
    setChecked(true);
    if (reading.ok)
      action.run(() =>
        callAsAdult('addPupils', { requestId, classId, nicknames: reading.value }).then(onBack),
      );
    else requestAnimationFrame(() => scroller.current?.scrollToEnd());
  }

  return (
    <Screen
      column
      scroller={scroller}
      header={<TitleBar title={t('detail.addPupils')} onBack={back} />}
      footer={
        <>
          <Problem text={reading.ok ? action.problem : null} />
          <Button
            icon="person-add"
            label={t('add.submit', { count: reading.ok ? reading.value.length : 0 })}
            busy={action.busy}
            onPress={add}
          />
        </>
      }
    >
      <Field
        multiline
        autoCapitalize="words"
        label={t('add.label')}
        hint={t('add.hint')}
        // While they are being added, the live roster would call each of these names taken.
        problem={checked && !action.busy ? problemText(reading) : null}
        value={typed}
        onChangeText={(text) => {
          setTyped(text);
          setRequestId(randomId());
        }}
      />
      {question}
    </Screen>
  );
}
