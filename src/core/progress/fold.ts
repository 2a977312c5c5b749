import { scoreAnswers, type Game, type Tally } from '../practice';
import { accuracyBand } from './accuracy';
import { awardBadges, BADGE_IDS, type BadgeId } from './badges';
import { rankAfter, type Rank } from './ranks';
import { NO_ANSWERS, RECENT_ANSWERS, recentKey, type Summary } from './summary';
import { trackTricky } from './tricky';

/** The fold counts from the answers, so it trusts none of a game's own totals. */
export type FoldedGame = Pick<
  Game,
  'format' | 'operation' | 'level' | 'status' | 'finishedAt' | 'day' | 'answers'
>;

export type SummaryEvent =
  { kind: 'game'; game: FoldedGame } | { kind: 'taskCompleted' | 'challengeWon'; at: number };

const MOST_DAYS_KEPT = 60;

/** The one place where totals, rank and badges change. Give it each event once. */
export function foldSummary(summary: Summary, event: SummaryEvent): Summary {
  const counted = { ...summary, ...changesFor(summary, event), revision: summary.revision + 1 };
  return {
    ...counted,
    rank: rankAfter(counted.rank, counted.totalCorrect, counted.totalAnswered),
    badges: awardBadges(counted, event.kind === 'game' ? event.game.finishedAt : event.at),
  };
}

function changesFor(summary: Summary, event: SummaryEvent): Partial<Summary> {
  switch (event.kind) {
    case 'taskCompleted':
      return { tasksCompleted: summary.tasksCompleted + 1 };
    case 'challengeWon':
      return { challengesWon: summary.challengesWon + 1 };
    case 'game':
      return event.game.answers.length > 0 ? countGame(summary, event.game) : {};
  }
}

function countGame(summary: Summary, game: FoldedGame): Partial<Summary> {
  const score = scoreAnswers(game.answers);
  const finished = game.status === 'finished';
  const perfect = finished && score.correct === score.answered;
  const mastered =
    finished && game.format !== 'review' && accuracyBand(score.correct, score.answered) === 'high';
  const { tricky, cleared } = trackTricky(summary.tricky, game.answers, game.level);

  const perOp = { ...summary.perOp };
  for (const { op, correct } of game.answers) {
    perOp[op] = addTallies(perOp[op], { answered: 1, correct: Number(correct) });
  }

  return {
    totalCorrect: summary.totalCorrect + score.correct,
    totalAnswered: summary.totalAnswered + score.answered,
    bestStreak: Math.max(summary.bestStreak, score.longestStreak),
    gamesFinished: summary.gamesFinished + Number(finished),
    longestPerfectRound: Math.max(summary.longestPerfectRound, perfect ? score.answered : 0),
    topLevel: Math.max(summary.topLevel, mastered ? game.level : 0),
    daysPlayed: summary.daysPlayed + Number(!summary.perDay[game.day]),
    factsFixed: summary.factsFixed + cleared,
    perOp,
    perDay: latestDays({
      ...summary.perDay,
      [game.day]: addTallies(summary.perDay[game.day] ?? NO_ANSWERS, score),
    }),
    // A replay of misses says nothing about whether a level suits the pupil.
    recent: game.format === 'review' ? summary.recent : withRecent(summary.recent, game),
    tricky,
  };
}

function addTallies(one: Tally, other: Tally): Tally {
  return { answered: one.answered + other.answered, correct: one.correct + other.correct };
}

function latestDays(perDay: Summary['perDay']): Summary['perDay'] {
  const inOrder = Object.entries(perDay).sort(([one], [other]) => (one < other ? -1 : 1));
  return Object.fromEntries(inOrder.slice(-MOST_DAYS_KEPT));
}

function withRecent(recent: Summary['recent'], game: FoldedGame): Summary['recent'] {
  const key = recentKey(game.operation, game.level);
  const marks = game.answers.map((answer) => Number(answer.correct)).join('');
  return { ...recent, [key]: `${recent[key] ?? ''}${marks}`.slice(-RECENT_ANSWERS) };
}

/** What there is to celebrate between two summaries. */
export interface Rewards {
  record: boolean;
  rank: Rank | null;
  badges: BadgeId[];
}

export function rewardsBetween(before: Summary, after: Summary): Rewards {
  return {
    record: after.bestStreak > before.bestStreak,
    rank: after.rank === before.rank ? null : after.rank,
    badges: BADGE_IDS.filter((id) => id in after.badges && !(id in before.badges)),
  };
}
