import { useStore } from 'zustand';
import { deviceClock } from '../clock';
import { randomId } from '../random';
import { storage } from '../storage/deviceStorage';
import { createPlayers } from './createPlayers';
import type { Player } from './player';

export const players = createPlayers(storage, deviceClock, randomId);

export function usePlayers(): Player[] {
  return useStore(players);
}

export function usePlayer(id: string | undefined): Player | undefined {
  return useStore(players, (all) => all.find((player) => player.id === id));
}

/** Counts those that can't be opened too. */
export function countProfiles(): number {
  return players.getState().length + players.unopened.getState().length;
}

export function useUnopenedCount(): number {
  return useStore(players.unopened).length;
}
