import { useStore } from 'zustand';
import { deviceClock } from '../clock';
import { randomId } from '../random';
import { shelf } from '../storage/deviceStorage';
import { createPlayers } from './createPlayers';
import type { Player } from './player';

export const players = createPlayers(shelf, deviceClock, randomId);

export function usePlayers(): Player[] {
  return useStore(players);
}

export function usePlayer(id: string | undefined): Player | undefined {
  return useStore(players, (all) => all.find((player) => player.id === id));
}
