import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  closeRound,
  foldSummary,
  rewardsBetween,
  type Game,
  type GameEnding,
  type Rewards,
  type Round,
  type RoundPlan,
} from '@/core';
import type { Clock } from '../clock';
import type { RecordStore } from '../storage/recordStore';
import { gameSchema, packGame, packRound } from './gameRecords';
import { EMPTY_LEDGER, enterGame, type Ledger } from './ledger';
import { eraseFolders, loadPlayers } from './loadPlayers';
import { keys, type Player } from './player';
import { newProfile, packProfile, type Identity, type Profile } from './profile';

export interface Outcome {
  game: Game;
  rewards: Rewards;
}

/** The children on this device. Changes show at once, and reach the disk in order behind. */
export interface Players extends Omit<StoreApi<Player[]>, 'setState'> {
  load(): Promise<void>;
  find(id: string): Player | undefined;
  findPupil(pupilId: string): Player | undefined;
  add(profile: Identity & Partial<Profile>): string;
  remove(id: string): void;
  changeProfile(id: string, changes: Partial<Profile>): void;
  changeAvatar(id: string, avatarId: Profile['avatarId']): void;
  changeLedger(id: string, change: (ledger: Ledger) => Partial<Ledger>): void;
  /** Abandons any game in progress. */
  startRound(id: string, plan: RoundPlan): void;
  saveRound(id: string, round: Round): void;
  endRound(id: string, ending: GameEnding, wonChallenge?: boolean): Outcome | null;
  /** Null when the record is damaged. */
  readGame(id: string, slot: number): Promise<Game | null>;
}

export function createPlayers(storage: RecordStore, clock: Clock, newId: () => string): Players {
  const { setState, ...state } = createStore<Player[]>(() => []);
  const find = (id: string): Player | undefined =>
    state.getState().find((player) => player.id === id);
  const ids = (): string[] => state.getState().map((player) => player.id);

  // A late change to a removed player is dropped, so nothing of theirs returns to the disk.
  function update(id: string, change: (player: Player) => Partial<Player>): void {
    const player = find(id);
    if (!player) return;
    const next = { ...player, ...change(player) };
    if (next.profile !== player.profile) storage.write(keys.profile(id), packProfile(next.profile));
    if (next.ledger !== player.ledger) storage.write(keys.ledger(id), next.ledger);
    if (next.round !== player.round)
      storage.write(keys.round(id), next.round && packRound(next.round));
    setState((players) => players.map((other) => (other.id === id ? next : other)), true);
  }

  // The game is written first, then the ledger, then the round's removal. Loading completes the
  // sequence from any point.
  function endRound(id: string, ending: GameEnding, wonChallenge = false): Outcome | null {
    const player = find(id);
    if (!player?.round) return null;
    const game = closeRound(player.round, ending);
    const ledger = enterGame(player.ledger, game);
    if (wonChallenge)
      ledger.summary = foldSummary(ledger.summary, { kind: 'challengeWon', at: clock.now() });

    storage.write(keys.game(id, player.ledger.games), packGame(game));
    update(id, () => ({ ledger, round: null }));
    return { game, rewards: rewardsBetween(player.ledger.summary, ledger.summary) };
  }

  return {
    ...state,
    find,
    endRound,
    findPupil: (pupilId) =>
      state.getState().find(({ profile }) => profile.enrolment?.pupilId === pupilId),
    load: async () => setState(await loadPlayers(storage, newId), true),
    readGame: async (id, slot) => (await storage.read(keys.game(id, slot), gameSchema)).value,
    changeProfile: (id, changes) =>
      update(id, ({ profile }) => ({ profile: { ...profile, ...changes } })),
    changeAvatar: (id, avatarId) =>
      update(id, ({ profile }) => ({
        profile: { ...profile, avatarId, avatarUnsent: profile.enrolment !== null },
      })),
    changeLedger: (id, change) =>
      update(id, ({ ledger }) => ({ ledger: { ...ledger, ...change(ledger) } })),
    saveRound: (id, round) =>
      update(id, (player) => (player.round?.id === round.id ? { round } : {})),

    add(given) {
      const id = newId();
      const profile = { ...newProfile(given, newId()), ...given };
      // Cut short, this would otherwise leave a nickname on the disk that nobody could remove.
      storage.write(keys.list, { ids: ids(), erasing: [id] });
      storage.write(keys.profile(id), packProfile(profile));
      storage.write(keys.list, { ids: [...ids(), id], erasing: [] });
      setState((players) => [...players, { id, profile, ledger: EMPTY_LEDGER, round: null }], true);
      return id;
    },

    remove(id) {
      setState((players) => players.filter((player) => player.id !== id), true);
      eraseFolders(storage, { ids: ids(), erasing: [id] });
    },

    startRound(id, plan) {
      endRound(id, 'abandoned');
      const now = clock.now();
      update(id, ({ ledger }) => ({
        round: {
          ...plan,
          id: newId(),
          startedAt: now,
          playedAt: now,
          recordToBeat: ledger.summary.bestStreak,
          answers: [],
        },
      }));
    },
  };
}
