import { addStrings } from '@/ui';

export const t = addStrings('profiles', {
  welcome: {
    name: 'Tallyhop',
    tagline: 'Maths practice, one hop at a time',
    pupil: "I'm a pupil",
    adult: "I'm a teacher/parent",
    home: 'Practise at home',
  },
  picker: {
    title: 'Who is playing?',
    add: 'Add a player',
    grownUps: 'Grown-ups',
    unopened_one: 'One player can’t be opened. Ask a grown-up to look in Settings.',
    unopened_other: '{{count}} players can’t be opened. Ask a grown-up to look in Settings.',
    holdHint: 'A grown-up can press and hold to remove this profile',
  },
  form: {
    newPlayer: 'New player',
    join: 'Join your class',
    code: 'Class code',
    codeHint: 'The teacher has this: 6 letters and numbers.',
    nickname: 'First name or nickname',
    avatar: 'Pick a picture',
    go: "Let's go",
    sibling:
      'You already have a child called {{name}}. If this is another child, a different name will tell them apart.',
    anyway: 'Add anyway',
    twin: '{{name}} is here already, with that picture. For another {{name}}, pick a different picture.',
  },
  nickname: {
    empty: 'Type a first name or a nickname.',
    tooShort: 'Use at least 2 letters.',
    tooLong: 'Use 16 letters at most.',
    notLetters: 'Use letters only, with no numbers or symbols.',
    strayPunctuation: 'A hyphen or apostrophe needs a letter on each side.',
  },
  code: {
    empty: 'Type the class code from your teacher.',
    wrongLength: 'A class code has 6 letters and numbers.',
    lookAlike: 'Code not found, ask your teacher. Codes never have 0, O, 1, I or L.',
    badCharacter: 'Code not found, ask your teacher. Codes have only letters and numbers.',
  },
  remove: {
    title: 'Remove a profile',
    takeOff: 'Take off this device',
    takeOffDetail:
      'Games, badges and rank are kept safe online. A teacher or parent can add {{name}} to a device again.',
    takeOffUnknown:
      'This device is no longer signed in as {{name}}. Only their teacher or parent can add the profile again.',
    takeOffOrphan:
      '{{name}} has no teacher or parent on Tallyhop, so nobody could add this profile to a device again. Join a class first to keep it within reach.',
    unsent_one:
      '{{count}} game has not been sent yet. Connect to the internet first, so that it is not lost.',
    unsent_other:
      '{{count}} games have not been sent yet. Connect to the internet first, so that they are not lost.',
    refused_one: '{{count}} game could not be stored online, and will be lost.',
    refused_other: '{{count}} games could not be stored online, and will be lost.',
    delete: 'Delete profile and all games',
    deleteDetail: 'This deletes every game, badge and statistic of {{name}}. It can’t be undone.',
    classLoses_one: 'Their class loses {{names}} too, with all their work and task results.',
    classLoses_other: 'Their classes lose {{names}} too, with all their work and task results.',
    needsParent: 'Only the parent of {{name}} can delete this profile. They need to sign in first.',
    needsTeacher:
      'Only the teacher of {{name}} can delete this profile. They need to sign in first.',
    takenOff: '{{name}} is off this device.',
    deleted: 'The profile of {{name}} is deleted.',
  },
  stranded: {
    offer_one: 'Also delete {{names}}',
    offer_other: 'Also delete the {{count}} pupils with no parent',
    detail_one:
      '{{names}} has no parent linked. Ticked, their profile and games go for good. Unticked, they are kept until 12 months pass without play.',
    detail_other:
      '{{names}}. Ticked, their profiles and games go for good. Unticked, they are kept until 12 months pass without play.',
    more: '{{first}} and {{count}} more',
  },
  device: {
    add: 'Add to this device',
    progress: 'Adding {{done}} of {{total}}…',
    added: 'Ready to play on this device.',
  },
  avatars: {
    fox: 'Fox',
    panda: 'Panda',
    unicorn: 'Unicorn',
    koala: 'Koala',
    lion: 'Lion',
    owl: 'Owl',
    penguin: 'Penguin',
    octopus: 'Octopus',
    turtle: 'Turtle',
    tiger: 'Tiger',
    rabbit: 'Rabbit',
    cat: 'Cat',
    dog: 'Dog',
    monkey: 'Monkey',
    bear: 'Bear',
    pig: 'Pig',
    hamster: 'Hamster',
    chick: 'Chick',
    whale: 'Whale',
    butterfly: 'Butterfly',
    ladybird: 'Ladybird',
    dinosaur: 'Dinosaur',
    dragon: 'Dragon',
    robot: 'Robot',
  },
});
