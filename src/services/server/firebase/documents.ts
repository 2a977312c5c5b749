// The server and other devices may be a release ahead of this one, so all that they send is read
// here. An unknown field passes through unseen. An unknown choice becomes a known one where that
// misleads nobody, and otherwise its document is left out.
import * as v from 'valibot';
import {
  ADULT_ROLES,
  AVATAR_IDS,
  CHALLENGE_REASONS,
  GAME_ENDINGS,
  GAME_FORMATS,
  GAME_TYPES,
  isSkillId,
  OPERATIONS,
  OUTFIT_IDS,
  progressInMillis,
  RANKS,
  readSummary,
  topicFields,
  type CallName,
} from '@/core';
import { logError } from '../../errors';

const choiceOr = <Choice extends string>(fallback: Choice, choices: readonly Choice[]) =>
  v.fallback(v.picklist(choices), fallback);

const text = v.string();
const number = v.number();
const avatarId = choiceOr(AVATAR_IDS[0], AVATAR_IDS);
const choices = {
  avatarId,
  outfitId: v.fallback(v.nullable(v.picklist(OUTFIT_IDS)), null),
  startSkill: v.fallback(v.nullable(v.custom(isSkillId)), null),
};
const timestamp = v.pipe(
  v.object({ seconds: number, nanoseconds: number }),
  v.transform(({ seconds, nanoseconds }) => seconds * 1000 + Math.floor(nanoseconds / 1e6)),
);

const summary = v.pipe(v.unknown(), v.transform(readSummary));
const challenge = v.looseObject({
  ...topicFields,
  faces: v.record(text, v.looseObject({ nickname: text, avatarId, outfitId: choices.outfitId })),
  reason: v.fallback(v.nullable(v.picklist(CHALLENGE_REASONS)), null),
  state: choiceOr('cancelled', ['invited', 'declined', 'expired', 'live', 'finished']),
});

/** By the name of their collection. */
const DOCUMENTS: Record<string, v.GenericSchema> = {
  adults: v.looseObject({ role: choiceOr('parent', ADULT_ROLES) }),
  classes: v.looseObject({ name: text }),
  pupils: v.looseObject({
    nickname: text,
    ...choices,
    // A new rank would be a higher one.
    rank: choiceOr(RANKS.at(-1)!, RANKS),
    lastActiveAt: v.fallback(v.nullable(timestamp), null),
  }),
  lobby: v.looseObject({ nickname: text, avatarId, seenAt: timestamp }),
  summaries: summary,
  games: v.looseObject({
    type: choiceOr('practice', GAME_TYPES),
    format: choiceOr('set', GAME_FORMATS),
    status: choiceOr('finished', GAME_ENDINGS),
    operation: choiceOr('mixed', OPERATIONS),
  }),
  tasks: v.looseObject({
    ...topicFields,
    title: text,
    questionCount: number,
    dueDate: v.pipe(text, v.isoDate()),
    assignees: v.union([v.literal('all'), v.array(text)]),
  }),
  taskProgress: v.looseObject({ finishedAt: v.nullable(number) }),
  linkRequests: v.looseObject({ state: choiceOr('declined', ['pending', 'approved']) }),
  challenges: challenge,
  progress: v.pipe(v.any(), v.transform(progressInMillis)),
};

/** Null if this release can't understand it. */
export function readDocument<Value>(found: {
  id: string;
  ref: { parent: { id: string } };
  data(): object | undefined;
}): Value | null {
  const [collection, fields] = [found.ref.parent.id, found.data()];
  if (!fields) return null;
  const read = v.safeParse(DOCUMENTS[collection]!, { ...fields, id: found.id });
  if (read.success) return read.output as Value;
  logError(`reading ${collection}`, `Unknown value in ${read.issues[0].path?.[0].key}`);
  return null;
}

const pass = v.looseObject({ ...choices, summary });

const REPLIES: Partial<Record<CallName, v.GenericSchema>> = {
  joinClass: pass,
  checkSignIn: v.looseObject({ facts: v.optional(v.looseObject(choices)) }),
  readSummaries: v.record(text, summary),
  repairSummary: summary,
  issuePasses: v.looseObject({ passes: v.array(pass) }),
  ...v.entriesFromList(
    [
      'sendInvite',
      'acceptInvite',
      'declineInvite',
      'cancelInvite',
      'leaveChallenge',
      'settleChallenge',
    ],
    v.looseObject({ challenge }),
  ),
};

export function readReply(name: CallName, reply: unknown): unknown {
  return v.parse(REPLIES[name] ?? v.unknown(), reply);
}
