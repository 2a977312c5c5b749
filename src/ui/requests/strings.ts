import { Platform } from 'react-native';
import { addStrings } from '../text/strings';

export const t = addStrings('requests', {
  offline: "You're offline",
  offlineDetail: 'This needs the internet. It will load as soon as you are back online.',
  failed: "That didn't load",
  failure: {
    offline: "You're offline. Check the connection and try again.",
    notSetUp:
      'Classes and accounts are not set up in this copy of Tallyhop. You can still practise at home.',
    signInCancelled: 'Sign-in was cancelled. Try again when you are ready.',
    signInRefused: "Google didn't accept that sign-in. Try again, or use another account.",
    signInRemembered:
      Platform.OS === 'android'
        ? 'Google didn’t ask for a password, so this could be anyone. Try again and give this device’s screen lock. If it has none, set one first.'
        : 'Google didn’t ask for a password, so this could be anyone. Sign out of Google in this device’s browser, then try again.',
    notPinOwner: 'That account didn’t set this PIN. Sign in with the one that did.',
    signedOut: 'This device has been signed out. A grown-up needs to sign in again.',
    signInNeeded: 'A grown-up needs to sign in first.',
    roleNeeded: 'Choose teacher or parent first.',
    teachersOnly: 'Only teachers can do that. You can become one in Settings.',
    denied: 'That has been removed, or you no longer have access to it.',
    notAllowed: "That has been removed, or isn't yours to change.",
    badInput: "Tallyhop couldn't send that. Updating the app may help.",
    badClassName: 'Give the class a name of 1 to 40 characters.',
    badNickname: 'A nickname needs 2 to 16 letters.',
    codeNotFound: 'Code not found, ask your teacher.',
    tooManyTries: 'Too many wrong codes have been tried from here. Try again in an hour.',
    nicknameTaken:
      "Someone in this class has that nickname. Add a letter or, if that's you, ask your teacher.",
    classFull: 'This class is full: it has 60 pupils.',
    deviceFull: 'A device holds up to 60 profiles. Take some off this one first.',
    alreadyInClass: 'You are already in a class. Ask your teacher or parent to move you.',
    requestUsed: "That didn't go through. Try again.",
    nicknameNotFound: 'Nobody in that class has this nickname. Check it with the teacher.',
    hasGuardian: 'This pupil is linked to a parent, and only that parent can do this.',
    notClassmates: 'You can only challenge someone in your class.',
    opponentAway: 'They have just gone. Pick someone else.',
    opponentBusy: 'They are in another challenge. Try again in a moment.',
    alreadyInChallenge: 'You already have a challenge. Finish that one first.',
    unknownSkill: 'That skill is not known here. Update Tallyhop, or pick another.',
    tooManySkills: 'Pick 30 skills at most.',
    unknown: 'Something went wrong. Try again in a moment.',
  },
});
