// What families read, in the app and on the web. It says what docs/privacy.md does, so change both.

/** Whoever runs this copy of Tallyhop. Both are settings, which a build may lack. */
export interface Operator {
  name?: string;
  email?: string;
}

export interface PolicySection {
  id: 'promise' | 'children' | 'adults' | 'readers' | 'account' | 'pupils' | 'contact';
  title: string;
  paragraphs: string[];
}

const SECTIONS: PolicySection[] = [
  {
    id: 'promise',
    title: 'In short',
    paragraphs: [
      'Tallyhop keeps only what it needs to choose a child’s questions and to show their progress. It has no ads, analytics, purchases or chat, and nothing is sold.',
      'It never asks for the camera, the microphone or your location. What is kept online is held by Google’s Firebase, and is encrypted on its way there.',
    ],
  },
  {
    id: 'children',
    title: 'What is kept about a child',
    paragraphs: [
      'Their nickname, picture, outfit and starting point, their games with each answer and its time, and the facts, badges and rank that they have earned.',
      'This stays on the device until the child joins a class or a parent adds them. Then it is also kept online, with their class, parent, task results, challenges and when they last played.',
      'From a pasted class list only nicknames are sent, with at most three letters of a surname where two children share a name.',
    ],
  },
  {
    id: 'adults',
    title: 'What is kept about you',
    paragraphs: [
      'If you sign in: the name, e-mail address and picture address of your Google account, whether you are a teacher or a parent, and your classes, tasks and link requests.',
      'On the device alone: its settings, a scrambled form of the PIN and which account set it, your last 10 booklets, and the last 30 errors, without names. The year of birth that you may be asked for is not kept.',
      'To stop guessing, wrong class codes are kept for about an hour, under a scrambled form of the network’s address.',
    ],
  },
  {
    id: 'readers',
    title: 'Who sees it',
    paragraphs: [
      'A child’s work is seen by the child, their parent and the teacher of their current class. Profiles have no password, so whoever holds a device can open those on it.',
      'Classmates see a child’s nickname and picture while the child has Tallyhop open. After a challenge, both children and their adults can see both nicknames, pictures, outfits and scores.',
      'When a child leaves a class, the teacher’s access ends at once. For 30 days, a teacher can bring back a pupil whom they took out.',
    ],
  },
  {
    id: 'account',
    title: 'Deleting your account',
    paragraphs: [
      'Open Tallyhop, in the app or in a browser, and sign in as a teacher or parent. Open Settings, choose “Delete account”, and hold the button.',
      'That erases at once your account, your link requests, your classes with their tasks and results, and your children’s profiles with all their games. It can’t be undone. Your Google account is not affected.',
      'Pupils whom you taught keep their own history. You are offered the choice of deleting those who would have no adult left.',
    ],
  },
  {
    id: 'pupils',
    title: 'Deleting a child’s profile',
    paragraphs: [
      'A parent can delete their child from the menu on the child’s report. If no parent is linked, the teacher can. A child is erased online after 12 months with neither, and without a game.',
      'All that remains online is a random id, which tells other devices that the profile has gone. A classmate’s device may still list the nickname among its last 15 challenges.',
      'A profile that was only ever on the device is removed in Settings, and erased once Tallyhop has been opened there on 30 more days. If you are signed in, you can erase it at once.',
    ],
  },
];

export function privacyPolicy({ name, email }: Operator): PolicySection[] {
  const paragraphs = [
    `This copy of Tallyhop is run by ${name || 'whoever gave it to you'}.`,
    `To see, correct or delete what is kept about you or your child, or if you can no longer sign in, ${email ? `write to ${email}` : 'ask them'}.`,
  ];
  return [...SECTIONS, { id: 'contact', title: 'Who to ask', paragraphs }];
}
