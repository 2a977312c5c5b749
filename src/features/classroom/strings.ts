import { addStrings } from '@/ui';

export const t = addStrings('classroom', {
  pupils_one: '{{count}} pupil',
  pupils_other: '{{count}} pupils',
  name: {
    label: 'Class name',
    empty: 'Give the class a name.',
    tooLong: 'Use {{most}} characters at most.',
  },
  code: {
    title: 'Class code',
    spoken: 'Class code {{letters}}',
    none: 'No code',
    expired: 'The code has expired. Make a new one so that pupils can join.',
    ended: 'Nobody can join until you make a new code.',
    show: 'Show',
    renew: 'New code',
    end: 'End the code',
    board: 'Open Tallyhop, tap “I’m a pupil” and type this code.',
  },
  detail: {
    title: 'Class',
    addPupils: 'Add pupils',
    worksheets: 'Worksheets',
    newTask: 'New task',
    more: 'More',
    rename: 'Rename class',
    addToDevice: 'Add class to this device',
    addDetail:
      'Each pupil gets a profile on this device, and can play here with or without the internet.',
    delete: 'Delete class',
    offline: "You're offline. This may be out of date.",
    overview: 'Class',
    needs: 'Needs',
    hopped: '{{count}} hopped today',
    paper: 'Print',
    reports: 'A report for each pupil',
    letters: 'Letters home',
  },
  roster: {
    title: 'Pupils',
    pupil: 'Pupil',
    rank: 'Rank',
    accuracy: 'Accuracy',
    lastActive: 'Last active',
    notSet: 'Not set',
    none: 'No pupils yet',
    noneDetail: 'Show the class code on the board, or add pupils from a list.',
  },
  request: {
    text: '{{parent}} asks to follow {{name}} as their parent.',
    merge:
      'Their child plays at home as {{home}}. Approving makes the two one pupil, with all the games of both, for good.',
    second:
      '{{name}} is linked to another parent account, and can have only one. Decline this, or first undo that link in the pupil’s report.',
    several_one: 'A parent asks to follow their child:',
    several_other: '{{count}} parents ask to follow their children:',
    pair: '{{parent}}, for {{name}}',
    approveAll: 'Approve all',
    singly: 'One by one',
    someone: 'A parent',
    approve: 'Approve',
    decline: 'Decline',
  },
  deleteClass: {
    label: 'Delete class',
    warning:
      'This deletes the class, its tasks and their results. You lose its pupils’ reports, and their profiles leave the devices that you put them on. Leaving a class deletes none of their games. It can’t be undone.',
    done: '{{name}} is deleted.',
  },
});
