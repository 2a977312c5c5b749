import { addStrings } from '@/ui';

export const t = addStrings('app', {
  crashed: 'Oops, we slipped',
  crashedDetail: 'Something went wrong. Your saved games are safe.',
  elsewhere: 'Tallyhop is open in another tab',
  elsewhereDetail: 'Carry on there, or reload this page to play here instead.',
  notSaving: "This device can't save just now, and may be full. Tallyhop will keep trying.",
});
