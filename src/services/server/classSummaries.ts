import { readSummary, type Summary } from '@/core';
import { logError } from '../errors';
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
  async function readAll(): Promise<Map<string, Summary>> {
    const lacking = pupils.filter((pupil) => !read.has(summaryKey(pupil)));
    if (lacking.length > 0) {
      const reply = server.call('readSummaries', { pupilIds: lacking.map(({ id }) => id) });
      reply.catch(() => lacking.forEach((pupil) => read.delete(summaryKey(pupil))));
      for (const pupil of lacking) {
        // A pupil who leaves is left out a moment before the roster says so.
        const summary = reply.then((found) => found[pupil.id] ?? readSummary(null));
        read.set(summaryKey(pupil), summary);
      }
    }
    const entries = pupils.map(
      async (each) => [each.id, await read.get(summaryKey(each))!] as const,
    );
    return new Map(await Promise.all(entries));
  }

  return (onValue, onFailure) => {
    let stopped = false;

    async function tellAndMend(): Promise<void> {
      const summaries = await readAll();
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
