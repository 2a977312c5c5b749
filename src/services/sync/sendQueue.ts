import { adoptSummary, type Game, type Summary } from '@/core';
import { Failure, reasonOf } from '../errors';
import type { Players } from '../players/createPlayers';
import type { Ledger } from '../players/ledger';
import type { PupilServer } from '../server/pupilServer';

/** One profile and its pupil on the server. */
export interface Channel {
  players: Players;
  playerId: string;
  server: PupilServer;
}

/** Runs `step` on each slot from one of the ledger's counts up to another. The step moves it on. */
async function eachSlot(
  { players, playerId }: Channel,
  [from, to]: ['sent', 'games'] | ['stamped', 'sent'],
  step: (game: Game | null, ledger: Ledger) => Promise<Partial<Ledger> | null>,
): Promise<boolean> {
  for (;;) {
    const ledger = players.find(playerId)?.ledger;
    if (!ledger || ledger[from] >= ledger[to]) return true;
    const changes = await step(await players.readGame(playerId, ledger[from]), ledger);
    if (!changes) return false;
    players.changeLedger(playerId, () => ({ ...changes, [from]: ledger[from] + 1 }));
  }
}

/** Sends the waiting games, oldest first. One leaves the queue only once it is taken or refused. */
export async function sendGames(channel: Channel): Promise<void> {
  await eachSlot(channel, ['sent', 'games'], async (game, { sent, refused }) =>
    game && (await deliver(channel, game)) ? {} : { refused: [...refused, sent] },
  );
}

/** Tries a refused game again, because the rules also deny a good one when a look-up fails. */
export async function offerAgain(channel: Channel, slot: number): Promise<void> {
  const { players, playerId } = channel;
  const game = await players.readGame(playerId, slot);
  const stamped = players.find(playerId)?.ledger.stamped;
  if (!game || stamped === undefined) return;

  // It is pending meanwhile, or it could be folded on top of a summary that already holds it.
  players.changeLedger(playerId, () => ({ stamped: Math.min(stamped, slot) }));
  const taken = await deliver(channel, game);
  players.changeLedger(playerId, ({ refused }) =>
    taken ? { refused: refused.filter((other) => other !== slot) } : { stamped },
  );
}

async function deliver({ server }: Channel, game: Game): Promise<boolean> {
  try {
    await server.sendGame(game);
    return true;
  } catch (error) {
    if (reasonOf(error) !== 'denied') throw error;
  }
  // A resend, a bad game and a pupil who has gone all look alike, so the server is asked which it was.
  const found = await server.call('checkGame', { gameId: game.id });
  if (found === 'pupilGone') throw new Failure('denied');
  return found === 'stored';
}

/** True once the server has counted every game that it took. */
export function readStamps(channel: Channel): Promise<boolean> {
  return eachSlot(
    channel,
    ['stamped', 'sent'],
    async (game, { stamped, refused, stampRevision }) => {
      if (!game || refused.includes(stamped)) return {};
      const revision = await channel.server.readStamp(game.id);
      return revision === null ? null : { stampRevision: Math.max(stampRevision, revision) };
    },
  );
}

/** Takes the server's summary, provided that it holds every game that this device has played. */
export async function takeSummary(
  players: Players,
  playerId: string,
  summary: Summary,
): Promise<void> {
  const slots = players.find(playerId)?.ledger.refused ?? [];
  const refused = await Promise.all(slots.map((slot) => players.readGame(playerId, slot)));

  const player = players.find(playerId);
  if (!player) return;
  const { ledger } = player;
  const covered = ledger.stamped === ledger.games && summary.revision >= ledger.stampRevision;
  if (!covered || ledger.refused.length !== slots.length) return;

  players.changeLedger(playerId, () => ({
    summary: adoptSummary(
      ledger.summary,
      summary,
      refused.filter((game) => game !== null),
    ),
    stampRevision: summary.revision,
  }));
}
