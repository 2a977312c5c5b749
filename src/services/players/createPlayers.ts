import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  closeRound,
  localDay,
  type Choices,
  type Day,
  type Game,
  type GameEnding,
  type Round,
  type RoundPlan,
} from '@/core';
import type { Clock } from '../clock';
import { logAs } from '../errors';
import type { RecordStore } from '../storage/recordStore';
import { withChoices } from './choices';
import { roundFormat } from './gameRecords';
import { createGameStore, PAGE_GAMES } from './gameStore';
import { hopFormat } from './hopRecord';
import {
  EMPTY_LEDGER,
  enterGame,
  ledgerFormat,
  NOTHING_SENT,
  withRewards,
  type Ledger,
} from './ledger';
import { eraseFolders, listFormat, loadPlayers } from './loadPlayers';
import { outcomeOf, type Outcome } from './outcome';
import { daysLeft, keys, type Player } from './player';
import { newProfile, profileFormat, type Identity, type Profile } from './profile';
import { recount, saveCheckpoints } from './recount';

/** The children on this device. Changes show at once, and reach the disk in order behind. */
export interface Players extends Omit<StoreApi<Player[]>, 'setState'> {
  load(): Promise<void>;
  find(id: string): Player | undefined;
  findPupil(pupilId: string): Player | undefined;
  add(profile: Identity & Partial<Profile>): string;
  /** Erases at once, and for good. */
  remove(id: string): void;
  /** Moves a player to `removed`, whole, until they are brought back or their days run out. */
  putAside(id: string): void;
  bringBack(id: string): void;
  /** Counts today against each removed player, and erases any whose days have run out. */
  ageRemoved(): void;
  removed: StoreApi<Player[]>;
  changeProfile(id: string, changes: Partial<Profile>): void;
  /** Changes a profile once a join has gone through, so that its next join is a new request. */
  enrol(id: string, changes: Partial<Profile>): void;
  /** Keeps a profile and its games here, with no pupil on the server. */
  makeDeviceOnly(id: string): void;
  choose(id: string, choices: Partial<Choices>): void;
  changeLedger(id: string, change: (ledger: Ledger) => Partial<Ledger>): void;
  /** Abandons any game in progress. */
  startRound(id: string, plan: RoundPlan): void;
  saveRound(id: string, round: Round): void;
  /** Takes a round at no cost, to be saved by `saveHeldRound` or when its game ends. */
  holdRound(id: string, round: Round): void;
  saveHeldRound(id: string): void;
  endRound(id: string, ending: GameEnding): Outcome | null;
  /** Records a game that was over before it began, and leaves any saved game as it is. */
  addUnplayed(id: string, plan: RoundPlan): void;
  /** Null when the record is damaged. */
  readGame(id: string, slot: number): Promise<Game | null>;
  /** Recounts after late games, and packs full pages. Loading and ending a game set it going. */
  tidy(): Promise<void>;
  /** The ids of profiles that are damaged or from a newer release. Only `remove` touches them. */
  unopened: StoreApi<string[]>;
}

