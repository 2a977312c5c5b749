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
  pages: '{{count}} pages',
  preview: 'Booklet preview',
  print: 'Print',
  share: 'Share',
  failed: {
    print: "The booklet couldn't be printed. Try again.",
    share: "The booklet couldn't be shared. Try again.",
  },
});
