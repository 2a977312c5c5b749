import { readSummary, type Summary } from '@/core';
import { logError, reasonOf } from '../../errors';
import type { Watch } from '../types';
import type { Connection } from './connection';

/**
 * Follows several summaries, by pupil id, and stays silent until each has answered. One slow rebuild
 * must not hold up a class, so a partial summary is told as it is while the server is asked to mend it.
 */
export function watchSummaries(
  { watchDocument, call }: Pick<Connection, 'watchDocument' | 'call'>,
  pupilIds: readonly string[],
): Watch<ReadonlyMap<string, Summary>> {
  return (onValue, onFailure) => {
    const latest = new Map<string, Summary>();
    let repairs: Promise<unknown> = Promise.resolve();

    function note(pupilId: string, summary: Summary | null): void {
      if (summary?.partial && !latest.get(pupilId)?.partial) {
        repairs = repairs
          .then(() => call('repairSummary', { pupilId }))
          .catch((error: unknown) => logError('repairing a summary', error));
      }
      latest.set(pupilId, summary ?? readSummary(null));
      if (latest.size === pupilIds.length) onValue(new Map(latest));
    }

    if (pupilIds.length === 0) onValue(latest);
    const stops = pupilIds.map((pupilId) =>
      watchDocument<Summary>(`summaries/${pupilId}`)(
        (summary) => note(pupilId, summary),
        // A pupil who leaves is denied a moment before the roster says so.
        (failure) => (reasonOf(failure) === 'denied' ? note(pupilId, null) : onFailure(failure)),
      ),
    );
    return () => stops.forEach((stop) => stop());
  };
}
