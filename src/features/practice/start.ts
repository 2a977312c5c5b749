import { planPractice, planReview, planTask, type PlaySettings, type Review } from '@/core';
import { players } from '@/services/players';
import { randomSeed } from '@/services/random';

export function startPractice(playerId: string, settings: PlaySettings): void {
  players.changeProfile(playerId, { lastSettings: settings });
  players.startRound(playerId, planPractice(settings, randomSeed()));
}

export function startReview(playerId: string, review: Review): void {
  players.startRound(playerId, planReview(review));
}

/** A task that is already under way carries on from where it was left. */
export function startTask(playerId: string, task: Parameters<typeof planTask>[0]): void {
  if (players.find(playerId)?.round?.taskId === task.id) return;
  players.startRound(playerId, planTask(task, randomSeed()));
}
