import {
  FIRST_SETTINGS,
  focusOn,
  isKnownTopic,
  isUnderWay,
  localDay,
  planHop,
  planPractice,
  planReplay,
  planTask,
  ROUND_LENGTHS,
  topicOf,
  type Fact,
  type PlaySettings,
  type RoundPlan,
  type SkillId,
} from '@/core';
import { deviceClock } from '@/services/clock';
import { classTasks, players, progressOf, type Outcome, type Player } from '@/services/players';
import { randomSeed } from '@/services/random';

function start(playerId: string, plan: (player: Player) => RoundPlan): void {
  const player = players.find(playerId);
  if (player) players.startRound(playerId, plan(player));
}

function hopFor(player: Player): RoundPlan {
  const today = localDay(deviceClock.now());
  return planHop(progressOf(player).recall, player.profile.startSkill, today, randomSeed());
}

/** Leaves what Play setup remembers as it is. */
function startRound(playerId: string, settings: PlaySettings): void {
  start(playerId, () => planPractice(settings, randomSeed()));
}

export function startPractice(playerId: string, settings: PlaySettings): void {
  players.changeProfile(playerId, { lastSettings: settings });
  startRound(playerId, settings);
}

export function startSkill(playerId: string, skill: SkillId): void {
  startRound(playerId, { ...FIRST_SETTINGS, ...focusOn([skill]) });
}

export function startHop(playerId: string): void {
  start(playerId, hopFor);
}

/** Replays the facts `among` these that are tricky; failing that, any that are; or else hops. */
export function startReplay(playerId: string, among?: readonly Fact[]): void {
  start(playerId, (player) => {
    const { recall } = progressOf(player);
    const seed = randomSeed();
    return planReplay(recall, seed, among) ?? planReplay(recall, seed) ?? hopFor(player);
  });
}

/** A task that is already under way carries on from where it was left. */
export function startTask(playerId: string, task: Parameters<typeof planTask>[0]): void {
  if (isUnderWay(task, players.find(playerId)?.round)) return;
  start(playerId, () => planTask(task, randomSeed()));
}

/** Another game of the same kind. After a replay, that is whatever it left unfixed. */
export function startAgain(playerId: string, { game, questions, timer }: Outcome): void {
  const { format, taskId, taskTitle, questionCount } = game;
  if (taskId && taskTitle) {
    // The teacher may have changed the task since this game began.
    const latest = Object.values(classTasks.getState().byClass)
      .flat()
      .find((task) => task.id === taskId && isKnownTopic(task));
    return startTask(playerId, latest ?? { ...game, id: taskId, title: taskTitle });
  }
  if (format === 'hop') return startHop(playerId);
  if (format === 'review') return startReplay(playerId, questions);
  const length = ROUND_LENGTHS.find((each) => format === 'set' && each === questionCount) ?? 'free';
  startRound(playerId, { ...topicOf(game), length, timer });
}
