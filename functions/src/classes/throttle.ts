import { FieldValue } from 'firebase-admin/firestore';
import { refuse } from '../platform/call';
import { digest } from '../platform/digest';
import { deleteAll, failedCodes, read } from '../platform/store';

const MOST_FAILURES_AN_HOUR = 300;

const hourOf = (time: number): number => Math.floor(time / 3_600_000);

/**
 * Runs the look-up of a code, and counts it only if it finds nothing, since a whole school shares
 * one address. Past the limit even a right code is refused, or guessing could go on.
 */
export async function throttled(
  address: string,
  now: number,
  lookUp: () => Promise<string | null>,
): Promise<string | null> {
  const hour = hourOf(now);
  // A whole hash of an IPv4 address can be reversed by trying them all. 24 bits fit hundreds.
  const counter = failedCodes.doc(`${hour}_${digest(hour, address).slice(0, 6)}`);
  if (((await read(counter))?.count ?? 0) >= MOST_FAILURES_AN_HOUR) refuse('tooManyTries');

  const found = await lookUp();
  if (found === null) await counter.set({ hour, count: FieldValue.increment(1) }, { merge: true });
  return found;
}

export function forgetFailedCodes(now: number): Promise<void> {
  return deleteAll(failedCodes.where('hour', '<', hourOf(now)));
}
