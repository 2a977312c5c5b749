import type { Question } from '../arithmetic';
import { localDay } from '../days';
import { NO_RECALL, type Recall } from '../recall';
import { dayToFollow } from '../recall/facts';
import { hasCounters } from '../strategy';
import { isComplete, MOST_ANSWER_MS, MOST_DIGITS, withNextQuestion, type Round } from './game';
import { markAnswer, scoreAnswers, type Answer } from './marking';

/** Next takes Submit's place on screen, so the second half of a double tap must not reach it. */
const CORRECTION_GUARD_MS = 500;
const LAST_LEVEL_WITH_HELP = 2;

export interface Loop {
  round: Round;
  stage: 'asking' | 'right' | 'correction' | 'over';
  /** The digits typed for the next unanswered question. */
  entry: string;
  paused: boolean;
  /** The question is being read aloud, which is not thinking time. */
  listening: boolean;
  /** "Show me" was used on the question on screen. */
  helped: boolean;
  /** The tick at which this stage began, or play last resumed. */
  since: number;
  /** Thinking time on this question before the last pause or reading. */
  bankedMs: number;
}

export type ShownLoop = Omit<Loop, 'entry'>;

export type LoopInput =
  | { type: 'digit'; digit: number }
  | { type: 'delete' | 'submit' | 'skip' | 'next' | 'help' }
  | { type: 'pause' | 'resume' | 'listen' | 'think' };

const FRESH = { entry: '', paused: false, listening: false, helped: false, bankedMs: 0 };

/** Starts a game, or picks a stored one up at its first unanswered question. */
export function openLoop(round: Round, tick: number): Loop {
  const stage = isComplete(round) ? 'over' : 'asking';
  return { ...FRESH, round: withNextQuestion(round), stage, since: tick };
}

/**
 * The whole Game loop. An input that does not apply returns the same object. `tick` is a monotonic
 * clock's reading in milliseconds, which times the pupil; `now` and the pupil's `recall` before this
 * game only date their answers.
 */
export function stepLoop(
  loop: Loop,
  input: LoopInput,
  tick: number,
  now: number,
  recall: Recall = NO_RECALL,
): Loop {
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
      return asking && loop.entry !== ''
        ? answer(loop, Number(loop.entry), tick, now, recall)
        : loop;
    case 'skip':
      return asking ? answer(loop, null, tick, now, recall) : loop;
    case 'next':
      if (asking || (correcting && tick - loop.since < CORRECTION_GUARD_MS)) return loop;
      return { ...openLoop(loop.round, tick), entry: loop.entry };
    case 'help':
      return offersHelp(loop) ? { ...loop, helped: true } : loop;
    case 'listen':
      return asking ? { ...loop, listening: true, bankedMs: thinkingMs(loop, tick) } : loop;
    case 'think':
      return loop.listening ? { ...loop, listening: false, since: tick } : loop;
    case 'pause':
      return { ...loop, paused: true, listening: false, bankedMs: thinkingMs(loop, tick) };
    case 'resume':
      return loop;
  }
}

function answer(loop: Loop, given: number | null, tick: number, now: number, recall: Recall): Loop {
  const { helped } = loop;
  const ms = thinkingMs(loop, tick);
  const [question, day] = [shownQuestion(loop), localDay(now)];
  const marked = markAnswer(question, given, ms, day, helped, dayToFollow(recall, question, day));
  // A game never ends before it began, even if the date is put back meanwhile.
  const dates = { startedAt: Math.min(now, loop.round.startedAt), playedAt: now };
  const round = { ...loop.round, answers: [...loop.round.answers, marked], ...dates };
  return { ...FRESH, round, helped, since: tick, stage: marked.correct ? 'right' : 'correction' };
}

function thinkingMs(loop: ShownLoop, tick: number): number {
  const running = loop.stage === 'asking' && !loop.paused && !loop.listening;
  return Math.min(loop.bankedMs + (running ? tick - loop.since : 0), MOST_ANSWER_MS);
}

/** What the timer shows: thinking time alone, without pauses, readings or corrections. */
export function elapsedMs(loop: ShownLoop, tick: number): number {
  return scoreAnswers(loop.round.answers).durationMs + thinkingMs(loop, tick);
}

/** The place of the question on screen, which stays there while its answer is shown. */
export function shownIndex({ round, stage }: ShownLoop): number {
  return round.answers.length - (stage === 'asking' ? 0 : 1);
}

export function shownQuestion(loop: ShownLoop): Question {
  return loop.round.questions[shownIndex(loop)]!;
}

/** The answer whose feedback is on screen. */
export function shownAnswer({ round, stage }: ShownLoop): Answer | undefined {
  return stage === 'asking' ? undefined : round.answers.at(-1);
}

/** Whether "Show me" has counters to give for the question on screen. */
export function offersHelp(loop: ShownLoop): boolean {
  const open = loop.stage === 'asking' && !loop.helped;
  return open && loop.round.level <= LAST_LEVEL_WITH_HELP && hasCounters(shownQuestion(loop));
}
