import type { Question } from '../arithmetic';
import { localDay } from '../days';
import { isComplete, MOST_ANSWER_MS, MOST_DIGITS, withAnswer, type Round } from './game';
import { currentStreak, markAnswer, scoreAnswers } from './marking';

/** Next takes Submit's place on screen, so the second half of a double tap must not reach it. */
const CORRECTION_GUARD_MS = 500;

export interface Loop {
  round: Round;
  stage: 'asking' | 'right' | 'correction' | 'over';
  /** The digits typed for the next unanswered question. */
  entry: string;
  paused: boolean;
  /** The tick at which this stage began, or play last resumed. */
  since: number;
  /** Thinking time on this question before the last pause. */
  bankedMs: number;
}

export type LoopInput =
  | { type: 'digit'; digit: number }
  | { type: 'delete' | 'submit' | 'skip' | 'next' | 'pause' | 'resume' };

/** Starts a game, or picks a stored one up at its first unanswered question. */
export function openLoop(round: Round, tick: number): Loop {
  const stage = isComplete(round) ? 'over' : 'asking';
  return { round, stage, entry: '', paused: false, since: tick, bankedMs: 0 };
}

/**
 * The whole Game loop. An input that does not apply returns the same object. `tick` is a monotonic
 * clock's reading in milliseconds, which times the pupil; `now` only dates their answers.
 */
export function stepLoop(loop: Loop, input: LoopInput, tick: number, now: number): Loop {
  if (loop.stage === 'over') return loop;
  if (loop.paused) return input.type === 'resume' ? { ...loop, paused: false, since: tick } : loop;

  const asking = loop.stage === 'asking';
  const correcting = loop.stage === 'correction';
  switch (input.type) {
    case 'digit':
      if (correcting || loop.entry.length >= MOST_DIGITS) return loop;
      return { ...loop, entry: String(Number(`${loop.entry}${input.digit}`)) };
    case 'delete':
      return loop.entry === '' ? loop : { ...loop, entry: loop.entry.slice(0, -1) };
    case 'submit':
      return asking && loop.entry !== '' ? answer(loop, Number(loop.entry), tick, now) : loop;
    case 'skip':
      return asking ? answer(loop, null, tick, now) : loop;
    case 'next':
      if (asking || (correcting && tick - loop.since < CORRECTION_GUARD_MS)) return loop;
      return { ...openLoop(loop.round, tick), entry: loop.entry };
    case 'pause':
      return { ...loop, paused: true, bankedMs: thinkingMs(loop, tick) };
    case 'resume':
      return loop;
  }
}

function answer(loop: Loop, given: number | null, tick: number, now: number): Loop {
  const marked = markAnswer(shownQuestion(loop), given, thinkingMs(loop, tick), localDay(now));
  // A game never ends before it began, even if the date is put back meanwhile.
  const dates = { startedAt: Math.min(now, loop.round.startedAt), playedAt: now };
  const round = { ...withAnswer(loop.round, marked), ...dates };
  return { ...openLoop(round, tick), stage: marked.correct ? 'right' : 'correction' };
}

function thinkingMs(loop: Loop, tick: number): number {
  const running = loop.stage === 'asking' && !loop.paused;
  return Math.min(loop.bankedMs + (running ? tick - loop.since : 0), MOST_ANSWER_MS);
}

/** What the timer shows: thinking time alone, without pauses or corrections. */
export function elapsedMs(loop: Loop, tick: number): number {
  return scoreAnswers(loop.round.answers).durationMs + thinkingMs(loop, tick);
}

/** The place of the question on screen, which stays there while its answer is shown. */
export function shownIndex({ round, stage }: Loop): number {
  return round.answers.length - (stage === 'asking' ? 0 : 1);
}

export function shownQuestion(loop: Loop): Question {
  return loop.round.questions[shownIndex(loop)]!;
}

/** True when the latest answer is the first of its game to beat the pupil's best streak. */
export function justBeatRecord({ answers, recordToBeat }: Round): boolean {
  return (
    currentStreak(answers) > recordToBeat &&
    scoreAnswers(answers.slice(0, -1)).longestStreak <= recordToBeat
  );
}
