import { addStrings } from '@/ui';

export const t = addStrings('tasks', {
  title: 'Your tasks',
  start: 'Start {{title}}',
  carryOn: 'Carry on',
  carryOnWith: 'Carry on with {{title}}',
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
