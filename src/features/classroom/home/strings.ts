import { addStrings } from '@/ui';

export const t = addStrings('teacherHome', {
  title: 'Your classes',
  newClass: 'New class',
  create: 'Create class',
  none: 'No classes yet',
  noneDetail: 'Make a class, and you get a code for your pupils to join with.',
  family: 'Your children',
  familyDetail: 'Follow your own children’s progress',
  noCode: 'No code',
  noPupils: 'Open the class to add your pupils, or to show them its code.',
  notLoaded: 'Today has not loaded. Open the class to try again.',
  played: 'Played today',
  playedSpoken: '{{part}} of {{whole}} played today',
  done: '{{part}} of {{whole}} done',
  noTask: 'No task is open',
  noTaskDetail: 'Open the class to set one.',
  requests_one: '1 parent is waiting',
  requests_other: '{{count}} parents are waiting',
});
