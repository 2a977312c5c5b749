import { addStrings } from '@/ui';

export const t = addStrings('worksheets', {
  title: 'Worksheets',
  about: 'A booklet is 10 sheets of 20 questions.',
  invitation: 'Print a practice booklet',
  titleField: 'Title',
  usualTitle: {
    add: 'Addition practice',
    sub: 'Subtraction practice',
    mul: 'Multiplication practice',
    div: 'Division practice',
    mixed: 'Mixed practice',
  },
  titleProblem: { empty: 'Give the booklet a title.', tooLong: 'Use {{most}} characters at most.' },
  key: 'Answer key',
  keyDetail: 'On pages of its own, at the back',
  generate: 'Generate booklet',
  recent: 'Recent booklets',
  withKey: 'with\u00A0key',
  forOne: 'Practice for {{name}}',
  forGroup: 'Group practice',
  pages_one: '{{count}} page',
  pages_other: '{{count}} pages',
  preview: { booklet: 'Booklet preview', report: 'Report preview', letter: 'Letter preview' },
  firstPages: 'The first pages',
  kind: { booklet: 'booklet', report: 'report', letter: 'letter' },
  print: 'Print',
  share: 'Share',
  failed: {
    print: "The {{kind}} couldn't be printed. Try again.",
    share: "The {{kind}} couldn't be shared. Try again.",
  },
});
