import * as v from 'valibot';
import {
  GAME_ENDINGS,
  GAME_FORMATS,
  GAME_TYPES,
  localDay,
  markAnswer,
  scoreAnswers,
  toQuestion,
  type Answer,
  type Day,
  type Game,
  type GameBasics,
  type Round,
} from '@/core';
import * as field from '../storage/fields';
import type { RecordSchema } from '../storage/recordStore';

// Games are the bulk of what a device stores, so they are kept as rows without field names, and
// without anything that marking them again gives back.

const { count, time, textOrNull } = field;

const basics = v.pipe(
  v.tuple([
    v.string(),
    v.picklist(GAME_TYPES),
    v.picklist(GAME_FORMATS),
    field.operation,
    field.level,
    textOrNull,
    textOrNull,
    textOrNull,
    time,
  ]),
  v.transform(([id, type, format, operation, level, taskId, taskTitle, challengeId, startedAt]) => {
    return { id, type, format, operation, level, taskId, taskTitle, challengeId, startedAt };
  }),
);

function packBasics(game: GameBasics): v.InferInput<typeof basics> {
  const { id, type, format, operation, level, taskId, taskTitle, challengeId, startedAt } = game;
  return [id, type, format, operation, level, taskId, taskTitle, challengeId, startedAt];
}

const flag = v.optional(v.picklist([0, 1]), 0);

const question = v.pipe(
  v.tuple([count, field.op, count, flag]),
  v.transform(([a, op, b, gap]) => toQuestion({ a, op, b, ...(gap === 1 && { gap: true }) })),
);

// Format 1 rows end at the time taken.
const answer = v.tuple([
  count,
  field.op,
  count,
  v.nullable(count),
  count,
  v.optional(field.day),
  flag,
  flag,
]);

function readAnswers(rows: v.InferOutput<typeof answer>[], gameDay: Day): Answer[] {
  return rows.map(([a, op, b, given, ms, day = gameDay, gap, helped]) =>
    markAnswer({ a, op, b, ...(gap === 1 && { gap: true }) }, given, ms, day, helped === 1),
  );
}

function packAnswer({
  a,
  op,
  b,
  given,
  ms,
  day,
  gap,
  helped,
}: Answer): v.InferInput<typeof answer> {
  return [a, op, b, given, ms, day, gap ? 1 : 0, helped ? 1 : 0];
}

export const gameSchema: RecordSchema<Game> = v.pipe(
  v.tuple([basics, v.picklist(GAME_ENDINGS), count, time, field.day, v.array(answer)]),
  v.transform(([game, status, questionCount, finishedAt, day, rows]) => {
    const answers = readAnswers(rows, day);
    return { ...game, ...scoreAnswers(answers), status, questionCount, finishedAt, day, answers };
  }),
);

export function packGame(game: Game): unknown {
  const { status, questionCount, finishedAt, day, answers } = game;
  return [packBasics(game), status, questionCount, finishedAt, day, answers.map(packAnswer)];
}

export const roundSchema: RecordSchema<Round> = v.pipe(
  v.tuple([
    basics,
    v.nullable(count),
    v.boolean(),
    count,
    time,
    v.pipe(v.array(question), v.nonEmpty()),
    v.array(answer),
  ]),
  v.transform(([game, table, timer, recordToBeat, playedAt, questions, rows]) => {
    const answers = readAnswers(rows, localDay(playedAt));
    return { ...game, table, timer, recordToBeat, playedAt, questions, answers };
  }),
);

export function packRound(round: Round): unknown {
  const { table, timer, recordToBeat, playedAt } = round;
  const questions = round.questions.map((asked) => [
    asked.a,
    asked.op,
    asked.b,
    Number('gap' in asked),
  ]);
  return [
    packBasics(round),
    table,
    timer,
    recordToBeat,
    playedAt,
    questions,
    round.answers.map(packAnswer),
  ];
}
