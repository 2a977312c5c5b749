import { addStrings } from '@/ui';

export const t = addStrings('family', {
  title: 'Your children',
  add: 'Add a child',
  addSubmit: 'Add child',
  none: 'No children yet',
  noneDetail: 'Add a child, and their progress shows here as they play.',
  inClass: 'In a class',
  lastPlayed: 'Last active: {{day}}',
  playAs: 'Play as {{name}}',
  report: 'Report',
  reportOf: 'Report for {{name}}',
  joinWith: 'Join a class with {{name}}',
  deviceOnly: {
    title: 'Only on this device',
    detail: 'Add {{name}} to your family to follow their progress and keep their games safe.',
    adopt: 'Add to family',
    adoptName: 'Add {{name}} to your family',
  },
  join: {
    title: 'Join a class',
    about: 'The teacher will see this child’s nickname, games and progress.',
    moving: 'This child is in a class already, and will leave it for the new one.',
    submit: 'Join class',
    joined: '{{name}} has joined the class.',
    taken:
      'Someone in this class has that nickname. Add a letter or, if that is your child, ask the teacher to link you.',
  },
  link: {
    title: 'Link with school',
    detail: 'For a child who already plays in class',
    about:
      'Enter the class code and the nickname that your child uses in class. You can follow their progress once the teacher approves.',
    ask: 'Ask the teacher to link us',
    sent: 'Your request is with the teacher.',
    pending: 'Waiting for the teacher to approve your link with {{name}}.',
    approved: 'The teacher has approved your link with {{name}}.',
    declined: 'The teacher has declined your link with {{name}}.',
    withdraw: 'Withdraw',
    dismiss: 'Dismiss',
  },
});
