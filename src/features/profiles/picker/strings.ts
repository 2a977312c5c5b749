import { addStrings } from '@/ui';

export const t = addStrings('picker', {
  unnamed: 'Class',
  classless: 'Not in a class',
});