export function createPlayers(storage: RecordStore, clock: Clock, newId: () => string): Players {
  const { setState, ...state } = createStore<Player[]>(() => []);
  const find = (id: string): Player | undefined =>
    state.getState().find((player) => player.id === id);
  const unopened = createStore<string[]>(() => []);
  const removed = createStore<Player[]>(() => []);
  const everyone = (): Player[] => [...state.getState(), ...removed.getState()];
  const ids = (): string[] => [...everyone().map(({ id }) => id), ...unopened.getState()];
  const held = new Map<string, Round>();
  const games = createGameStore(storage);
  let tidying = Promise.resolve();

  // A late change to a removed player is dropped, so nothing of theirs returns to the disk.
  function update(id: string, change: (player: Player) => Partial<Player>): void {
    const player = find(id);
    if (!player) return;
    const next = { ...player, ...change(player) };
    if (next.profile !== player.profile)
      storage.write(keys.profile(id), profileFormat, next.profile);
    if (next.ledger !== player.ledger) storage.write(keys.ledger(id), ledgerFormat, next.ledger);
    if (next.round?.hop !== player.round?.hop)
      storage.write(keys.hop(id), hopFormat, next.round?.hop ?? null);
    if (next.round !== player.round) storage.write(keys.round(id), roundFormat, next.round);
    setState((players) => players.map((other) => (other.id === id ? next : other)), true);
  }

  function arrange(all: Player[]): void {
    removed.setState(
      all.filter(({ profile }) => profile.removedAt !== null),
      true,
    );
    setState(
      all.filter(({ profile }) => profile.removedAt === null),
      true,
    );
  }

  function markRemoved(id: string, removedAt: number | null, daysAside: Day[] = []): void {
    const player = everyone().find((each) => each.id === id);
    if (!player) return;
    const profile = { ...player.profile, removedAt, daysAside };
    storage.write(keys.profile(id), profileFormat, profile);
    arrange(everyone().map((each) => (each === player ? { ...player, profile } : each)));
  }

  function remove(id: string): void {
    unopened.setState((all) => all.filter((other) => other !== id), true);
    arrange(everyone().filter((player) => player.id !== id));
    eraseFolders(storage, { ids: ids(), erasing: [id] });
  }

  function ageRemoved(): void {
    const now = clock.now();
    for (const { id, profile } of removed.getState()) {
      const { removedAt, daysAside } = profile;
      if (![localDay(removedAt!), ...daysAside].includes(localDay(now)))
        markRemoved(id, removedAt, [...daysAside, localDay(now)]);
    }
    for (const player of removed.getState()) if (daysLeft(player, now) <= 0) remove(player.id);
  }

  async function packFullPages(): Promise<void> {
    const hasFullPage = ({ ledger }: Player) => (ledger.pages + 1) * PAGE_GAMES <= ledger.games;
    for (let due; (due = state.getState().find(hasFullPage));) {
      const { id, ledger } = due;
      // One page at a time, so that an answer never waits behind a long history to be saved.
      await storage.settled();
      await games.pack(id, ledger.pages, () => find(id) !== undefined);
      update(id, (player) => ({ ledger: { ...player.ledger, pages: ledger.pages + 1 } }));
    }
  }

  // An enrolled profile's games are put in order by the server, whose summary it takes.
  async function orderLateGames(): Promise<void> {
    const hasLateGame = ({ profile, ledger }: Player) => !profile.enrolment && ledger.lateGame;
    for (let due; (due = state.getState().find(hasLateGame));) {
      const counted = await recount(storage, games, due);
      if (find(due.id)?.ledger !== due.ledger) continue;
      saveCheckpoints(storage, due.id, counted);
      update(due.id, () => ({ ledger: counted.ledger }));
    }
  }

  function tidy(): Promise<void> {
    return (tidying = tidying
      .then(orderLateGames)
      .then(packFullPages)
      .catch(logAs('tidying games')));
  }

  function saveRound(id: string, round: Round): void {
    update(id, (player) => (player.round?.id === round.id ? { round } : {}));
  }

  function saveHeldRound(id: string): void {
    const round = held.get(id);
    held.delete(id);
    if (round) saveRound(id, round);
  }

  // The game is written first, then the ledger, then the round's removal. Loading completes the
  // sequence from any point.
  function record(player: Player, game: Game, round: Round | null): Ledger {
    const counted = enterGame(player.ledger, game);
    games.write(player.id, player.ledger.games, game);
    update(player.id, () => ({ ledger: withRewards(player.ledger, counted.ledger), round }));
    if (!player.profile.enrolment) saveCheckpoints(storage, player.id, counted);
    void tidy();
    return counted.ledger;
  }

  function endRound(id: string, ending: GameEnding): Outcome | null {
    saveHeldRound(id);
    const player = find(id);
    if (!player?.round) return null;
    const game = closeRound(player.round, ending);
    const { summary } = record(player, game, null);
    return outcomeOf(player.round, game, player.ledger.summary, summary);
  }

  function newRound(plan: RoundPlan, { summary }: Ledger): Round {
    const now = clock.now();
    const unplayed = { startedAt: now, playedAt: now, answers: [] };
    return { ...plan, ...unplayed, id: newId(), recordToBeat: summary.bestStreak };
  }

  return {
    ...state,
    find,
    endRound,
    findPupil: (pupilId) =>
      state.getState().find(({ profile }) => profile.enrolment?.pupilId === pupilId),
    tidy,
    unopened,
    readGame: async (id, slot) => (await games.read(id, slot)).value,
    changeProfile: (id, changes) =>
      update(id, ({ profile }) => ({ profile: { ...profile, ...changes } })),
    enrol: (id, changes) =>
      update(id, ({ profile }) => ({ profile: { ...profile, ...changes, requestId: newId() } })),
    makeDeviceOnly: (id) =>
      update(id, ({ profile, ledger }) => ({
        profile: { ...profile, enrolment: null, unsent: [] },
        ledger: { ...ledger, ...NOTHING_SENT },
      })),
    choose: (id, choices) =>
      update(id, ({ profile }) => ({
        profile: withChoices(profile, choices),
      })),
    changeLedger: (id, change) =>
      update(id, ({ ledger }) => ({ ledger: { ...ledger, ...change(ledger) } })),
    saveRound,
    holdRound: (id, round) => void held.set(id, round),
    saveHeldRound,

    async load() {
      const loaded = await loadPlayers(storage, games);
      unopened.setState(loaded.unopened, true);
      arrange(loaded.players);
      ageRemoved();
      void tidy();
    },

    add(given) {
      const id = newId();
      const profile = { ...newProfile(given, newId()), ...given };
      // Cut short, this would otherwise leave a nickname on the disk that nobody could remove.
      storage.write(keys.list, listFormat, { ids: ids(), erasing: [id] });
      storage.write(keys.profile(id), profileFormat, profile);
      storage.write(keys.list, listFormat, { ids: [...ids(), id], erasing: [] });
      setState((players) => [...players, { id, profile, ledger: EMPTY_LEDGER, round: null }], true);
      return id;
    },

    remove,
    removed,
    ageRemoved,
    putAside: (id) => markRemoved(id, clock.now()),
    bringBack: (id) => markRemoved(id, null),

    startRound(id, plan) {
      endRound(id, 'abandoned');
      update(id, ({ ledger }) => ({ round: newRound(plan, ledger) }));
    },

    addUnplayed(id, plan) {
      const player = find(id);
      if (player)
        record(player, closeRound(newRound(plan, player.ledger), 'abandoned'), player.round);
    },
  };
}
