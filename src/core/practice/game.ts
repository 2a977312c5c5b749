import type { Question } from '../arithmetic';
import { localDay, type Day } from '../days';
import { HOP_LENGTH, hopQuestion, type HopStart } from '../hop';
import type { Topic } from '../topic';
import { scoreAnswers, type Answer, type Score } from './marking';

export const GAME_TYPES = ['practice', 'task', 'challenge'] as const;
/** A set number of questions, free play, a replay of missed facts, or the Daily hop. */
export const GAME_FORMATS = ['set', 'free', 'review', 'hop'] as const;
export const GAME_ENDINGS = ['finished', 'abandoned'] as const;
export const ROUND_LENGTHS = [10, 20, 30, 'free'] as const;

export const MOST_DIGITS = 4;
/** Thinking time is capped per answer, so a device left on overnight records nothing absurd. */
export const MOST_ANSWER_MS = 3_600_000;

export type GameType = (typeof GAME_TYPES)[number];
export type GameFormat = (typeof GAME_FORMATS)[number];
export type GameEnding = (typeof GAME_ENDINGS)[number];
export type RoundLength = (typeof ROUND_LENGTHS)[number];

/** What a pupil chooses in Play setup. */
export interface PlaySettings extends Topic {
  length: RoundLength;
  timer: boolean;
}

export const FIRST_SETTINGS: PlaySettings = {
  operation: 'add',
  level: 1,
  length: 10,
  timer: false,
};

/** What is known about a game from its start. Times are epoch milliseconds. */
export interface GameBasics extends Topic {
  id: string;
  type: GameType;
  format: GameFormat;
  taskId: string | null;
  taskTitle: string | null;
  challengeId: string | null;
  startedAt: number;
}

/** A game in progress. */
export interface Round extends GameBasics {
  timer: boolean;
  /** The pupil's best streak when the game began. */
  recordToBeat: number;
  /** When the last answer was given, or else when the game began. */
  playedAt: number;
  /** A hop has only its questions so far, since each is chosen after the last answer. */
  questions: Question[];
  answers: Answer[];
  hop?: HopStart;
}

/** An ended game, as a line of history. */
export interface GameLine extends GameBasics, Score {
  status: GameEnding;
  questionCount: number;
  finishedAt: number;
  day: Day;
}

export interface Game extends GameLine {
  answers: Answer[];
}

export function roundLength({ format, questions }: Round): number {
  return format === 'hop' ? HOP_LENGTH : questions.length;
}

/** Gives a hop the question that follows from its answers so far. Other games have all of theirs. */
export function withNextQuestion(round: Round): Round {
  const { hop, questions, answers } = round;
  if (!hop || isComplete(round) || questions.length > answers.length) return round;
  return { ...round, questions: [...questions, hopQuestion({ ...hop, answers })] };
}

export function isComplete(round: Round): boolean {
  return round.answers.length >= roundLength(round);
}

/**
 * Ends a game. One with every question answered is finished however it was left, and one with no
 * answer never is. It is dated by its last answer, since it may be closed days after it was played.
 */
export function closeRound(round: Round, ending: GameEnding): Game {
  const { timer, recordToBeat, playedAt, questions, hop, ...kept } = round;
  const finished = isComplete(round) || (ending === 'finished' && round.answers.length > 0);
  return {
    ...kept,
    ...scoreAnswers(round.answers),
    status: finished ? 'finished' : 'abandoned',
    questionCount: round.format === 'free' ? round.answers.length : roundLength(round),
    finishedAt: playedAt,
    day: localDay(playedAt),
  };
}

/** After a perfect round that was too short to beat the record, the shortest length that could. */
export function lengthToBeatRecord(game: Game, bestStreak: number): RoundLength | null {
  const perfect = game.status === 'finished' && game.correct === game.answered;
  if (!perfect || game.type !== 'practice' || game.format !== 'set') return null;
  return ROUND_LENGTHS.find((length) => length !== 'free' && length > bestStreak) ?? 'free';
}
