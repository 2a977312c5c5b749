import { error as logError } from 'firebase-functions/logger';
import * as v from 'valibot';
import { readSummary, SUMMARY_FORMAT, type Summary } from '@/core';
import { ADULTS, type Handler } from '../platform/call';
import { id } from '../platform/fields';
import { pupils, read, rebuilds, summaries } from '../platform/store';
import { upgradeAll } from '../platform/upgrading';
import { permitted } from '../pupils/permission';
import { rebuildPupil, resumeRebuild } from './rebuilding';

/** A pupil's summary, rebuilt first if it is damaged or in an older format. */
export async function wholeSummary(pupilId: string): Promise<Summary> {
  const summary = readSummary(await read(summaries.doc(pupilId)));
  if (!summary.partial) return summary;
  await rebuildPupil(pupilId, ({ shown, rebuild }) => shown.partial === true && !rebuild);
  return readSummary(await read(summaries.doc(pupilId)));
}

export const repairSummary: Handler<'repairSummary'> = {
  callers: ['pupil', ...ADULTS],
  input: v.strictObject({ pupilId: id }),
  async run({ pupilId }, { uid }) {
    permitted(uid, 'read', pupilId, await read(pupils.doc(pupilId)));
    return wholeSummary(pupilId);
  },
};

/**
 * Finishes rebuilds that were cut short, then goes once through every pupil for each new format of
 * the summary.
 */
export async function upgradeSummaries(): Promise<void> {
  await forEachPupil((await rebuilds.select().get()).docs, resumeRebuild);
  await upgradeAll(`summaries-${SUMMARY_FORMAT}`, pupils, (page) =>
    forEachPupil(page, wholeSummary),
  );
}

/** One pupil's failure holds up nobody else. Their rebuild stays stored, and is tried again. */
async function forEachPupil(
  found: { id: string }[],
  work: (pupilId: string) => Promise<unknown>,
): Promise<void> {
  await Promise.all(
    found.map(({ id: pupilId }) =>
      work(pupilId).catch((error) => logError('Rebuilding a summary failed', error, { pupilId })),
    ),
  );
}
