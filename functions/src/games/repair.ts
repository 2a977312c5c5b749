import { FieldPath } from 'firebase-admin/firestore';
import { error as logError } from 'firebase-functions/logger';
import * as v from 'valibot';
import { readSummary, SUMMARY_FORMAT, type Summary } from '@/core';
import { ADULTS, type Handler } from '../platform/call';
import { id } from '../platform/fields';
import { pupils, read, rebuilds, summaries, upgrades } from '../platform/store';
import { permitted } from '../pupils/permission';
import { rebuildPupil, resumeRebuild } from './rebuilding';

const PUPILS_AT_ONCE = 10;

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
 * the summary. It notes its place, so a run that times out is carried on by the next.
 */
export async function upgradeSummaries(): Promise<void> {
  await forEachPupil((await rebuilds.select().get()).docs, resumeRebuild);

  const ref = upgrades.doc(`summaries-${SUMMARY_FORMAT}`);
  const inOrder = pupils.orderBy(FieldPath.documentId()).select().limit(PUPILS_AT_ONCE);
  for (let place = await read(ref); !place?.done; await ref.set(place)) {
    const { docs } = await (place?.after ? inOrder.startAfter(place.after) : inOrder).get();
    await forEachPupil(docs, wholeSummary);
    place = { after: docs.at(-1)?.id ?? null, done: docs.length < PUPILS_AT_ONCE };
  }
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
