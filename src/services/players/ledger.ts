import * as v from 'valibot';
import {
  comesLast,
  compareGames,
  EMPTY_SUMMARY,
  firstFinish,
  foldGames,
  foldSummary,
  readSummary,
  rewardsBetween,
  rewardSchema,
  withoutRewards,
  workKey,
  type Game,
  type Summary,
  type TaskResult,
  type Work,
} from '@/core';
import * as field from '../storage/fields';
import type { RecordFormat } from '../storage/format';
import { challengeEntrySchema } from './challengeEntry';
import { ledgerFrom1 } from './format1';

const { count } = field;

const taskResultSchema = v.object({ finishedAt: field.time, score: count, outOf: count });

/**
 * A profile's games lie in numbered slots, oldest first. The ledger says how many of them its
 * summary holds and how far each stage of sending has come, so one write moves them all together.
 */
const ledgerSchema = v.object({
  games: count,
  /** How many pages of those games have been packed. */
  pages: count,
  lastGameId: field.textOrNull,
  /** A challenge whose game has ended here is not played again, even if it is still live. */
  lastChallengeId: field.textOrNull,
  /** The latest challenges played here, oldest first. */
  challenges: v.fallback(v.array(challengeEntrySchema), []),
  summary: v.pipe(v.optional(v.unknown(), null), v.transform(readSummary)),
  /** The earliest game that was counted out of order, as after a clock was put back. */
  lateGame: v.optional(v.nullable(v.object({ finishedAt: field.time, id: v.string() })), null),
  /** Rewards won on this device that the player has yet to be shown. */
  unseen: v.fallback(v.array(rewardSchema), []),
  /** The server's results by task id, and this device's earliest finishes by `ownResultKey`. */
  taskResults: v.record(v.string(), taskResultSchema),
  /** How many slots the server has taken or refused. */
  sent: count,
  /** How many slots the server has counted, and the summary revision that covers them. */
  stamped: count,
  stampRevision: count,
  /** Slots that the server will not take. */
  refused: v.array(count),
});

export type Ledger = v.InferOutput<typeof ledgerSchema>;

export const ledgerFormat: RecordFormat<Ledger> = { steps: [ledgerFrom1], schema: ledgerSchema };

export const NOTHING_SENT = {
  sent: 0,
  stamped: 0,
  stampRevision: 0,
  refused: [],
} satisfies Partial<Ledger>;

export const EMPTY_LEDGER: Ledger = {
  games: 0,
  pages: 0,
  lastGameId: null,
  lastChallengeId: null,
  challenges: [],
  summary: EMPTY_SUMMARY,
  lateGame: null,
  unseen: [],
  taskResults: {},
  ...NOTHING_SENT,
};

/** A ledger, and the checkpoints that its summary has passed, by slot. */
export interface Counted {
  ledger: Ledger;
  checkpoints: Map<number, Summary>;
}

function countGame(ledger: Ledger, game: Game): Counted {
  const { lateGame } = ledger;
  if (lateGame === null && comesLast(ledger.summary, game)) {
    const { summary, checkpoints } = foldGames(ledger.summary, [game]);
    return { ledger: { ...ledger, summary }, checkpoints };
  }
  const { id, finishedAt } = lateGame && compareGames(lateGame, game) < 0 ? lateGame : game;
  const summary = foldSummary(ledger.summary, { kind: 'game', game });
  return { ledger: { ...ledger, summary, lateGame: { id, finishedAt } }, checkpoints: new Map() };
}

/** A task can change until it is locked, so a finish here is kept with the work that was done. */
const ownResultKey = (taskId: string, work: Work): string => `${taskId} ${workKey(work)}`;

export function resultOf(
  { taskResults }: Ledger,
  task: Work & { id: string },
): TaskResult | undefined {
  return taskResults[task.id] ?? taskResults[ownResultKey(task.id, task)];
}

/** Whether this device has finished the task, though perhaps before it was changed. */
export function hasFinishedOnce({ taskResults }: Ledger, taskId: string): boolean {
  return Object.keys(taskResults).some((key) => key.startsWith(`${taskId} `));
}

/** Enters the game in the next slot. */
export function enterGame(before: Ledger, game: Game): Counted {
  const { taskResults } = before;
  const key = game.taskId && ownResultKey(game.taskId, game);
  const first = key && firstFinish(taskResults[key], game);
  return countGame(
    {
      ...before,
      games: before.games + 1,
      lastGameId: game.id,
      lastChallengeId: game.challengeId ?? before.lastChallengeId,
      taskResults: first ? { ...taskResults, [key]: first } : taskResults,
    },
    game,
  );
}

/** Keeps what was won between two ledgers until it is shown. A skill's newer star replaces its older. */
export function withRewards(before: Ledger, after: Ledger): Ledger {
  const won = rewardsBetween(before.summary, after.summary);
  return { ...after, unseen: [...withoutRewards(before.unseen, won), ...won] };
}
