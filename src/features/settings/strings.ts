import { addStrings } from '@/ui';

export const t = addStrings('settings', {
  sound: 'Sound',
  haptics: 'Haptics',
  hapticsDetail: 'A little buzz for each tap and answer',
  grownUps: 'For grown-ups',
  grownUpsDetail: 'Account, worksheets and removing profiles',
  version: 'Tallyhop {{version}}',
  device: 'On this device',
  profiles: 'Profiles',
  remove: 'Remove {{name}}',
  classes: 'Classes',
  deleteClass: 'Delete {{name}}',
  account: {
    title: 'Account',
    signIn: 'Sign in with Google',
    signInDetail: 'To follow progress or to run a class',
    teacher: 'Your classes',
    parent: 'Your children',
    becomeTeacher: 'Become a teacher',
    becomeTeacherDetail: 'Make classes, and keep your children too',
    nowTeacher: 'You are now a teacher.',
    signOut: 'Sign out',
    signOutDetail: 'The profiles and the PIN stay on this device',
    delete: 'Delete account',
    deleteWarning:
      'This deletes your account, your classes and their tasks, and your children’s profiles with all their games. It can’t be undone.',
    deleted: 'Your account is deleted.',
  },
});
