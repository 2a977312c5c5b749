import * as v from 'valibot';
import {
  GAME_ENDINGS,
  GAME_FORMATS,
  GAME_TYPES,
  localDay,
  markAnswer,
  scoreAnswers,
  topicFields,
  toQuestion,
  type Answer,
  type Day,
  type Game,
  type Question,
  type Round,
} from '@/core';
import * as field from '../storage/fields';
import { listOf, orNull, type RecordFormat } from '../storage/format';
import { gameFrom1, roundFrom1 } from './format1';

// Questions and answers are the bulk of what a device stores, so each is a row without field names,
// and without what marking it again gives back. Whatever else it has goes in an object at its end.

const { count, time, textOrNull } = field;

const flag = v.optional(v.literal(true));
const otherDay = v.optional(field.day);
const extras = v.optional(v.object({ gap: flag, helped: flag, day: otherDay, after: otherDay }));
const questionRow = v.tuple([count, field.op, count, extras]);
const answerRow = v.tuple([count, field.op, count, v.nullable(count), count, extras]);

function toRow(cells: unknown[], more: object): unknown[] {
  return Object.keys(more).length > 0 ? [...cells, more] : cells;
}

function packQuestion({ a, op, b, expected, ...more }: Question): unknown[] {
  return toRow([a, op, b], more);
}

function packAnswers(answers: Answer[], usualDay: Day): unknown[] {
  return answers.map(({ a, op, b, given, ms, day, expected, correct, ...more }) =>
    toRow([a, op, b, given, ms], day === usualDay ? more : { ...more, day }),
  );
}

function unpackAnswers(rows: v.InferOutput<typeof answerRow>[], usualDay: Day): Answer[] {
  return rows.map(([a, op, b, given, ms, { day = usualDay, helped, after, ...asked } = {}]) =>
    markAnswer({ a, op, b, ...asked }, given, ms, day, helped, after),
  );
}

const basics = {
  id: v.string(),
  type: v.picklist(GAME_TYPES),
  format: v.picklist(GAME_FORMATS),
  ...topicFields,
  taskId: textOrNull,
  taskTitle: textOrNull,
  challengeId: textOrNull,
  startedAt: time,
  /** The day of each answer that names no other. */
  day: field.day,
  answers: v.array(answerRow),
};

export const gameFormat: RecordFormat<Game> = {
  steps: [gameFrom1],
  schema: v.pipe(
    v.object({
      ...basics,
      status: v.picklist(GAME_ENDINGS),
      questionCount: count,
      finishedAt: time,
    }),
    v.transform((game) => {
      const answers = unpackAnswers(game.answers, game.day);
      return { ...game, ...scoreAnswers(answers), answers };
    }),
  ),
  pack: ({ answered, correct, longestStreak, durationMs, ...game }) => ({
    ...game,
    answers: packAnswers(game.answers, game.day),
  }),
};

/** A game that could not be read when its page was packed leaves a gap. */
export const pageFormat = listOf(orNull(gameFormat));

// Between games the record holds null, because on iOS it is adding or removing a key that costs.
export const roundFormat = orNull<Round>({
  steps: [roundFrom1],
  schema: v.pipe(
    v.object({
      ...basics,
      timer: v.boolean(),
      recordToBeat: count,
      playedAt: time,
      questions: v.pipe(v.array(questionRow), v.nonEmpty()),
    }),
    v.transform(({ day, ...round }) => ({
      ...round,
      questions: round.questions.map(([a, op, b, more]) => toQuestion({ a, op, b, ...more })),
      answers: unpackAnswers(round.answers, day),
    })),
  ),
  pack({ hop, ...round }) {
    const day = localDay(round.playedAt);
    const questions = round.questions.map(packQuestion);
    return { ...round, day, questions, answers: packAnswers(round.answers, day) };
  },
});
