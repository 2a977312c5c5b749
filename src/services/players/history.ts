import { logError, reasonOf, type FailureReason } from '../errors';
import type { PupilRecords } from '../server/pupilServer';
import type { HistoryLine } from '../server/types';
import { entryOf } from './challengeEntry';
import type { Players } from './createPlayers';

/** Gives a pupil's newest `count` games, or all that it has. */
export type GameSource = (count: number) => Promise<HistoryLine[]>;

export interface History {
  lines: HistoryLine[];
  /** Why some games may be missing. */
  failure: FailureReason | null;
  /** A source has yet to answer. */
  loading: boolean;
}

export function deviceGames(players: Players, playerId: string): GameSource {
  return async (count) => {
    const lines: HistoryLine[] = [];
    // More than one pass is needed only to make up for damaged records.
    for (let end = players.find(playerId)?.ledger.games ?? 0; end > 0 && lines.length < count;) {
      const slots = Array.from({ length: Math.min(end, count - lines.length) }, () => --end);
      const games = await Promise.all(slots.map((slot) => players.readGame(playerId, slot)));
      lines.push(...games.filter((game) => game !== null));
    }
    return lines.map((line) => {
      const result = entryOf(players.find(playerId), line.challengeId)?.result;
      return result ? { ...line, result } : line;
    });
  };
}

/** Keeps what it has read, so that a longer list costs only its new page. */
export function serverGames(records: () => Promise<PupilRecords>): GameSource {
  let read: HistoryLine[] = [];
  return async (count) => {
    const known = read;
    if (known.length >= count) return known;
    read = [...known, ...(await (await records()).readGames(count - known.length, known.at(-1)))];
    return read;
  };
}

/** A game left with no answer or result is no part of the history, so older ones make up the count. */
async function playedGames(source: GameSource, count: number, extra = 0): Promise<HistoryLine[]> {
  const lines = await source(count + extra);
  const played = lines.filter(({ answered, result }) => answered > 0 || result);
  const enough = played.length >= count || lines.length < count + extra;
  return enough ? played : playedGames(source, count, 2 * (lines.length - played.length));
}

/** Reports the newest `count` games of all sources together, again as each source answers. */
export async function mergeHistory(
  sources: GameSource[],
  count: number,
  report: (history: History) => void,
): Promise<void> {
  const byId = new Map<string, HistoryLine>();
  let failure: FailureReason | null = null;
  let unanswered = sources.length;

  await Promise.all(
    sources.map(async (source) => {
      try {
        for (const line of await playedGames(source, count))
          byId.set(line.id, { ...byId.get(line.id), ...line });
      } catch (error) {
        logError('reading history', error);
        failure = reasonOf(error);
      }
      const lines = [...byId.values()].sort((one, other) => other.finishedAt - one.finishedAt);
      report({ lines: lines.slice(0, count), failure, loading: --unanswered > 0 });
    }),
  );
}
