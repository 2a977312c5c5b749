import { accuracyPercent } from './accuracy';

export const RANKS = ['Beginner', 'Explorer', 'Pro', 'Genius'] as const;
export type Rank = (typeof RANKS)[number];

const NEEDS: Record<Rank, { correct: number; percent: number }> = {
  Beginner: { correct: 0, percent: 0 },
  Explorer: { correct: 50, percent: 0 },
  Pro: { correct: 300, percent: 70 },
  Genius: { correct: 1000, percent: 85 },
};

export function higherRank(one: Rank, other: Rank): Rank {
  return RANKS.indexOf(one) >= RANKS.indexOf(other) ? one : other;
}

/** The rank that these totals earn. A rank never goes down. */
export function rankAfter(currentRank: Rank, totalCorrect: number, totalAnswered: number): Rank {
  const percent = accuracyPercent(totalCorrect, totalAnswered);
  return RANKS.filter(
    (rank) => totalCorrect >= NEEDS[rank].correct && percent >= NEEDS[rank].percent,
  ).reduce(higherRank, currentRank);
}

export interface RankGoal {
  rank: Rank;
  /** Right answers in all, and how many of them are still to come. */
  correctNeeded: number;
  correctToGo: number;
  /** Lifetime accuracy: what the rank asks for, and where it stands. */
  percentNeeded: number;
  percent: number;
}

/** What the next rank still needs, or null at the top. */
export function nextRankGoal(
  currentRank: Rank,
  totalCorrect: number,
  totalAnswered: number,
): RankGoal | null {
  const rank = RANKS[RANKS.indexOf(currentRank) + 1];
  if (!rank) return null;
  return {
    rank,
    correctNeeded: NEEDS[rank].correct,
    correctToGo: Math.max(0, NEEDS[rank].correct - totalCorrect),
    percentNeeded: NEEDS[rank].percent,
    percent: accuracyPercent(totalCorrect, totalAnswered),
  };
}
