import * as v from 'valibot';
import { EMPTY_SUMMARY, firstFinish, foldSummary, readSummary, type Game } from '@/core';
import * as field from '../storage/fields';
import type { RecordFormat } from '../storage/format';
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
  summary: v.pipe(v.optional(v.unknown(), null), v.transform(readSummary)),
  /** The earliest finished game of each task. */
  taskResults: v.record(v.string(), taskResultSchema),
  /** How many slots the server has taken or refused. */
  sent: count,
  /** How many slots the server has counted, and the summary revision that covers them. */
  stamped: count,
  stampRevision: count,
  /** Slots that the server will not take. */
  refused: v.array(count),
});

export type TaskResult = v.InferOutput<typeof taskResultSchema>;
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
  summary: EMPTY_SUMMARY,
  taskResults: {},
  ...NOTHING_SENT,
};

/** Enters the game in the next slot. */
export function enterGame(ledger: Ledger, game: Game): Ledger {
  const { taskResults } = ledger;
  const first = game.taskId && firstFinish(taskResults[game.taskId], game);
  return {
    ...ledger,
    summary: foldSummary(ledger.summary, { kind: 'game', game }),
    games: ledger.games + 1,
    lastGameId: game.id,
    lastChallengeId: game.challengeId ?? ledger.lastChallengeId,
    taskResults: first ? { ...taskResults, [game.taskId!]: first } : taskResults,
  };
}
