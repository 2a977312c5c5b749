import { addStrings } from '@/ui';

export const t = addStrings('needs', {
  none: 'Nothing to show yet',
  noneDetail: 'Once your pupils have played, you will see here who needs help, and with what.',
  uncounted: 'Still counting the games of {{names}}. They are left out here until that is done.',
  more: 'Show {{count}} more',
  stuck: {
    title: 'Stuck on the same skill',
    none: 'No two pupils are stuck on the same skill.',
    task: 'Set a task',
    taskOn: 'Set a task on {{skill}}',
    booklet: 'Booklet',
    bookletOn: 'Make a booklet on {{skill}}',
  },
  word: {
    title: 'May need a word',
    none: 'Nobody stands out just now.',
    accuracy: '{{percent}}% right in the last 7 days',
    tasks: 'Missed {{count}} recent tasks',
    stuck: 'Stuck on “{{skill}}”',
    away: 'Has not played for {{count}} days',
    unplayed: 'Has not played yet',
    slow: 'Right but slow at “{{skill}}”',
  },
  hops: {
    title: 'Hopped today',
    done: 'Hopped:',
    notYet: 'Not yet:',
  },
  map: {
    title: 'What the class knows',
    known: 'Most know it',
    growing: 'Growing',
    tricky: 'Tricky for many',
    new: 'Not met',
    trickyFor_one: 'is tricky for {{count}} pupil',
    trickyFor_other: 'is tricky for {{count}} pupils',
  },
});
