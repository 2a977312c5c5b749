import { readSummary, type Summary } from '@/core';
import { logError, reasonOf } from '../errors';
import type { AdultServer } from './adultServer';
import type { Pupil, Watch } from './types';

type Listed = Pick<Pupil, 'id' | 'totalAnswered'>;

/** What a screen has read so far, by `summaryKey`. */
export type SummariesRead = Map<string, Promise<Summary>>;

/** Changes with each game that is counted, so a live roster tells which summaries are out of date. */
export const summaryKey = ({ id, totalAnswered }: Listed): string => `${id}@${totalAnswered}`;

/**
 * These pupils' summaries by id, reading only those that `read` lacks. One slow rebuild must not hold
 * up a class, so a partial summary is told as it is, and again once the server has mended it.
 */
export function classSummaries(
  server: AdultServer,
  pupils: readonly Listed[],
  read: SummariesRead = new Map(),
): Watch<ReadonlyMap<string, Summary>> {
  async function summaryOf(pupil: Listed): Promise<[string, Summary]> {
    const key = summaryKey(pupil);
    const reading =
      read.get(key) ??
      server
        .recordsOf(pupil.id)
        .readSummary()
        .then((found) => found ?? readSummary(null));
    read.set(key, reading);
    try {
      return [pupil.id, await reading];
    } catch (error) {
      read.delete(key);
      // A pupil who leaves is denied a moment before the roster says so.
      if (reasonOf(error) === 'denied') return [pupil.id, readSummary(null)];
      throw error;
    }
  }

  return (onValue, onFailure) => {
    let stopped = false;

    async function tellAndMend(): Promise<void> {
      const summaries = new Map(await Promise.all(pupils.map(summaryOf)));
      const tell = (): void => void (stopped || onValue(new Map(summaries)));
      tell();
      for (const pupil of pupils) {
        if (stopped || !summaries.get(pupil.id)!.partial) continue;
        await server.call('repairSummary', { pupilId: pupil.id }).then(
          (whole) => {
            read.set(summaryKey(pupil), Promise.resolve(whole));
            summaries.set(pupil.id, whole);
            tell();
          },
          (error: unknown) => logError('repairing a summary', error),
        );
      }
    }

    tellAndMend().catch((failure) => stopped || onFailure(failure));
    return () => void (stopped = true);
  };
}
