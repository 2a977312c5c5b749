import * as v from 'valibot';
import { LEVELS } from '../arithmetic';
import type { Tally } from '../practice';
import { NO_RECALL, recallSchema } from '../recall';
import { RANKS } from './ranks';

/** Raise this when the fold counts anything differently, and every stored summary is rebuilt. */
export const SUMMARY_FORMAT = 2;

const count = v.pipe(v.number(), v.integer(), v.minValue(0));
const time = v.pipe(v.number(), v.finite());
const tally = v.object({ answered: count, correct: count });
const since2 = v.optional(count, 0);

const schema = v.object({
  v: v.pipe(count, v.minValue(SUMMARY_FORMAT)),
  /** Rises with each game counted, and never falls. */
  revision: count,
  /** How many games are in it, and the one that comes last of them. */
  games: count,
  lastGame: v.nullable(v.object({ finishedAt: time, id: v.string() })),
  rank: v.picklist(RANKS),
  totalCorrect: count,
  totalAnswered: count,
  bestStreak: count,
  gamesFinished: count,
  /** The most answers in a finished game with no mistake, replays aside. */
  longestPerfectRound: count,
  /** The highest level at which a finished game reached the High band, or 0. */
  topLevel: count,
  daysPlayed: count,
  factsFixed: count,
  tasksCompleted: count,
  /** The latest tasks finished, so that finishing one on a second device adds nothing. */
  lastTasks: v.array(v.string()),
  challengesWon: count,
  /** When each badge was earned. A newer release's badges are kept too. */
  badges: v.record(v.string(), time),
  perOp: v.object({ add: tally, sub: tally, mul: tally, div: tally }),
  /** The latest days of play, each with its thinking time and its finished hops. */
  perDay: v.record(v.string(), v.object({ ...tally.entries, ms: since2, hops: since2 })),
  /** The latest finished hops, oldest first. */
  lastHops: v.array(
    v.object({ ...tally.entries, at: time, level: v.picklist(LEVELS), quick: count }),
  ),
  recall: recallSchema,
});

/** All that the screens need to know of a pupil's history, in a bounded size. */
export type Summary = v.InferOutput<typeof schema> & {
  /** It was stored by an older release, or is damaged, and has to be rebuilt from its games. */
  partial?: true;
};

export const NO_ANSWERS: Tally = { answered: 0, correct: 0 };

export const EMPTY_SUMMARY: Summary = {
  v: SUMMARY_FORMAT,
  revision: 0,
  games: 0,
  lastGame: null,
  rank: 'Beginner',
  totalCorrect: 0,
  totalAnswered: 0,
  bestStreak: 0,
  gamesFinished: 0,
  longestPerfectRound: 0,
  topLevel: 0,
  daysPlayed: 0,
  factsFixed: 0,
  tasksCompleted: 0,
  lastTasks: [],
  challengesWon: 0,
  badges: {},
  perOp: { add: NO_ANSWERS, sub: NO_ANSWERS, mul: NO_ANSWERS, div: NO_ANSWERS },
  perDay: {},
  lastHops: [],
  recall: NO_RECALL,
};

/**
 * Reads whatever is stored as a summary. Every sound field is kept. One that is missing or damaged
 * is left empty, and makes the summary `partial`.
 */
export function readSummary(stored: unknown): Summary {
  const fields: Record<string, unknown> = Object(stored);
  const wanted = Object.entries(schema.entries);
  const sound = wanted.flatMap(([name, field]) => {
    const read = v.safeParse(field, fields[name]);
    return read.success ? [[name, read.output]] : [];
  });
  const partial = sound.length < wanted.length || fields.partial === true;
  return { ...EMPTY_SUMMARY, ...Object.fromEntries(sound), ...(partial && { partial }) };
}
