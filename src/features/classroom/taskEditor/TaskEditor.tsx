import { useCallback, useState, type ReactNode } from 'react';
import {
  FEWEST_TASK_QUESTIONS,
  focusOn,
  isSkillId,
  localDay,
  LONGEST_TASK_TITLE,
  MOST_TASK_QUESTIONS,
  readTaskDraft,
  topicLabel,
  type Day,
  type TaskDraft,
  type TaskProblems,
} from '@/core';
import { reachAsAdult } from '@/services/accounts';
import { randomId } from '@/services/random';
import type { ClassTask } from '@/services/server';
import {
  Button,
  Column,
  DayField,
  Dialog,
  Field,
  Irreversible,
  Problem,
  RoundButton,
  Screen,
  showToast,
  Spread,
  TitleBar,
  TopicPicker,
  useAction,
  useLeaveQuestion,
  useNow,
} from '@/ui';
import { t } from '../strings';
import { AssigneePicker } from './AssigneePicker';

interface Outline {
  copy?: ClassTask;
  skillId?: string;
  pupilIds?: string[];
}

interface Props {
  classId: string;
  /** Absent for a new task, which `outline` fills in. */
  task?: ClassTask;
  outline?: Outline;
  onBack: () => void;
}

/** Until the teacher types a title, it follows the topic. */
type Form = Omit<TaskDraft, 'title'> & { title: string | null };

const LIMITS = {
  fewest: FEWEST_TASK_QUESTIONS,
  most: MOST_TASK_QUESTIONS,
  longest: LONGEST_TASK_TITLE,
};

function openingForm(task: ClassTask | undefined, today: Day, outline: Outline = {}): Form {
  const { copy, skillId, pupilIds } = outline;
  if (task) {
    const title = task.title === topicLabel(task) ? null : task.title;
    return { ...task, title, questionCount: String(task.questionCount) };
  }
  if (copy) return { ...openingForm(copy, today), dueDate: today };
  return {
    title: null,
    operation: 'add',
    level: 1,
    questionCount: '10',
    dueDate: today,
    assignees: pupilIds ?? 'all',
    ...(isSkillId(skillId) && focusOn([skillId])),
  };
}

function sentences({
  title,
  questionCount,
  dueDate,
  assignees,
}: TaskProblems): Partial<Record<keyof TaskProblems, string>> {
  return {
    title: title && t(`task.problems.title.${title}`, LIMITS),
    questionCount: questionCount && t(`task.problems.questionCount.${questionCount}`, LIMITS),
    dueDate: dueDate && t(`task.problems.dueDate.${dueDate}`),
    assignees: assignees && t(`task.problems.assignees.${assignees}`),
  };
}

export function TaskEditor({ classId, task, outline, onBack }: Props): ReactNode {
  const now = useNow(60_000);
  const today = localDay(now);
  // Fixed from the start, so that saving again after a lost reply makes no second task.
  const [{ id, createdAt }] = useState(() => task ?? { id: randomId(), createdAt: now });
  const [opening] = useState(() => openingForm(task, today, outline));
  const [form, setForm] = useState(opening);
  const [checked, setChecked] = useState(false);
  const [deleting, setDeleting] = useState(false);
  const saving = useAction();
  const { back, question } = useLeaveQuestion(form !== opening, onBack);

  const change = (changes: Partial<Form>): void => setForm({ ...form, ...changes });
  const changeDue = useCallback(
    (dueDate: Day) => setForm((latest) => ({ ...latest, dueDate })),
    [],
  );

  const title = form.title ?? topicLabel(form);
  const reading = readTaskDraft({ ...form, title }, now, task);
  const flagged = checked && !reading.ok;
  const problems = sentences(flagged ? reading.problems : {});

  function save(): void {
    setChecked(true);
    if (!reading.ok) return;
    saving.run(async () => {
      await (await reachAsAdult()).saveTask({ ...reading.value, id, classId, createdAt });
      onBack();
    });
  }

  async function erase(): Promise<void> {
    await (await reachAsAdult()).deleteTask(id);
    showToast(t('task.deleted'));
    onBack();
  }

  return (
    <Screen
      header={
        <TitleBar title={t(task ? 'task.edit' : 'detail.newTask')} onBack={back}>
          {task && (
            <RoundButton icon="trash" label={t('task.delete')} onPress={() => setDeleting(true)} />
          )}
        </TitleBar>
      }
      footer={
        <>
          <Problem text={flagged ? t('task.notSaved') : saving.problem} />
          <Button
            centered
            icon="checkmark-circle"
            label={t('task.save')}
            busy={saving.busy}
            onPress={save}
          />
        </>
      }
    >
      <Spread short>
        <Column>
          <TopicPicker topic={form} onChange={change} />
        </Column>
        <Column>
          <Field
            label={t('task.title')}
            problem={problems.title}
            value={title}
            onChangeText={(text) => change({ title: text })}
            selectTextOnFocus={form.title === null}
          />
          <Field
            inputMode="numeric"
            label={t('task.count')}
            hint={t('task.countHint', LIMITS)}
            problem={problems.questionCount}
            value={form.questionCount}
            onChangeText={(questionCount) => change({ questionCount })}
          />
          <DayField
            label={t('task.due')}
            problem={problems.dueDate}
            day={form.dueDate}
            earliest={today}
            onChange={changeDue}
          />
          <AssigneePicker
            classId={classId}
            assignees={form.assignees}
            problem={problems.assignees}
            onChange={(assignees) => change({ assignees })}
          />
        </Column>
      </Spread>
      {question}
      {deleting && (
        <Dialog title={t('task.delete')} onClose={() => setDeleting(false)}>
          <Irreversible warning={t('task.deleteWarning')} label={t('task.delete')} work={erase} />
        </Dialog>
      )}
    </Screen>
  );
}
