import { addStrings } from '@/ui';

export const t = addStrings('taskEditor', {
  heading: { new: 'New task', edit: 'Edit task', again: 'Set again' },
  title: 'Title',
  count: 'Number of questions',
  countHint: 'From {{fewest}} to {{most}}',
  due: 'Due date',
  whichClass: 'Which class?',
  who: 'Who is it for?',
  all: 'All pupils',
  selected: 'Selected pupils',
  noPupils: 'No pupils yet',
  save: 'Save task',
  notSaved: 'Not saved yet. Check the marked fields.',
  setElsewhere: 'The task is set for the class that you chose.',
  lockNotice: 'This task has results. A different topic or length will be set as a new task.',
  refused: {
    locked: {
      title: 'This task has results',
      detail:
        'A pupil has finished it, so its topic and length stay as they are. You can set your changes as a new task beside it.',
    },
    deleted: {
      title: 'This task was deleted',
      detail:
        'It was deleted on another device, so it can’t be saved. You can set what you have here as a new task.',
    },
    asNew: 'Set as a new task',
    stay: 'Keep editing',
  },
  delete: 'Delete task',
  deleted: 'The task is deleted.',
  deleteWarning:
    'This deletes the task and its results. Games already played stay in each pupil’s history. It can’t be undone.',
  problems: {
    title: { empty: 'Give the task a title.', tooLong: 'Use {{longest}} characters at most.' },
    questionCount: {
      empty: 'Type a number from {{fewest}} to {{most}}.',
      notWhole: 'Use a whole number from {{fewest}} to {{most}}.',
      tooFew: 'A task needs at least {{fewest}} questions.',
      tooMany: 'A task can have {{most}} questions at most.',
    },
    dueDate: { notADate: 'Pick a due date.', past: 'Pick today or a later day.' },
    assignees: { nobody: 'Select at least one pupil.' },
  },
});
