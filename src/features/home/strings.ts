import { addStrings } from '@/ui';

export const t = addStrings('home', {
  tabs: { play: 'Play', tasks: 'Tasks', challenge: 'Challenge', me: 'Me' },
  best: 'Best {{best}}',
  bestSpoken: 'Best streak {{best}}',
  switchPlayer: 'Switch player',
  pick: 'Pick your practice',
  catchUp_one: '{{count}} task to catch up',
  catchUp_other: '{{count}} tasks to catch up',
  tasksDue_one: '{{count}} task due',
  tasksDue_other: '{{count}} tasks due',
  pond: 'My pond',
  tricky_one: '{{count}} tricky fact to fix',
  tricky_other: '{{count}} tricky facts to fix',
  hop: {
    title: 'Daily hop',
    first: 'Questions picked just for you',
    done: 'Today’s hop is done!',
    another: 'One more? {{skill}}',
    back: { title: 'Take a step back?', why: 'Warm up in {{stretch}}' },
    ahead: { title: 'Too easy? Leap ahead!', why: 'Hop on to {{stretch}}' },
  },
  upNext: {
    title: 'Up next',
    carryOn: 'Carry on',
    resume: 'You were on question {{number}}',
    task: 'Your task · {{due}}',
  },
  noClass: {
    tasks: 'Tasks come from your teacher',
    challenge: 'Race your classmates',
    detail: 'Ask your teacher for the class code. Your games and badges come with you.',
    join: 'Join a class',
  },
});
