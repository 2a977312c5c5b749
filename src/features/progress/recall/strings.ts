import { addStrings } from '@/ui';

export const t = addStrings('recall', {
  known_one: '{{count}} fact known',
  known_other: '{{count}} facts known',
  outOf: 'of {{count}}',
  place: '{{stretch}} · pad\u00A0{{place}}\u00A0of\u00A0{{pads}}',
  map: {
    title: 'Fact map',
    known: '{{known}} of these {{all}} known: quick on two different days.',
    tricky: 'Tricky facts:',
    more: '{{facts}} and {{count}} more',
  },
  help: {
    title: 'How a grown-up can help',
    first: 'Sit with {{name}} for a first Daily hop. It takes a few minutes.',
    and: '{{most}} and {{last}}',
    tricky_one: 'Go over {{facts}} with {{name}}, who has been getting it wrong.',
    tricky_other: 'Go over {{facts}} with {{name}}, who has been getting them wrong.',
    slow_one: 'Ask {{name}} {{facts}} now and then: the answer is right, but still takes a while.',
    slow_other:
      'Ask {{name}} {{facts}} now and then: the answers are right, but still take a while.',
    method:
      'Work through a few like {{sample}} with {{name}}, who got {{right}} of the last {{of}} right.',
    next: '{{name}} is not stuck on anything, so try a few like {{sample}} together.',
    done: '{{name}} has reached the end of the path, and a Daily hop will keep it all fresh.',
  },
  start: {
    title: 'Starting point',
    set: 'Set the starting point',
    of: 'Starting point for {{name}}',
    unset: 'Not chosen yet',
    detail:
      'The Daily hop takes {{name}} on from this skill, skipping any that are passed. No stars are lost.',
    heading: 'Daily hop',
    saved: '{{name}} now hops from “{{skill}}”.',
  },
});
