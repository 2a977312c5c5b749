import { addStrings } from '@/ui';

export const t = addStrings('classMenu', {
  code: {
    days_one: 'Works for 1 more day',
    days_other: 'Works for {{count}} more days',
    hours_one: 'Works for 1 more hour',
    hours_other: 'Works for {{count}} more hours',
    minutes_one: 'Works for 1 more minute',
    minutes_other: 'Works for {{count}} more minutes',
    renewTitle: 'Replace the code?',
    renewDetail:
      '{{code}} will stop working, also on any letters that went home. Pupils who have joined stay in the class.',
    renew: 'Replace the code',
    endDetail:
      'Nobody can join, and no parent can ask for a link, until you make a new code. Pupils who have joined stay in the class.',
    keep: 'Keep the code',
  },
  ticks: {
    label: 'Pupils',
    all: 'Tick everyone',
    none: 'Untick everyone',
    nobody: 'Tick at least one pupil.',
  },
  start: {
    title: 'Set starting points',
    detail: 'Tick the pupils who should begin their Daily hop at the same skill.',
    next: 'Choose the skill',
    unset: 'Not chosen yet',
    saved_one: '1 pupil now hops from “{{skill}}”.',
    saved_other: '{{count}} pupils now hop from “{{skill}}”.',
  },
  move: {
    title: 'Move pupils',
    detail: 'They keep their games, stars and parent, and get the tasks of their new class.',
    onlyClass: 'This is your only class. Make another with New class, and then move pupils to it.',
    to: 'To which class?',
    who: 'Who moves?',
    noClass: 'Choose the class that they move to.',
    clash: '{{name}} already has {{names}}. Rename them in their report, or untick them.',
    full: '{{name}} has room for {{room}} more.',
    submit_zero: 'Move pupils',
    submit_one: 'Move 1 pupil',
    submit_other: 'Move {{count}} pupils',
    done_one: '1 pupil is now in {{name}}.',
    done_other: '{{count}} pupils are now in {{name}}.',
  },
  takeOff: {
    title: 'Take class off this device',
    detail_one:
      'Its 1 profile leaves this device once its games are sent. The pupil stays in the class.',
    detail_other:
      'Its {{count}} profiles leave this device once their games are sent. The pupils stay in the class.',
    refused_one: '1 game that could not be sent will be lost.',
    refused_other: '{{count}} games that could not be sent will be lost.',
    submit: 'Take off this device',
    done: '{{name}} is off this device.',
  },
});
