import type { CallName } from './calls';

/**
 * The function that serves each call. Every function is a service with a cold start of its own, so
 * calls that are used together share one.
 */
export const CALL_GROUPS = {
  joinClass: 'joinClass',

  setRole: 'adults',
  deleteAccount: 'adults',
  checkAccount: 'adults',
  createClass: 'adults',
  renewCode: 'adults',
  endCode: 'adults',
  deleteClass: 'adults',
  addPupils: 'adults',
  listRemoved: 'adults',
  movePupils: 'adults',
  issuePasses: 'adults',
  renamePupil: 'adults',
  setStartSkill: 'adults',
  removeFromClass: 'adults',
  deletePupil: 'adults',
  requestLink: 'adults',
  answerLink: 'adults',
  dismissLink: 'adults',
  undoLink: 'adults',
  addToFamily: 'adults',
  readSchoolwork: 'adults',

  checkPupils: 'pupils',
  checkSignIn: 'pupils',
  checkGame: 'pupils',
  nameMyClass: 'pupils',
  readSummaries: 'pupils',
  repairSummary: 'pupils',
  serverTime: 'pupils',

  sendInvite: 'challenges',
  acceptInvite: 'challenges',
  declineInvite: 'challenges',
  cancelInvite: 'challenges',
  leaveChallenge: 'challenges',
  settleChallenge: 'challenges',
} as const satisfies Record<CallName, string>;

export type CallGroup = (typeof CALL_GROUPS)[CallName];

/** A call's address under the project's functions, such as `adults/createClass`. */
export function callPath(name: CallName): string {
  const group = CALL_GROUPS[name];
  return group === name ? name : `${group}/${name}`;
}

/** The call that a request to a group's function names in its path, if the group serves it. */
export function callAt(group: CallGroup, path: string): CallName | null {
  const name = (path.split('/').at(-1) || group) as CallName;
  return CALL_GROUPS[name] === group ? name : null;
}
