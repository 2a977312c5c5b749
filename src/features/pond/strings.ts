import { addStrings } from '@/ui';

export const t = addStrings('pond', {
  title: 'My pond',
  stars_one: '{{count}} star',
  stars_other: '{{count}} stars',
  frog: { yours: 'Your frog', here: 'Your frog is here', friends: 'Friends: {{friends}}' },
  fix_one: 'Fix {{count}} tricky fact',
  fix_other: 'Fix {{count}} tricky facts',
  fixShort: 'Fix {{count}}',
  stretch: {
    all: 'The six stretches',
    passed: '{{passed}} of {{pads}} passed',
    waiting: 'Pass every pad to meet the {{friend}}',
    come: 'The {{friend}} is your friend!',
  },
  pad: {
    fact_one: '{{count}} fact to the next star',
    fact_other: '{{count}} facts to the next star',
    method_one: '{{count}} right answer to the next star',
    method_other: '{{count}} right answers to the next star',
    full: 'You have all three stars!',
    sample: 'Questions like',
    lastTen: 'Your last ten answers',
    score: '{{right}} of {{answered}} right',
    untried: 'None yet',
    practise: 'Practise this',
    hop: 'Hop on from here',
  },
  wardrobe: {
    title: 'Dress up',
    takeOff: 'Tap yours again to take it off.',
    locked_one: '{{outfit}}, opens at {{count}} star',
    locked_other: '{{outfit}}, opens at {{count}} stars',
    next_one: '{{count}} more star opens the next one.',
    next_other: '{{count}} more stars open the next one.',
    all: 'You have opened them all!',
  },
  start: {
    title: 'Where shall we start?',
    hint: 'Pick a sum that you can nearly do',
  },
});
