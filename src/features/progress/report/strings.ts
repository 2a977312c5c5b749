import { addStrings } from '@/ui';

export const t = addStrings('report', {
  print: 'Print',
  onePage: 'One-page report',
  booklet: 'A booklet made for {{name}}',
  letter: 'Letter home',
});
