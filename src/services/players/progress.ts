import { closeRound, foldSummary, type Summary } from '@/core';
import type { Player } from './player';

const known = new WeakMap<Player, Summary>();

/** The summary to show a player. The answers of their saved game already count in it. */
export function progressOf(player: Player): Summary {
  const { ledger, round } = player;
  if (!round?.answers.length) return ledger.summary;
  const summary =
    known.get(player) ??
    foldSummary(ledger.summary, { kind: 'game', game: closeRound(round, 'abandoned') });
  known.set(player, summary);
  return summary;
}
