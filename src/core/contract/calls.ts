import type { AvatarId } from '../avatars';
import type { OwedTask } from '../classroom';
import type { Summary } from '../progress';
import type { Topic } from '../topic';
import type { SkillId } from '../skills';
import type { Party } from './authority';
import type { ChoiceName } from './choices';
import type {
  AdultDoc,
  AdultRole,
  ChallengeDoc,
  ClassDoc,
  LinkRequestDoc,
  PupilDoc,
} from './documents';

export const FUNCTIONS_REGION = 'europe-west2';

/** What a profile on a device repeats from its pupil. */
export interface PupilFacts extends Pick<
  PupilDoc<never>,
  ChoiceName | 'nickname' | 'classId' | 'guardianId' | 'joinedAt'
> {
  pupilId: string;
  /** Goes up with each change of nickname, class or parent. */
  version: number;
}

/** All that a device needs to set a pupil's profile up. */
export interface PupilPass extends PupilFacts {
  placedBy: Party;
  /** For `signInWithCustomToken`, within the hour. */
  token: string;
  summary: Summary;
}

/**
 * A new pupil needs `nickname` and `avatarId`, and a `code` unless the caller is an adult, who
 * becomes the guardian. An existing pupil (the caller, or a guardian's `pupilId`) needs a `code`,
 * and may take a new `nickname`.
 */
export interface JoinInput {
  /** A random UUID, kept until the reply arrives, even if the other fields are edited. */
  requestId: string;
  code?: string | null;
  nickname?: string | null;
  avatarId?: AvatarId | null;
  pupilId?: string | null;
}

/** A pupil whom the teacher took out of a class in the last 30 days, by the name they had there. */
export interface RemovedPupil {
  pupilId: string;
  nickname: string;
}

export interface ClassReply {
  classId: string;
  schoolClass: ClassDoc;
}

/** The challenge as it stands after the call. A call that comes too late is not an error. */
export interface ChallengeReply {
  challengeId: string;
  challenge: ChallengeDoc;
  /** The server's clock. */
  now: number;
}

/**
 * What has happened to a pupil that a device with their profile must act on. An `expired` pupil was
 * erased for lack of use. For one who has `changed`, `checkSignIn` tells how.
 */
export type PupilChange = { pupilId: string; kind: 'deleted' | 'expired' | 'changed' };

export type SignInState =
  | { kind: 'holds'; facts: PupilFacts }
  /** It can still send games, and do nothing else. */
  | { kind: 'ended' }
  /** The device signs in as this pupil instead, and asks again. */
  | { kind: 'merged'; pupilId: string; token: string };

/** Whether to delete the pupils who would otherwise be left with no adult. */
type Stranding = { deleteStranded?: boolean | null };

/** More than a device can hold. */
export const MOST_CHECKED_PUPILS = 100;

type Call<Input, Output = null> = { input: Input; output: Output };
/** The profile that will play. The pupil's other devices stay out of the race. */
type Entry = { profileId?: string };
type ChallengeCall = Call<{ challengeId: string }, ChallengeReply>;

/** Every call that the server takes. Each can be sent again after a lost reply. */
export interface Calls {
  /** Creates the adult, or makes a parent a teacher. A teacher stays one. */
  setRole: Call<{ role: AdultRole }, AdultDoc>;
  deleteAccount: Call<Stranding | null>;
  checkAccount: Call<{ adultId: string }, 'exists' | 'gone'>;

  createClass: Call<{ requestId: string; name: string }, ClassReply>;
  renewCode: Call<{ classId: string }, ClassReply>;
  endCode: Call<{ classId: string }, ClassReply>;
  deleteClass: Call<{ classId: string } & Stranding>;

  joinClass: Call<JoinInput, PupilPass>;
  addPupils: Call<
    { requestId: string; classId: string; nicknames: string[]; returningIds?: string[] | null },
    { pupilIds: string[] }
  >;
  /** Those whom `addPupils` can bring back to this class, the latest to leave first. */
  listRemoved: Call<{ classId: string }, RemovedPupil[]>;
  /** Into another class of the same teacher. */
  movePupils: Call<{ pupilIds: string[]; classId: string }>;
  issuePasses: Call<{ pupilIds: string[] } | { classId: string }, { passes: PupilPass[] }>;
  renamePupil: Call<{ pupilId: string; nickname: string }, { nickname: string }>;
  /** Sets where the Daily hop begins, for all of these pupils or for none. */
  setStartSkill: Call<{ pupilIds: string[]; startSkill: SkillId }>;
  removeFromClass: Call<{ classId: string; pupilId: string } & Stranding>;
  deletePupil: Call<{ pupilId: string }>;
  /** By pupil id, leaving out any pupil whom the caller may not see. None is rebuilt. */
  readSummaries: Call<{ pupilIds: string[] }, Record<string, Summary>>;
  /** Rebuilds a summary that reads as `partial`. Any other is returned as it is. */
  repairSummary: Call<{ pupilId: string }, Summary>;
  /** One question for all of a device's pupils, which also tells it the server's time. */
  checkPupils: Call<
    { pupils: { pupilId: string; version?: number }[] },
    { changes: PupilChange[]; now: number }
  >;
  checkSignIn: Call<null, SignInState>;
  nameMyClass: Call<null, { classId: string; name: string } | null>;
  /** Why the rules denied one of the caller's games. */
  checkGame: Call<{ gameId: string }, 'stored' | 'missing' | 'pupilGone'>;

  /** On approval the caller's child, if one is named, is merged into the class pupil. */
  requestLink: Call<
    { code: string; nickname: string; childId?: string | null },
    { linkId: string; link: LinkRequestDoc }
  >;
  answerLink: Call<{ linkId: string; approve: boolean }>;
  /**
   * The parent withdraws a pending request, or clears an answered one away. A device that holds a
   * format 1 request's profile names it.
   */
  dismissLink: Call<{ linkId: string; profileId?: string | null }>;
  undoLink: Call<{ pupilId: string }>;
  /**
   * The pupil's ID token shows that the caller is at their device. For a pupil in a class, the
   * teacher is `asked`.
   */
  addToFamily: Call<{ pupilToken: string }, 'added' | 'asked'>;
  /** For a parent: their child's class by name, and those of these tasks that are the child's. */
  readSchoolwork: Call<
    { pupilId: string; taskIds: string[] },
    { className: string; tasks: OwedTask[] } | null
  >;

  serverTime: Call<null, { now: number }>;
  /** If the two already share an active challenge, whoever sent it, the reply is that one. */
  sendInvite: Call<{ toPupil: string } & Entry & Topic, ChallengeReply>;
  /** The device repeats a challenge's focus, to show that it will deal the same questions. */
  acceptInvite: Call<{ challengeId: string } & Entry & Pick<Topic, 'skills'>, ChallengeReply>;
  declineInvite: ChallengeCall;
  /** Takes an invite back. One that was accepted meanwhile stays live. */
  cancelInvite: ChallengeCall;
  /** Forfeits a live challenge, unless the caller has finished it. Ends an invite either way. */
  leaveChallenge: ChallengeCall;
  settleChallenge: ChallengeCall;
}

export type CallName = keyof Calls;
