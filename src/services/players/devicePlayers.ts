import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { deviceClock } from '../clock';
import { randomId } from '../random';
import { storage } from '../storage/deviceStorage';
import { createPlayers } from './createPlayers';
import type { Player } from './player';
import { isLeaving } from './profile';

export const players = createPlayers(storage, deviceClock, randomId);

const staying = (all: Player[]): Player[] => all.filter(({ profile }) => !isLeaving(profile));

export function usePlayers(): Player[] {
  return useStore(players, useShallow(staying));
}

export function usePlayer(id: string | undefined): Player | undefined {
  return useStore(players, (all) =>
    all.find((player) => player.id === id && !isLeaving(player.profile)),
  );
}

/** Counts those that can't be opened too. */
export function countProfiles(): number {
  return staying(players.getState()).length + players.unopened.getState().length;
}

export function useUnopenedCount(): number {
  return useStore(players.unopened).length;
}
