import { addStrings } from '@/ui';

export const t = addStrings('account', {
  players: 'Go to the players',
  check: {
    title: 'Grown-ups only',
    askPin: 'Enter your PIN',
    askYear: 'What year were you born?',
    yearNote: 'Ask a grown-up to answer. The year is not kept.',
    wrongPin: "That isn't the PIN. Try again.",
    wrongYear: 'Please ask a grown-up to help with this.',
    locked: 'Too many tries. Wait {{seconds}} s, then try again.',
    forgot: 'Forgot the PIN?',
    digits: '{{count}} of 4 digits entered',
  },
  pin: {
    title: 'Your PIN',
    choose: 'Choose a 4-digit PIN',
    repeat: 'Enter the same PIN again',
    why: 'It keeps children out of the grown-ups’ screens on this device.',
    mismatch: "The two PINs didn't match. Choose one again.",
    keep: 'Keep the current PIN',
  },
  lost: {
    title: 'This device needs a new PIN',
    detail:
      'The saved PIN can’t be read. Sign in with the account that set it, then choose a new one.',
    signIn: 'Sign in with Google',
  },
  role: {
    title: 'Teacher or parent?',
    welcome: 'Welcome to Tallyhop',
    teacher: "I'm a teacher",
    teacherDetail:
      'Make classes, set tasks and see who needs help. You can add your own children too.',
    parent: "I'm a parent",
    parentDetail: 'Add your children, follow their progress and print booklets.',
  },
});
