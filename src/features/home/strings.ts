import { addStrings } from '@/ui';

export const t = addStrings('home', {
  tabs: { play: 'Play', tasks: 'Tasks', challenge: 'Challenge', me: 'Me' },
  best: 'Best {{best}}',
  bestSpoken: 'Best streak {{best}}',
  switchPlayer: 'Switch player',
  pick: 'Pick your practice',
  tasksDue_one: '{{count}} task due',
  tasksDue_other: '{{count}} tasks due',
  tricky: 'Tricky facts',
  noTricky: 'No tricky facts. Any that you miss will wait for you here.',
  upNext: {
    title: 'Up next',
    carryOn: 'Carry on',
    resume: 'You were on question {{number}}',
    task: 'Your task · {{due}}',
    hop: 'Daily hop',
  },
  noClass: {
    tasks: 'Tasks come from your teacher',
    challenge: 'Race your classmates',
    detail: 'Ask your teacher for the class code. Your games and badges come with you.',
    join: 'Join a class',
  },
});
