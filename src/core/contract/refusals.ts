/** Every reason for which a function refuses. */
export const REFUSALS = [
  /** The request has the wrong shape, which is a fault in the app. */
  'badInput',
  'signInNeeded',
  /** Signed in with Google, but no role is chosen yet. */
  'roleNeeded',
  'teachersOnly',
  /** The wrong kind of caller, or the thing is someone else's or is gone. */
  'notAllowed',
  'badClassName',
  'badNickname',
  /** Unknown, ended, replaced or expired. */
  'codeNotFound',
  'tooManyTries',
  'nicknameTaken',
  'classFull',
  /** A pupil can't move themselves to another class. Their guardian can. */
  'alreadyInClass',
  /** The request id belongs to a pupil that it may no longer open. Send again with a new id. */
  'requestUsed',
  /** Nobody in the class has the nickname in a link request. */
  'nicknameNotFound',
  /** The pupil has a guardian, so a teacher can't delete them and no other parent can link. */
  'hasGuardian',
  'notClassmates',
  'opponentAway',
  'opponentBusy',
  'alreadyInChallenge',
  /** The topic names a skill that the server, or the device that is to deal it, does not have. */
  'unknownSkill',
  'tooManySkills',
] as const;

export type Refusal = (typeof REFUSALS)[number];

/** The `details` of the error that a refused call throws. */
export interface RefusalDetails {
  reason: Refusal;
}
