import { account, pinRecord } from '@/services/accounts';
import { classTasks, players } from '@/services/players';
import { booklets, preferences } from '@/services/settings';

/** Reads all that the first screen needs. Ended games are read later, a page at a time. */
export async function loadDevice(): Promise<void> {
  await Promise.all(
    [players, preferences, account, pinRecord, classTasks, booklets].map((stored) => stored.load()),
  );
}
