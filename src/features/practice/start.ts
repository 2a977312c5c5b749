import {
  localDay,
  planHop,
  planPractice,
  planReview,
  planTask,
  type PlaySettings,
  type Review,
} from '@/core';
import { deviceClock } from '@/services/clock';
import { players } from '@/services/players';
import { randomSeed } from '@/services/random';

export function startPractice(playerId: string, settings: PlaySettings): void {
  players.changeProfile(playerId, { lastSettings: settings });
  players.startRound(playerId, planPractice(settings, randomSeed()));
}

export function startHop(playerId: string): void {
  const player = players.find(playerId);
  if (!player) return;
  const { recall } = player.ledger.summary;
  const today = localDay(deviceClock.now());
  players.startRound(playerId, planHop(recall, player.profile.startSkill, today, randomSeed()));
}

export function startReview(playerId: string, review: Review): void {
  players.startRound(playerId, planReview(review));
}

/** A task that is already under way carries on from where it was left. */
export function startTask(playerId: string, task: Parameters<typeof planTask>[0]): void {
  if (players.find(playerId)?.round?.taskId === task.id) return;
  players.startRound(playerId, planTask(task, randomSeed()));
}
