import * as v from 'valibot';
import { isSkillId, localDay, pathFrom, recallSchema, type HopStart, type SkillId } from '@/core';
import * as field from '../storage/fields';
import { orNull } from '../storage/format';
import type { RecordStore } from '../storage/recordStore';
import { keys, type Player } from './player';

// What a hop started from is large and never changes, so it isn't written again with each answer.
export const hopFormat = orNull<HopStart>({
  schema: v.object({
    recall: recallSchema,
    skills: v.array(v.custom<SkillId>(isSkillId)),
    day: field.day,
    seed: field.count,
  }),
});

/** Gives a hop in progress its start back. If that is damaged, it goes on from the record of today. */
export async function withHop(storage: RecordStore, player: Player): Promise<Player> {
  const { id, profile, ledger, round } = player;
  if (round?.format !== 'hop') return player;
  const hop = (await storage.read(keys.hop(id), hopFormat)).value ?? {
    recall: ledger.summary.recall,
    skills: pathFrom(profile.startSkill),
    day: localDay(round.startedAt),
    seed: round.startedAt >>> 0,
  };
  return { ...player, round: { ...round, hop } };
}
