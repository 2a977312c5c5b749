import * as v from 'valibot';
import { AVATAR_IDS, ROUND_LENGTHS } from '@/core';
import * as field from '../storage/fields';

const enrolmentSchema = v.object({
  pupilId: v.string(),
  classId: field.textOrNull,
  guardianId: field.textOrNull,
  joinedAt: v.nullable(field.time),
});

const storedProfile = v.object({
  nickname: v.string(),
  avatarId: v.picklist(AVATAR_IDS),
  /** The avatar was changed here, and the server has yet to hear of it. */
  avatarUnsent: v.boolean(),
  /** Sent when this profile joins a class or is adopted, so that a retry makes no second pupil. */
  requestId: v.string(),
  /** The pupil on the server, or null for a device-only profile. */
  link: v.nullable(enrolmentSchema),
  lastSettings: v.nullable(
    v.object({
      operation: field.operation,
      level: field.level,
      table: v.nullable(field.count),
      length: v.picklist(ROUND_LENGTHS),
      timer: v.boolean(),
    }),
  ),
});

export const profileSchema = v.pipe(
  storedProfile,
  v.transform(({ link, ...profile }) => ({ ...profile, enrolment: link })),
);

export function packProfile({ enrolment, ...profile }: Profile): unknown {
  return { ...profile, link: enrolment };
}

export type Enrolment = v.InferOutput<typeof enrolmentSchema>;
export type Profile = v.InferOutput<typeof profileSchema>;
export type Identity = Pick<Profile, 'nickname' | 'avatarId'>;

export function newProfile({ nickname, avatarId }: Identity, requestId: string): Profile {
  return {
    nickname,
    avatarId,
    avatarUnsent: false,
    requestId,
    enrolment: null,
    lastSettings: null,
  };
}
