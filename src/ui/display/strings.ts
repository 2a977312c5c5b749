import { addStrings } from '../text/strings';

export const t = addStrings('display', {
  stars: '{{count}} of {{most}} stars',
  state: { known: 'Known', growing: 'Growing', tricky: 'Tricky', new: 'New' },
  week: {
    initials: 'MTWTFSS',
    hopped: 'Hopped this week on {{days}}',
    none: 'No hops yet this week',
  },
  map: {
    tab: '{{operation}} facts',
    row: {
      add: 'Adding {{number}}',
      sub: 'Taking away {{number}}',
      mul: '{{number}} times table',
      div: 'Dividing by {{number}}',
    },
    all: '{{state}}: all',
    rest: '{{state}}: the rest',
    answers: 'The answers run along the top.',
  },
});
