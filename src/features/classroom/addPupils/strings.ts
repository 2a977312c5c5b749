import { addStrings } from '@/ui';

export const t = addStrings('addPupils', {
  title: 'Add pupils',
  list: {
    label: 'First names or nicknames',
    hint: 'Type one on each line, or paste your register as it is. Surnames are never saved.',
  },
  refused: {
    empty: 'Type or paste at least one name.',
    tooLong: 'That is more than {{longest}} characters. Paste just the names of one class.',
    tooMany: 'That is more than a class. Paste {{most}} names at most.',
    noFirstNames: 'There are no first names in this list. Paste the column that has them.',
    sideBySide: 'Two columns of names have the same heading. Paste one of them at a time.',
    needsHeading:
      'Which of these are the first names? Put headings such as “First name” and “Surname” on top, or paste the first names alone.',
  },
  check: {
    title: 'Check the names',
    detail: 'Only these nicknames are saved. Tap one to change it.',
    nickname: 'Nickname for {{text}}',
    leaveOut: 'Leave out {{text}}',
    change: '{{text}}: {{state}}. Change',
    isThisOne: 'This is {{name}}',
    toList: 'Back to the list',
    submit_zero: 'Done',
    submit_one: 'Add 1 pupil',
    submit_other: 'Add {{count}} pupils',
    toFix_one: 'Change or leave out the 1 name that is marked.',
    toFix_other: 'Change or leave out the {{count}} names that are marked.',
    nobodyNew: 'There is nobody more to add.',
    added_one: '1 pupil is added.',
    added_other: '{{count}} pupils are added.',
  },
  state: {
    heading: 'Heading',
    notAName: 'Not a name',
    leftOut: 'Left out',
    present: 'In the class',
  },
  problem: {
    repeated: 'This is in the list twice. Add a letter to tell them apart, or leave one out.',
    overLimit: 'A class takes {{most}} pupils at most.',
    oneOrTwo: 'One child or more? Type the first name, or go back and give each a line.',
    whichOne: 'The class has a {{name}} already. Which of these is that pupil?',
  },
  returning: {
    label: 'Bring {{name}} back',
    on: 'Removed lately. Comes back with all their games.',
    off: 'A new pupil is made instead.',
  },
});
