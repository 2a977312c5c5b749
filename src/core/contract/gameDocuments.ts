import type { Op } from '../arithmetic';
import { markAnswer, type Answer, type Game } from '../practice';
import { topicOf } from '../topic';
import { SERVER_FORMAT, type AnswerDoc, type GameDoc } from './documents';

/**
 * What a device writes to `games/{game.id}`. Fields are named one by one, because the rules refuse
 * a document with any other. The answers travel inside it: as documents they would each cost the
 * rules a look-up, and a batch is allowed twenty.
 */
export function gameDocument(game: Game, pupilId: string): GameDoc {
  return {
    v: SERVER_FORMAT,
    pupilId,
    type: game.type,
    format: game.format,
    ...topicOf(game),
    taskId: game.taskId,
    taskTitle: game.taskTitle,
    challengeId: game.challengeId,
    status: game.status,
    questionCount: game.questionCount,
    answered: game.answered,
    correct: game.correct,
    longestStreak: game.longestStreak,
    durationMs: game.durationMs,
    startedAt: game.startedAt,
    finishedAt: game.finishedAt,
    day: game.day,
    lines: game.answers.map(writeLine),
  };
}

/**
 * A stored game's answers, marked afresh. A format 1 game has them only as documents, with no day
 * of their own, so only then is `readDocuments` called.
 */
export async function gameAnswers(
  game: GameDoc,
  readDocuments: () => Promise<(AnswerDoc | undefined)[]>,
): Promise<Answer[]> {
  if (game.lines) return game.lines.map(readLine);
  return (await readDocuments())
    .filter((answer) => answer !== undefined)
    .map((answer) => markAnswer(answer, answer.given, answer.ms, game.day));
}

const SKIPPED = '-';

/** `10 sub 6 4 2300 2027-01-09 gap helped`: the question, what was given, how fast, when and how. */
function writeLine({ a, op, b, given, ms, day, gap, helped, after }: Answer): string {
  const marks = `${gap ? ' gap' : ''}${helped ? ' helped' : ''}${after ? ` after ${after}` : ''}`;
  return `${a} ${op} ${b} ${given ?? SKIPPED} ${ms} ${day}${marks}`;
}

// The rules have checked the line's shape.
function readLine(line: string): Answer {
  const [a, op, b, given, ms, day = '', ...marks] = line.split(' ');
  return markAnswer(
    { a: Number(a), op: op as Op, b: Number(b), ...(marks.includes('gap') && { gap: true }) },
    given === SKIPPED ? null : Number(given),
    Number(ms),
    day,
    marks.includes('helped'),
    marks.includes('after') ? marks.at(-1) : undefined,
  );
}
