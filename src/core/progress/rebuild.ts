import { keepStars } from '../recall';
import { joinBadges } from './badges';
import { foldSummary, type FoldedGame } from './fold';
import { comesLast, compareGames, type GamePlace } from './order';
import { higherRank } from './ranks';
import { EMPTY_SUMMARY, type Summary } from './summary';

// A checkpoint is the summary as it stood after some multiple of ten games. Each spacing has two
// slots that it fills by turns, so checkpoints thin out with age and never grow in number.
const SPACINGS = [10, 50, 250];

export const CHECKPOINT_SLOTS = SPACINGS.flatMap((_, tier) => [tier * 2, tier * 2 + 1]);

function checkpointSlot({ games }: Summary): number | null {
  const tier = SPACINGS.findLastIndex((spacing) => games % spacing === 0);
  return tier < 0 ? null : tier * 2 + ((games / SPACINGS[tier]!) % 2);
}

export interface Folded {
  summary: Summary;
  /** The checkpoints to store, by slot. */
  checkpoints: Map<number, Summary>;
}

/**
 * Folds a page of games, in any order and with any repeats, on to the summary of all those before
 * them. Games up to its `lastGame` are passed over, so a page can safely be given again.
 */
export function foldGames(from: Summary, games: readonly FoldedGame[]): Folded {
  let summary = from;
  const checkpoints = new Map<number, Summary>();
  for (const game of [...games].sort(compareGames)) {
    if (!comesLast(summary, game)) continue;
    summary = foldSummary(summary, { kind: 'game', game });
    const slot = checkpointSlot(summary);
    if (slot !== null) checkpoints.set(slot, summary);
  }
  return { summary, checkpoints };
}

/**
 * For a game that came late: the newest checkpoint before it, to fold on from, and the slots of the
 * checkpoints that lack it and have to go.
 */
export function rewind(
  checkpoints: readonly (Summary | null | undefined)[],
  game: GamePlace,
): { from: Summary; spoilt: number[] } {
  let from = EMPTY_SUMMARY;
  const spoilt: number[] = [];
  for (const [slot, checkpoint] of checkpoints.entries()) {
    if (!checkpoint) continue;
    if (checkpoint.partial || !comesLast(checkpoint, game)) spoilt.push(slot);
    else if (checkpoint.games > from.games) from = checkpoint;
  }
  return { from, spoilt };
}

/** A counted summary, with every rank, badge, star and win that the pupil has been shown. */
export function keepEarned(counted: Summary, shown: Summary): Summary {
  return {
    ...counted,
    rank: higherRank(counted.rank, shown.rank),
    badges: joinBadges(counted.badges, shown.badges),
    recall: keepStars(counted.recall, shown.recall),
    challengesWon: Math.max(counted.challengesWon, shown.challengesWon),
  };
}

/**
 * A whole summary with what another adds to it. Where the other has counted more answers, some were
 * given on another device, so its totals stand.
 */
export function joinSummaries(whole: Summary, other: Summary): Summary {
  if (other.totalAnswered <= whole.totalAnswered) return keepEarned(whole, other);
  const { partial, ...fuller } = other;
  const { games, lastGame, lastTasks, lastHops, recall } = whole;
  const filled = partial ? { ...fuller, games, lastGame, lastTasks, lastHops, recall } : fuller;
  return [whole, other].reduce(keepEarned, filled);
}

/** A device's summary, counted again from the games that it holds. */
export function rebuildSummary(games: readonly FoldedGame[], shown = EMPTY_SUMMARY): Summary {
  return joinSummaries(foldGames(EMPTY_SUMMARY, games).summary, shown);
}
