import { finishedTask } from '../classroom';
import { scoreAnswers, type Game, type Tally } from '../practice';
import { foldPlay, isQuick } from '../recall';
import { accuracyBand } from './accuracy';
import { awardBadges } from './badges';
import { comesLast } from './order';
import { rankAfter } from './ranks';
import { NO_ANSWERS, type Summary } from './summary';

/** The fold counts from the answers, so it trusts none of a game's own totals. */
export type FoldedGame = Pick<
  Game,
  'id' | 'type' | 'format' | 'level' | 'taskId' | 'status' | 'finishedAt' | 'day' | 'answers'
>;

/** The server judges a challenge whether or not its games ever arrive, so a win stands alone. */
export type SummaryEvent =
  { kind: 'game'; game: FoldedGame } | { kind: 'challengeWon'; at: number };

const MOST_DAYS_KEPT = 60;
const MOST_TASKS_KEPT = 50;
const MOST_HOPS_KEPT = 3;
const NO_PLAY = { ...NO_ANSWERS, ms: 0, hops: 0 };

/**
 * The one place where totals, rank and badges change. Give it each event once. For a game that does
 * not come last, the totals are right and the rest is an estimate until `foldGames` has run again.
 */
export function foldSummary(summary: Summary, event: SummaryEvent): Summary {
  const counted =
    event.kind === 'game'
      ? withGame(summary, event.game)
      : { ...summary, challengesWon: summary.challengesWon + 1 };
  return {
    ...counted,
    rank: rankAfter(counted.rank, counted.totalCorrect, counted.totalAnswered),
    badges: awardBadges(counted, event.kind === 'game' ? event.game.finishedAt : event.at),
  };
}

function withGame(summary: Summary, game: FoldedGame): Summary {
  const { id, finishedAt, answers } = game;
  return {
    ...summary,
    revision: summary.revision + 1,
    games: summary.games + 1,
    lastGame: comesLast(summary, game) ? { finishedAt, id } : summary.lastGame,
    ...(answers.length > 0 && {
      ...countAnswers(summary, game),
      ...countDays(summary, game),
      ...countTask(summary, game),
    }),
  };
}

const isFinishedHop = ({ format, status }: FoldedGame): boolean =>
  format === 'hop' && status === 'finished';

function countAnswers(summary: Summary, game: FoldedGame): Partial<Summary> {
  const { answered, correct, longestStreak } = scoreAnswers(game.answers);
  const finished = game.status === 'finished';
  // A replay asks what the pupil has just been told, so it proves nothing about a round or a level.
  const proving = finished && game.format !== 'review';
  const perfect = proving && correct === answered;
  const mastered = proving && accuracyBand(correct, answered) === 'high';
  const { recall, fixed } = foldPlay(summary.recall, game);
  const hop = {
    at: game.finishedAt,
    level: game.level,
    answered,
    correct,
    quick: game.answers.filter(isQuick).length,
  };

  const perOp = { ...summary.perOp };
  for (const answer of game.answers) perOp[answer.op] = withAnswer(perOp[answer.op], answer);

  return {
    totalCorrect: summary.totalCorrect + correct,
    totalAnswered: summary.totalAnswered + answered,
    bestStreak: Math.max(summary.bestStreak, longestStreak),
    gamesFinished: summary.gamesFinished + Number(finished),
    longestPerfectRound: Math.max(summary.longestPerfectRound, perfect ? answered : 0),
    topLevel: Math.max(summary.topLevel, mastered ? game.level : 0),
    factsFixed: summary.factsFixed + fixed,
    perOp,
    recall,
    ...(isFinishedHop(game) && { lastHops: [...summary.lastHops, hop].slice(-MOST_HOPS_KEPT) }),
  };
}

function countDays(summary: Summary, game: FoldedGame): Partial<Summary> {
  const days = new Map(Object.entries(summary.perDay));
  const daysBefore = days.size;
  for (const [place, answer] of game.answers.entries()) {
    const soFar = days.get(answer.day) ?? NO_PLAY;
    const endsHop = isFinishedHop(game) && place === game.answers.length - 1;
    days.set(answer.day, {
      ...withAnswer(soFar, answer),
      ms: soFar.ms + answer.ms,
      hops: soFar.hops + Number(endsHop),
    });
  }
  const inOrder = [...days].sort(([one], [other]) => (one < other ? -1 : 1));
  return {
    daysPlayed: summary.daysPlayed + days.size - daysBefore,
    perDay: Object.fromEntries(inOrder.slice(-MOST_DAYS_KEPT)),
  };
}

function countTask({ tasksCompleted, lastTasks }: Summary, game: FoldedGame): Partial<Summary> {
  const taskId = finishedTask(game);
  if (taskId === null || lastTasks.includes(taskId)) return {};
  return {
    tasksCompleted: tasksCompleted + 1,
    lastTasks: [...lastTasks, taskId].slice(-MOST_TASKS_KEPT),
  };
}

function withAnswer(tally: Tally, { correct }: { correct: boolean }): Tally {
  return { answered: tally.answered + 1, correct: tally.correct + Number(correct) };
}
