import type { Operation } from '@/core';
import type { Player } from '@/services/players';

export interface PlayActions {
  player: Player;
  onSetup: (operation: Operation) => void;
  onPond: () => void;
  /** The first hop begins by asking where to start. */
  onFirstHop: () => void;
  /** The player has a game in progress to go to. */
  onStarted: () => void;
}
