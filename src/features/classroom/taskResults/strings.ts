import { addStrings } from '@/ui';

export const t = addStrings('taskResults', {
  tasks: 'Tasks',
  none: 'No tasks yet. Set one, and you will see here who has done it.',
  all: 'Show all tasks',
  fewer: 'Show fewer tasks',
  edit: { label: 'Edit', spoken: 'Edit {{title}}' },
  again: { label: 'Set again', spoken: 'Set again: {{title}}' },
  finished: 'Finished {{title}}',
  selected_one: 'for 1 pupil',
  selected_other: 'for {{count}} pupils',
  nobody: 'Nobody in the class has this task',
  mostMissed: 'Missed most in {{title}}',
  missedBy_one: '1 pupil',
  missedBy_other: '{{count}} pupils',
});
