import type { SkillId } from '@/core';
import { startHop } from '@/features/practice';
import { players } from '@/services/players';

/** Moves a child's starting point, and starts a hop from there. */
export function hopFrom(playerId: string, startSkill: SkillId): void {
  players.choose(playerId, { startSkill });
  startHop(playerId);
}
