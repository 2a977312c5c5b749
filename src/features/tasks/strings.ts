import { addStrings } from '@/ui';

export const t = addStrings('tasks', {
  title: 'Your tasks',
  start: { label: 'Start', spoken: 'Start {{title}}' },
  carryOn: { label: 'Carry on', spoken: 'Carry on with {{title}}' },
  again: { label: 'Practise again', spoken: 'Practise again: {{title}}' },
  changed: 'Your teacher changed this task, so it starts afresh.',
  older: 'Show older tasks',
  none: 'No tasks right now',
  noneDetail: 'When your teacher sets one, it will be here.',
  offline: "You're offline. New tasks will arrive when you are back online.",
  due: {
    today: 'Due today',
    tomorrow: 'Due tomorrow',
    yesterday: 'Was due yesterday',
    later: 'Due {{day}}',
    earlier: 'Was due {{day}}',
  },
  state: { assigned: 'Assigned', done: 'Done', late: 'Late', missed: 'Missed' },
});
