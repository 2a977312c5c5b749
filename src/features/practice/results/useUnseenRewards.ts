import { useEffect, useState } from 'react';
import { withoutRewards, type Reward } from '@/core';
import { buzz } from '@/services/haptics';
import { players } from '@/services/players';
import { playSound } from '@/services/sound';
import { momentsFor, type Moment } from './moments';

export interface Rewards {
  /** All that were unseen when the screen opened, whichever game won them. */
  won: Reward[];
  moment: Moment | undefined;
  moveOn: () => void;
}

/** Takes a player through their unseen rewards. Each stays stored until its moment has come. */
export function useUnseenRewards(playerId: string): Rewards {
  const [won] = useState(() => players.find(playerId)?.ledger.unseen ?? []);
  const [[moment], setMoments] = useState(() => momentsFor(won));
  const moveOn = (): void => setMoments((moments) => moments.slice(1));

  useEffect(() => {
    if (!moment) return;
    players.changeLedger(playerId, ({ unseen }) => ({
      unseen: withoutRewards(unseen, moment.rewards),
    }));
    playSound('reward');
    buzz('reward');
    const timer = setTimeout(moveOn, moment.ms);
    return () => clearTimeout(timer);
  }, [playerId, moment]);

  return { won, moment, moveOn };
}
