import * as v from 'valibot';
import {
  AVATAR_IDS,
  CHOICE_NAMES,
  isSkillId,
  OUTFIT_IDS,
  PARTIES,
  ROUND_LENGTHS,
  topicFields,
  type SkillId,
} from '@/core';
import * as field from '../storage/fields';
import type { RecordFormat } from '../storage/format';
import { profileFrom1 } from './format1';

const enrolmentSchema = v.object({
  pupilId: v.string(),
  classId: field.textOrNull,
  guardianId: field.textOrNull,
  joinedAt: v.nullable(field.time),
  /** Of the pupil, when this was last brought up to date. */
  version: v.optional(field.count, 0),
  /** Who put the profile on this device. Format 1 did not say. */
  placedBy: v.nullish(v.picklist(PARTIES), null),
  /** The sign-in has ended, and is kept only until the last games are sent. */
  ended: v.optional(v.literal(true)),
});

const profileSchema = v.object({
  nickname: v.string(),
  avatarId: v.picklist(AVATAR_IDS),
  outfitId: v.nullish(v.picklist(OUTFIT_IDS), null),
  startSkill: v.nullish(v.custom<SkillId>(isSkillId), null),
  /** Every question and correction is spoken. */
  readAloud: v.optional(v.boolean(), false),
  /** The choices made here that the server has yet to hear of. */
  unsent: v.array(v.picklist(CHOICE_NAMES)),
  /** Sent when this profile joins a class or is adopted, so that a retry makes no second pupil. */
  requestId: v.string(),
  /** The pupil on the server, or null for a device-only profile. */
  enrolment: v.nullable(enrolmentSchema),
  /** When a device-only profile was removed. It can be brought back for a while. */
  removedAt: v.nullish(field.time, null),
  /** The other days on which the app has been opened since then. */
  daysAside: v.optional(v.array(field.day), []),
  lastSettings: v.nullable(
    v.object({
      ...topicFields,
      length: v.picklist(ROUND_LENGTHS),
      timer: v.boolean(),
    }),
  ),
});

export const profileFormat: RecordFormat<Profile> = {
  steps: [profileFrom1],
  schema: profileSchema,
};

export type Enrolment = v.InferOutput<typeof enrolmentSchema>;
export type Profile = v.InferOutput<typeof profileSchema>;
export type Identity = Pick<Profile, 'nickname' | 'avatarId'>;

/** A copy that an adult put here goes when its sign-in ends, and can't be opened meanwhile. */
export function isLeaving({ enrolment }: Profile): boolean {
  return (
    enrolment?.ended === true &&
    (enrolment.placedBy === 'teacher' || enrolment.placedBy === 'parent')
  );
}

export function newProfile({ nickname, avatarId }: Identity, requestId: string): Profile {
  return {
    nickname,
    avatarId,
    outfitId: null,
    startSkill: null,
    readAloud: false,
    unsent: [],
    requestId,
    enrolment: null,
    removedAt: null,
    daysAside: [],
    lastSettings: null,
  };
}
