import { useCallback, useState, type ReactNode } from 'react';
import { localDay, readTaskDraft, topicLabel, type Day } from '@/core';
import { reachAsAdult, useAdultLive } from '@/services/accounts';
import type { ClassTask } from '@/services/server';
import {
  Button,
  Column,
  DayField,
  Dialog,
  Field,
  InfoCard,
  Irreversible,
  RoundButton,
  Screen,
  showToast,
  Spread,
  TitleBar,
  TopicPicker,
  Txt,
  useLeaveQuestion,
  useNow,
} from '@/ui';
import { AssigneePicker } from './AssigneePicker';
import { ClassPicker } from './ClassPicker';
import { t } from './strings';
import { formOf, LIMITS, newForm, problemSentences, type Outline, type TaskForm } from './taskForm';
import { useTaskSaving } from './useTaskSaving';

interface Props {
  classId: string;
  /** Absent for a new task, which `outline` fills in. */
  task?: ClassTask;
  outline?: Outline;
  onBack: () => void;
}

export function TaskEditor({ classId, task: opened, outline, onBack }: Props): ReactNode {
  const now = useNow(60_000);
  const today = localDay(now);
  const [task, setTask] = useState(opened);
  const [opening] = useState(() => (task ? formOf(task) : newForm(classId, today, outline)));
  const [form, setForm] = useState(opening);
  const [checked, setChecked] = useState(false);
  const [deleting, setDeleting] = useState(false);
  const roster = useAdultLive(form.classId, (server) => server.watchRoster(form.classId));
  const { back, question } = useLeaveQuestion(form !== opening, onBack);
  const saving = useTaskSaving(task, () => {
    if (form.classId !== classId) showToast(t('setElsewhere'));
    onBack();
  });

  const change = (changes: Partial<TaskForm>): void => setForm({ ...form, ...changes });
  const changeDue = useCallback(
    (dueDate: Day) => setForm((latest) => ({ ...latest, dueDate })),
    [],
  );

  const mode = task ? 'edit' : !opened && outline?.copy ? 'again' : 'new';
  const title = form.title ?? topicLabel(form);
  // A saved task keeps those who have left, in case they come back. A new one is not for them.
  const isHere = (pupilId: string) => roster.value?.some(({ id }) => id === pupilId) ?? true;
  const assignees =
    task || form.assignees === 'all' ? form.assignees : form.assignees.filter(isHere);
  const draft = { ...form, title, assignees };
  const reading = readTaskDraft(draft, now, task);
  const flagged = checked && !reading.ok;
  const problems = problemSentences(flagged ? reading.problems : {});

  function save(over: ClassTask | undefined): void {
    saving.dismiss();
    setTask(over);
    setChecked(true);
    const fields = readTaskDraft(draft, now, over);
    if (!fields.ok) return;
    if (over) saving.edit(over, fields.value);
    else saving.create(fields.value, form.classId);
  }

  async function erase(taskId: string): Promise<void> {
    await (await reachAsAdult()).deleteTask(taskId);
    showToast(t('deleted'));
    onBack();
  }

  return (
    <Screen
      header={
        <TitleBar title={t(`heading.${mode}`)} onBack={back}>
          {task && (
            <RoundButton icon="trash" label={t('delete')} onPress={() => setDeleting(true)} />
          )}
        </TitleBar>
      }
      problem={flagged ? t('notSaved') : saving.problem}
      footer={
        <Button
          centered
          icon="checkmark-circle"
          label={t('save')}
          busy={saving.busy}
          onPress={() => save(task)}
        />
      }
    >
      {saving.locked && <InfoCard icon="lock-closed" text={t('lockNotice')} />}
      <Spread short>
        <Column>
          <TopicPicker topic={form} onChange={change} />
        </Column>
        <Column>
          <Field
            label={t('title')}
            problem={problems.title}
            value={title}
            onChangeText={(text) => change({ title: text })}
            selectTextOnFocus={form.title === null}
          />
          <Field
            inputMode="numeric"
            label={t('count')}
            hint={t('countHint', LIMITS)}
            problem={problems.questionCount}
            value={form.questionCount}
            onChangeText={(questionCount) => change({ questionCount })}
          />
          <DayField
            label={t('due')}
            problem={problems.dueDate}
            day={form.dueDate}
            earliest={today}
            onChange={changeDue}
          />
          {mode === 'again' && (
            <ClassPicker
              classId={form.classId}
              onChange={(chosen) => change({ classId: chosen, assignees: 'all' })}
            />
          )}
          <AssigneePicker
            roster={roster}
            assignees={form.assignees}
            problem={problems.assignees}
            onChange={(chosen) => change({ assignees: chosen })}
          />
        </Column>
      </Spread>
      {question}
      {saving.refusal && (
        <Dialog title={t(`refused.${saving.refusal}.title`)} onClose={saving.dismiss}>
          <Txt>{t(`refused.${saving.refusal}.detail`)}</Txt>
          <Button icon="add" label={t('refused.asNew')} onPress={() => save(undefined)} />
          <Button hue="white" label={t('refused.stay')} onPress={saving.dismiss} />
        </Dialog>
      )}
      {task && deleting && (
        <Dialog title={t('delete')} onClose={() => setDeleting(false)}>
          <Irreversible
            warning={t('deleteWarning')}
            label={t('delete')}
            work={() => erase(task.id)}
          />
        </Dialog>
      )}
    </Screen>
  );
}
