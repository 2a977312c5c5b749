import { addStrings } from '@/ui';

export const t = addStrings('paper', {
  report: 'Report',
  reportFor: 'Report for {{name}}',
  reports: 'Reports',
  letters: 'Letters home',
  letterFor: 'Letter for {{name}}',
  noPupils: 'No pupils yet',
  noPupilsDetail: 'Add pupils to the class, and each gets a page here.',
  counting: 'Still counting',
  uncounted: 'Still counting the games of {{names}}. Their pages follow when that is done.',
  linked: 'Every family is linked',
  linkedDetail:
    'Nobody needs a letter. Each parent can already follow their child, and play at home.',
  skipped_one: '1 pupil is linked to a parent already, and needs no letter.',
  skipped_other: '{{count}} pupils are linked to a parent already, and need no letter.',
  noCode: 'The letter needs a class code',
  noCodeDetail: 'Parents type it in to find their child. Make one, and the letter appears.',
});
