import type { Operation } from '@/core';
import type { Player } from '@/services/players';

export interface PlayActions {
  player: Player;
  onSetup: (operation: Operation) => void;
  /** The player has a game in progress to go to. */
  onStarted: () => void;
}
