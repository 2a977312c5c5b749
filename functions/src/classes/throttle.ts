import { FieldValue } from 'firebase-admin/firestore';
import { refuse } from '../platform/call';
import { digest } from '../platform/digest';
import { deleteAll, failedCodes, read } from '../platform/store';

const MOST_FAILURES_AN_HOUR = 300;

const hourOf = (time: number): number => Math.floor(time / 3_600_000);

/**
 * Runs the look-up of a code, and notes the code only if it finds nothing. A whole school shares
 * one address, and may type one stale code all day, so each code counts once: a repeat is no new
 * guess. Past the limit even a right code is refused, or guessing could go on.
 */
export async function throttled(
  code: string,
  address: string,
  now: number,
  lookUp: () => Promise<string | null>,
): Promise<string | null> {
  const hour = hourOf(now);
  // A whole hash of an IPv4 address can be reversed by trying them all. 24 bits fit hundreds.
  const counter = failedCodes.doc(`${hour}_${digest(hour, address).slice(0, 6)}`);
  const failed = (await read(counter))?.codes ?? [];
  if (failed.length >= MOST_FAILURES_AN_HOUR) refuse('tooManyTries');

  const found = await lookUp();
  if (found === null && !failed.includes(code))
    await counter.set({ hour, codes: FieldValue.arrayUnion(code) }, { merge: true });
  return found;
}

export function forgetFailedCodes(now: number): Promise<void> {
  return deleteAll(failedCodes.where('hour', '<', hourOf(now)));
}
